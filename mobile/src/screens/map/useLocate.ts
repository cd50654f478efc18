import type { LatLng } from '@apt/contract/mercator';
import { polygonContains } from 'd3-polygon';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useCallback, useState } from 'react';
import { useMapText } from '@/i18n/map';
import { showToast } from '@/store/toast';

const SLOW_FIX_MS = 8000;
// Without an age, the web version accepts a position from any time ago.
const FIX = { accuracy: Accuracy.Balanced, maximumAge: 10_000 };

/** Roughly, with its islands. A box would take in Kyushu. */
const KOREA: [lng: number, lat: number][] = [
  [124.3, 38.1],
  [128.4, 38.7],
  [132.2, 37.5],
  [129.3, 34.85],
  [126.8, 32.9],
  [124.8, 33],
];

async function findUser(): Promise<LatLng | 'denied' | 'slow' | 'abroad'> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== 'granted') return 'denied';

  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooLate = new Promise<void>((resolve) => (timer = setTimeout(resolve, SLOW_FIX_MS)));
  const fix = await Promise.race([getCurrentPositionAsync(FIX), tooLate]).finally(() => clearTimeout(timer));
  if (!fix) return 'slow';
  const { latitude: lat, longitude: lng } = fix.coords;
  return polygonContains(KOREA, [lng, lat]) ? { lat, lng } : 'abroad';
}

/** `locate` gives the user's position, or says in a toast why it cannot. */
export function useLocate() {
  const [userPosition, setUserPosition] = useState<LatLng>();
  const [locating, setLocating] = useState(false);

  const locate = useCallback(async (): Promise<LatLng | undefined> => {
    setLocating(true);
    const found = await findUser().catch(() => 'slow' as const);
    setLocating(false);
    if (typeof found === 'string') showToast(useMapText.now(found));
    const position = typeof found === 'string' ? undefined : found;
    setUserPosition(position);
    return position;
  }, []);

  return { userPosition, locating, locate };
}
