import { TILE_EXTENT, type TileAddress } from '@apt/contract/tiles';
import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useMapColors } from '@/theme/mapColors';
import { offsetFrom, type Camera } from '../camera';
import { PAINTS } from './paints';
import type { LoadedTile } from './tileStore';

/** Each cell runs this many points under its neighbours, so that no seam shows. */
const OVERLAP = 1;

export interface CellContent {
  address: TileAddress;
  tile?: LoadedTile;
}

/** One square of the map, drawn for the anchor's exact zoom from its part of a tile. */
export const Cell = memo(function Cell({
  address: { level, column, row },
  tile,
  anchor,
}: CellContent & { anchor: Camera }) {
  const colors = useMapColors();
  const [from, to] = [0, 1].map((step) =>
    offsetFrom(anchor, { x: (column + step) / 2 ** level, y: (row + step) / 2 ** level }),
  );
  const [left, top] = [Math.round(from!.x), Math.round(from!.y)];
  const [width, height] = [Math.round(to!.x) - left, Math.round(to!.y) - top];

  const parts = 2 ** (level - (tile?.address.level ?? level));
  const side = TILE_EXTENT / parts;
  const [x, y] = [(column % parts) * side, (row % parts) * side];
  const [across, down] = [side * (1 + OVERLAP / width), side * (1 + OVERLAP / height)];

  return (
    <Svg
      aria-hidden
      testID="map-cell"
      width={width + OVERLAP}
      height={height + OVERLAP}
      viewBox={`${x} ${y} ${across} ${down}`}
      preserveAspectRatio="none"
      style={{ position: 'absolute', left, top }}
    >
      <Rect x={x} y={y} width={across} height={down} fill={colors.water} />
      {PAINTS.map((paint, order) => {
        const path = tile?.shapes[paint.shape];
        if (!path || anchor.zoom < (paint.fromZoom ?? 0)) return null;
        const color = colors[paint.color];
        if (!paint.width) return <Path key={order} d={path} fill={color} />;
        const strokeWidth = (paint.width(anchor.zoom) * side) / width;
        return (
          <Path
            key={order}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
});
