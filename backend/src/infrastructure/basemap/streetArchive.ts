import { readFile } from 'node:fs/promises';
import { TILE_LEVELS, type TileAddress } from '@apt/contract/tiles';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles, TileType } from 'pmtiles';
import { childrenOf, KOREA, tilesOver } from '../../domain/basemap/pyramid';
import { Refusal, refusedFile } from '../../domain/refusal';

/** Tiles ship inside the app, so a level with more than this is left out, with those below it. */
export const MAX_TILES_PER_LEVEL = 1500;

const LAST_WHOLE_LEVEL = 10;
const USUAL_CREDIT = '© OpenMapTiles © OpenStreetMap contributors';

export interface StreetArchive {
  credit: string;
  /** The tiles over Korea, level by level. */
  tiles: { address: TileAddress; content: VectorTile }[];
  /** The first level that had too many tiles. */
  cutAtLevel?: number;
}

async function readTiles(archive: PMTiles, minZoom: number): Promise<Omit<StreetArchive, 'credit'>> {
  const tiles: StreetArchive['tiles'] = [];
  const first = Math.min(Math.max(minZoom, TILE_LEVELS.first), LAST_WHOLE_LEVEL);
  let candidates = tilesOver(KOREA, first);
  for (let level = first; level <= TILE_LEVELS.last; level++) {
    const ofLevel: StreetArchive['tiles'] = [];
    for (const address of candidates) {
      const stored = await archive.getZxy(level, address.column, address.row);
      if (stored) ofLevel.push({ address, content: new VectorTile(new PbfReader(stored.data)) });
      if (ofLevel.length > MAX_TILES_PER_LEVEL) return { tiles, cutAtLevel: level };
    }
    tiles.push(...ofLevel);
    candidates = ofLevel.flatMap(({ address }) => childrenOf(address));
  }
  return { tiles };
}

async function parseArchive(bytes: Buffer): Promise<StreetArchive> {
  const archive = new PMTiles({
    getKey: () => 'basemap',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
  const { tileType, minZoom, tileDataOffset, tileDataLength = 0 } = await archive.getHeader();
  if (tileType !== TileType.Mvt) throw refusedFile('The PMTiles file holds pictures, not vector tiles');
  if (bytes.length < tileDataOffset + tileDataLength) throw refusedFile('The PMTiles file is cut short');

  const content = await readTiles(archive, minZoom);
  if (!content.tiles.some((tile) => tile.content.layers.transportation))
    throw refusedFile('The PMTiles file has no roads of Korea in the OpenMapTiles schema');
  const { attribution = '' } = (await archive.getMetadata()) as { attribution?: string };
  const credit = attribution.replace(/<[^<>]*>/g, '').replaceAll('&copy;', '©');
  return { ...content, credit: credit.trim() || USUAL_CREDIT };
}

export async function readStreetArchive(file: string): Promise<StreetArchive> {
  return parseArchive(await readFile(file)).catch((error: Error) => {
    throw error instanceof Refusal ? error : refusedFile(`The PMTiles file is damaged: ${error.message}`);
  });
}
