import type { Point } from '@apt/contract/mercator';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { dotOrOutlineAt, markerAt } from './hitTest';
import type { Scene } from './scene';
import type { MapMarker, MapViewProps } from './types';
import type { TouchListeners } from './useMapGestures';

const DOUBLE_TAP = { ms: 280, points: 40 };
/** The second half of a double tap must not open a marker again. */
const REPEAT_MS = 350;

interface TapContext extends Pick<MapViewProps, 'onSelect'> {
  scene: Scene;
  /** The place now under a point of the view. */
  placeAt(point: Point): Point;
  onDoubleTap(point: Point): void;
}

/** Taps are matched to the scene here, since the views under the finger are moved without React. */
export function useMapTaps(context: TapContext) {
  const [heldKey, setHeldKey] = useState<string>();
  const latest = useRef(context);
  useLayoutEffect(() => void (latest.current = context));

  const handlers = useMemo(() => {
    let firstTap: { point: Point; timer: ReturnType<typeof setTimeout> } | undefined;
    let pressedAt = 0;

    const markerUnder = (point: Point) => markerAt(latest.current.scene, latest.current.placeAt(point));

    function press({ key, onPress }: MapMarker): void {
      if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
      if (onPress) onPress();
      else latest.current.onSelect(key);
    }

    function onTap(point: Point): void {
      const earlier = firstTap;
      clearTimeout(earlier?.timer);
      firstTap = undefined;
      if (earlier && Math.hypot(point.x - earlier.point.x, point.y - earlier.point.y) < DOUBLE_TAP.points)
        return latest.current.onDoubleTap(point);
      if (Date.now() - pressedAt < REPEAT_MS) return;

      const marker = markerUnder(point);
      if (marker) {
        pressedAt = Date.now();
        return press(marker);
      }
      const found = dotOrOutlineAt(latest.current.scene, latest.current.placeAt(point));
      const timer = setTimeout(() => {
        firstTap = undefined;
        latest.current.onSelect(found?.key);
      }, DOUBLE_TAP.ms);
      firstTap = { point, timer };
    }

    const touches: TouchListeners = {
      onTap,
      onHold: (point) => setHeldKey(point ? markerUnder(point)?.key : undefined),
    };
    function activate(key: string): void {
      const marker = latest.current.scene.placed.find((item) => item.key === key)?.marker;
      if (marker) press(marker);
    }
    return { touches, activate };
  }, []);

  return { ...handlers, heldKey };
}
