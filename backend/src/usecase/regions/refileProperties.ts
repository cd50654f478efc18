import { group } from 'd3-array';
import { bookKey, bookOf } from '../../domain/deals/book';
import { Refusal, refusedFile } from '../../domain/refusal';
import type { NamedRegion } from '../../domain/regions/codeTable';
import { RegionDirectory } from '../../domain/regions/directory';
import { districtCodeOf } from '../../domain/regions/region';
import type { Db } from '../../infrastructure/database/database';
import { listFilings } from '../../repository/deals/properties';
import { readRegions } from '../../repository/regions/regions';
import { openBook } from '../deals/ledger/openBook';
import { reviseBook } from '../deals/ledger/reviseBook';
import { Revision } from '../deals/ledger/revision';
import type { Publish } from '../imports/importer';
import type { Services } from '../services';

/** Files properties as they would be had the code table come first, as when their 면 has become an 읍. */
export async function refileProperties(services: Services, table: NamedRegion[]): Promise<Publish> {
  const stored = await readRegions(services.db);
  const named = table.map((region) => ({ ...region, nameEn: null, lat: null, lng: null }));
  const before = new RegionDirectory(stored);
  const after = new RegionDirectory([
    ...new Map([...stored, ...named].map((one) => [one.code, one])).values(),
  ]);
  const heirOf = (code: string) => after.byCode(code)?.code ?? code;

  const outdated = (await listFilings(services.db)).filter(
    ({ regionCode: code }) =>
      heirOf(code) !== code || after.namesOf(code).fullName !== before.namesOf(code).fullName,
  );
  if (outdated.length === 0) return async () => [];
  const moved = outdated.find(
    ({ regionCode, districtCode }) => districtCodeOf(heirOf(regionCode)) !== districtCode,
  );
  // Its deals would stay in the old district's book, and be counted again in the new one's.
  if (moved) {
    throw refusedFile(
      `The table moves ${before.namesOf(moved.regionCode).fullName}, which has stored properties, to another district. It can be loaded only before them. See docs/formats/regions.md.`,
    );
  }

  const revision = await Revision.open(services, after);
  await revision.forEachBook([...group(outdated.map(bookOf), bookKey).values()], async ([book]) => {
    const open = await openBook(revision, book!);
    const sightings = open.sightings.map((one) => ({ ...one, regionCode: heirOf(one.regionCode) }));
    await reviseBook(open, { sightings });
  });
  return revision.publish;
}

/** Gives the check that follows the undoing of a code table. */
export async function keepFiledRegions(db: Db): Promise<Publish> {
  const before = new RegionDirectory(await readRegions(db));
  return async (tx) => {
    const after = new RegionDirectory(await readRegions(tx));
    const lost = (await listFilings(tx)).find(
      ({ regionCode: code }) =>
        after.byCode(code)?.fullName !== before.byCode(code)?.fullName && before.byCode(code),
    );
    if (lost) {
      const { fullName } = before.namesOf(lost.regionCode);
      throw new Refusal('conflict', `Properties are filed under ${fullName}, which only this table names`);
    }
    return [{ topic: 'regions' }];
  };
}
