import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { offsetFrom, type Camera } from './camera';

/** A browser then moves it without painting it again. */
export const moving = {
  position: 'absolute',
  ...Platform.select({ web: { willChange: 'transform, opacity' } }),
} as const;

/** Views scale about their middle, so this one is a speck on the origin. */
const pivot = { left: -1, top: -1, width: 2, height: 2 };

/** In zoom steps from the anchor: where a drawing that fades begins to, and where it is gone. */
const FADE = [0.8, 1.8];

interface PlaneProps {
  /** The camera for which the children were drawn. They are positioned from its middle. */
  anchor: Camera;
  live: DerivedValue<Camera>;
  /** For text, which cannot be read far from its own size. */
  fades?: boolean;
}

/** Moves and scales a finished drawing with the camera. Key it by its anchor, so that the two change as one. */
export function Plane({ anchor, live, fades, children }: PropsWithChildren<PlaneProps>) {
  const following = useAnimatedStyle(() => {
    const { x, y } = offsetFrom(live.value, anchor);
    const steps = live.value.zoom - anchor.zoom;
    return {
      opacity: fades ? interpolate(Math.abs(steps), FADE, [1, 0], 'clamp') : 1,
      transform: [{ translateX: Math.round(x) }, { translateY: Math.round(y) }, { scale: 2 ** steps }],
    };
  });
  return <Animated.View style={[moving, pivot, following]}>{children}</Animated.View>;
}
