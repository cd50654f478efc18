import type { ScorePart } from '@apt/contract/api/forecast';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Panel, Section, Text } from '@/components/ui';
import { useForecastText } from '@/i18n/forecast';
import { useFormat } from '@/i18n/format';

function Part({ name, score, weightPct }: ScorePart) {
  const t = useForecastText();
  const format = useFormat();
  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" weight="strong" className="shrink">
          {t(name)}
        </Text>
        <Text variant="label" weight="strong">
          {format.count(score)}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-hairline">
        <View className="h-full rounded-full bg-accent" style={{ width: `${score ?? 0}%` }} />
      </View>
      <Text variant="caption" color="secondary">
        {score === null ? t('unknownPart') : joinFacts(t(`${name}Hint`), t('weight', { weight: weightPct }))}
      </Text>
    </View>
  );
}

export function InvestmentScore({ score, parts }: { score: number; parts: ScorePart[] }) {
  const t = useForecastText();
  return (
    <Section title={t('score')} hint={t('scoreHint')}>
      <Panel className="gap-4">
        <Text variant="title" color="accentText">
          {score}{' '}
          <Text variant="label" color="secondary">
            {t('outOf')}
          </Text>
        </Text>
        {parts.map((part) => (
          <Part key={part.name} {...part} />
        ))}
      </Panel>
    </Section>
  );
}
