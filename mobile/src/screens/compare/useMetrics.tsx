import type { ReactNode } from 'react';
import { marketPricePerArea, pyeongText, saleMinusLease } from '@/components/property/sizes';
import { marketRangeText, priceText } from '@/components/property/wording';
import { rankText } from '@/components/schools/wording';
import { Change } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useCompareText } from '@/i18n/compare';
import { useDetailText } from '@/i18n/detail';
import { DASH, useFormat } from '@/i18n/format';
import { useForecast } from '@/lib/api/forecast';
import { usePropertySchools } from '@/lib/api/schools';
import type { Side } from './sides';

export type Metric = [label: string, value: ReactNode, note?: string | null];

/** One column of the table. Every side gives the same rows. */
export function useMetrics({ property, figures }: Side): Metric[] {
  const t = useCompareText();
  const detail = useDetailText();
  const common = useCommonText();
  const format = useFormat();
  const school = usePropertySchools(property.id).data?.middle;
  const { size, peak, latest } = figures ?? {};
  const score = useForecast(property.id, size).data?.investmentScore;
  const money = (price: number | null = null) => priceText({ price, size }, format);

  return [
    [t('size'), format.area(size || null), size ? pyeongText(property.type, size, format) : null],
    [
      detail('latestOf', { kind: common('sale') }),
      money(latest?.sale?.price),
      latest?.sale && format.date(latest.sale.dealDate),
    ],
    [detail('marketPrice'), money(figures?.marketPrice), figures && marketRangeText(figures, format)],
    [detail('perArea'), format.money(figures && marketPricePerArea(figures))],
    [detail('yearChange'), <Change percent={figures?.yearChangePct ?? null} />],
    [detail('peak'), money(peak?.price), peak && format.date(peak.dealDate)],
    [detail('fromPeak'), <Change percent={figures?.fromPeakPct ?? null} />],
    [detail('lowestListing'), money(figures?.lowestListing)],
    [detail('leaseRatio'), format.percent(figures?.leaseRatio)],
    [detail('gap'), format.money(figures && saleMinusLease(figures))],
    [detail('announced'), money(figures?.announcedPrice), figures?.announcedYear?.toString()],
    [t('score'), format.count(score)],
    [t('sales'), format.count(figures?.dealCounts.sale)],
    [t('households'), format.count(property.households)],
    [t('yearBuilt'), property.yearBuilt ?? DASH],
    [t('school'), school ? rankText(school) : DASH, school?.name],
    [t('address'), null, property.address],
  ];
}
