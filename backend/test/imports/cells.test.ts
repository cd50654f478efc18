import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import {
  cleanCell,
  dateCell,
  integerCell,
  monthCell,
  numberCell,
  propertyTypeCell,
} from '../../src/domain/cells';
import { readLot } from '../../src/domain/complexes/addresses';
import { places } from '../../src/repository/schema/places';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const CELLS = {
  date: dateCell,
  month: monthCell,
  number: numberCell,
  integer: integerCell(),
  type: propertyTypeCell,
};

it.each([
  ['number', '.24', 0.24],
  ['number', '8.483E+01', 84.83],
  ['number', '\u200B１，２３４．５', 1234.5],
  ['number', '84,97', undefined],
  ['number', '.', undefined],
  ['number', '9'.repeat(400), undefined],
  ['integer', '100,000.00', 100_000],
  ['integer', '100.000', undefined],
  ['date', '20250131.0', '2025-01-31'],
  ['date', '2025년 1월 31일', '2025-01-31'],
  ['date', '2025-01-31 오후 3:20:00', '2025-01-31'],
  ['date', '2025-01-30T15:00:00.000Z', '2025-01-31'],
  ['date', '31 Jan 2025 3:20 PM', '2025-01-31'],
  ['date', 'January 31, 2025', '2025-01-31'],
  ['date', '45688', '2025-01-31'],
  ['date', '01/02/2025', undefined],
  ['date', '2025-02-30T00:00:00Z', undefined],
  ['month', 'Jan-25', '2025-01'],
  ['month', 'Dec-98', '1998-12'],
  ['month', '202,501', '2025-01'],
  ['month', '2025.01', '2025-01'],
  ['month', '2025. 1.', '2025-01'],
  // A spreadsheet makes this of 2025.10.
  ['month', '2025.1', undefined],
  ['month', '2025-13', undefined],
  ['type', 'APARTMENT', 'apartment'],
  ['type', '연립 다세대', 'villa'],
])('reads the %s %s as %s', (kind, text, value) => {
  expect(CELLS[kind].safeParse(cleanCell(text)).data).toBe(value);
});

it.each(['1014', '1014.0', '1,014', '1014-0000', '1014번지'])('reads the lot %s', (text) => {
  expect(readLot(cleanCell(text))).toBe('1014');
});

const HEADER = 'layer,name,lat,lng\n';
const KOREAN_ROW = 'facility,더샾,37.5,127\n';
const ASCII_ROWS = 'facility,GS25,37.5,127\n'.repeat(4000);

it.each(
  ['cp949', 'utf8', 'utf16le', 'utf16be'].flatMap((encoding) => [
    [encoding, 'a short file', ''],
    [encoding, 'a file that begins with 90 KB of ASCII', ASCII_ROWS],
  ]),
)('finds %s from one word in %s', async (encoding, _, rows) => {
  const { db } = server.services;
  await db.delete(places);
  await server.upload(
    iconv.encode(HEADER + rows + KOREAN_ROW, encoding, { addBOM: encoding.includes('16') }),
  );
  expect(await db.select({ name: places.name }).from(places)).toContainEqual({ name: '더샾' });
});

it('rejects a row whose letters were garbled', async () => {
  const garbled = iconv.encode(KOREAN_ROW, 'cp949').toString();
  expect((await server.upload(HEADER + KOREAN_ROW + garbled)).body.reasons).toEqual([
    { line: 3, message: 'name: has letters that were garbled when the file was saved' },
  ]);
});
