import { tileFileName } from '@apt/contract/tiles';
import { memo, useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { offsetFrom, type Camera, type Frame } from '../camera';
import { Plane } from '../Plane';
import { Cell } from './Cell';
import { TILE_MARGIN, useDrawings } from './useDrawings';

/** In zoom steps: past these a drawing leaves the edges bare, or is too blurred. */
const STALE = { zoomedOut: -0.7, zoomedIn: 2 };

/** The resting frame or, while the camera runs past what was drawn for it, one along the way. */
function useFrameToDraw(resting: Frame, live: DerivedValue<Camera>): Frame {
  const [passing, setPassing] = useState<Camera>();
  const [lastResting, setLastResting] = useState(resting);
  if (resting !== lastResting) {
    setLastResting(resting);
    setPassing(undefined);
  }

  const drawn = useSharedValue<Camera>(resting);
  useEffect(() => drawn.set(resting), [drawn, resting]);
  useAnimatedReaction(
    () => live.value,
    (camera) => {
      const { x, y } = offsetFrom(drawn.value, camera);
      const steps = camera.zoom - drawn.value.zoom;
      const strayed = Math.max(Math.abs(x), Math.abs(y)) > TILE_MARGIN * 0.8;
      if (!strayed && steps > STALE.zoomedOut && steps < STALE.zoomedIn) return;
      drawn.value = camera;
      scheduleOnRN(setPassing, camera);
    },
  );
  return useMemo(() => ({ ...resting, ...passing }), [resting, passing]);
}

export const TileLayer = memo(function TileLayer({
  resting,
  live,
}: {
  resting: Frame;
  live: DerivedValue<Camera>;
}) {
  return useDrawings(useFrameToDraw(resting, live)).map(({ id, anchor, cells }) => (
    <Plane key={id} anchor={anchor} live={live}>
      {cells.map((cell) => (
        <Cell key={tileFileName(cell.address)} {...cell} anchor={anchor} />
      ))}
    </Plane>
  ));
});
