import { doublePrecision, integer, pgTable, primaryKey, smallint } from 'drizzle-orm/pg-core';
import { properties } from './properties';

/** The government's price as of 1 January. Size 0 is land or a whole building, priced by the m². */
export const announcedPrices = pgTable(
  'announced_prices',
  {
    propertyId: integer()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    size: integer().notNull(),
    year: smallint().notNull(),
    /** In 10,000 won. Whole, except by the m², where a field can be worth less than one unit. */
    price: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.propertyId, table.size, table.year] })],
);
