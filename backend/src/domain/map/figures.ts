import type { MapFigure, MapPin, PinMetric } from '@apt/contract/api/map';
import type { Headline } from '@apt/contract/api/properties';
import { isOldDeal } from '@apt/contract/dealAge';
import { pricePerM2 } from '@apt/contract/sizes';
import { DEAL_KINDS, PROPERTY_TYPES } from '@apt/contract/vocabulary';
import { sort, sum } from 'd3-array';
import { kindRank, type CatalogueEntry, type Match } from '../properties/entry';

const METRIC_VALUES: Record<PinMetric, (headline: Headline) => number | null> = {
  price: ({ price }) => price,
  // A deposit by the m² says nothing without its rent.
  pricePerArea: ({ price, size, kind }) => (kind === 'monthly' ? null : Math.round(pricePerM2(price, size))),
  yearChange: ({ yearChangePct }) => yearChangePct,
  fromPeak: ({ fromPeakPct }) => fromPeakPct,
  leaseRatio: ({ leaseRatio }) => leaseRatio,
};

const figureOf = ({ type }: CatalogueEntry, headline: Headline, metric: PinMetric): MapFigure => ({
  type,
  kind: headline.kind,
  value: METRIC_VALUES[metric](headline),
  monthlyRent: metric === 'price' ? headline.monthlyRent : null,
  perArea: metric === 'pricePerArea' || (metric === 'price' && headline.size === 0),
  old: isOldDeal(headline, headline.asOf),
});

const toMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

const toPin = ({ property, headline }: Match, metric: PinMetric): MapPin => ({
  id: String(property.id),
  name: property.name,
  lat: toMetre(property.lat!),
  lng: toMetre(property.lng!),
  deal: headline && {
    size: headline.size,
    dealDate: headline.dealDate,
    offMarket: headline.offMarket,
    ...figureOf(property, headline, metric),
  },
});

/** Sales come first, so that a limit cuts what has only leases or no deal. */
export const toPins = (matches: Match[], metric: PinMetric, limit: number): MapPin[] =>
  sort(matches, kindRank)
    .slice(0, limit)
    .map((match) => toPin(match, metric));

type Priced = Match & { headline: Headline };

/** The matches that share the earliest of `choices` that any of them has. */
function firstGroup<Choice>(
  matches: Priced[],
  choices: readonly Choice[],
  of: (match: Priced) => Choice,
): Priced[] {
  for (const choice of choices) {
    const group = matches.filter((match) => of(match) === choice);
    if (group.length > 0) return group;
  }
  return [];
}

/**
 * The middle figure of a region. Types and deal kinds never mix, and old deals count only where there is no
 * recent one. Weighting by size keeps many small buildings from outvoting the complexes where most people live.
 */
export function typicalFigure(matches: Match[], metric: PinMetric): MapFigure | null {
  const valueOf = METRIC_VALUES[metric];
  let alike = matches.filter(
    (match): match is Priced => !!match.headline && valueOf(match.headline) !== null,
  );
  alike = firstGroup(alike, PROPERTY_TYPES, ({ property }) => property.type);
  alike = firstGroup(alike, DEAL_KINDS, ({ headline }) => headline.kind);
  alike = firstGroup(alike, [false, true], ({ headline }) => isOldDeal(headline, headline.asOf));

  const ranked = alike
    .map((match) => ({ match, value: valueOf(match.headline)!, weight: match.property.prominence || 1 }))
    .sort((a, b) => a.value - b.value);
  let toMiddle = sum(ranked, ({ weight }) => weight) / 2;
  const middle = ranked.find(({ weight }) => (toMiddle -= weight) <= 0)?.match;
  return middle ? figureOf(middle.property, middle.headline, metric) : null;
}
