import { project } from '@apt/contract/mercator';
import { memo } from 'react';
import { Platform, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { offsetFrom } from './camera';
import { boxOf } from './markerBoxes';
import { MarkerShape } from './MarkerShape';
import { moving, pivot } from './Plane';
import type { PlacedSign, Scene } from './scene';
import type { MapViewProps, MarkerLook } from './types';
import type { CameraRig } from './useCamera';

/** Markers are positioned from the middle of Korea, which keeps their offsets exact in single precision. */
const ORIGIN = project({ lat: 36.5, lng: 127.5 });

/** For screen readers and keyboards. Touches go through the map's gestures. */
function buttonProps(label: string, activate: () => void): ViewProps {
  const button = { accessible: true, role: 'button', 'aria-label': label } as const;
  if (Platform.OS !== 'web')
    return { ...button, accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: activate };
  // A click that no pointer made has no count.
  return { ...button, onClick: ({ detail }: MouseEvent) => detail === 0 && activate() } as ViewProps;
}

interface MarkerProps {
  id: string;
  x: number;
  y: number;
  look: MarkerLook;
  /** Left out for what cannot be reached. */
  label?: string;
  selected: boolean;
  held: boolean;
  scale: number;
  liveZoom: DerivedValue<number>;
  onActivate(key: string): void;
}

function MovingMarker({ id, x, y, look, label, selected, held, scale, liveZoom, onActivate }: MarkerProps) {
  const following = useAnimatedStyle(() => {
    const offset = offsetFrom({ x: ORIGIN.x, y: ORIGIN.y, zoom: liveZoom.value }, { x, y });
    return { transform: [{ translateX: Math.round(offset.x) }, { translateY: Math.round(offset.y) }] };
  });
  const { left, top, width, height } = boxOf(look);
  const frame = { left: left * scale, top: top * scale, width: width * scale, height: height * scale };
  return (
    <Animated.View
      testID={`map-${look.shape}`}
      style={[moving, frame, held && { opacity: 0.7 }, following]}
      {...(label ? buttonProps(label, () => onActivate(id)) : { 'aria-hidden': true })}
    >
      <MarkerShape look={look} selected={selected} scale={scale} />
    </Animated.View>
  );
}

const Marker = memo(
  MovingMarker,
  ({ look, ...before }, { look: nextLook, ...after }) => shallow(before, after) && shallow(look, nextLook),
);

interface MarkerLayerProps extends Pick<MapViewProps, 'covered' | 'selectedKey'> {
  rig: CameraRig;
  scene: Scene;
  heldKey?: string;
  textScale: number;
  onActivate(key: string): void;
}

/** A drag moves one view. Only a zoom moves each marker, which keeps its size throughout. */
export const MarkerLayer = memo(function MarkerLayer({
  rig: { live, liveZoom },
  scene: { frame, placed },
  covered,
  selectedKey,
  heldKey,
  textScale,
  onActivate,
}: MarkerLayerProps) {
  const following = useAnimatedStyle(() => {
    const { x, y } = offsetFrom(live.value, ORIGIN);
    return { transform: [{ translateX: Math.round(x) }, { translateY: Math.round(y) }] };
  });

  function isInSight({ box }: PlacedSign): boolean {
    const fromTop = frame.height / 2 + box.top + box.height / 2;
    return (
      Math.abs(box.left + box.width / 2) < frame.width / 2 &&
      fromTop > covered.top &&
      fromTop < frame.height - covered.bottom
    );
  }

  return (
    <Animated.View style={[moving, pivot, following]}>
      {placed.map((sign) => (
        <Marker
          key={sign.key}
          id={sign.key}
          x={sign.x}
          y={sign.y}
          look={sign.look}
          label={isInSight(sign) ? sign.marker?.label : undefined}
          selected={sign.key === selectedKey}
          held={sign.key === heldKey}
          scale={textScale}
          liveZoom={liveZoom}
          onActivate={onActivate}
        />
      ))}
    </Animated.View>
  );
});
