import type { PropertyDetail } from '@apt/contract/api/properties';
import { View } from 'react-native';
import { buildingFacts, joinFacts } from '@/components/property/wording';
import { Tag, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useDetailText } from '@/i18n/detail';
import { useFormat } from '@/i18n/format';

export function PropertyFacts({ property }: { property: PropertyDetail }) {
  const t = useDetailText();
  const common = useCommonText();
  const format = useFormat();
  const { address, roadAddress, formerNames, type } = property;
  return (
    <View className="gap-1.5 pb-1">
      <Text selectable variant="label" color="secondary">
        {joinFacts(address, roadAddress)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag tone="accent" label={common(type)} />
        {buildingFacts(property, format).map((fact) => (
          <Tag key={fact} label={fact} />
        ))}
        {formerNames.length > 0 && <Tag label={t('formerly', { names: formerNames.join(', ') })} />}
      </View>
    </View>
  );
}
