import type { EstimateEvidence } from '@apt/contract/api/lottery';
import { View } from 'react-native';
import { openProperty } from '@/components/property/openProperty';
import { LinkRow, Section, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useLotteryText } from '@/i18n/lottery';

export function Comparables({ evidence }: { evidence: EstimateEvidence }) {
  const t = useLotteryText();
  const format = useFormat();
  const rule = t('evidenceRule', {
    km: evidence.radiusM / 1000,
    years: evidence.maxAgeYears,
    months: evidence.months,
    total: format.count(evidence.dealCount),
  });
  return (
    <Section title={t('evidence')} hint={rule}>
      <View>
        {evidence.complexes.map(({ id, name, yearBuilt, dealCount, price }) => (
          <LinkRow
            key={id}
            label={name}
            hint={t('complexFacts', { year: yearBuilt, count: dealCount })}
            aside={<Text weight="strong">{format.money(price, 'short')}</Text>}
            onPress={() => openProperty(id)}
          />
        ))}
      </View>
    </Section>
  );
}
