import { group } from 'd3-array';
import { z } from 'zod';
import { canBePricedBy, medianPrices, pricedBy, type Candidate } from '../../domain/announced/matching';
import { integerCell, optional, propertyTypeCell, rangeCell, textCell } from '../../domain/cells';
import { refusedFile } from '../../domain/refusal';
import { readTradedSizes } from '../../repository/announced/announcedPrices';
import { announcedPrices } from '../../repository/schema/announced';
import { loadPropertyFinder, type PropertyFinder, type PropertyQuery } from '../deals/propertyFinder';
import type { Importer } from '../imports/importer';
import { tableLayout } from '../imports/tableLayout';

/** Above the dearest ground in Korea, and below the cheapest home written in won. */
const MOST_PER_M2 = 50_000;

const layout = tableLayout(
  z.object({
    region: textCell,
    lot: textCell,
    name: optional(textCell),
    type: optional(propertyTypeCell),
    areaM2: rangeCell(1, 100_000_000),
    year: integerCell(1990, 2099),
    price: rangeCell(0.0001, 2_000_000_000),
  }),
);

/** A file has many rows for each lot, so each is looked up once. */
function siteLookup(finder: PropertyFinder): (query: PropertyQuery) => Candidate[] {
  const known = new Map<string, Candidate[]>();
  return (query) => {
    const key = [query.region, query.lot, query.name, query.type].join('\n');
    if (!known.has(key)) {
      const onLot = finder.onLot(query);
      known.set(key, onLot.length > 0 ? onLot : [finder.find(query) ?? []].flat());
    }
    return known.get(key)!;
  };
}

export const announcedImporter: Importer = {
  kind: 'announced prices',
  topic: 'announced',
  fit: layout.fit,
  async load(source, run) {
    const propertiesAt = siteLookup(await loadPropertyFinder(run.services));
    const located = await layout.read(source, run, (row, line) => {
      if (row.price / row.areaM2 > MOST_PER_M2)
        throw refusedFile(`price: ${row.price} looks like won; write it in units of 10,000 won`);
      const onLot = propertiesAt(row).filter((candidate) => canBePricedBy(row, candidate));
      if (onLot.length === 0)
        throw refusedFile(
          `no known ${row.type ?? 'complex'} stood at ${row.region} ${row.lot} in ${row.year}; import it first`,
        );
      return { line, row, onLot };
    });

    const sharingLots = located.flatMap(({ onLot }) => (onLot.length > 1 ? onLot.map(({ id }) => id) : []));
    const traded = group(
      await readTradedSizes(run.services.db, [...new Set(sharingLots)]),
      ({ propertyId }) => propertyId,
      ({ size }) => size,
    );
    const hasTraded = (id: number, size: number) => traded.get(id)?.has(size) ?? false;
    const matches = located.flatMap(({ line, row, onLot }) =>
      run.attempt(line, () => pricedBy(row, onLot, hasTraded).map((property) => ({ row, property }))).flat(),
    );
    run.refuseIfNoneOf(matches.length);

    const rows = medianPrices(matches);
    if (rows.length !== matches.length)
      run.tally.notes.push('Rows of one size and year are counted once, and stored as their median.');
    return (tx) => run.save(tx, { table: announcedPrices, key: ['propertyId', 'size', 'year'], rows });
  },
};
