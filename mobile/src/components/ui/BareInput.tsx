import { TextInput, type TextInputProps } from 'react-native';
import { fontFamilies, MAX_FONT_SCALE, typeScale } from '@/theme/typography';
import { useColors } from '@/theme/useColors';
import { BROWSER_FONT_SCALE } from '@/theme/useFontScale';

export interface BareInputProps extends TextInputProps {
  label: string;
}

export function BareInput({ label, ...props }: BareInputProps) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={colors.accent}
      style={{
        fontFamily: fontFamilies.regular,
        fontSize: typeScale.body.fontSize * Math.min(BROWSER_FONT_SCALE, MAX_FONT_SCALE),
        color: colors.body,
        outlineColor: colors.accent,
      }}
      {...props}
    />
  );
}
