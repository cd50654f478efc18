import { sort } from 'd3-array';
import { touches, type Change } from '../../domain/changes';
import type { StoredProperty } from '../../repository/deals/properties';
import { readAreasToLink, replaceLinks } from '../../repository/development/areas';
import { loadPropertyFinder } from '../deals/propertyFinder';
import type { Services } from '../services';
import { loadSiteReader } from './sites';

/** The oldest homes on the lot. Those built since the zone was designated are its result, not its subject. */
function complexToRebuild(onLot: StoredProperty[], designatedOn: string | null): StoredProperty | undefined {
  const designatedIn = Number(designatedOn?.slice(0, 4) ?? Infinity);
  return sort(
    onLot.filter(
      ({ type, yearBuilt }) => ['apartment', 'villa'].includes(type) && (yearBuilt ?? 0) < designatedIn,
    ),
    ({ yearBuilt }) => yearBuilt ?? Infinity,
    ({ households }) => -(households ?? 0),
    ({ name }) => name,
  )[0];
}

export async function linkZones(services: Services, changes: Change[]): Promise<void> {
  if (!touches(changes, 'development', 'regions', 'complexes')) return;
  const zones = await readAreasToLink(services.db);
  if (zones.length === 0) return replaceLinks(services.db, []);

  const [siteOf, finder] = await Promise.all([loadSiteReader(services), loadPropertyFinder(services)]);
  const links = zones.map(({ id, kind, name, designatedOn, ...place }) => {
    const site = siteOf(place);
    const itself = site && kind !== 'other' ? finder.find({ ...site, type: kind, name }) : undefined;
    const complex =
      site && kind === 'reconstruction' ? complexToRebuild(finder.onLot(site), designatedOn) : undefined;
    return {
      areaId: id,
      regionCode: site?.address.region.code,
      propertyId: itself?.id,
      complexId: complex?.id,
    };
  });
  await replaceLinks(services.db, links);
}
