import { View } from 'react-native';
import { ChartGhost } from '@/components/charts';
import { RelatedNews } from '@/components/news/RelatedNews';
import { Page, Pending, PillChoice, PillMenu, Section, StateMessage, Toggle } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useStatisticsText } from '@/i18n/statistics';
import { refusalOf } from '@/lib/api/client';
import { useRegion, useRegions } from '@/lib/api/regions';
import { METRIC_NAMES, METRICS } from './metrics';
import { RegionBar } from './RegionBar';
import { RegionFigures } from './RegionFigures';
import { choose, useStatisticsChoice } from './useStatisticsChoice';

export function StatisticsScreen() {
  const t = useStatisticsText();
  const common = useCommonText();
  const { metric, kind, ...choice } = useStatisticsChoice();
  const provinces = useRegions({ hasData: true }, !choice.region);
  const code = choice.region ?? provinces.data?.items[0]?.code;
  const query = useRegion(code);
  const region = query.data;
  const compared = choice.compared.filter((other) => other !== code);
  const types = region?.types ?? [];
  const type = types.includes(choice.type) ? choice.type : (types[0] ?? choice.type);
  const { kinds } = METRICS[metric];
  const lack = refusalOf(query.error) ? 'noRegion' : !code && provinces.data ? 'noDeals' : null;

  return (
    <Page title={t('title')}>
      <View className="gap-2">
        <View>
          <RegionBar code={code} compared={compared}>
            {types.length > 1 && (
              <PillMenu
                label={t('type')}
                options={types.map((value) => ({ value, label: common(value) }))}
                value={type}
                onChange={(chosen) => choose({ type: chosen })}
              />
            )}
          </RegionBar>
          <PillChoice
            label={t('metric')}
            options={METRIC_NAMES.map((value) => ({ value, label: t(value) }))}
            value={metric}
            onChange={(chosen) => choose({ metric: chosen })}
          />
        </View>
        <Section title={t(metric)} hint={t(`${metric}Hint`)} />
        {kinds.length > 1 && (
          <Toggle
            label={t('kind')}
            options={kinds.map((value) => ({ value, label: common(value) }))}
            value={kind}
            onChange={(chosen) => choose({ kind: chosen })}
          />
        )}
        {lack ? (
          <StateMessage icon="stats-chart-outline" message={t(lack)} />
        ) : region ? (
          <RegionFigures region={region} compared={compared} metric={metric} type={type} kind={kind} />
        ) : (
          <Pending query={code ? query : provinces} ghost={<ChartGhost />} />
        )}
      </View>
      {region && <RelatedNews regionCode={region.code} />}
    </Page>
  );
}
