import { and, eq, inArray, type Column, type SQL } from 'drizzle-orm';
import { typesOf, type Book } from '../../domain/deals/book';

export const inBook = (
  table: { districtCode: Column } & ({ market: Column } | { type: Column }),
  book: Book,
): SQL =>
  and(
    eq(table.districtCode, book.districtCode),
    'market' in table ? eq(table.market, book.market) : inArray(table.type, typesOf(book.market)),
  )!;
