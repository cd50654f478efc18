import { Platform, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './typography';

/** React Native for Web ignores the browser's font size, so the kit applies it. */
export const BROWSER_FONT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.body).fontSize) / 16 : 1;

/** How much larger than usual the user wants text, on a phone or in a browser. */
export const useFontScale = (): number =>
  Math.min(useWindowDimensions().fontScale * BROWSER_FONT_SCALE, MAX_FONT_SCALE);

/** `little` on the narrowest phones or with larger text, and `least` where text needs whole lines. */
export function useRoomForText(): 'usual' | 'little' | 'least' {
  const room = useWindowDimensions().width / useFontScale();
  return room < 300 ? 'least' : room < 360 ? 'little' : 'usual';
}
