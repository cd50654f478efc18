import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { importersOf } from '../../src/usecase/imports/importer';
import { undoImport } from '../../src/usecase/imports/undoImport';
import { serverForSuite } from '../support/testServer';
import { SAMPLES } from './samples';
import { storedRows } from './storedRows';

const server = serverForSuite();
const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 12),
  endOnFailure: true,
};

const HOSTILE_VALUES = [
  ...[
    '',
    '-',
    '0',
    '-1',
    '0.00001',
    '1.5',
    '32768',
    '2147483647',
    '2147483648',
    '1e99',
    '9'.repeat(400),
    'NaN',
  ],
  ...['0000-00-00', '1900-01-01', '2099-12-31', '2025-02-30', '209912', '1900-01'],
  ...[
    'null',
    'true',
    '[]',
    '{}',
    '__proto__',
    'constructor',
    '\\N',
    '\\',
    '\\u0000',
    '\\ud800',
    '&#0;',
    '&#xD800;',
  ],
  ...['\0', '"', "'", ',', '\n', '\t', '%', '(', '*', '<a>', '=1+1', '😀', '서울특별시', '강남구'],
  // Too varied for an index entry to be compressed into its limit.
  ...[190, 990, 3000].map((length) =>
    String.fromCharCode(...Array.from({ length }, (_, at) => 0xac00 + ((at * at * 7919) % 11_172))),
  ),
];

const position = fc.noBias(fc.nat());
const spliced = (bytes, at, count, ...others) =>
  Buffer.from([...bytes].toSpliced(at % bytes.length, count, ...others));

/** Values are picked by their digits or Korean letters, and most often from the file's second half, below its header. */
const replaceValue = fc
  .tuple(position, position, fc.noBias(fc.constantFrom(...HOSTILE_VALUES)))
  .map(([one, other, value]) => (bytes) => {
    const text = bytes.toString();
    const values = [...text.matchAll(/[^",<>[\]{}:\n]+/g)].filter(([found]) => /[\d가-힣]/.test(found));
    const picked = values[Math.max(one % values.length, other % values.length)];
    return picked
      ? Buffer.from(text.slice(0, picked.index) + value + text.slice(picked.index + picked[0].length))
      : bytes;
  });

const damage = fc.oneof(
  { arbitrary: replaceValue, weight: 12 },
  fc.tuple(position, fc.nat(8), fc.uint8Array({ maxLength: 8 })).map(
    ([at, count, noise]) =>
      (bytes) =>
        spliced(bytes, at, count, ...noise),
  ),
  position.map((at) => (bytes) => spliced(bytes, at, Infinity)),
  fc.constant((bytes) => Buffer.concat([bytes, Buffer.from('\n'), bytes])),
  position.map((at) => (bytes) => spliced(gzipSync(bytes), at, 1, 0)),
);

it('has a sound sample of every kind of table and document', async () => {
  for (const [kind, file] of SAMPLES)
    expect((await server.upload(file)).body).toMatchObject({ kind, reasons: [] });
  expect(new Set(['basemap', ...SAMPLES.map(([kind]) => kind)])).toEqual(
    new Set(importersOf(server.services).map(({ kind }) => kind)),
  );
});

it.each([...SAMPLES, ['basemap', 'PMTiles\u0003'.padEnd(200, '1,')]])(
  'loads and undoes a damaged file of %s, or refuses it and stores nothing',
  { timeout: 120_000 + RUNS.numRuns * 2000 },
  (_, sample) =>
    fc.assert(
      fc.asyncProperty(
        fc
          .array(damage, { minLength: 1, maxLength: 2 })
          .map((steps) => steps.reduce((bytes, step) => step(bytes), Buffer.from(sample))),
        async (file) => {
          const before = await storedRows(server);
          const { status, body } = await server.upload(file);
          expect([200, 400, 413], file.toString()).toContain(status);
          if (status === 200) await undoImport(server.services, Number(body.id));
          else expect(await storedRows(server)).toEqual(before);
        },
      ),
      RUNS,
    ),
);
