import type { PropertyDetail } from '@apt/contract/api/properties';
import { View } from 'react-native';
import { buildingFacts } from '@/components/property/wording';
import { Tag, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useDetailText } from '@/i18n/detail';
import { useFormat } from '@/i18n/format';

export function PropertyTitle({ property: { name, address } }: { property: PropertyDetail }) {
  return (
    <>
      <Text role="heading" variant={name.length > 10 ? 'section' : 'price'}>
        {name}
      </Text>
      <Text selectable variant="caption" color="secondary">
        {address}
      </Text>
    </>
  );
}

export function PropertyFacts({ property }: { property: PropertyDetail }) {
  const t = useDetailText();
  const common = useCommonText();
  const format = useFormat();
  const { roadAddress, formerNames, type } = property;
  return (
    <View className="flex-row flex-wrap gap-1">
      <Tag tone="accent" label={common(type)} />
      {buildingFacts(property, format).map((fact) => (
        <Tag key={fact} label={fact} />
      ))}
      {roadAddress ? <Tag label={roadAddress} /> : null}
      {formerNames.length > 0 && <Tag label={t('formerly', { names: formerNames.join(', ') })} />}
    </View>
  );
}
