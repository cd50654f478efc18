import { TextInput, type TextInputProps } from 'react-native';
import { fontFamilies, typeScale } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

export interface BareInputProps extends TextInputProps {
  label: string;
}

export function BareInput({ label, ...props }: BareInputProps) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      style={{
        fontFamily: fontFamilies.regular,
        fontSize: typeScale.body.fontSize,
        color: colors.body,
        outlineColor: colors.accent,
      }}
      {...props}
    />
  );
}
