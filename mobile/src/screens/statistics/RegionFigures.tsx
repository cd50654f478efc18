import type { RegionSummary } from '@apt/contract/api/regions';
import { monthOf } from '@apt/contract/dates';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ChartGhost, TimeChart } from '@/components/charts';
import { Notice, QueryView, SwitchRow } from '@/components/ui';
import { useChartNews } from '@/hooks/useChartNews';
import { useFormat } from '@/i18n/format';
import { useStatisticsText } from '@/i18n/statistics';
import { useEachRegion } from '@/lib/api/regions';
import { useEachStats, useStats } from '@/lib/api/statistics';
import { LatestMonth } from './LatestMonth';
import { metricChart } from './metricChart';
import type { Metric } from './metrics';
import { PeriodChanges } from './PeriodChanges';
import { SubRegionTable } from './SubRegionTable';

interface RegionFiguresProps {
  region: RegionSummary;
  compared: string[];
  metric: Metric;
  type: PropertyType;
  kind: DealKind;
}

export function RegionFigures({ region, compared, metric, type, kind }: RegionFiguresProps) {
  const t = useStatisticsText();
  const format = useFormat();
  const [showsNews, setShowsNews] = useState(false);
  const marks = useChartNews(showsNews);
  const query = useStats({ regionCode: region.code, type, kind }, { keepLast: true });
  const otherRegions = useEachRegion(compared);
  const otherStats = useEachStats(compared.map((regionCode) => ({ regionCode, type, kind })));

  const regions = useMemo(() => {
    const places = [region, ...otherRegions];
    return [query.data, ...otherStats].flatMap((stats, index) => {
      const place = places[index];
      if (!stats || !place) return [];
      // Many cities have a 중구.
      const hasNamesake = places.some((other) => other !== place && other?.name === place.name);
      return {
        ...stats,
        name: [...(hasNamesake ? place.parents.slice(-1) : []), place].map(format.region).join(' '),
      };
    });
  }, [region, otherRegions, query.data, otherStats, format]);
  const chart = useMemo(
    () => query.data && metricChart(regions, metric, kind),
    [query.data, regions, metric, kind],
  );
  const name = format.region(region);

  return (
    <QueryView query={query} ghost={<ChartGhost />}>
      {({ items }) => (
        <View
          className="gap-2"
          aria-busy={query.isPlaceholderData}
          style={query.isPlaceholderData && { opacity: 0.5 }}
        >
          {regions.map(
            ({ name, districts }) =>
              districts !== null &&
              districts.covered > 0 &&
              districts.covered < districts.total && (
                <Notice key={name} message={t('someDistricts', { name, ...districts })} />
              ),
          )}
          <TimeChart
            {...chart!}
            title={`${name} ${t(metric)}`}
            initialPeriod={5}
            rebased={metric === 'priceIndex'}
            marks={marks}
            emptyMessage={t(metric === 'listingVolume' ? 'noListings' : 'noFigures')}
          >
            {(period) => (
              <View className="gap-6">
                <View className="gap-1">
                  {metric === 'priceIndex' && <PeriodChanges regions={regions} period={period} />}
                  <SwitchRow label={t('showNews')} value={showsNews} onChange={setShowsNews} />
                </View>
                <LatestMonth months={items} kind={kind} />
                {region.level !== 'dong' && (
                  <SubRegionTable
                    regionCode={region.code}
                    regionName={name}
                    metric={metric}
                    type={type}
                    kind={kind}
                    from={monthOf(period.from)}
                    to={monthOf(period.to)}
                  />
                )}
              </View>
            )}
          </TimeChart>
        </View>
      )}
    </QueryView>
  );
}
