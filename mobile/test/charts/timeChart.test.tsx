import { addMonths } from '@apt/contract/dates';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'd3-array';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Path } from 'react-native-svg';
import { TimeChart } from '@/components/charts';
import { renderInApp } from '../support/render';

jest.useFakeTimers();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const monthly = (values) => values.map((value, step) => ({ date: addMonths('2024-01', step), value }));
const line = (points, label = 'Price') => ({ type: 'line', label, color: 'accent', extremes: true, points });
const MARKET = {
  title: 'Sale prices',
  series: [
    line(monthly([100_000, 90_000, null, 120_000, 150_000])),
    { type: 'bars', label: 'Deals', color: 'accent', points: monthly([3, 0, null, 5, 1]) },
  ],
  gaps: [{ from: '2024-03', to: '2024-03' }],
  provisionalFrom: '2024-05',
};

const chart = () => screen.getByRole('adjustable');
const act = (actionName) => fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName } });
const paths = () => screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);

it('says so when there is nothing to draw', () => {
  renderInApp(<TimeChart title="Prices" series={[line(monthly([null]))]} />);
  expect(screen.getByText('There is nothing to chart yet')).toBeVisible();
});

it('draws one point as a dot in the middle', () => {
  renderInApp(<TimeChart title="Prices" series={[line(monthly([50_000]))]} />);
  fireEvent(chart(), 'layout', { nativeEvent: { layout: { width: 280 } } });
  expect(paths()).toContain('M117 108h.01');
});

it('draws 10,000 points as a few paths', () => {
  const points = range(10_000).map((at) => ({
    date: 13_200 + (at % 7000),
    value: 50_000 + ((at * 7919) % 90_000),
  }));
  renderInApp(
    <TimeChart title="Prices" series={[{ type: 'dots', label: 'Deal', color: 'accent', points }]} />,
  );
  expect(paths().length).toBeLessThan(8);
  expect(paths().join('')).not.toMatch(/NaN|Infinity/);
  expect(paths().join('').split('M').length).toBeGreaterThan(1000);
});

it('speaks a summary, and steps a screen reader through zero, unknown and provisional months', () => {
  renderInApp(<TimeChart {...MARKET} />);
  // iOS would take a `role` over `accessibilityRole`, and lose the swipes that step.
  expect(chart().props.role).toBeUndefined();
  expect(chart()).toHaveAccessibleName(
    'Sale prices chart, Jan 2024 to May 2024. Price: from ₩1B to ₩1.5B, highest ₩1.5B, lowest ₩900M. Deals: 9 in all. Some data missing.',
  );
  expect(chart()).toHaveAccessibilityValue({ text: 'Apr 2024, Price ₩1.2B, Deals 5' });
  act('increment');
  expect(chart()).toHaveAccessibilityValue({ text: 'May 2024, Price ₩1.5B, Deals 1, Provisional' });
  act('decrement');
  act('decrement');
  expect(chart()).toHaveAccessibilityValue({ text: 'Mar 2024, Price –, Deals –, No data' });
  act('decrement');
  expect(screen.getByTestId('chart-readout')).toHaveTextContent('Feb 2024Price₩900MDeals0');
});

it('takes no peak from a month that is still being reported', () => {
  renderInApp(<TimeChart {...MARKET} />, 'ko');
  for (const label of ['고점 12억', '저점 9억', '자료 없음 (2024.03)'])
    expect(screen.getByText(label, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows its figures as a table, and shares them as a CSV file in which text stays text', () => {
  const write = jest.spyOn(File.prototype, 'write');
  const series = [{ ...MARKET.series[0], label: '=HYPERLINK("x")' }, MARKET.series[1]];
  renderInApp(<TimeChart {...MARKET} series={series} />);
  fireEvent.press(screen.getByLabelText('Show as a table'));
  const cells = within(screen.UNSAFE_getAllByProps({ role: 'table' })[0]).getAllByRole('cell');
  expect(cells.map(({ props }) => props.children).join(' ')).toBe('₩1.5B 1 ₩1.2B 5 – – ₩900M 0 ₩1B 3');

  fireEvent.press(screen.getByText('Save as CSV'));
  expect(write.mock.calls[0][0].split('\r\n')).toEqual([
    '\uFEFF"From","To","\'=HYPERLINK(""x"") (₩10,000)","Deals","Note"',
    '"2024-01-01","2024-01-31",100000,3,',
    '"2024-02-01","2024-02-29",90000,0,',
    '"2024-03-01","2024-03-31",,,"No data"',
    '"2024-04-01","2024-04-30",120000,5,',
    '"2024-05-01","2024-05-31",150000,1,"Provisional"',
    '',
  ]);
  expect(shareAsync.mock.calls[0]).toMatchObject([
    expect.stringMatching(/Sale-prices\.csv$/),
    { mimeType: 'text/csv' },
  ]);
});
