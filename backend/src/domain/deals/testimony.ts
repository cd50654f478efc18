import { monthOf, monthsBetween } from '@apt/contract/dates';
import type { Description } from '../complexes/sighting';
import { bookKey, type Book, type Page, type Trade } from './book';
import type { Sheet } from './sheet';
import { dayBits, wholeMonth, type Statement } from './statement';

export interface ReportedPage extends Page, Pick<Statement, 'days' | 'overrules'> {
  /** Its rows name their property by position in the book's `descriptions`. */
  sheet: Sheet;
}

export class ReportedBook {
  readonly descriptions: Description[] = [];
  private readonly months = { sale: new Map<string, ReportedPage>(), rent: new Map<string, ReportedPage>() };

  constructor(readonly book: Book) {}

  get pages(): ReportedPage[] {
    return [...this.months.sale.values(), ...this.months.rent.values()];
  }

  page(trade: Trade, month: string): ReportedPage {
    let page = this.months[trade].get(month);
    if (!page) this.months[trade].set(month, (page = { trade, month, sheet: [], days: 0, overrules: false }));
    return page;
  }

  /** Notes that the import's scope takes in these days, and gives their pages. */
  cover(trade: Trade, from: string, to: string): ReportedPage[] {
    return monthsBetween(monthOf(from), monthOf(to)).map((month) => {
      const dayOf = (date: string, otherwise: number) =>
        monthOf(date) === month ? Number(date.slice(8)) : otherwise;
      const page = this.page(trade, month);
      page.days = dayBits(dayOf(from, 1), dayOf(to, 31)) & wholeMonth(month);
      return page;
    });
  }
}

export type HeardBook = Pick<ReportedBook, 'book' | 'descriptions' | 'pages'>;

/** A finished testimony as plain data, which can pass between threads. */
export type Heard = Pick<Testimony, 'books' | 'rowCount' | 'latestDate'>;

/** All that one import says, gathered as it is read. */
export class Testimony {
  rowCount = 0;
  /** The latest contract, cancellation or registration date. */
  latestDate = '';
  private readonly byKey = new Map<string, ReportedBook>();

  get books(): HeardBook[] {
    return [...this.byKey.values()].map(({ book, descriptions, pages }) => ({ book, descriptions, pages }));
  }

  on(book: Book): ReportedBook {
    if (!this.byKey.has(bookKey(book))) this.byKey.set(bookKey(book), new ReportedBook(book));
    return this.byKey.get(bookKey(book))!;
  }
}
