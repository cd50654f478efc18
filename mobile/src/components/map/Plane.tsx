import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { offsetFrom, type Camera } from './camera';

/** A browser then moves it without painting it again. */
export const moving = {
  position: 'absolute',
  ...Platform.select({ web: { willChange: 'transform' } }),
} as const;

/** Views scale about their middle, so this one is a speck on the origin. */
export const pivot = { left: -1, top: -1, width: 2, height: 2 };

interface PlaneProps {
  /** The camera for which the children were drawn. They are positioned from its middle. */
  anchor: Camera;
  live: DerivedValue<Camera>;
}

/** Moves and scales a finished drawing with the camera. Key it by its anchor, so that the two change as one. */
export function Plane({ anchor, live, children }: PropsWithChildren<PlaneProps>) {
  const following = useAnimatedStyle(() => {
    const { x, y } = offsetFrom(live.value, anchor);
    return {
      transform: [
        { translateX: Math.round(x) },
        { translateY: Math.round(y) },
        { scale: 2 ** (live.value.zoom - anchor.zoom) },
      ],
    };
  });
  return <Animated.View style={[moving, pivot, following]}>{children}</Animated.View>;
}
