import { MB } from '../../infrastructure/files/limits';
import { fromWorkingFolder, readSettings } from '../../infrastructure/settings';
import { APP_TILES, buildTiles } from '../../usecase/basemap/buildTiles';

export async function tilesCommand({ out }: { out?: string }): Promise<void> {
  const built = await buildTiles(readSettings(), out ? fromWorkingFolder(out) : APP_TILES);
  if (!built) return console.log('The map tiles are up to date.');
  const source = built.withStreets ? 'the imported base map' : 'region outlines';
  console.log(`Built ${built.count} map tiles from ${source}: ${(built.bytes / MB).toFixed(1)} MB.`);
}
