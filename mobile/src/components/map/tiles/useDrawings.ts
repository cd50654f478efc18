import type { TileAddress } from '@apt/contract/tiles';
import { useEffect, useRef, useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Frame } from '../camera';
import type { CellContent } from './Cell';
import { cellsOf } from './cells';
import { loadTileFor } from './tileStore';

/** The map at one zoom. */
interface Drawing {
  id: number;
  anchor: Frame;
  cells: CellContent[];
}

const nextFrame = () => new Promise(requestAnimationFrame);
const isSameCell = (a: TileAddress, b: TileAddress): boolean => a.column === b.column && a.row === b.row;

/**
 * Drawings from the bottom up. The top one gains a cell each frame, so that none is long, and those under it
 * stay until it is whole, so that the map is never blank.
 */
export function useDrawings(frame: Frame, margin: number): Drawing[] {
  const [drawings, setDrawings] = useState<Drawing[]>([]);
  const shown = useRef(drawings);
  // The web build fetches its tiles, so it tries again on reconnecting.
  const online = useIsOnline();

  useEffect(() => {
    let superseded = false;
    const show = (next: Drawing[]) => setDrawings((shown.current = next));

    async function draw(): Promise<void> {
      const last = shown.current[shown.current.length - 1];
      let top =
        last?.anchor.zoom === frame.zoom ? last : { id: (last?.id ?? 0) + 1, anchor: frame, cells: [] };
      // The last whole drawing, and the latest of those begun since.
      const under = shown.current
        .filter((other) => other !== top)
        .filter((_, at, all) => at === 0 || at === all.length - 1);

      const wanted = cellsOf(frame, margin);
      const loads = wanted
        .filter((address) => !top.cells.some((cell) => isSameCell(cell.address, address)))
        .map((address) =>
          loadTileFor(address, frame.zoom).then(
            (tile) => ({ address, tile }),
            () => null,
          ),
        );
      for (const load of loads) {
        const [cell] = await Promise.all([load, nextFrame()]);
        if (superseded) return;
        if (cell) show([...under, (top = { ...top, cells: [...top.cells, cell] })]);
      }

      const cells = top.cells.filter((cell) => wanted.some((address) => isSameCell(cell.address, address)));
      const hasLeftovers = under.length > 0 || cells.length < top.cells.length;
      if (cells.length === wanted.length && hasLeftovers) show([{ ...top, cells }]);
    }

    void draw();
    return () => void (superseded = true);
  }, [frame, margin, online]);

  return drawings;
}
