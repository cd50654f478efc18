import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme/useColors';
import { dotInk, GAP_OPACITY } from './inks';
import { TIME_AXIS_HEIGHT, type Frame } from './layout';
import { DOT_OUTLINES, hatchPath } from './paths';
import { SeriesShape } from './SeriesShape';
import { holds, intersect, middleOf, overlaps, type Span } from './time';
import { INSET, reframe } from './zoom';

const BACK_TO_FRONT = ['band', 'bars', 'dots', 'line'];

/** Lets a browser move a layer without painting it again. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

function Backdrop({ frame: { model, drawn, buckets, height, x } }: { frame: Frame }) {
  const colors = useColors();
  const gaps = model.gaps
    .filter((gap) => overlaps(gap, drawn))
    .map((gap) => intersect(gap, drawn))
    .map(({ start, end }) => `M${x(start)} 0H${x(end)}V${height}H${x(start)}z`);
  const provisional = intersect({ start: model.provisionalStart, end: model.present }, drawn);
  const rules = [
    ...model.notes.map(({ time }) => time),
    ...(model.present < model.extent.end ? [model.present] : []),
  ]
    .filter((time) => holds(drawn, time))
    .map((time) => `M${x(time)} 0V${height}`);
  const marks = buckets
    .filter((bucket) => model.marks.some(({ time }) => holds(bucket, time)))
    .map((bucket) => `M${x(middleOf(bucket))} ${height + 5}${DOT_OUTLINES.dot}`);
  return (
    <>
      {gaps.length > 0 && <Path d={gaps.join('')} fill={colors.faint} fillOpacity={GAP_OPACITY} />}
      {provisional.start < provisional.end && (
        <Path
          d={hatchPath(x(provisional.start), x(provisional.end), height)}
          stroke={colors.faint}
          strokeOpacity={0.45}
        />
      )}
      {rules.length > 0 && <Path d={rules.join('')} stroke={colors.faint} strokeDasharray={[2, 3]} />}
      {marks.length > 0 && <Path d={marks.join('')} {...dotInk('dot', colors.green, 4)} />}
    </>
  );
}

interface DrawingProps {
  frame: Frame;
  live: SharedValue<Span>;
  bounds: Span;
}

/**
 * A gesture moves the drawing without drawing it again. The inner transform maps it onto the whole time axis and
 * changes with it in one commit; the outer one maps that axis onto the live view. So a new drawing never jumps.
 */
export function Drawing({ frame, live, bounds }: DrawingProps) {
  const { view, drawn, width, height, panels, x } = frame;
  const toLive = useAnimatedStyle(() => ({ transform: reframe(bounds, live.get(), width) }));
  const left = Math.floor(x(drawn.start)) - INSET;
  const across = Math.ceil(x(drawn.end)) + INSET - left;
  const sheet = (top: number, bottom: number) => ({
    width: across,
    height: bottom - top,
    viewBox: `${left} ${top} ${across} ${bottom - top}`,
    style: { position: 'absolute', left, top } as const,
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, OWN_LAYER, toLive]}>
      <View style={[StyleSheet.absoluteFill, OWN_LAYER, { transform: reframe(view, bounds, width) }]}>
        <Svg {...sheet(0, height + TIME_AXIS_HEIGHT)}>
          <Backdrop frame={frame} />
        </Svg>
        {panels.map((panel) => (
          <Svg key={panel.top} {...sheet(panel.top, panel.bottom)}>
            {BACK_TO_FRONT.flatMap((type) => panel.tracks.filter(({ series }) => series.type === type)).map(
              (track, index) => (
                <SeriesShape key={index} track={track} frame={frame} panel={panel} />
              ),
            )}
          </Svg>
        ))}
      </View>
    </Animated.View>
  );
}
