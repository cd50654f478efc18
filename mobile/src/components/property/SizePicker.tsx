import type { PropertyDetail, SizeDetail } from '@apt/contract/api/properties';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { sort } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Sheet, Tap, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';
import { pyeongText } from './sizes';
import { joinFacts, priceText } from './wording';

interface SizeOptionProps {
  type: PropertyType;
  figures: SizeDetail;
  kind: DealKind;
  chosen: boolean;
  onPress(): void;
}

function SizeOption({ type, figures: { size, latest, dealCounts }, kind, chosen, onPress }: SizeOptionProps) {
  const t = usePropertyText();
  const common = useCommonText();
  const format = useFormat();
  const name = joinFacts(format.area(size), pyeongText(type, size, format));
  const price = priceText({ price: null, ...latest[kind] }, format);
  const deals = t('dealsOfKind', { kind: common(kind), total: format.count(dealCounts[kind]) });
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      label={[name, price, deals].join(', ')}
      onPress={onPress}
      className={`rounded-card border px-4 py-2.5 ${chosen ? 'border-accent bg-accent-tint' : 'border-hairline'}`}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="strong" color={chosen ? 'accentText' : 'body'}>
          {name}
        </Text>
        <Text weight="heavy">{price}</Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {[deals, latest[kind] && format.date(latest[kind].dealDate)].map((note) => (
          <Text key={note ?? ''} variant="caption" color="secondary">
            {note}
          </Text>
        ))}
      </View>
    </Tap>
  );
}

interface SizePickerProps {
  label: string;
  property: PropertyDetail;
  value: number;
  /** Each size is listed with its latest deal of this kind. */
  kind?: DealKind;
  onChange(size: number): void;
}

export function SizePicker({
  label,
  property: { type, sizes },
  value,
  kind = 'sale',
  onChange,
}: SizePickerProps) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const pyeong = pyeongText(type, value, format);

  function choose(size: number): void {
    setOpen(false);
    onChange(size);
  }

  return (
    <>
      <Tap
        label={`${label}: ${joinFacts(format.area(value), pyeong)}`}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center justify-between gap-2 rounded-full border border-accent bg-accent-tint pl-4 pr-3"
      >
        <View className="shrink">
          <Text weight="heavy" color="accentText">
            {format.area(value)}
          </Text>
          {pyeong && (
            <Text variant="caption" color="accentText" className="-mt-1">
              {pyeong}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" size={16} color="accentText" />
      </Tap>
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label} className="gap-2">
          {sort(sizes, ({ latest }) => !latest[kind]).map((figures) => (
            <SizeOption
              key={figures.size}
              type={type}
              figures={figures}
              kind={kind}
              chosen={figures.size === value}
              onPress={() => choose(figures.size)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
