import type { BidBasis } from '@apt/contract/api/auctions';
import { quantile } from 'd3-array';

/** Median winning bid over appraisal by failed rounds: 1,933 Seoul and Busan apartments, 2016–18 (DACON). */
const PRIOR_RATIOS = [1.045, 0.947, 0.806, 0.563];
/** The prior counts as this many imported results. */
const PRIOR_WEIGHT = 10;
/** The prior has no quartiles, so they are assumed to lie this far from its median. */
const PRIOR_SPREAD = 0.07;
const CAP_OVER_APPRAISAL = 1.2;

/** The last group holds three or more failed rounds. */
export const roundGroupOf = (round: number): number => Math.min(round, PRIOR_RATIOS.length) - 1;

export interface BidFacts {
  appraisal: number;
  minBid: number;
  round: number;
  marketPrice: number | null;
  assumedDeposit: number;
  /** What earlier buyers paid over appraisal, in the same group of rounds. */
  pastRatios: number[];
}

export interface SuggestedBid {
  suggestedBid: number;
  suggestedLow: number;
  suggestedHigh: number;
  bidBasis: BidBasis;
}

export const bidCapOf = (appraisal: number): number => Math.floor(appraisal * CAP_OVER_APPRAISAL);

export function suggestBid(facts: BidFacts): SuggestedBid {
  const { appraisal, minBid, round, marketPrice, assumedDeposit, pastRatios } = facts;
  const prior = PRIOR_RATIOS[roundGroupOf(round)]!;
  const trust = pastRatios.length / (pastRatios.length + PRIOR_WEIGHT);
  const ratioAt = (share: number, spread: number) =>
    trust * (quantile(pastRatios, share) ?? 0) + (1 - trust) * prior * (1 + spread);

  const ratio = ratioAt(0.5, 0);
  // An appraisal is months old by the sale, and nobody should pay more at auction than on the market.
  const price =
    marketPrice === null ? appraisal * ratio : Math.min(marketPrice, ((appraisal + marketPrice) / 2) * ratio);
  const bidAt = (other: number) => Math.round((price * other) / ratio / 10) * 10 - assumedDeposit;
  const [low, bid, high] = [
    bidAt(ratioAt(0.25, -PRIOR_SPREAD)),
    bidAt(ratio),
    bidAt(ratioAt(0.75, PRIOR_SPREAD)),
  ];

  const cap = bidCapOf(appraisal);
  const withinLimits = (amount: number) => Math.max(minBid, Math.min(cap, amount));
  return {
    suggestedBid: withinLimits(bid),
    suggestedLow: withinLimits(low),
    suggestedHigh: withinLimits(high),
    bidBasis: {
      ratio,
      pastResults: pastRatios.length,
      limit: bid < minBid ? 'minBid' : bid > cap ? 'cap' : null,
      rangeLimited: low < minBid || high > cap,
    },
  };
}
