import { and, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import { typesOf, type Book } from '../../domain/deals/book';

/** One parameter, however many values. */
export const isAnyOf = (column: Column, values: (number | string)[]): SQL =>
  sql`${column} = any(${sql.param(values)})`;

export const inBook = (
  table: { districtCode: Column } & ({ market: Column } | { type: Column }),
  book: Book,
): SQL =>
  and(
    eq(table.districtCode, book.districtCode),
    'market' in table ? eq(table.market, book.market) : inArray(table.type, typesOf(book.market)),
  )!;
