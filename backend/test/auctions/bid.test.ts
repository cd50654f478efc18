import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestBid } from '../../src/domain/auctions/bid';

const bidFor = (facts) =>
  suggestBid({
    appraisal: 100_000,
    minBid: 40_000,
    round: 2,
    marketPrice: null,
    assumedDeposit: 0,
    pastRatios: [],
    ...facts,
  });

test.each([
  [1, 104_500],
  [2, 94_700],
  [3, 80_600],
  [4, 56_300],
  [9, 56_300],
])('with no results or market price, round %i follows the prior', (round, expected) => {
  expect(bidFor({ round }).suggestedBid).toBe(expected);
});

test('imported results outweigh the prior as they grow in number', () => {
  expect(bidFor({ pastRatios: Array(10).fill(0.847) }).suggestedBid).toBe(89_700);
  expect(bidFor({ pastRatios: Array(190).fill(0.847) }).suggestedBid).toBe(85_200);
});

test('the market price counts as much as the appraisal, and is never outbid', () => {
  expect(bidFor({ marketPrice: 120_000 }).suggestedBid).toBe(104_170);
  expect(bidFor({ marketPrice: 70_000 }).suggestedBid).toBe(70_000);
});

test('a deposit that the buyer takes on comes off the bid and its range', () => {
  expect(bidFor({ assumedDeposit: 30_000 })).toMatchObject({
    suggestedLow: 58_070,
    suggestedBid: 64_700,
    suggestedHigh: 71_330,
    bidBasis: { limit: null, rangeLimited: false },
  });
});

test('a limit that binds is named', () => {
  expect(bidFor({ assumedDeposit: 90_000 })).toMatchObject({
    suggestedBid: 40_000,
    bidBasis: { limit: 'minBid' },
  });
  expect(bidFor({ marketPrice: 200_000 })).toMatchObject({
    suggestedBid: 120_000,
    bidBasis: { limit: 'cap' },
  });
  expect(bidFor({ minBid: 90_000 }).bidBasis).toMatchObject({ limit: null, rangeLimited: true });
});

test('any bid and its range are in order, between the minimum and 1.2 × appraisal', () => {
  const amount = fc.integer({ min: 1, max: 50_000_000 });
  const facts = fc.record({
    appraisal: amount,
    round: fc.integer({ min: 1, max: 30 }),
    marketPrice: fc.option(amount),
    assumedDeposit: fc.oneof(fc.constant(0), amount),
    pastRatios: fc.array(fc.double({ min: 0.01, max: 5, noNaN: true })),
  });
  const holds = fc.property(facts, fc.integer({ min: 1, max: 120 }), (given, minPercent) => {
    const minBid = Math.max(1, Math.floor((given.appraisal * minPercent) / 100));
    const { suggestedLow, suggestedBid, suggestedHigh } = bidFor({ ...given, minBid });
    const ladder = [minBid, suggestedLow, suggestedBid, suggestedHigh, given.appraisal * 1.2];
    expect(ladder).toEqual(ladder.toSorted((a, b) => a - b));
    expect(Number.isInteger(suggestedBid)).toBe(true);
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});
