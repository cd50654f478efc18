import fc from 'fast-check';
import { expect, it } from 'vitest';
import { groupIntoProperties } from '../../src/domain/complexes/matching';
import { profileOf } from '../../src/domain/complexes/profile';
import { enrol, UNDESCRIBED, witness } from '../../src/domain/complexes/sighting';
import { complexesCsv, salesCsv } from '../support/dealFiles';
import { importServer, MARCH } from './support';

const { load, undo, clear, deals, properties, coverage } = importServer();
const oneOf = fc.constantFrom;
const sorted = (rows) => rows.map((row) => JSON.stringify(row)).sort();
const inTwoOrders = (files) =>
  files.chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));

// Few values, so that rows and names collide often.
const place = {
  name: oneOf('가람1단지', '가람2단지', '한빛가람1', '나루', '나루아파트'),
  lot: oneOf('901', '901', '5', null),
  yearBuilt: oneOf(1988, 1988, 1989, 2024, null),
};

it('groups complexes alike in any order', () => {
  const description = fc.record({
    ...place,
    aptSeq: oneOf(null, null, null, '1', '2'),
    roadAddress: oneOf(null, '가람로 1'),
    size: oneOf(59, 84),
  });
  const file = fc.record({
    origin: oneOf('deals', 'deals', 'list', 'directory', 'mention'),
    asOf: oneOf('2024-01-01', '2025-01-01'),
    rows: fc.array(description, { minLength: 1, maxLength: 4 }),
  });
  function outcome(files) {
    let stored = [];
    for (const { origin, asOf, rows } of files) {
      const described = rows.map(({ size, ...row }) => ({
        origin,
        type: 'apartment',
        regionCode: '1168010600',
        ...UNDESCRIBED,
        ...row,
      }));
      const { sightings, ids } = enrol(stored, described);
      stored = witness(
        sightings,
        asOf,
        new Map(ids.map((id, at) => [id, { turn: 0, sizes: [rows[at].size] }])),
      );
    }
    return sorted(
      groupIntoProperties(stored).map((cluster) => [cluster.length, profileOf(cluster, () => ({}))]),
    );
  }
  fc.assert(
    fc.property(inTwoOrders(fc.array(file, { minLength: 2, maxLength: 5 })), ([files, shuffled]) => {
      expect(outcome(shuffled)).toEqual(outcome(files));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it('stores the same deals, properties and coverage in any order, and after a mistake is undone', async () => {
  const deal = fc.record({
    ...place,
    date: oneOf('2025-03-10', '2025-03-10', '2025-03-20', '2025-04-02'),
    cancelled: oneOf(false, false, '2025-04-05'),
    direct: oneOf(null, true, false),
  });
  const scope = oneOf({}, {}, MARCH, { ...MARCH, from: '2025-03-15', to: '2025-04-30' });
  const file = fc.record({
    rows: fc.array(deal, { minLength: 1, maxLength: 5 }),
    scope,
    isList: oneOf(false, false, false, true),
  });
  // Where two complete files or lists have one date, the later one stands, so these each get their own.
  const dated = fc.array(file, { minLength: 3, maxLength: 5 }).map((files) =>
    files.map(({ rows, scope, isList }, at) => ({
      content: isList ? complexesCsv(rows) : salesCsv(rows, scope),
      asOf: `2025-05-0${isList || scope.from ? at + 1 : 2 + (at % 2) * 4}`,
    })),
  );
  async function outcome(files, mistake) {
    await clear();
    const summaries = new Map();
    for (const file of files) summaries.set(file, await load(file.content, { asOf: file.asOf }));
    if (mistake) await undo(summaries.get(mistake));
    const homes = new Map((await properties()).map(({ id, ...property }) => [id, property]));
    const stored = (await deals()).map(({ id, propertyId, ...facts }) => [facts, homes.get(propertyId)]);
    return [sorted([...homes.values()]), sorted(stored), await coverage()];
  }
  await fc.assert(
    fc.asyncProperty(inTwoOrders(dated), async ([[mistake, ...files], shuffled]) => {
      expect(await outcome(shuffled, mistake)).toEqual(await outcome(files));
    }),
    { seed: 1, numRuns: 25, endOnFailure: true },
  );
}, 180_000);
