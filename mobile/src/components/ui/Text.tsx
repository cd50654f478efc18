import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorRole } from '@/theme/colors';
import { fontFamilies, typeScale, type FontWeight, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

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

export function Text({ variant = 'body', weight, color = 'body', style, ...props }: TextProps) {
  const colors = useColors();
  const { fontSize, lineHeight, weight: usualWeight } = typeScale[variant];
  const look = {
    fontSize,
    lineHeight,
    fontFamily: fontFamilies[weight ?? usualWeight],
    color: colors[color],
  };
  return <NativeText lineBreakStrategyIOS="hangul-word" style={[base, look, style]} {...props} />;
}
