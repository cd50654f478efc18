import { RegionDirectory } from '../../domain/regions/directory';
import { indexOutlines } from '../../domain/regions/outlines';
import type { Region } from '../../domain/regions/region';
import { readRegionOutlines, readRegions } from '../../repository/regions/regions';
import { cachedUntilChanged } from '../figures/cached';

export const loadRegionDirectory = cachedUntilChanged(
  ['regions'],
  async ({ db }) => new RegionDirectory(await readRegions(db)),
);

/** Gives the dong that contains a point. Apart from the directory, since it reads every dong's outline. */
export const loadDongLocator = cachedUntilChanged(['regions'], async (services) => {
  const directory = await loadRegionDirectory(services);
  const codeAt = indexOutlines(await readRegionOutlines(services.db, 'dong'));
  return (lat: number, lng: number): Region | undefined => {
    const code = codeAt(lat, lng);
    return code === undefined ? undefined : directory.byCode(code);
  };
});
