import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/useColors';
import { OWN_LAYER } from './Drawing';
import type { Frame } from './layout';
import { usePointed, type Pointed } from './pointer';
import { middleOf } from './time';

const styles = StyleSheet.create({
  upright: { position: 'absolute', left: -0.5, top: 0, bottom: 0, width: 1, ...OWN_LAYER },
  marker: {
    position: 'absolute',
    left: -6,
    top: -6,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    ...OWN_LAYER,
  },
});

/** Shades a bucket through every panel, and marks the points that the readout gives. */
export function Crosshair({ frame, ...pointed }: Pointed & { frame: Frame }) {
  const colors = useColors();
  const bucket = usePointed(pointed);
  if (!bucket) return null;
  const { model, panels, x } = frame;
  const markers = panels.flatMap(({ tracks, y }) =>
    tracks.flatMap((track) => {
      const reading = bucket.readings[model.tracks.indexOf(track)];
      if (track.series.type !== 'line' || reading?.time === undefined) return [];
      return { left: x(reading.time), top: y(reading.value), color: colors[track.series.color] };
    }),
  );
  const middle = x(middleOf(bucket));
  const shade = [{ translateX: middle }, { scaleX: x(bucket.end) - x(bucket.start) }];
  return (
    <>
      <View style={[styles.upright, { backgroundColor: colors.body, opacity: 0.07, transform: shade }]} />
      <View
        style={[
          styles.upright,
          { backgroundColor: colors.secondary, transform: [{ translateX: markers[0]?.left ?? middle }] },
        ]}
      />
      {markers.map(({ left, top, color }, index) => (
        <View
          key={index}
          style={[
            styles.marker,
            {
              backgroundColor: color,
              borderColor: colors.surface,
              transform: [{ translateX: left }, { translateY: top }],
            },
          ]}
        />
      ))}
    </>
  );
}
