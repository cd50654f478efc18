import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { colorSchemes, type ColorRole } from '@/theme/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  SCALE_LIMITS,
  typeScale,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography';
import { useScheme } from '@/theme/useColors';
import { BROWSER_FONT_SCALE } from '@/theme/useFontScale';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorRole;
}

// Korean breaks between words, and inside one only when it cannot fit.
const WEB_WRAPPING = { wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle;
const { base } = StyleSheet.create<{ base: TextStyle }>({
  base: { fontVariant: ['tabular-nums'], ...(Platform.OS === 'web' && WEB_WRAPPING) },
});

/** For the fallback font. */
const WEB_WEIGHTS = { regular: '400', strong: '600', heavy: '800' } as const;

const stylesOf = <Key extends string, Value>(
  values: Record<Key, Value>,
  style: (value: Value, key: Key) => TextStyle,
) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries<Value>(values).map(([key, value]) => [key, style(value, key as Key)])),
  ) as Record<Key, TextStyle>;

// Made once: on the web they become classes, which cost far less than a style on each element.
const SIZES = stylesOf(typeScale, ({ fontSize, lineHeight }) => ({ fontSize, lineHeight }));
const WEIGHTS = stylesOf(fontFamilies, (fontFamily, weight) => ({
  fontFamily,
  ...(Platform.OS === 'web' && { fontWeight: WEB_WEIGHTS[weight] }),
}));
const INKS = {
  light: stylesOf(colorSchemes.light, (color) => ({ color })),
  dark: stylesOf(colorSchemes.dark, (color) => ({ color })),
};

function enlarged({ fontSize = 0, lineHeight = 0 }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({
  variant = 'body',
  weight = typeScale[variant].weight,
  color = 'body',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const look = [SIZES[variant], WEIGHTS[weight], INKS[useScheme()][color]];
  const largest = maxFontSizeMultiplier ?? SCALE_LIMITS[variant] ?? MAX_FONT_SCALE;
  const scale = props.allowFontScaling === false ? 1 : Math.min(BROWSER_FONT_SCALE, largest);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={largest}
      style={[base, look, style, scale !== 1 && enlarged(StyleSheet.flatten([look, style]), scale)]}
      {...props}
    />
  );
}
