import type { Point } from '@apt/contract/mercator';
import { useDeferredValue, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { Text } from '@/components/ui';
import { useMapText } from '@/i18n/map';
import { useMapColors } from '@/theme/mapColors';
import { useFontScale } from '@/theme/useFontScale';
import { cameraAt, offsetFrom, regionOf, worldSize, zoomedAbout, type Size } from './camera';
import { MarkerLayer } from './MarkerLayer';
import { layOutScene } from './scene';
import { TileLayer } from './tiles/TileLayer';
import { useTileLabels } from './tiles/useTileLabels';
import type { MapViewProps } from './types';
import { useCamera } from './useCamera';
import { useMapGestures } from './useMapGestures';
import { useMapTaps } from './useMapTaps';
import { UserDot } from './UserDot';
import { useWheelAndKeys } from './useWheelAndKeys';

const GLIDE_MS = { doubleTap: 250, move: 450 };
/** A longer move would pass over map that is not drawn, so it is made at once. */
const LONGEST_GLIDE = { points: 900, zoomSteps: 4.5 };
/** Larger markers would leave no map. The list gives the same prices at any text size. */
const MAX_TEXT_SCALE = 1.3;

// With `hidden`, a browser would still scroll the map to a marker that takes the focus.
const CLIPPED = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as ViewStyle;

export function MapView({
  ref,
  initialPosition,
  markers,
  selectedKey,
  stations,
  userPosition,
  covered,
  creditBottom,
  onSelect,
  onRegionChange,
}: MapViewProps) {
  const t = useMapText();
  const colors = useMapColors();
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: window.width, height: window.height });
  const [rig, { x, y, zoom }] = useCamera(cameraAt(initialPosition));
  const frame = useMemo(() => ({ x, y, zoom, ...size }), [x, y, zoom, size]);
  useEffect(() => onRegionChange(regionOf(frame)), [frame, onRegionChange]);

  const { labels, credit } = useTileLabels(frame, stations);
  const textScale = Math.min(Math.max(useFontScale(), 1), MAX_TEXT_SCALE);
  // Deferred, so that React lays out and draws new markers in slices between frames.
  const content = useDeferredValue(
    useMemo(
      () => ({ frame, markers, labels, selectedKey, textScale, covered }),
      [frame, markers, labels, selectedKey, textScale, covered],
    ),
  );
  const scene = useMemo(() => layOutScene(content.frame, content), [content]);

  useImperativeHandle(ref, () => ({
    moveTo(position) {
      const [from, to] = [rig.live.get(), cameraAt(position)];
      const way = offsetFrom({ ...from, zoom: Math.min(from.zoom, to.zoom) }, to);
      const isNear =
        Math.hypot(way.x, way.y) < LONGEST_GLIDE.points &&
        Math.abs(to.zoom - from.zoom) < LONGEST_GLIDE.zoomSteps;
      scheduleOnUI(rig.glideTo, to, isNear ? GLIDE_MS.move : 0);
    },
  }));

  const { touches, activate, heldKey } = useMapTaps({
    scene,
    onSelect,
    placeAt(point: Point) {
      const camera = rig.live.get();
      const scale = worldSize(camera.zoom);
      return {
        x: camera.x + (point.x - size.width / 2) / scale,
        y: camera.y + (point.y - size.height / 2) / scale,
      };
    },
    onDoubleTap: (point) =>
      scheduleOnUI(rig.glideTo, zoomedAbout(rig.live.get(), 1, point, size), GLIDE_MS.doubleTap),
  });
  const gestures = useMapGestures(rig, size, touches);
  const surface = useRef<View>(null);
  useWheelAndKeys(surface, rig, size);

  function resize({ width, height }: Size): void {
    // A browser gives a screen no size while another covers it.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View
      ref={surface}
      role="region"
      aria-label={t('map')}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, CLIPPED, { backgroundColor: colors.land }]}
    >
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View
            style={{
              position: 'absolute',
              left: Math.round(size.width / 2),
              top: Math.round(size.height / 2),
            }}
          >
            <TileLayer frame={frame} live={rig.live} />
            <MarkerLayer
              key={scene.frame.zoom}
              live={rig.live}
              scene={scene}
              selectedKey={content.selectedKey}
              heldKey={heldKey}
              textScale={content.textScale}
              onActivate={activate}
            />
            {userPosition && <UserDot position={userPosition} live={rig.live} />}
          </View>
        </View>
      </GestureDetector>
      <View pointerEvents="none" className="absolute inset-x-0 items-center" style={{ bottom: creditBottom }}>
        <Text
          color="secondary"
          className="rounded-full bg-surface/90 px-1.5"
          allowFontScaling={false}
          style={{ fontSize: 10, lineHeight: 16 }}
        >
          {credit}
        </Text>
      </View>
    </View>
  );
}
