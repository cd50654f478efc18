import { View } from 'react-native';
import type { Slot } from '@/components/property/comparison';
import { SizePicker } from '@/components/property/SizePicker';
import { Icon, Tag, Tap, Text } from '@/components/ui';
import { useCompareText } from '@/i18n/compare';
import { useFontScale } from '@/theme/useFontScale';
import { SLOT_LOOKS, type Side } from './sides';

const NARROWEST = 130;

interface SlotCardProps {
  slot: Slot;
  side: Side | undefined;
  onChoose(): void;
  onResize(size: number): void;
}

export function SlotCard({ slot, side, onChoose, onResize }: SlotCardProps) {
  const t = useCompareText();
  const { letter, color } = SLOT_LOOKS[slot];
  const width = { flexBasis: NARROWEST * useFontScale() };

  if (!side) {
    const label = t('choose', { slot: letter });
    return (
      <Tap
        label={label}
        onPress={onChoose}
        className="min-h-28 grow items-center justify-center gap-1 rounded-card border border-dashed border-faint p-3"
        style={width}
      >
        <Icon name="add-circle" size={28} color={color} />
        <Text variant="label" weight="strong" className="text-center">
          {label}
        </Text>
      </Tap>
    );
  }

  const { name } = side.property;
  return (
    <View className="grow rounded-card bg-muted px-3 pb-3" style={width}>
      <Tap label={t('change', { slot: letter, name })} onPress={onChoose} className="grow gap-1 pb-2 pt-3">
        <View className="flex-row items-center justify-between">
          <Tag label={letter} tone={color} />
          <Icon name="search-outline" size={18} color="secondary" />
        </View>
        <Text weight="heavy">{name}</Text>
      </Tap>
      {side.figures?.size ? (
        <SizePicker
          label={t('sizeOf', { slot: letter })}
          property={side.property}
          value={side.figures.size}
          onChange={onResize}
        />
      ) : null}
    </View>
  );
}
