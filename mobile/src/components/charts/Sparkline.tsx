import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

const MARGIN = 3;
/** A move smaller than this share of the values does not fill the height. */
const LEAST_SPREAD = 0.05;

interface SparklineProps {
  /** Evenly spaced in time, oldest first. The line breaks at null. */
  values: readonly (number | null)[];
  width?: number;
  height?: number;
  /** Unless given, red for a rise and blue for a fall. */
  color?: ColorRole;
}

/** The shape of a trend. Screen readers skip it, so put its figure beside it. */
export function Sparkline({ values, width = 64, height = 28, color }: SparklineProps) {
  const colors = useColors();
  const known = values.filter((value) => value !== null);
  const [low = 0, high = 0] = extent(known);
  const padding = Math.max(0, Math.abs(high) * LEAST_SPREAD - (high - low)) / 2;
  const x = scaleLinear([0, values.length - 1], [MARGIN, width - MARGIN]);
  const y = scaleLinear([low - padding, high + padding], [height - MARGIN, MARGIN]);
  const path = line<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => x(index))
    .y((value) => y(value ?? 0))
    .curve(curveMonotoneX)
    .digits(1)(values);
  const [first = 0, last = 0] = [known[0], known.at(-1)];
  const ink = colors[color ?? (last === first ? 'secondary' : last > first ? 'red' : 'blue')];
  return (
    <View aria-hidden style={{ width, height }}>
      {path ? (
        <Svg width={width} height={height}>
          <Path
            d={path}
            fill="none"
            stroke={ink}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={x(values.findLastIndex((value) => value !== null))} cy={y(last)} r={2.4} fill={ink} />
        </Svg>
      ) : null}
    </View>
  );
}
