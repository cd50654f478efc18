import { startTransition, useMemo, useState } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { between, type Camera } from './camera';

/** Its functions are worklets, which run on the UI thread. */
export interface CameraRig {
  live: DerivedValue<Camera>;
  /** Apart from `live`, so that what follows only the zoom does no work in a drag. */
  liveZoom: DerivedValue<number>;
  now(): Camera;
  /** Where the camera will be when it stops. */
  destination(): Camera;
  jumpTo(camera: Camera): void;
  glideTo(camera: Camera, durationMs: number): void;
  /** Tells React where the camera is, unless it is still gliding. */
  rest(): void;
}

/** The camera moves without React, which hears only where it comes to rest. */
export function useCamera(initial: Camera): [CameraRig, resting: Camera] {
  const [resting, setResting] = useState(initial);
  const path = useSharedValue({ from: initial, to: initial });
  const progress = useSharedValue(1);
  const live = useDerivedValue(() => between(path.value.from, path.value.to, progress.value));
  const liveZoom = useDerivedValue(() => live.value.zoom);

  const rig = useMemo((): CameraRig => {
    const settle = (camera: Camera) => startTransition(() => setResting(camera));
    const now = () => {
      'worklet';
      return between(path.value.from, path.value.to, progress.value);
    };
    const destination = () => {
      'worklet';
      return path.value.to;
    };
    const jumpTo = (camera: Camera) => {
      'worklet';
      progress.value = 1;
      path.value = { from: camera, to: camera };
    };
    const glideTo = (to: Camera, duration: number) => {
      'worklet';
      path.value = { from: now(), to };
      progress.value = 0;
      progress.value = withTiming(1, { duration, easing: Easing.out(Easing.cubic) }, (arrived) => {
        if (arrived) scheduleOnRN(settle, to);
      });
    };
    const rest = () => {
      'worklet';
      if (progress.value === 1) scheduleOnRN(settle, path.value.to);
    };
    return { live, liveZoom, now, destination, jumpTo, glideTo, rest };
  }, [live, liveZoom, path, progress]);

  return [rig, resting];
}
