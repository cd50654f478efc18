import type { PropertyDetail } from '@apt/contract/api/properties';
import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { pyeongText } from '@/components/property/sizes';
import { joinFacts } from '@/components/property/wording';
import { Pill } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';

/** Of the size before the chosen one, so that it is plain that the row scrolls. */
const PEEK = 70;

interface SizePickerProps {
  property: PropertyDetail;
  value: number;
  onChange(size: number): void;
}

export function SizePicker({ property: { type, sizes }, value, onChange }: SizePickerProps) {
  const t = usePropertyText();
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - PEEK), animated: false });

  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="radiogroup" aria-label={t('size')} className="flex-row gap-2 px-5 pt-1">
        {sizes.map(({ size }) => (
          <View key={size} onLayout={(event) => size === value && reveal(event)}>
            <Pill
              role="radio"
              label={joinFacts(format.area(size), pyeongText(type, size, format))}
              selected={size === value}
              onPress={() => onChange(size)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
