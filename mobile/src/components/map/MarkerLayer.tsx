import { memo, useState } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { useControlName } from '@/components/ui';
import { offsetFrom, type Camera } from './camera';
import { GroundLayer } from './GroundLayer';
import type { Box } from './markerBoxes';
import { MarkerShape } from './MarkerShape';
import { Plane } from './Plane';
import type { Scene } from './scene';
import type { MarkerLook } from './types';

/** For screen readers and keyboards. Touches go through the map's gestures. */
function buttonProps(activate: () => void): ViewProps {
  const button = { accessible: true, role: 'button' } as const;
  if (Platform.OS !== 'web')
    return { ...button, accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: activate };
  // A click that no pointer made has no count.
  return { ...button, onClick: ({ detail }: MouseEvent) => detail === 0 && activate() } as ViewProps;
}

interface MarkerProps extends Box {
  id: string;
  look: MarkerLook;
  /** Left out for what cannot be reached. */
  label?: string;
  selected: boolean;
  held: boolean;
  scale: number;
  onActivate(key: string): void;
}

function PlacedMarker({ id, look, label, selected, held, scale, onActivate, ...box }: MarkerProps) {
  return (
    <View
      testID={`map-${look.shape}`}
      style={{ position: 'absolute', ...box, opacity: held ? 0.7 : 1 }}
      {...useControlName(label)}
      {...(label ? buttonProps(() => onActivate(id)) : { 'aria-hidden': true })}
    >
      <MarkerShape look={look} selected={selected} scale={scale} />
    </View>
  );
}

const Marker = memo(
  PlacedMarker,
  ({ look, ...before }, { look: nextLook, ...after }) => shallow(before, after) && shallow(look, nextLook),
);

interface MarkerLayerProps {
  scene: Scene;
  live: DerivedValue<Camera>;
  selectedKey?: string;
  heldKey?: string;
  textScale: number;
  onActivate(key: string): void;
}

/** A gesture moves this one view, however many markers it holds. Key it by the scene's zoom. */
export const MarkerLayer = memo(function MarkerLayer({
  scene,
  live,
  selectedKey,
  heldKey,
  textScale,
  onActivate,
}: MarkerLayerProps) {
  const { frame, placed } = scene;
  // It outlasts pans, so that a marker which stays is not drawn again.
  const [anchor] = useState(frame);
  const middle = offsetFrom(anchor, frame);
  const isInSight = ({ left, top, width, height }: Box) =>
    Math.abs(left + width / 2) < frame.width / 2 && Math.abs(top + height / 2) < frame.height / 2;

  return (
    <Plane fades anchor={anchor} live={live}>
      <GroundLayer scene={scene} anchor={anchor} selectedKey={selectedKey} />
      {placed.map(({ key, box, look, marker }) => (
        <Marker
          key={key}
          id={key}
          {...box}
          left={Math.round(middle.x + box.left)}
          top={Math.round(middle.y + box.top)}
          look={look}
          label={isInSight(box) ? marker?.label : undefined}
          selected={key === selectedKey}
          held={key === heldKey}
          scale={textScale}
          onActivate={onActivate}
        />
      ))}
    </Plane>
  );
});
