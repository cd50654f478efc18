import { addMonths } from '@apt/contract/dates';
import { range } from 'd3-array';
import { activityIn, changeOver } from '@/components/trends/headlines';

const ALL = { from: '2020-01-01', to: '2029-12-31' };

const trendOf = (length, monthAt, more = {}) => ({
  kind: 'sale',
  marking: null,
  households: 600,
  months: range(length).map((step) => ({
    month: addMonths('2020-01', step),
    state: 'complete',
    propertyVolume: 2,
    ...monthAt(step),
  })),
  ...more,
});

it('leaves months that are still being reported out of the change', () => {
  const months = [{ price: 100 }, { price: 110 }, { price: 200, state: 'provisional' }];
  const trend = trendOf(3, (step) => months[step]);
  expect(changeOver(trend, ALL)).toEqual({ from: '2020-01', to: '2020-02', percent: 10 });
  expect(changeOver(trend, { ...ALL, from: '2020-02-01' })).toBeNull();
});

it('takes the step of a new mark out of the change', () => {
  const marking = { month: '2020-02', shift: 1.1 };
  expect(
    changeOver(
      trendOf(2, (step) => ({ price: 100 + 10 * step }), { marking }),
      ALL,
    ).percent,
  ).toBe(0);
});

it('sets the last complete year against the months with data', () => {
  const years = [
    { volume: 3 },
    { volume: null, state: 'missing' },
    { volume: 1 },
    { volume: 0, state: 'provisional' },
  ];
  expect(
    activityIn(
      trendOf(37, (step) => years[Math.floor(step / 12)]),
      ALL,
    ),
  ).toEqual({
    months: 12,
    to: '2022-12',
    count: 12,
    usual: 24,
    shareOfUsual: 50,
    yearly: 24,
    turnover: 4,
  });
});

it('makes no percentage of a handful of deals', () => {
  const trend = trendOf(60, (step) => ({ volume: step > 57 ? 1 : 0 }), { households: null });
  expect(activityIn(trend, ALL)).toMatchObject({ count: 2, usual: 0.4, shareOfUsual: null, turnover: null });
});
