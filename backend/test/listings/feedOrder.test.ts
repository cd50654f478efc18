import fc from 'fast-check';
import { expect, it } from 'vitest';
import { covers } from '../../src/domain/listings/advert';
import { PartnerHistory } from '../../src/domain/listings/partnerHistory';

const advertsOfADay = fc.uniqueArray(
  fc.record({ advertId: fc.nat(9).map(String), price: fc.constantFrom(100, 110) }),
  {
    selector: ({ advertId }) => advertId,
  },
);
const feedRuns = fc
  .array(advertsOfADay, { minLength: 1, maxLength: 8 })
  .map((days) =>
    days.map((adverts, day) => ({ partner: 'p', date: `2026-01-1${day}`, importId: 0, adverts })),
  );

const shuffledWithRepeats = (feeds) =>
  fc
    .subarray(feeds)
    .chain((repeats) =>
      fc.shuffledSubarray([...feeds, ...repeats], { minLength: feeds.length + repeats.length }),
    );

/** As the importer does, it shows the history only the spans that reach each feed's date. */
function load(arrivals) {
  let [feeds, spans] = [[], []];
  for (const { adverts, ...origin } of arrivals) {
    const ended = spans.filter(({ until }) => until !== null && until < origin.date);
    const history = new PartnerHistory(
      feeds,
      spans.filter((span) => !ended.includes(span)),
    );
    history.receive(origin, adverts);
    history.settle(origin.date);
    [feeds, spans] = [history.feeds, [...ended, ...history.spans]];
  }
  return { feeds, spans };
}

const asText = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]).join(' ')).sort();
const outcome = ({ feeds, spans }) => [
  asText(feeds, 'date', 'held'),
  asText(spans, 'advertId', 'price', 'since', 'until'),
];

it('stores and holds the same, whatever the order and repetition of feeds', () => {
  fc.assert(
    fc.property(
      feedRuns.chain((feeds) => fc.tuple(fc.constant(feeds), shuffledWithRepeats(feeds))),
      ([inOrder, shuffled]) => void expect(outcome(load(shuffled))).toEqual(outcome(load(inOrder))),
    ),
    { seed: 4, numRuns: 2000 },
  );
});

it('gives back every accepted feed from the stored changes', () => {
  fc.assert(
    fc.property(feedRuns.chain(shuffledWithRepeats), (arrivals) => {
      const { feeds, spans } = load(arrivals);
      for (const { date } of feeds.filter(({ held }) => !held)) {
        const sent = arrivals.find((feed) => feed.date === date).adverts;
        expect(
          asText(
            spans.filter((span) => covers(span, date)),
            'advertId',
            'price',
          ),
        ).toEqual(asText(sent, 'advertId', 'price'));
      }
    }),
    { seed: 5, numRuns: 500 },
  );
});
