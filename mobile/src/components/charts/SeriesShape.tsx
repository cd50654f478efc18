import { sum } from 'd3-array';
import { Path } from 'react-native-svg';
import { useColors } from '@/theme/useColors';
import { BAND_OPACITY, BAR_OPACITY, dotInk, isSolid, lineInk } from './inks';
import type { Frame, Panel } from './layout';
import { indicesIn, type Track } from './model';
import { bandPath, barPaths, dotPaths, linePaths } from './paths';

/** The more dots are in view, the smaller and paler they are, so that the line stays the subject. */
const DOT_LOOKS = [
  { upTo: 30, diameter: 8, opacity: 0.5, cell: 1 },
  { upTo: 250, diameter: 5.5, opacity: 0.36, cell: 2 },
  { upTo: 1200, diameter: 4.5, opacity: 0.26, cell: 3 },
  { upTo: Infinity, diameter: 4, opacity: 0.2, cell: 4 },
];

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
    const ink = lineInk(series, color);
    const liesOverDots = !series.thin && dotCount > DOT_LOOKS[0]!.upTo;
    return (
      <>
        {liesOverDots && (
          <Path d={joined} {...ink} stroke={colors.surface} strokeWidth={4.4} strokeOpacity={0.7} />
        )}
        <Path d={joined} {...ink} />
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
