import { View } from 'react-native';
import { ChartGhost } from '@/components/charts';
import { Notice, QueryView, Section, StateMessage, Tag, Text } from '@/components/ui';
import { useForecastText } from '@/i18n/forecast';
import { useFormat } from '@/i18n/format';
import { useForecast } from '@/lib/api/forecast';
import { useSnapshots } from '@/lib/api/market';
import { ForecastChart } from './ForecastChart';
import { HorizonList } from './HorizonList';
import { InvestmentScore } from './InvestmentScore';

export function ForecastTab({ propertyId, size }: { propertyId: string; size?: number }) {
  const t = useForecastText();
  const format = useFormat();
  const query = useForecast(propertyId, size);
  const snapshots = useSnapshots(propertyId, size);
  return (
    <QueryView query={query} ghost={<ChartGhost />}>
      {(forecast) => {
        if (forecast.status !== 'ready') {
          const icon = forecast.status === 'training' ? 'hourglass-outline' : 'trending-up-outline';
          return <StateMessage icon={icon} message={t(forecast.status)} />;
        }
        const { asOf, marketPrice, horizons, modelDate, investmentScore, scoreParts } = forecast;
        const path = { asOf, marketPrice, horizons };
        return (
          <View className="gap-6">
            <Section
              title={t('title')}
              hint={t('startsFrom', { month: format.month(asOf), price: format.money(marketPrice) })}
              aside={<Tag label={t('estimate')} tone="accent" />}
            >
              {snapshots.isLoading ? (
                <ChartGhost />
              ) : (
                <ForecastChart {...path} history={snapshots.data?.items} />
              )}
              <HorizonList {...path} />
              {horizons.some(({ pastErrorPct }) => pastErrorPct === null) && (
                <Notice message={t('unmeasured')} />
              )}
              <Notice message={t('caution')} />
            </Section>
            <InvestmentScore score={investmentScore} parts={scoreParts} />
            <Text variant="caption" color="secondary">
              {t('trainedOn', { date: format.date(modelDate) })}
            </Text>
          </View>
        );
      }}
    </QueryView>
  );
}
