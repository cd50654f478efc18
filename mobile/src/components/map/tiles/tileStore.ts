import { TILE_LEVELS, tileFileName, type Tile, type TileAddress } from '@apt/contract/tiles';
import { bundledAsset, isBundled } from './bundledTiles';
import { tileLevelAt } from './cells';
import { readJsonAsset } from './readAsset';

const TILES_KEPT = 96;

export interface LoadedTile extends Tile {
  address: TileAddress;
}

/** In order of use, the oldest first. */
const kept = new Map<string, Promise<LoadedTile>>();

function finestTileOver(cell: TileAddress, finest: number): TileAddress | undefined {
  if (cell.level < TILE_LEVELS.first) return undefined;
  if (cell.level <= finest && isBundled(tileFileName(cell))) return cell;
  return finestTileOver({ level: cell.level - 1, column: cell.column >> 1, row: cell.row >> 1 }, finest);
}

/** The tile that a cell is drawn from at a zoom, if any covers it. */
export async function loadTileFor(cell: TileAddress, zoom: number): Promise<LoadedTile | undefined> {
  const address = finestTileOver(cell, tileLevelAt(zoom));
  if (!address) return undefined;
  const name = tileFileName(address);
  const tile =
    kept.get(name) ??
    readJsonAsset(bundledAsset(name)).then((content) => ({ ...(content as Tile), address }));
  kept.delete(name);
  kept.set(name, tile);
  if (kept.size > TILES_KEPT) kept.delete(kept.keys().next().value!);
  tile.catch(() => kept.delete(name));
  return tile;
}
