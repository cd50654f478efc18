import { isPricedByArea, sizeOf } from '@apt/contract/sizes';
import type { PropertyType } from '@apt/contract/vocabulary';
import { refusedFile } from '../../domain/refusal';
import { readFeedHeadings } from '../../repository/listings/feeds';
import { loadPropertyFinder } from '../deals/propertyFinder';
import type { Importer } from '../imports/importer';
import { loadCatalogue } from '../properties/catalogue';
import type { Services } from '../services';
import { fitFeed, readFeeds, type ListingRow, type ToAdvert } from './feedFormats';
import { reviseHistories } from './reviseHistories';

type Placed = { id: number; type: PropertyType } | undefined;

function askingOf({ kind, price, deposit, monthlyRent }: ListingRow): {
  price: number;
  monthlyRent: number | null;
} {
  const amount = kind === 'sale' ? price : (deposit ?? price);
  if (kind === 'monthly') {
    if (amount === null || !monthlyRent)
      throw refusedFile('a monthly listing needs a deposit and a monthlyRent');
    return { price: amount, monthlyRent };
  }
  if (!amount) throw refusedFile(`${kind === 'sale' ? 'price' : 'deposit'}: is missing`);
  if (monthlyRent) throw refusedFile(`a ${kind} listing has no monthlyRent`);
  return { price: amount, monthlyRent: null };
}

async function advertReader(services: Services): Promise<ToAdvert> {
  const finder = await loadPropertyFinder(services);
  const catalogue = await loadCatalogue(services);
  const places = new Map<string, Placed>();
  const seen = new Set<string>();

  function locate({ propertyId, region, lot, name }: ListingRow): Placed {
    if (propertyId !== null) return catalogue.get(propertyId);
    if (region === null) throw refusedFile('needs a propertyId, or a region with a name or a lot');
    const key = `${region}\n${lot}\n${name}`;
    if (!places.has(key)) places.set(key, finder.find({ region, lot, name }));
    return places.get(key);
  }

  return (row, { partner, date }) => {
    const property = locate(row);
    if (!property)
      throw refusedFile(
        `no single known property is ${row.propertyId ?? [row.region, row.lot, row.name].filter(Boolean).join(' ')}`,
      );
    const { id: advertId, kind, areaM2, floor, agency, phone, link } = row;
    const { price, monthlyRent } = askingOf(row);
    const key = `${partner}\n${date}\n${advertId}`;
    if (seen.has(key)) throw refusedFile(`id: ${advertId} is already in this feed`);
    seen.add(key);
    const size = isPricedByArea(property.type) ? 0 : sizeOf(areaM2);
    return {
      partner,
      advertId,
      propertyId: property.id,
      kind,
      areaM2,
      size,
      floor,
      price,
      monthlyRent,
      agency,
      phone,
      link,
    };
  };
}

export const feedImporter: Importer = {
  kind: 'listings',
  topic: 'listings',
  fit: fitFeed,

  async load(source, run) {
    const feeds = await readFeeds(source, run, await advertReader(run.services));
    const { histories, publish } = await reviseHistories(
      run.services,
      feeds.map(({ adverts, ...origin }) => ({
        ...origin,
        apply: (history) => history.receive({ ...origin, importId: run.id }, adverts),
      })),
    );
    for (const history of histories) {
      for (const outcome of ['added', 'updated', 'unchanged', 'withdrawn'] as const)
        run.tally[outcome] += history.tally[outcome];
      for (const { partner, date, advertCount } of history.feeds.filter(({ heldAdverts }) => heldAdverts)) {
        run.tally.notes.push(
          `The feed of ${partner} for ${date} is held: with ${advertCount} listings it is empty or under half of the one before. Release it in the console.`,
        );
      }
    }
    return publish;
  },

  async undo(services, importId) {
    const own = (await readFeedHeadings(services.db)).filter((feed) => feed.importId === importId);
    const { publish } = await reviseHistories(
      services,
      own.map((feed) => ({ ...feed, apply: (history) => history.forget(feed.id) })),
    );
    return publish;
  },
};
