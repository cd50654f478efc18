import { roundToTenth } from '@apt/contract/ratios';
import { useFormat } from '@/i18n/format';
import { Text, type TextProps } from './Text';

/** A rise is red and a fall blue, as on Korean markets. */
export function Change({ percent, ...props }: TextProps & { percent: number | null }) {
  const direction = Math.sign(roundToTenth(percent ?? 0));
  const color = direction === 0 ? 'secondary' : direction > 0 ? 'redText' : 'blueText';
  return (
    <Text variant="label" weight="strong" color={color} {...props}>
      {useFormat().change(percent)}
    </Text>
  );
}
