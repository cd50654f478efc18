import type { Criterion } from '@apt/contract/api/development';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Tag, Text } from '@/components/ui';
import { useDevelopmentText } from '@/i18n/development';
import { DASH, useFormat } from '@/i18n/format';

const FINDINGS = {
  met: { tone: 'green', icon: 'checkmark' },
  notMet: { tone: 'red', icon: 'close' },
  notKnown: { tone: 'neutral', icon: 'help' },
} as const;

function Check({ criterion: { name, met, value, threshold, bound, unit } }: { criterion: Criterion }) {
  const t = useDevelopmentText();
  const format = useFormat();
  const finding = met === null ? 'notKnown' : met ? 'met' : 'notMet';
  const inUnit = (amount: number) => t(`${unit}Value`, { value: format.count(amount) });
  return (
    <View className="gap-0.5 border-t border-hairline py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="shrink">{t(name)}</Text>
        <Text weight="strong">{value === null ? DASH : inUnit(Number(value))}</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" color="secondary" className="shrink">
          {joinFacts(
            t(bound, { threshold: inUnit(threshold) }),
            met === null && value !== null && t('byCommittee'),
          )}
        </Text>
        <Tag label={t(finding)} {...FINDINGS[finding]} />
      </View>
    </View>
  );
}

export function CriteriaChecks({ criteria }: { criteria: Criterion[] }) {
  const t = useDevelopmentText();
  return [...new Set(criteria.map(({ role }) => role))].map((role) => (
    <View key={role}>
      <Text weight="strong" role="heading" aria-level={3} className="pb-2">
        {t(role)}
      </Text>
      {criteria
        .filter((criterion) => criterion.role === role)
        .map((criterion) => (
          <Check key={criterion.name} criterion={criterion} />
        ))}
    </View>
  ));
}
