import type { LotteryOffering } from '@apt/contract/api/lottery';
import { View } from 'react-native';
import { Tag, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useLotteryText } from '@/i18n/lottery';
import { gapText, periodText } from './wording';

const STATUS_TONES = { upcoming: 'blue', open: 'accent', closed: 'neutral' } as const;

export function StatusLine({ offering }: { offering: LotteryOffering }) {
  const t = useLotteryText();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Tag label={t(offering.status)} tone={STATUS_TONES[offering.status]} />
      {!offering.forSale && <Tag label={t('rental')} />}
      <Text variant="caption" color="secondary" className="shrink">
        {periodText(offering, format)}
      </Text>
    </View>
  );
}

export function GapTag({ gapPct }: { gapPct: number | null }) {
  const t = useLotteryText();
  const format = useFormat();
  if (gapPct === null) return <Tag label={t('noEstimate')} />;
  return <Tag label={gapText(gapPct, format)} tone={gapPct > 0 ? 'green' : 'neutral'} />;
}
