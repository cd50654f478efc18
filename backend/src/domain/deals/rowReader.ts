import { FIRST_DEAL_MONTH } from '@apt/contract/dates';
import { readDate } from '../cells';
import { Refusal, refusedFile } from '../refusal';
import type { RegionDirectory } from '../regions/directory';
import { districtCodeOf } from '../regions/region';
import { cellReaders, type CellReaders } from './dealCells';
import { describePlace, PLACE_FIELDS } from './dealPlace';
import type { DealLayout } from './layouts';
import { MARKS } from './sheet';
import type { ReportedBook, Testimony } from './testimony';

interface Place {
  book: ReportedBook;
  position: number;
}

/** Reads the rows of one table into a testimony. Downloads, saved replies and the sync all come through here. */
export class DealRowReader {
  private readonly read: CellReaders;
  private readonly placeColumns: number[];
  private readonly places = new Map<string, Place>();
  private readonly dates = new Map<string, string[]>();
  private previous?: { cells: string[]; place: Place };

  constructor(
    private readonly layout: DealLayout,
    private readonly testimony: Testimony,
    private readonly directory: RegionDirectory,
    private readonly today: string,
  ) {
    this.read = cellReaders(layout);
    this.placeColumns = PLACE_FIELDS.flatMap((field) => layout.columns[field] ?? []);
  }

  /** Throws a `Refusal` for a bad row, having kept nothing of it. */
  add(cells: string[]): void {
    const { read, testimony } = this;
    const { trade } = this.layout;
    const { day, isRange } = read.dealDay(cells);
    const month = this.monthOf(cells);
    const date = this.contractDate(month, day);
    const area = read.excluUseAr(cells);
    const floor = read.floor(cells);
    const price = trade === 'sale' ? read.dealAmount(cells) : read.deposit(cells);
    const rent = trade === 'sale' ? 0 : this.rentOf(cells);
    const cancelledOn = read.cdealDay(cells);
    const marks =
      read.cdealType(cells) |
      read.dealingGbn(cells) |
      read.contractType(cells) |
      read.shareDealingType(cells) |
      (cancelledOn ? MARKS.cancelled : 0) |
      (floor === null ? MARKS.noFloor : 0) |
      (isRange ? MARKS.dayRange : 0);
    const { book, position } = this.placeOf(cells);

    book.page(trade, month).sheet.push(position, day, area, floor ?? 0, price, rent, marks);
    testimony.rowCount++;
    this.noteDate(date);
    this.noteDate(cancelledOn);
    this.noteDate(read.rgstDate(cells));
  }

  /** The month that a bad row belongs to, if that much can be read. */
  monthOfBadRow(cells: string[]): string | undefined {
    try {
      return this.monthOf(cells);
    } catch (error) {
      if (error instanceof Refusal) return undefined;
      throw error;
    }
  }

  private monthOf(cells: string[]): string {
    const { read } = this;
    if (this.layout.columns.dealYear !== undefined) return `${read.dealYear(cells)}-${read.dealMonth(cells)}`;
    return read.dealDay(cells).month ?? read.dealYearMonth(cells);
  }

  private contractDate(month: string, day: number): string {
    const known = this.dates.get(month) ?? [];
    if (known[day]) return known[day];
    const date = readDate(`${month}-${day}`);
    if (!date) throw refusedFile(`${month} has no day ${day}`);
    if (month < FIRST_DEAL_MONTH)
      throw refusedFile(`${date} is before the first records, of ${FIRST_DEAL_MONTH}`);
    if (date > this.today) throw refusedFile(`${date} is in the future`);
    this.dates.set(month, known);
    return (known[day] = date);
  }

  private rentOf(cells: string[]): number {
    const rent = this.read.monthlyRent(cells);
    if (rent === null && this.read.rentType(cells) === '월세')
      throw refusedFile('is a monthly lease with no rent');
    return rent ?? 0;
  }

  private noteDate(date: string | null): void {
    if (date && date > this.testimony.latestDate && date <= this.today) this.testimony.latestDate = date;
  }

  private placeOf(cells: string[]): Place {
    const { previous, placeColumns, places } = this;
    if (previous && placeColumns.every((at) => cells[at] === previous.cells[at])) return previous.place;

    const key = placeColumns.map((at) => cells[at]).join('\0');
    let place = places.get(key);
    if (!place) {
      const { market } = this.layout;
      const description = describePlace(cells, this.read, market, this.directory);
      const book = this.testimony.on({ districtCode: districtCodeOf(description.regionCode), market });
      places.set(key, (place = { book, position: book.descriptions.push(description) - 1 }));
    }
    this.previous = { cells, place };
    return place;
  }
}
