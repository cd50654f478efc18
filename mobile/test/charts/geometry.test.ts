import { addMonths, toDayNumber } from '@apt/contract/dates';
import { pairs, range, sum } from 'd3-array';
import fc from 'fast-check';
import { grainInView, readBuckets } from '@/components/charts/buckets';
import { GUTTER, layOut } from '@/components/charts/layout';
import { buildModel } from '@/components/charts/model';
import { barPaths, bridgePath, linePaths } from '@/components/charts/paths';
import { GRAINS } from '@/components/charts/time';
import { TICK_WIDTH, timeTicks } from '@/components/charts/timeTicks';

/** The plot of a phone 320 wide. */
const WIDTH = 280 - GUTTER;
const FIRST_DAY = toDayNumber('2006-01-01');
const SEEDED = { seed: 4, numRuns: 60 };

const monthly = (values) => values.map((value, step) => ({ date: addMonths('2020-01', step), value }));
const series = (type, points, more = {}) => ({ type, label: type, color: 'accent', points, ...more });
const strokesOf = (path) => path.split('M').length - 1;

function frameOf(data) {
  const model = buildModel(data);
  const buckets = readBuckets(model, grainInView(model, model.extent, WIDTH));
  const frame = layOut(model, buckets, model.extent, model.extent, WIDTH);
  return { frame, draw: (toPath) => toPath(model.tracks[0], frame, frame.panels[0]) };
}

it('counts every deal in exactly one bucket, at every zoom', () => {
  const days = fc.array(fc.integer({ min: FIRST_DAY, max: FIRST_DAY + 1500 }), {
    minLength: 1,
    size: 'medium',
  });
  fc.assert(
    fc.property(days, (dates) => {
      const model = buildModel({
        series: [
          series(
            'bars',
            dates.map((date) => ({ date, value: 1 })),
          ),
        ],
        gaps: [{ from: '2007-02', to: '2007-09' }],
      });
      for (const grain of GRAINS) {
        const counted = readBuckets(model, grain).filter(({ readings }) => readings[0]?.value);
        expect(sum(counted, ({ readings }) => readings[0].value)).toBe(dates.length);
        expect(counted.map(({ readings }) => readings[0].value)).toEqual(
          counted.map(({ start, end }) => dates.filter((date) => date >= start && date < end).length),
        );
      }
    }),
    SEEDED,
  );
});

it('makes buckets from weeks to years as the view widens', () => {
  const model = buildModel({ series: [series('bars', [{ date: FIRST_DAY, value: 1 }])] });
  const grains = [1, 5, 10, 21].map((years) => grainInView(model, { start: 0, end: years * 365 }, WIDTH));
  expect(grains).toEqual(['week', 'month', 'quarter', 'year']);
});

it('keeps date labels apart at any zoom', () => {
  fc.assert(
    fc.property(fc.nat(7000), fc.integer({ min: 56, max: 9000 }), (offset, days) => {
      const ticks = timeTicks({ start: FIRST_DAY + offset, end: FIRST_DAY + offset + days }, WIDTH / days);
      expect(ticks.length).toBeGreaterThan(0);
      for (const [left, right] of pairs(ticks))
        expect(((right.time - left.time) * WIDTH) / days).toBeGreaterThanOrEqual(TICK_WIDTH);
    }),
    SEEDED,
  );
});

const prices = fc.array(fc.integer({ min: 1000, max: 2_000_000 }), { minLength: 3, maxLength: 40 });

it('puts price ticks on round values, clear of one another', () => {
  const ticksOf = (values) => frameOf({ series: [series('line', monthly(values))] }).frame.panels[0];
  expect(ticksOf([61_300, 238_700]).ticks).toEqual([50_000, 100_000, 150_000, 200_000, 250_000]);
  fc.assert(
    fc.property(prices, (values) => {
      const { ticks, y } = ticksOf(values);
      expect(ticks.length).toBeGreaterThan(1);
      for (const [low, high] of pairs(ticks)) {
        expect(String(high - low)).toMatch(/^[125]0*$/);
        expect(y(low) - y(high)).toBeGreaterThan(20);
      }
    }),
    SEEDED,
  );
});

it('never curves above or below the two points that it joins', () => {
  fc.assert(
    fc.property(prices, (values) => {
      const { joined } = frameOf({ series: [series('line', monthly(values))] }).draw(linePaths);
      const heights = joined.split('C').map((piece) =>
        piece
          .split(',')
          .filter((_, at) => at % 2)
          .map(Number),
      );
      expect(heights).toHaveLength(values.length);
      // A Bézier curve stays within its control points.
      for (const [before, controls] of pairs(heights)) {
        const ends = [before.at(-1), controls.at(-1)];
        expect(Math.min(...controls)).toBeGreaterThanOrEqual(Math.min(...ends));
        expect(Math.max(...controls)).toBeLessThanOrEqual(Math.max(...ends));
      }
    }),
    SEEDED,
  );
});

it('dots a trend across a time without deals, and draws nothing across one without data', () => {
  const line = series('line', monthly([10, 11, null, null, null, 14, 15]), { bridged: true });
  const quiet = frameOf({ series: [line] });
  const unknown = frameOf({ series: [line], gaps: [{ from: '2020-03', to: '2020-05' }] });
  expect([quiet, unknown].map(({ draw }) => strokesOf(draw(linePaths).joined))).toEqual([2, 2]);
  expect([quiet, unknown].map(({ draw }) => strokesOf(draw(bridgePath)))).toEqual([1, 0]);
});

it('sets apart the bar of a year that is not over', () => {
  const { whole, partial } = frameOf({ series: [series('bars', monthly(range(245).fill(1)))] }).draw(
    barPaths,
  );
  expect([whole, partial].map(strokesOf)).toEqual([20, 1]);
});

it('sums a line of counts over a longer bucket', () => {
  const model = buildModel({ series: [series('line', monthly([5, 6, 7]), { summed: true })] });
  expect(readBuckets(model, 'quarter')[0].readings[0].value).toBe(18);
});
