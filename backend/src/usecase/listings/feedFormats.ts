import { koreanDate } from '@apt/contract/dates';
import { flatGroup } from 'd3-array';
import { z } from 'zod';
import { dateCell, dealKindCell, integerCell, optional, rangeCell, textCell } from '../../domain/cells';
import { cellsOf } from '../../domain/jsonCells';
import type { Advert } from '../../domain/listings/advert';
import { parseOrRefuse, refusedFile } from '../../domain/refusal';
import { readJson, type Source } from '../../infrastructure/files/source';
import type { ImportRun } from '../imports/importRun';
import { tableLayout } from '../imports/tableLayout';

const origin = z.object({ partner: textCell.max(100, 'is over 100 characters'), date: dateCell });

const listingRow = z.object({
  id: textCell,
  propertyId: optional(integerCell(1)),
  region: optional(textCell),
  lot: optional(textCell),
  name: optional(textCell),
  kind: dealKindCell,
  areaM2: rangeCell(1, 10_000_000),
  floor: optional(integerCell(-20, 200)),
  price: optional(integerCell()),
  deposit: optional(integerCell()),
  monthlyRent: optional(integerCell()),
  agency: optional(textCell),
  phone: optional(textCell.regex(/^\+?[\d\s().-]{7,25}$/, 'is not a phone number')),
  link: optional(textCell.regex(/^https?:\/\/\S+$/i, 'must be an http or https address')),
});

export type ListingRow = z.output<typeof listingRow>;
type FeedOrigin = z.output<typeof origin>;
export type ToAdvert = (row: ListingRow, origin: FeedOrigin) => Advert;

export interface ReadFeed extends FeedOrigin {
  adverts: Advert[];
}

const feedTable = tableLayout(origin.extend(listingRow.shape));
const feedDocument = z.array(origin.extend({ listings: z.array(z.unknown()) }));

const isJsonFeed = ({ head }: Source): boolean => /^\s*[[{]/.test(head) && head.includes('"listings"');

export const fitFeed = (source: Source): number => (isJsonFeed(source) ? 10 : feedTable.fit(source));

async function readTable(source: Source, run: ImportRun, toAdvert: ToAdvert): Promise<ReadFeed[]> {
  const rows = await feedTable.read(source, run, (row) => ({ date: row.date, advert: toAdvert(row, row) }));
  return flatGroup(
    rows,
    ({ advert }) => advert.partner,
    ({ date }) => date,
  ).map(([partner, date, own]) => ({
    partner,
    date,
    adverts: own.map(({ advert }) => advert),
  }));
}

async function readDocument(source: Source, run: ImportRun, toAdvert: ToAdvert): Promise<ReadFeed[]> {
  let position = 0;
  const feeds = parseOrRefuse(feedDocument, [await readJson(source)].flat()).map(({ listings, ...given }) => {
    const feed = parseOrRefuse(origin, cellsOf(given));
    const read = (listing: unknown) => toAdvert(parseOrRefuse(listingRow, cellsOf(listing)), feed);
    return { ...feed, adverts: listings.flatMap((listing) => run.attempt(++position, () => read(listing))) };
  });
  run.refuseIfNoneOf(position - run.tally.rejected);
  return feeds;
}

export async function readFeeds(source: Source, run: ImportRun, toAdvert: ToAdvert): Promise<ReadFeed[]> {
  const feeds = await (isJsonFeed(source) ? readDocument : readTable)(source, run, toAdvert);
  if (feeds.length === 0)
    throw refusedFile('The feed has no rows, so it names no partner or date. Nothing was withdrawn.');
  const early = feeds.find(({ date }) => date > koreanDate(run.services.now()));
  if (early) throw refusedFile(`The feed is dated ${early.date}, which is still to come in Korea`);
  return feeds;
}
