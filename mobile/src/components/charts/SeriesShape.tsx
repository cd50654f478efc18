import { sum } from 'd3-array';
import { Path } from 'react-native-svg';
import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/useColors';
import { BAND_OPACITY, BAR_OPACITY, bridgeInk, dotInk, isSolid, lineInk } from './inks';
import type { Frame, Panel } from './layout';
import { indicesIn, type Track } from './model';
import { bandPath, barPaths, bridgePath, dotPaths, linePaths } from './paths';

/** The more dots are in view, the smaller and paler they are, so that the line stays the subject. */
const DOT_LOOKS = [
  { upTo: 30, diameter: 8, opacity: 0.55, cell: 1 },
  { upTo: 250, diameter: 6, opacity: 0.42, cell: 2 },
  { upTo: 2000, diameter: 5.5, opacity: 0.3, cell: 3 },
  { upTo: Infinity, diameter: 4.5, opacity: 0.22, cell: 4 },
];

/** Among many dots a line is fine, so that they show on both sides of it, and deeper, so that it shows on them. */
const DEEPER: Partial<Record<ColorRole, ColorRole>> = {
  accent: 'accentText',
  blue: 'blueText',
  green: 'greenText',
};

export function SeriesShape({ track, frame, panel }: { track: Track; frame: Frame; panel: Panel }) {
  const colors = useColors();
  const { series } = track;
  const color = colors[series.color];
  const dotCount = sum(panel.tracks, (other) => {
    const [first, past] = indicesIn(other, frame.view);
    return other.series.type === 'dots' ? past - first : 0;
  });

  if (series.type === 'line') {
    const { joined, lone } = linePaths(track, frame, panel);
    const bridges = bridgePath(track, frame, panel);
    const amongDots = !series.thin &&
      dotCount > DOT_LOOKS[0]!.upTo && {
        stroke: colors[DEEPER[series.color] ?? series.color],
        strokeWidth: 1.7,
      };
    return (
      <>
        {bridges !== '' && <Path d={bridges} {...bridgeInk(color)} />}
        <Path d={joined} {...lineInk(series, color)} {...amongDots} />
        {lone !== '' && <Path d={lone} {...dotInk('dot', color, series.thin ? 4 : 6)} />}
      </>
    );
  }

  if (series.type === 'dots') {
    const shape = series.shape ?? 'dot';
    const { diameter, opacity, cell } = DOT_LOOKS.find(({ upTo }) => dotCount <= upTo)!;
    const { all, crowded, offScale } = dotPaths(track, frame, panel, shape, cell);
    const ink = { ...dotInk(shape, color, diameter), strokeOpacity: opacity * (isSolid(shape) ? 1 : 1.6) };
    return (
      <>
        {all !== '' && <Path d={all} {...ink} />}
        {crowded !== '' && isSolid(shape) && <Path d={crowded} {...ink} />}
        {offScale !== '' && <Path d={offScale} {...dotInk('cross', color, diameter)} />}
      </>
    );
  }

  if (series.type === 'bars') {
    const { whole, partial } = barPaths(track, frame, panel);
    return (
      <>
        <Path d={whole} fill={color} fillOpacity={BAR_OPACITY.whole} />
        <Path d={partial} fill={color} fillOpacity={BAR_OPACITY.partial} />
      </>
    );
  }

  return <Path d={bandPath(track, frame, panel)} fill={color} fillOpacity={BAND_OPACITY} />;
}
