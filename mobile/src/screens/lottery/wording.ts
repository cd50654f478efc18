import type { LotteryOffering } from '@apt/contract/api/lottery';
import type { Format } from '@/i18n/format';
import { useLotteryText } from '@/i18n/lottery';

const t = useLotteryText.now;

export function gapText(gapPct: number, format: Format): string {
  if (gapPct === 0) return t('level');
  const size = Math.abs(gapPct);
  const gap = size < 0.05 ? `<${format.percent(0.1)}` : format.percent(size);
  return t(gapPct > 0 ? 'below' : 'above', { gap });
}

export const periodText = ({ applyStart, applyEnd }: LotteryOffering, format: Format): string =>
  applyStart === applyEnd ? format.date(applyStart) : `${format.date(applyStart)} – ${format.date(applyEnd)}`;

export const unitsText = (count: number | null, format: Format): string | null =>
  count === null ? null : t('units', { count, total: format.count(count) });
