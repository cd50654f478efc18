import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useFormat } from '@/i18n/format';
import { fontFamilies } from '@/theme/typography';
import { useColors } from '@/theme/useColors';
import { Drawing } from './Drawing';
import { AXIS_FONT_SIZE, Labels } from './Labels';
import { GUTTER, TIME_AXIS_HEIGHT, type Frame } from './layout';
import type { Span } from './time';
import { tickTexts } from './wording';

function ValueAxes({ frame: { panels, width, height } }: { frame: Frame }) {
  const format = useFormat();
  const colors = useColors();
  const font = { fontFamily: fontFamilies.regular, fontSize: AXIS_FONT_SIZE, fill: colors.secondary };
  // A rule stops short of a minus sign, which would pass for its end.
  const rules = panels.flatMap(({ ticks, y }) =>
    ticks.map((tick) => `M0 ${Math.floor(y(tick)) + 0.5}H${tick < 0 ? width - AXIS_FONT_SIZE : width}`),
  );
  return (
    <Svg width={width + GUTTER} height={height + TIME_AXIS_HEIGHT} style={StyleSheet.absoluteFill}>
      <Path d={`${rules.join('')}M0 ${height - 0.5}H${width}`} stroke={colors.hairline} />
      {panels.map((panel) => (
        <Fragment key={panel.top}>
          {panel.title ? (
            <SvgText x={0} y={panel.top + AXIS_FONT_SIZE} {...font} fontFamily={fontFamilies.strong}>
              {panel.title}
            </SvgText>
          ) : null}
          {tickTexts(panel, format).map((text, index) => (
            <SvgText
              key={index}
              x={width + GUTTER}
              y={panel.y(panel.ticks[index]!) + 4}
              textAnchor="end"
              {...font}
            >
              {text}
            </SvgText>
          ))}
        </Fragment>
      ))}
    </Svg>
  );
}

export const Plot = memo(function Plot({
  frame,
  live,
  bounds,
}: {
  frame: Frame;
  live: SharedValue<Span>;
  bounds: Span;
}) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <ValueAxes frame={frame} />
      <View style={{ width: frame.width, flex: 1, overflow: 'hidden' }}>
        <Drawing frame={frame} live={live} bounds={bounds} />
        <Labels frame={frame} live={live} />
      </View>
    </View>
  );
});

/** Lies over the plot and never changes, since a browser drops a touch whose element is replaced. */
export const TouchSurface = memo(function TouchSurface({ gesture }: { gesture: ComposedGesture }) {
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
