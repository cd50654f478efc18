import { group, least, sort } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { StoryIndex } from '../../src/domain/news/storyIndex';

// The bytes of 가가 hold those of ¬, out of step.
const letters = (unit, maxLength) => fc.string({ unit: fc.constantFrom(...unit), minLength: 1, maxLength });
const write = fc.record({ id: fc.integer({ min: 1, max: 12 }), text: letters('가각aA¬ ', 6) });

it('finds what a plain search finds, however articles and their edits arrive', () =>
  fc.assert(
    fc.property(
      fc.array(fc.array(write)),
      fc.array(letters('가각A¬', 2), { maxLength: 2 }),
      (batches, words) => {
        const index = new StoryIndex();
        const stored = new Map();
        let revision = 0;
        for (const batch of batches) {
          const articles = batch.map(({ id, text }) => ({
            ...{ id, text, revision: ++revision, time: (id * 7) % 5, storyId: id % 4 },
            ...{ source: '가온경제', topics: [], regionCodes: [], propertyIds: [], weight: 1 },
          }));
          index.absorb(articles);
          for (const article of articles) stored.set(article.id, article);
        }
        const matching = [...stored.values()].filter(({ text }) =>
          words.every((word) => text.toLowerCase().replaceAll(' ', '').includes(word.toLowerCase())),
        );
        const leads = [...group(matching, ({ storyId }) => storyId).values()].map((story) =>
          least(story, ({ id }) => id),
        );
        expect(index.entriesAt(index.select({ words })).map(({ id }) => id)).toEqual(
          sort(
            leads,
            ({ time }) => -time,
            ({ id }) => -id,
          ).map(({ id }) => id),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  ));
