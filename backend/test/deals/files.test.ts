import { gzipSync } from 'node:zlib';
import { csvParseRows, dsvFormat } from 'd3-dsv';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { apiReply, apiSale, leasesCsv, salesCsv } from '../support/dealFiles';
import { sheetOf, workbook } from '../support/workbooks';
import { emptyImportServer, MARCH } from './support';

const { server, load, deals, properties, query } = emptyImportServer();

const CLEAN = salesCsv(
  [
    { name: '더샾 "똠"', lot: '1-5' },
    { name: '더샾 "똠"', lot: '1-5', date: '2025-03-11', floor: -1, cancelled: '2025-04-02' },
  ],
  MARCH,
);
const ROWS = csvParseRows(CLEAN);
const TABLE = ROWS.filter((cells) => cells.length > 1);
const written = (rows, delimiter = ',') => dsvFormat(delimiter).formatRows(rows);

it.each([
  ['as it is', CLEAN],
  ['in CP949', iconv.encode(CLEAN, 'cp949')],
  ['with a BOM and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['with CR alone', CLEAN.replaceAll('\n', '\r')],
  ['as UTF-16 with tabs', iconv.encode(written(ROWS, '\t'), 'utf16le', { addBOM: true })],
  ['with semicolons', written(ROWS, ';')],
  ['gzipped', gzipSync(CLEAN)],
  ['as a workbook', workbook(sheetOf(ROWS))],
  ['with no notice lines', written(TABLE)],
  ['with blank rows', CLEAN.replaceAll('\n', '\n\n,,,\n')],
  ['with its columns moved', written(TABLE.map((cells) => cells.toReversed()))],
  ['with its header repeated', written([...TABLE.slice(0, 2), TABLE[0], TABLE[2]])],
  [
    'with other date spellings',
    CLEAN.replaceAll('"202503"', '"2025-03"')
      .replace('20250402', '25.04.02')
      .replace('"11"', '"2025. 3. 11."'),
  ],
  ['with numbers as pandas writes them', CLEAN.replace(/"(\d+)"/g, '$1.0')],
  [
    'with every number grouped',
    CLEAN.replace(/"(\d{4,})"/g, (_, digits) => `"${Number(digits).toLocaleString('en')}"`),
  ],
  ['with exponents and wide digits', CLEAN.replaceAll('100,000', '1e+05').replaceAll('84.97', '８４．９７')],
  ['from a Mac, with no-break spaces', CLEAN.normalize('NFD').replaceAll(' ', '\u00A0')],
  ['with a lot that Excel took for a day', CLEAN.replaceAll('1-5', '01월 05일')],
])('reads a download %s', async (_, file) => {
  expect(await load(file)).toMatchObject({ kind: 'deals', added: 2, rejected: 0 });
  expect(await properties()).toMatchObject([
    { type: 'apartment', name: '더샾 "똠"', lot: '1-5', year_built: 2005 },
  ]);
  expect(await deals()).toMatchObject([
    { kind: 'sale', date: '2025-03-10', area: 84.97, floor: 7, price: 100_000, rent: null, cancelled: false },
    { date: '2025-03-11', floor: -1, cancelled: true },
  ]);
});

it('reads the search conditions of a download with a column added', async () => {
  expect(await load(written(ROWS.map((cells) => [...cells, '확인'])))).toMatchObject({ added: 2, notes: [] });
});

it('tells jeonse from monthly rent, and marks renewals', async () => {
  await load(
    leasesCsv([
      { price: 0, rent: 120, renewal: true },
      { floor: null, renewal: false },
    ]),
  );
  expect(await deals()).toMatchObject([
    { kind: 'monthly', price: 0, rent: 120, renewal: true },
    { kind: 'lease', price: 100_000, rent: null, floor: null, renewal: false },
  ]);
});

it.each([
  ['officetel', salesCsv([{}], { type: 'officetel' })],
  ['officetel', written(TABLE), '오피스텔(매매)_실거래가.csv'],
  ['villa', leasesCsv([{}], { type: 'villa' })],
  ['presale', salesCsv([{}], { type: 'presale' })],
  ['presale', apiReply([apiSale({ ownershipGbn: '입', buildYear: undefined })])],
  ['officetel', apiReply([apiSale({ aptNm: undefined, offiNm: '나루' })])],
  [
    'land',
    apiReply([apiSale({ aptNm: undefined, excluUseAr: undefined, jimok: '임야', dealArea: '1,250,000' })]),
  ],
])('knows a file of type %s', async (type, file, name = 'upload') => {
  await load(file, { name });
  expect(await properties()).toMatchObject([{ type }]);
});

it('reads a reply with the old Korean tags and a retired code', async () => {
  const item = {
    거래금액: ' 31,000',
    년: 2021,
    월: 7,
    일: 1,
    법정동: ' 후평동',
    아파트: 'A&amp;B',
    전용면적: 85,
    지번: 66,
    지역코드: 42110,
    해제여부: 'O',
  };
  await load(apiReply([item]));
  expect(await deals()).toMatchObject([{ name: 'A&B', date: '2021-07-01', price: 31_000, cancelled: true }]);
  expect(await properties()).toMatchObject([{ address: '강원특별자치도 춘천시 후평동 66' }]);
});

it('reports each bad row with its line and cause, and loads the rest', async () => {
  const rows = [
    { name: '두\n줄' },
    { price: '십억' },
    { date: '2025-02-30' },
    { date: '2052-03-01' },
    { date: '2005-12-31' },
    { area: '84,97' },
    { region: '서울특별시 강남구 없는동' },
  ];
  const { added, reasons } = await load(`${salesCsv(rows)}서울특별시 강남구 대치동,901`);
  expect(added).toBe(1);
  expect(reasons.map(({ line, message }) => `${line} ${message}`)).toEqual([
    '6 거래금액(만원): "십억" is not a number such as 1,234.5',
    '7 2025-02 has no day 30',
    '8 2052-03-01 is in the future',
    '9 2005-12-31 is before the first records, of 2006-01',
    '10 전용면적(㎡): "84,97" is not a number such as 1,234.5',
    '11 "서울특별시 강남구 없는동" is not a known legal dong (법정동)',
    '12 has 2 cells under 13 headings',
  ]);
});

it('keeps cells and line numbers right where cells with line breaks span chunks', async () => {
  const name = '가"람\n\n\n\n\n\n\n\n\n마,을';
  const { added, reasons } = await load(salesCsv([...Array(3000).fill({ name }), { price: 'x' }]));
  expect([added, reasons, await properties()]).toMatchObject([3000, [{ line: 30_004 }], [{ name }]]);
});

describe('a wrong file', () => {
  const gateway =
    '<OpenAPI_ServiceResponse><cmmMsgHeader><returnAuthMsg>NO_KEY</returnAuthMsg><returnReasonCode>30</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>';

  it.each([
    ['lacks: 거래금액', () => CLEAN.replace('거래금액(만원)', '값')],
    ['단독다가구', () => CLEAN.replace('아파트', '단독다가구')],
    ['No row could be read', () => salesCsv([{ price: 'x' }])],
    ['never closed', () => CLEAN.slice(0, -3)],
    ['damaged', () => gzipSync(CLEAN).subarray(0, -20)],
    ['error 30: NO_KEY', () => gateway],
    ['error 99', () => apiReply([]).replace('000', '99')],
    ['not whole XML', () => apiReply([apiSale(), apiSale()]).slice(0, -200)],
    ['xlsx', () => workbook(sheetOf(ROWS)).subarray(0, 400)],
    ['in the future', () => CLEAN, { asOf: '2030-01-01' }],
  ])('is refused with "%s", and nothing is stored', async (cause, file, options = {}) => {
    const logged = await query('select id from imports');
    const { status, body } = await server.upload(file(), options);
    expect([Math.floor(status / 100), body.error?.message]).toEqual([4, expect.stringContaining(cause)]);
    expect([await properties(), await deals(), await query('select id from imports')]).toEqual([
      [],
      [],
      logged,
    ]);
  });
});
