import { covers, type Advert, type Period, type Span } from './advert';

const TERMS = [
  'propertyId',
  'kind',
  'areaM2',
  'floor',
  'price',
  'monthlyRent',
  'agency',
  'phone',
  'link',
] as const;

export const sameTerms = (one: Advert, other: Advert): boolean =>
  TERMS.every((term) => one[term] === other[term]);

/** The spans of one advert, once it is known to have stood as `advert` throughout the period, or not at all. */
export function overwrite(spans: Span[], period: Period, advert: Advert | undefined): Span[] {
  const { since, until } = period;
  const before = spans
    .filter((span) => span.since < since)
    .map((span) => (covers(span, since) ? { ...span, until: since } : span));
  const after =
    until === null
      ? []
      : spans
          .filter((span) => span.until === null || span.until > until)
          .map((span) => (span.since < until ? { ...span, since: until } : span));
  if (!advert) return [...before, ...after];

  // Joining equal neighbours makes the result the same in whatever order the feeds came.
  const earlier = before.find((span) => span.until === since && sameTerms(span, advert));
  const later = after.find((span) => span.since === until && sameTerms(span, advert));
  const joined = { ...advert, since: earlier?.since ?? since, until: later ? later.until : until };
  return [...before, joined, ...after].filter((span) => span !== earlier && span !== later);
}
