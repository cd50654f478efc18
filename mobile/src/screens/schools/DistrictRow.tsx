import type { SchoolDistrict } from '@apt/contract/api/schools';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { openDistrict } from '@/components/schools/openDistrict';
import { rankText } from '@/components/schools/wording';
import { Tap, Text } from '@/components/ui';
import { DASH, useFormat } from '@/i18n/format';
import { useSchoolText } from '@/i18n/schools';

const LEADING_RANKS = 3;

export function DistrictRow({ district }: { district: SchoolDistrict }) {
  const t = useSchoolText();
  const format = useFormat();
  const { id, name, province, rank, metricScore, schools } = district;
  const leads = rank !== null && rank <= LEADING_RANKS;
  const score = metricScore !== null && format.percent(metricScore);
  return (
    <Tap
      label={joinFacts(rankText(district), name, score)}
      onPress={() => openDistrict(id)}
      className="flex-row items-center gap-3 py-3"
    >
      <View
        className={`min-h-10 min-w-10 items-center justify-center rounded-field px-1 ${leads ? 'bg-accent-tint' : 'bg-muted'}`}
      >
        <Text weight="strong" color={leads ? 'accentText' : 'secondary'}>
          {rank ?? DASH}
        </Text>
      </View>
      <View className="flex-1">
        <Text weight="strong">{name}</Text>
        <Text variant="caption" color="secondary">
          {joinFacts(province, t('schoolCount', { count: schools.length }))}
        </Text>
      </View>
      <Text variant="section">{score}</Text>
    </Tap>
  );
}
