import { project } from '@apt/contract/mercator';
import { TILE_EXTENT, type TileLabelKind } from '@apt/contract/tiles';
import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useFormat } from '@/i18n/format';
import { MARKER_MARGIN, type Frame } from '../camera';
import { shortRegionName } from '../names';
import type { Sign } from '../scene';
import type { MapViewProps } from '../types';
import { cellsOf } from './cells';
import { loadTileFor, type LoadedTile } from './tileStore';

/** The zooms at which each kind shows, in the order in which they get room. */
const SHOWN: [TileLabelKind, from: number, to: number][] = [
  ['province', 0, 8.5],
  ['district', 8.5, 12],
  ['station', 14, Infinity],
  ['dong', 12, Infinity],
  ['road', 15, Infinity],
  ['landmark', 15.5, Infinity],
];

/** The names on the base map around a frame, and whom to credit for it. */
export function useTileLabels(
  frame: Frame,
  stations: MapViewProps['stations'],
): { labels: Sign[]; credit?: string } {
  const format = useFormat();
  const [tiles, setTiles] = useState<LoadedTile[]>([]);

  useEffect(() => {
    let superseded = false;
    const loads = cellsOf(frame, MARKER_MARGIN).map((cell) =>
      loadTileFor(cell, frame.zoom).catch(() => undefined),
    );
    void Promise.all(loads).then((loaded) => {
      const found = new Set(loaded.filter((tile) => tile !== undefined));
      if (!superseded) setTiles((earlier) => (shallow(new Set(earlier), found) ? earlier : [...found]));
    });
    return () => void (superseded = true);
  }, [frame]);

  const labels = useMemo(() => {
    const signsOf = (kind: TileLabelKind, { address: { level, column, row }, labels: all }: LoadedTile) =>
      all
        .filter((label) => label.kind === kind)
        .map((label): Sign => ({
          key: `${kind} ${label.name} ${level} ${column} ${row}`,
          x: (column + label.x / TILE_EXTENT) / 2 ** level,
          y: (row + label.y / TILE_EXTENT) / 2 ** level,
          look: {
            shape: 'label',
            kind,
            text: shortRegionName(format.region(label)),
            angle: label.angle ?? 0,
          },
        }));
    const given = (stations ?? []).map((station): Sign => ({
      key: `station ${station.name}`,
      ...project(station),
      look: { shape: 'label', kind: 'station', text: station.name, angle: 0 },
    }));
    const kinds = SHOWN.filter(([, from, to]) => frame.zoom >= from && frame.zoom < to);
    return [...given, ...kinds.flatMap(([kind]) => tiles.flatMap((tile) => signsOf(kind, tile)))];
  }, [tiles, stations, frame.zoom, format]);

  return { labels, credit: tiles[0]?.credit };
}
