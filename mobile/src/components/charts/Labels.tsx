import { greatest, least } from 'd3-array';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useChartText } from '@/i18n/charts';
import { useFormat } from '@/i18n/format';
import { fontFamilies } from '@/theme/typography';
import { useColors } from '@/theme/useColors';
import { OWN_LAYER } from './Drawing';
import type { Frame, Panel } from './layout';
import { knownIn, type Track } from './model';
import { intersect, middleOf, type Span } from './time';
import { TICK_WIDTH, timeTicks } from './timeTicks';
import { gapText, timeTickText, valueText } from './wording';
import { xAt } from './zoom';

export const AXIS_FONT_SIZE = 11;
const EXTREME_WIDTH = 96;
const NARROWEST_NAMED_GAP = 44;

const styles = StyleSheet.create({
  pinned: { position: 'absolute', left: 0, top: 0 },
  text: { fontFamily: fontFamilies.regular, fontSize: AXIS_FONT_SIZE, lineHeight: 14, textAlign: 'center' },
  ring: { position: 'absolute', left: -4, width: 8, height: 8, borderRadius: 4, borderWidth: 2 },
  extreme: { fontFamily: fontFamilies.strong, borderRadius: 4, paddingHorizontal: 3, overflow: 'hidden' },
});

interface Placed {
  time: number;
  live: SharedValue<Span>;
  width: number;
}

/** Follows a date through a gesture without being stretched as the drawing is. */
function Pinned({ time, live, width, margin, children }: PropsWithChildren<Placed & { margin: number }>) {
  const place = useAnimatedStyle(() => {
    const x = xAt(time, live.get(), width);
    return x >= margin && x <= width - margin
      ? { opacity: 1, transform: [{ translateX: x }] }
      : { opacity: 0 };
  });
  return <Animated.View style={[styles.pinned, OWN_LAYER, place]}>{children}</Animated.View>;
}

const Caption = memo(function Caption({
  text,
  top,
  room,
  ...placed
}: Placed & { text: string; top: number; room: number }) {
  const place = { position: 'absolute', top, left: -room / 2, width: room } as const;
  return (
    <Pinned {...placed} margin={14}>
      <Text allowFontScaling={false} style={[styles.text, place, { color: useColors().secondary }]}>
        {text}
      </Text>
    </Pinned>
  );
});

interface LabelsProps {
  frame: Frame;
  live: SharedValue<Span>;
}

function Extremes({ frame, live, track, panel }: LabelsProps & { track: Track; panel: Panel }) {
  const t = useChartText();
  const format = useFormat();
  const colors = useColors();
  const { view, width, model, x } = frame;
  const points = knownIn(track, { start: view.start, end: Math.min(view.end, model.provisionalStart) });
  const peak = greatest(points, ({ value }) => value);
  const trough = least(points, ({ value }) => value);
  if (!peak || !trough || peak.value === trough.value) return null;

  return (['peak', 'trough'] as const).map((name) => {
    const { time, value } = name === 'peak' ? peak : trough;
    const y = panel.y(value);
    const left = Math.min(Math.max(-EXTREME_WIDTH / 2, -x(time)), width - x(time) - EXTREME_WIDTH);
    const alignItems =
      left === -EXTREME_WIDTH / 2 ? 'center' : x(time) < width / 2 ? 'flex-start' : 'flex-end';
    const ground = { backgroundColor: colors.surface };
    return (
      <Pinned key={`${name} ${time}`} time={time} live={live} width={width} margin={0}>
        <View style={[styles.ring, ground, { top: y - 4, borderColor: colors[track.series.color] }]} />
        <View
          style={{
            position: 'absolute',
            left,
            top: y + (name === 'peak' ? -21 : 7),
            width: EXTREME_WIDTH,
            alignItems,
          }}
        >
          <Text
            allowFontScaling={false}
            style={[styles.text, styles.extreme, ground, { color: colors.body }]}
          >
            {t(name)} {valueText(value, track.unit, format, true)}
          </Text>
        </View>
      </Pinned>
    );
  });
}

/** The text within the plot: dates, the names of gaps, and peaks and troughs. */
export function Labels({ frame, live }: LabelsProps) {
  const format = useFormat();
  const { model, view, drawn, panels, width, height, x } = frame;
  const placed = { live, width };
  const namedGaps: (Span & { label: string })[] = [];
  for (const gap of model.gaps) {
    const shown = intersect(gap, view);
    const isFree = namedGaps.every(({ start, end }) => shown.end <= start || shown.start >= end);
    if (isFree && !gap.partial && x(shown.end) - x(shown.start) >= NARROWEST_NAMED_GAP)
      namedGaps.push({ ...shown, label: gapText(gap) });
  }
  return (
    <>
      {timeTicks(drawn, x(1) - x(0)).map((tick) => (
        <Caption
          key={tick.time}
          {...placed}
          time={tick.time}
          text={timeTickText(tick, format)}
          top={height + 11}
          room={TICK_WIDTH}
        />
      ))}
      {namedGaps.map((gap) => (
        <Caption
          key={gap.start}
          {...placed}
          time={middleOf(gap)}
          text={gap.label}
          top={panels[0]!.bottom - 48}
          room={x(gap.end) - x(gap.start)}
        />
      ))}
      {panels.map((panel) =>
        panel.tracks.map(
          (track, index) =>
            track.series.type === 'line' &&
            track.series.extremes && (
              <Extremes key={index} frame={frame} live={live} track={track} panel={panel} />
            ),
        ),
      )}
    </>
  );
}
