import { FLOOR_BANDS, type FloorBand } from '@apt/contract/api/trends';
import type { DealKind } from '@apt/contract/vocabulary';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ChartGhost, TimeChart } from '@/components/charts';
import { Pill, PillMenu, PillRow, QueryView } from '@/components/ui';
import { useChartNews } from '@/hooks/useChartNews';
import { useCommonText } from '@/i18n/common';
import { useTrendText } from '@/i18n/trends';
import { useTrend } from '@/lib/api/trends';
import { BucketDeals } from './BucketDeals';
import { floorLimits } from './floors';
import { TrendActivity, TrendChange } from './TrendHeadlines';
import { trendChart } from './trendSeries';

const OPTIONS = ['both', 'district', 'announced', 'news', 'everySize'] as const;
type Option = (typeof OPTIONS)[number];

interface PriceTrendProps {
  propertyId: string;
  /** 0 for land and whole buildings, which are drawn by the m². */
  size: number;
  kind: DealKind;
}

/** Every deal of a size under its trend line, with volume, what can be laid over it, and its headline figures. */
export function PriceTrend({ propertyId, size, kind }: PriceTrendProps) {
  const t = useTrendText();
  const common = useCommonText();
  const [floor, setFloor] = useState<FloorBand>();
  const [chosen, setChosen] = useState<Partial<Record<Option, boolean>>>({});

  const asked = { size: chosen.everySize ? 0 : size, floor };
  const query = useTrend(propertyId, { ...asked, kind }, { keepLast: true });
  const main = query.data;
  const offered: Record<Option, boolean> = {
    both: kind !== 'monthly' && size !== 0,
    district: main?.months.some(({ districtIndex }) => districtIndex !== null) ?? false,
    announced: main !== undefined && main.kind !== 'monthly' && main.announced.length > 0,
    news: true,
    everySize: size !== 0,
  };
  const isOn = (option: Option) => offered[option] && chosen[option] === true;

  const otherKind = kind === 'sale' ? 'lease' : 'sale';
  const loadedOther = useTrend(isOn('both') ? propertyId : undefined, { ...asked, kind: otherKind }).data;
  const other = query.isPlaceholderData ? undefined : loadedOther;
  const [district, announced] = [isOn('district'), isOn('announced')];
  const chart = useMemo(
    () => main && trendChart(main, other, { district, announced }, { t, common }),
    [main, other, district, announced, t, common],
  );
  const marks = useChartNews(isOn('news'));
  const floorOptions = [undefined, ...FLOOR_BANDS].map((band) => {
    const { minFloor = '', maxFloor = '' } = floorLimits(main?.floors ?? null, band);
    return { value: band, label: t(band ?? 'allFloors', { from: minFloor, to: maxFloor }) };
  });

  const options = (
    <PillRow>
      {main?.floors && (
        <PillMenu label={t('floor')} options={floorOptions} value={floor} onChange={setFloor} />
      )}
      {OPTIONS.filter((option) => offered[option]).map((option) => (
        <Pill
          key={option}
          label={t(option === 'both' ? (kind === 'sale' ? 'withLease' : 'withSale') : option)}
          selected={isOn(option)}
          onPress={() => setChosen({ ...chosen, [option]: !chosen[option] })}
        />
      ))}
    </PillRow>
  );

  return (
    <View aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && { opacity: 0.5 }}>
      <QueryView query={query} ghost={<ChartGhost />}>
        {(trend) => (
          <TimeChart
            {...chart!}
            title={t('title', { kind: common(trend.kind) })}
            marks={marks}
            emptyMessage={t('empty')}
            overview={(period) => <TrendChange trend={trend} period={period} />}
            options={options}
            behind={(bucket) =>
              (other ? [trend, other] : [trend]).map((listed) => (
                <BucketDeals
                  key={listed.kind}
                  propertyId={propertyId}
                  trend={listed}
                  floor={floor}
                  bucket={bucket}
                />
              ))
            }
          >
            {(period) => <TrendActivity trend={trend} period={period} />}
          </TimeChart>
        )}
      </QueryView>
    </View>
  );
}
