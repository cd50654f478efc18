import { TILE_LEVELS, tileFileName, type Tile, type TileAddress } from '@apt/contract/tiles';
import { index, range } from 'd3-array';
import { OutlineAtlas } from '../../domain/basemap/outlines';
import { KOREA, tilesOver } from '../../domain/basemap/pyramid';
import { drawStreets } from '../../domain/basemap/streets';
import { TileSketch } from '../../domain/basemap/tileSketch';
import { readNeighbours } from '../../infrastructure/basemap/neighbours';
import { readStreetArchive } from '../../infrastructure/basemap/streetArchive';
import { readBundledAtlas } from '../../infrastructure/bundledAtlas';

const OUTLINE_CREDIT = '© GIS Developer · Natural Earth';

/** The outlines have no finer detail than this level holds, and the app enlarges it from there. */
const LAST_OUTLINE_LEVEL = 10;
/** What a wide screen sees around Korea when zoomed out. */
const SURROUNDINGS = { west: 100, south: 20, east: 155, north: 50 };

/** A tile is drawn some 512 points wide, so 5 units are under a point. One that gets enlarged keeps more. */
const TOLERANCE = { usual: 5, enlarged: 1.5 };

export async function* drawTiles(archiveFile?: string): AsyncGenerator<[TileAddress, Tile]> {
  const archive = archiveFile ? await readStreetArchive(archiveFile) : undefined;
  const streetTiles = index(archive?.tiles ?? [], ({ address }) => tileFileName(address));
  const { provinces, districts, dongs } = readBundledAtlas();
  const regions = { province: provinces, district: districts, dong: dongs };
  const atlas = new OutlineAtlas({ regions, neighbours: readNeighbours() }, !archive);

  const addresses = [
    ...tilesOver(SURROUNDINGS, TILE_LEVELS.first),
    ...range(TILE_LEVELS.first + 1, LAST_OUTLINE_LEVEL + 1).flatMap((level) => tilesOver(KOREA, level)),
    ...(archive?.tiles ?? []).map(({ address }) => address).filter(({ level }) => level > LAST_OUTLINE_LEVEL),
  ];
  const lastLevel = addresses.at(-1)!.level;

  for (const address of addresses) {
    const sketch = new TileSketch(address.level === lastLevel ? TOLERANCE.enlarged : TOLERANCE.usual);
    atlas.draw(sketch, address);
    if (address.level > TILE_LEVELS.first && !sketch.has('land')) continue;
    const streets = streetTiles.get(tileFileName(address));
    if (streets) drawStreets(sketch, streets.content, address.level);
    yield [address, sketch.toTile(archive?.credit ?? OUTLINE_CREDIT)];
  }
}
