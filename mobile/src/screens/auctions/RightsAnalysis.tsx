import type { Right } from '@apt/contract/api/auctions';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Notice, Section, Tag, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useRightsText } from '@/i18n/rights';

const RISK_TONES = { low: 'green', med: 'accent', high: 'red' } as const;

function RightRow({ right }: { right: Right }) {
  const t = useRightsText();
  const format = useFormat();
  const { item, kind, holder, date, amount, extinguished, risk, reason, assumedDeposit } = right;
  const outcome = extinguished ? 'ends' : risk === 'high' ? 'survives' : 'maySurvive';
  return (
    <View role="listitem" className="gap-1 border-t border-hairline py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="strong" className="shrink">
          {kind === 'other' ? item : t(kind)}
        </Text>
        <Tag label={joinFacts(t(outcome), t(risk))} tone={RISK_TONES[risk]} />
      </View>
      <Text variant="caption" color="secondary">
        {joinFacts(date && format.date(date), holder, amount !== null && format.money(amount))}
      </Text>
      <Text variant="label">{t(reason)}</Text>
      {assumedDeposit !== 0 && (
        <Text variant="label" weight="strong" color="redText">
          {assumedDeposit === null ? t('owedUnknown') : t('owed', { amount: format.money(assumedDeposit) })}
        </Text>
      )}
    </View>
  );
}

export function RightsAnalysis({ rights }: { rights: Right[] }) {
  const t = useRightsText();
  return (
    <Section title={t('title')} hint={t('notAdvice')}>
      {rights.length > 0 && (
        <View role="list">
          {rights.map((right, position) => (
            <RightRow key={position} right={right} />
          ))}
        </View>
      )}
      {!rights.some(({ kind }) => kind === 'tenant') && (
        <Notice message={t(rights.length > 0 ? 'noTenant' : 'none')} />
      )}
    </Section>
  );
}
