import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { offsetFrom, type Camera } from './camera';

const OWN_LAYER = { willChange: 'transform' } as ViewStyle;

export const { moving, pivot } = StyleSheet.create({
  /** A browser then moves it without painting it again. */
  moving: { position: 'absolute', ...(Platform.OS === 'web' && OWN_LAYER) },
  /** Views scale about their middle, so this one is a speck on the origin. */
  pivot: { left: -1, top: -1, width: 2, height: 2 },
});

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
