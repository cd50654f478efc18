import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { bandsKnownIn, replayHistory } from '../../src/domain/forecast/trials';
import { LOCAL_VARIABLES, MARKET_VARIABLES } from '../../src/domain/forecast/variables';
import { inSlices } from '../../src/usecase/market/inSlices';

const ORIGIN = 2018 * 12;

/** Two kinds of size, of which the first gains 4% a year on the market. What happens after 2018 is `later`. */
const history = (later) =>
  range(2010, 2023).map((year) => ({
    origin: year * 12,
    drift: 0,
    years: 10,
    usualDeviation: 0.03,
    market: Object.fromEntries(MARKET_VARIABLES.map((name) => [name, name === 'baseRate' ? year % 3 : NaN])),
    members: range(400).map((at) => {
      const side = at % 2 === 0 ? 1 : -1;
      return {
        variables: { districtChange1y: 0 },
        inputs: LOCAL_VARIABLES.map((name) => (name === 'age' ? side : 0)),
        outcomes: [1, 2, 3, 4].map((years) =>
          (year + years) * 12 > ORIGIN ? later(side) : 0.04 * side * years,
        ),
      };
    }),
  }));

async function seenFromOrigin(later) {
  const { trials } = await inSlices(replayHistory(history(later)));
  const { forecasts } = trials.find(({ cohort }) => cohort.origin === ORIGIN);
  return { forecasts: forecasts.slice(0, 2), bands: await inSlices(bandsKnownIn(ORIGIN, trials)) };
}

it('makes the same forecasts and bands whatever happened after their origin', async () => {
  expect(await seenFromOrigin((side) => 0.3 - 0.2 * side)).toEqual(await seenFromOrigin(() => NaN));
});

it('learns a lasting difference, and shrinks it toward the base path', async () => {
  const { forecasts } = await seenFromOrigin(() => NaN);
  expect(forecasts[0][0]).toBeGreaterThan(0.01);
  expect(forecasts[0][0]).toBeLessThan(0.02);
  expect(forecasts[1][0]).toBeCloseTo(-forecasts[0][0], 6);
});
