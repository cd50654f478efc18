import { tileFileName } from '@apt/contract/tiles';
import { memo, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_ZOOM, offsetFrom, type Camera, type Frame } from '../camera';
import { Plane } from '../Plane';
import { Cell } from './Cell';
import { useDrawings } from './useDrawings';

/** How far past each edge the map is drawn, in points. */
const TILE_MARGIN = 200;
/** In zoom steps: past these even the backdrop leaves the edges bare, or the drawing is too blurred. */
const STALE = { zoomedOut: -1.5, zoomedIn: 2 };
const BACKDROP_STEPS = 2;

/** A wider, coarser map. It lies under the sharp one, and shows wherever a gesture outruns that. */
function backdropOf({ x, y, zoom, width, height }: Frame): Frame {
  const coarse = Math.max(Math.round(zoom) - BACKDROP_STEPS, MIN_ZOOM - 1);
  const share = 2 ** (coarse - zoom - STALE.zoomedOut);
  return { x, y, zoom: coarse, width: width * share, height: height * share };
}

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

interface TileLayerProps {
  frame: Frame;
  live: DerivedValue<Camera>;
}

function Drawings({ frame, margin, live }: TileLayerProps & { margin: number }) {
  return useDrawings(frame, margin).map(({ id, anchor, cells }) => (
    <Plane key={id} anchor={anchor} live={live}>
      {cells.map((cell) => (
        <Cell key={tileFileName(cell.address)} {...cell} anchor={anchor} />
      ))}
    </Plane>
  ));
}

export const TileLayer = memo(function TileLayer({ frame: resting, live }: TileLayerProps) {
  const frame = useFrameToDraw(resting, live);
  const backdrop = useMemo(() => backdropOf(frame), [frame]);
  return (
    // Or else each touch would be tested against every street.
    <View pointerEvents="none">
      <Drawings frame={backdrop} margin={0} live={live} />
      <Drawings frame={frame} margin={TILE_MARGIN} live={live} />
    </View>
  );
});
