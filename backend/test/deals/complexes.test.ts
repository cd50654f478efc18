import { describe, expect, it } from 'vitest';
import { loadPropertyFinder } from '../../src/usecase/deals/propertyFinder';
import { apiReply, apiSale, commercialCsv, complexesCsv, landCsv, salesCsv } from '../support/dealFiles';
import { emptyImportServer } from './support';

const { server, heard, load, undo, deals, properties } = emptyImportServer();
const names = async () =>
  (await properties()).map(({ name, former_names }) => [name, ...former_names].join(' < '));
const OLD = { date: '2012-05-01' };

it('joins deals to a listed complex, and fills in one that deals created', async () => {
  await load(salesCsv([{}]));
  const [{ id }] = await properties();
  const list = complexesCsv([{ households: 480, lat: 37.5, lng: 127.06 }]);
  expect(await load(list)).toMatchObject({ kind: 'complexes', added: 0, updated: 1 });
  expect(await properties()).toMatchObject([
    { id, address: '서울특별시 강남구 대치동 901', region_code: '1168010600', households: 480, lat: 37.5 },
  ]);
  expect([await load(list), heard.changes]).toMatchObject([{ unchanged: 1 }, []]);
});

it('takes a later list at its word, and keeps what it leaves blank', async () => {
  await load(complexesCsv([{ households: 48, lat: 37.5, lng: 127.06 }]));
  const correction = await load(complexesCsv([{ households: 480 }]));
  expect(await properties()).toMatchObject([{ households: 480, lat: 37.5 }]);
  await undo(correction);
  expect(await properties()).toMatchObject([{ households: 48 }]);
});

it('removes on undo only the complexes that nothing else names', async () => {
  const list = await load(complexesCsv([{ households: 480 }, { name: '나루', lot: '5' }]));
  await load(salesCsv([{}]));
  await undo(list);
  expect(await properties()).toMatchObject([{ id: (await deals())[0].propertyId, households: null }]);
});

it.each([
  ['another spelling', { name: '가람 마을 아파트', lot: null }],
  ['a year that is one off', { yearBuilt: 2006 }],
  ['a second lot', { lot: '901-1' }],
  ['a padded lot and a new name', { lot: '0901-0000', name: '리버뷰' }],
  ['a new name and lot at the same road address', { lot: '77', name: '리버뷰', road: '가람로 12' }],
])('knows a complex under %s', async (_, spelling) => {
  await load(salesCsv([{ ...OLD, road: '가람로 12' }]));
  await load(salesCsv([spelling]));
  expect(await properties()).toHaveLength(1);
});

it.each([
  ['a namesake in another dong', { region: '서울특별시 강남구 역삼동' }],
  ['a rebuild', { name: '리버뷰', yearBuilt: 2024 }],
  ['a rebuild that kept the name', { yearBuilt: 2024 }],
  ['a villa of the same name on another lot', { lot: '77' }, 'villa'],
])('keeps %s apart', async (_, other, type = 'apartment') => {
  await load(salesCsv([OLD], { type }));
  await load(salesCsv([other], { type }));
  expect(new Set((await deals()).map(({ propertyId }) => propertyId)).size).toBe(2);
});

it('keeps the history and the ids of a renamed complex', async () => {
  await load(complexesCsv([{}]));
  await load(salesCsv([OLD]));
  const [before] = await deals();
  expect(await load(salesCsv([{ ...OLD, name: '리버뷰' }, { name: '리버뷰' }]))).toMatchObject({
    added: 1,
    unchanged: 1,
  });
  expect([await names(), (await deals())[0]]).toEqual([['리버뷰 < 가람마을'], { ...before, name: '리버뷰' }]);
});

it('goes by aptSeq before any name', async () => {
  await load(complexesCsv([{ aptSeq: '11680-1' }]));
  await load(
    apiReply([apiSale({ aptSeq: '11680-1', aptNm: '리버뷰', jibun: '5' }), apiSale({ aptSeq: '11680-2' })]),
  );
  expect((await names()).sort()).toEqual(['가람마을', '가람마을 < 리버뷰']);
});

describe('on a lot with several complexes', () => {
  const TODAY = [
    { name: '한빛가람1단지', area: 59.9 },
    { name: '한빛가람2단지', area: 114.5 },
  ];

  it.each([
    ['its name', { name: '가람2', area: 59.9 }, ['한빛가람1단지', '한빛가람2단지 < 가람2']],
    ['its sizes', { name: '시영', area: 60 }, ['한빛가람1단지 < 시영', '한빛가람2단지']],
    ['nothing', { name: '시영' }, ['시영', '한빛가람1단지', '한빛가람2단지']],
  ])('settles an old name by %s', async (_, old, expected) => {
    await load(salesCsv(TODAY));
    await load(salesCsv([{ ...OLD, ...old }]));
    expect(await names()).toEqual(expected);
  });

  it('parts a supposed rename when both names turn up in one file, and tells of the merge when that is undone', async () => {
    await load(salesCsv([OLD]));
    await load(salesCsv([{ name: '리버뷰' }]));
    const [first, second] = await deals();
    const both = await load(salesCsv([OLD, { name: '리버뷰' }]));
    const parted = await deals();
    expect(parted).toMatchObject([
      { id: first.id, name: '가람마을' },
      { id: second.id, name: '리버뷰' },
    ]);
    await undo(both);
    expect([await deals(), heard.merges]).toEqual([
      [first, second],
      [{ keptId: first.propertyId, removedId: parted[1].propertyId }],
    ]);
  });
});

