import type { Horizon } from '@apt/contract/api/forecast';
import { addMonths, monthOf, monthsBetween } from '@apt/contract/dates';
import { useMemo } from 'react';
import { TimeChart, type Series } from '@/components/charts';
import { useForecastText } from '@/i18n/forecast';

export interface ForecastPath {
  asOf: string;
  marketPrice: number;
  horizons: Horizon[];
}

type History = { date: string; marketPrice: number }[];

export function ForecastChart({
  asOf,
  marketPrice,
  horizons,
  history,
}: ForecastPath & { history?: History }) {
  const t = useForecastText();
  const series = useMemo((): Series[] => {
    const past = new Map(history?.map((snapshot) => [monthOf(snapshot.date), snapshot.marketPrice])).set(
      asOf,
      marketPrice,
    );
    const [firstMonth = asOf] = past.keys();
    const ahead = [
      { date: asOf, price: marketPrice, low: marketPrice, high: marketPrice },
      ...horizons.map((horizon) => ({ ...horizon, date: addMonths(asOf, 12 * horizon.years) })),
    ];
    return [
      {
        type: 'line',
        label: t('marketPrice'),
        color: 'accent',
        points: monthsBetween(firstMonth, asOf).map((date) => ({ date, value: past.get(date) ?? null })),
      },
      {
        type: 'line',
        label: t('forecast'),
        color: 'accent',
        stroke: 'dashed',
        points: ahead.map(({ date, price }) => ({ date, value: price })),
      },
      {
        type: 'band',
        label: t('band'),
        color: 'accent',
        points: ahead.map(({ date, low, high }) => ({ date, low, high })),
      },
    ];
  }, [asOf, marketPrice, horizons, history, t]);

  return <TimeChart title={t('title')} series={series} present={asOf} initialPeriod={5} />;
}
