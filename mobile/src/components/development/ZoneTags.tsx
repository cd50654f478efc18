import type { DevelopmentArea } from '@apt/contract/api/development';
import { View } from 'react-native';
import { Tag, Text } from '@/components/ui';
import { useDevelopmentText } from '@/i18n/development';
import { useFormat } from '@/i18n/format';

const KIND_TONES = { redevelopment: 'accent', reconstruction: 'blue', other: 'green' } as const;

export function ZoneTags({ zone: { kind, stage, designatedOn } }: { zone: DevelopmentArea }) {
  const t = useDevelopmentText();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <Tag label={t(kind)} tone={KIND_TONES[kind]} />
      <Tag label={stage} />
      <Text variant="caption" color="secondary" className="shrink">
        {designatedOn && t('designated', { date: format.date(designatedOn) })}
      </Text>
    </View>
  );
}