it.each(['before', 'after'])(
  "pins each part of an estate in Seoul's file, loaded %s the deals",
  async (order) => {
    const official = `k-아파트명,주소(시군구),주소(읍면동),kapt도로명주소,k-전체세대수,좌표X,좌표Y
    가람마을아파트,강남구,대치2동,서울특별시 강남구 가람로 12,900,127.06,37.5
    대치나루,강남구,대치동,서울특별시 강남구 가람로 50,300,127.07,37.6`;
    const sales = salesCsv([
      ...['가람마을1단지', '가람마을2단지'].map((name) => ({ name, road: '가람로 12' })),
      ...['나루', '나루(임대)'].map((name) => ({ name, lot: '5', road: '가람로 50' })),
    ]);
    for (const file of order === 'before' ? [official, sales] : [sales, official]) await load(file);
    const stored = await properties();
    expect(stored.map(({ name, households, lat }) => [name, households, lat])).toEqual([
      ['가람마을1단지', null, 37.5],
      ['가람마을2단지', null, 37.5],
      ['나루', 300, 37.6],
      ['나루(임대)', null, 37.6],
    ]);
    expect([await load(official), await properties()]).toMatchObject([{ unchanged: 2 }, stored]);
  },
);

it('joins unnamed deals by type and lot, and groups masked ones by dong and use', async () => {
  await load(
    complexesCsv(['land', 'office', 'shop'].map((type) => ({ type, name: '', lat: 37.5, lng: 127.06 }))),
  );
  await load(
    landCsv([{}, { lot: '9**', use: '도로' }, { lot: '1*', use: '도로', share: true }, { lot: '9**' }]),
  );
  await load(commercialCsv([{ use: '업무' }, {}, { use: '판매' }, { whole: true, lot: '9**', use: '업무' }]));
  expect((await properties()).map(({ type, name, masked, lat }) => [type, name, masked, lat])).toEqual([
    ['office', '대치동 901 사무실', false, 37.5],
    ['shop', '대치동 901 상가', false, 37.5],
    ['land', '대치동 901 토지', false, 37.5],
    ['commercial', '대치동 건물 (업무, 지번 비공개)', true, null],
    ['land', '대치동 토지 (대, 지번 비공개)', true, null],
    ['land', '대치동 토지 (도로, 지번 비공개)', true, null],
  ]);
  expect((await deals()).filter(({ share }) => share)).toHaveLength(1);
});

it('numbers rural lots within their village', async () => {
  await load(salesCsv([{ region: '경기도 가평군 설악면 신천리' }]));
  await load(salesCsv([{ region: '경기도 가평군 설악면 엄소리', name: '나루' }]));
  expect((await properties()).map(({ address }) => address)).toEqual([
    '경기도 가평군 설악면 신천리 901',
    '경기도 가평군 설악면 엄소리 901',
  ]);
});

describe('a code table that comes after the deals', () => {
  const codeTable = (...rows) => ['법정동코드,법정동명,폐지여부', ...rows].join('\n');

  it('takes them along when their 면 becomes an 읍, and then stays', async () => {
    await load(salesCsv([{ region: '경기도 가평군 청평면 청평리' }]));
    const before = await deals();
    const table = await load(
      codeTable('4182032500,경기도 가평군 청평면,폐지', '4182025900,경기도 가평군 청평읍,존재'),
    );
    expect(await properties()).toMatchObject([
      { region_code: '4182025900', address: '경기도 가평군 청평읍 청평리 901' },
    ]);
    await load(salesCsv([{ region: '경기도 가평군 청평읍 청평리' }]));
    expect(await deals()).toEqual(before);
    await expect(undo(table)).rejects.toThrow('filed under 경기도 가평군 청평읍');
  });

  it('is refused if it moves their dong to another district', async () => {
    const reform = codeTable(
      '4129010400,경기도 과천시 막계동,폐지',
      '4129100000,경기도 새터시,존재',
      '4129110100,경기도 새터시 막계동,존재',
    );
    await undo(await load(reform));
    await load(salesCsv([{ region: '경기도 과천시 막계동' }]));
    expect((await server.upload(reform)).body.error.message).toContain('moves 경기도 과천시 막계동');
  });
});

describe('for other sources', () => {
  const region = '서울 강남구 대치동';

  it('finds a property by either name, by lot or by road, and nothing that is in doubt', async () => {
    await load(
      salesCsv([
        { ...OLD, name: '옛이름' },
        { ...OLD, name: '시영', yearBuilt: 1978 },
      ]),
    );
    await load(
      salesCsv([{ road: '가람로 12' }, { name: '나루1차', lot: '5' }, { name: '나루2차', lot: '5' }]),
    );
    const { find, onLot } = await loadPropertyFinder(server.services);
    for (const query of [
      { region, name: '옛이름' },
      { region: `${region} 901번지` },
      { region: '강남구 가람로 12' },
    ])
      expect(find(query)?.name).toBe('가람마을');
    expect(find({ region, lot: '5', name: '대치나루 2차' })?.name).toBe('나루2차');
    for (const query of [{ region, lot: '5' }, { region, lot: '901', type: 'villa' }, { region: '어디' }])
      expect(find(query)).toBeUndefined();
    expect(onLot({ region, lot: '5' })).toHaveLength(2);
  });
});
