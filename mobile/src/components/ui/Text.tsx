import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorRole } from '@/theme/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  SCALE_LIMITS,
  typeScale,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography';
import { useColors } from '@/theme/useColors';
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
  const colors = useColors();
  const { fontSize, lineHeight } = typeScale[variant];
  const look = {
    fontSize,
    lineHeight,
    fontFamily: fontFamilies[weight],
    fontWeight: Platform.OS === 'web' ? WEB_WEIGHTS[weight] : undefined,
    color: colors[color],
  };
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
