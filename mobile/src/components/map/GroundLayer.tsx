import { groups } from 'd3-array';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme/useColors';
import { MARKER_MARGIN, offsetFrom, type Camera } from './camera';
import type { Scene } from './scene';

const DOT_RADIUS = 3.75;

const dotsPath = (dots: Scene['dots']): string => {
  const half = (direction: number) => `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0 ${direction * 2 * DOT_RADIUS} 0`;
  const circle = half(1) + half(-1);
  return dots.map(({ x, y }) => `M${Math.round(x) - DOT_RADIUS} ${Math.round(y)}${circle}`).join('');
};

const outlinesPath = (outlines: Scene['outlines']): string =>
  outlines
    .flatMap(({ rings }) => rings)
    .map((ring) => `M${ring.map(([x, y]) => `${Math.round(x)} ${Math.round(y)}`).join(' ')}z`)
    .join('');

interface GroundLayerProps {
  scene: Scene;
  anchor: Camera;
  selectedKey?: string;
}

/** Outlines and dots, as one path for each colour. */
export const GroundLayer = memo(function GroundLayer({
  scene: { frame, dots, outlines },
  anchor,
  selectedKey,
}: GroundLayerProps) {
  const { surface } = useColors();
  if (dots.length + outlines.length === 0) return null;
  const [right, bottom] = [
    Math.ceil(frame.width / 2) + MARKER_MARGIN,
    Math.ceil(frame.height / 2) + MARKER_MARGIN,
  ];
  const middle = offsetFrom(anchor, frame);
  const selected = outlines.find(({ marker }) => marker.key === selectedKey);

  return (
    <Svg
      aria-hidden
      pointerEvents="none"
      width={2 * right}
      height={2 * bottom}
      viewBox={`${-right} ${-bottom} ${2 * right} ${2 * bottom}`}
      style={{ position: 'absolute', left: Math.round(middle.x) - right, top: Math.round(middle.y) - bottom }}
    >
      {groups(outlines, ({ marker }) => marker.color).map(([color, alike]) => (
        <Path
          key={color}
          d={outlinesPath(alike)}
          fill={color}
          fillOpacity={0.14}
          fillRule="evenodd"
          stroke={color}
          strokeLinejoin="round"
        />
      ))}
      {selected && (
        <Path
          d={outlinesPath([selected])}
          fill="none"
          stroke={selected.marker.color}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      )}
      {groups(dots, ({ marker }) => marker.color).map(([color, alike]) => (
        <Path
          key={color}
          testID="map-dots"
          d={dotsPath(alike)}
          fill={color}
          stroke={surface}
          strokeWidth={1.25}
        />
      ))}
    </Svg>
  );
});
