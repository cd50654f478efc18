import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { complexesCsv, salesCsv } from '../support/dealFiles';
import { describeOnRealData, realFile } from '../support/realData';
import { serverForSuite } from '../support/testServer';
import { load, namesFound, search } from './support';

const JAMSIL = '서울특별시 송파구 잠실동';

describe('search by text', () => {
  const server = serverForSuite();
  const found = (q) => namesFound(server, { q });

  beforeAll(() =>
    load(
      server,
      complexesCsv([
        { name: '솔내', lot: '31', roadAddress: '삼성로 21', households: 300 },
        { name: '솔내파크', lot: '316', roadAddress: '삼성로 212', households: 900 },
        { name: '큰솔내마을', lot: '31-2', roadAddress: '선릉로69길 20', households: 4000 },
        { name: '솔내', region: JAMSIL, lot: '5', households: 500 },
        { name: '잠실누리', region: JAMSIL, lot: '19', households: 5000 },
        { name: '하람오름시티', region: JAMSIL, lot: '20', households: 9000 },
        { name: 'e-편한세상', lot: '41', households: 30 },
        { name: '가온이편한세상', lot: '42', households: 20 },
        { name: '다온 SK VIEW', lot: '43' },
        { name: '주공7', lot: '44', households: 10 },
        { name: '주공17단지', lot: '45', households: 99 },
        { name: '100%_하우스', lot: '46' },
        { name: '래미안별빛아파트', lot: '47' },
        { name: '잠실', lot: '48', households: 40 },
        { name: '바다뜰', region: '경상남도 김해시 내동', lot: '1' },
      ]),
      salesCsv([{ name: '옛터빌리지', lot: '77', date: '2015-01-05' }]),
      salesCsv([{ name: '새터포레', lot: '77', date: '2025-01-05' }]),
    ),
  );

  it('puts exact names first, then larger complexes, and tells namesakes apart by their dong', async () => {
    const { items } = await search(server, { q: '솔내' });
    expect(items.map(({ name, address }) => `${name} ${address.split(' ')[2]}`)).toEqual([
      '솔내 잠실동',
      '솔내 대치동',
      '큰솔내마을 대치동',
      '솔내파크 대치동',
    ]);
  });

  it.each([
    ['잠실누리아파트', ['잠실누리']],
    ['잠실 누리', ['잠실누리']],
    ['누리 잠실 apt', ['잠실누리']],
    ['대치 솔내', ['솔내', '큰솔내마을', '솔내파크']],
    ['잠실솔내', ['솔내']],
    ['ㅎㄹㅇㄹㅅㅌ', ['하람오름시티']],
    ['송파 하람ㅇㄹ', ['하람오름시티']],
    ['ㄻㅇㅂㅂ', ['래미안별빛아파트']],
    ['레미안 별빛', ['래미안별빛아파트']],
    ['e편한', ['e-편한세상', '가온이편한세상']],
    ['이편한', ['e-편한세상', '가온이편한세상']],
    ['E 편한세상', ['e-편한세상', '가온이편한세상']],
    ['sk view', ['다온 SK VIEW']],
    ['ＳＫ뷰', ['다온 SK VIEW']],
    ['에스케이뷰', ['다온 SK VIEW']],
    ['하람오름'.normalize('NFD'), ['하람오름시티']],
    ['ㅎㅏㄹㅏㅁㅇㅗ', ['하람오름시티']],
    ['주공 7단지', ['주공7']],
    ['주공17', ['주공17단지']],
    ['삼성로 21', ['솔내']],
    ['삼성로212', ['솔내파크']],
    ['선릉로 69길 20', ['큰솔내마을']],
    ['서울특별시 강남구 삼성로 212 (대치동, 솔내파크아파트)', ['솔내파크']],
    ['대치동 31', ['솔내', '큰솔내마을']],
    ['서울시 대치동 31-2번지', ['큰솔내마을']],
    ['경남 김해', ['바다뜰']],
    ['Songpa', ['하람오름시티', '잠실누리', '솔내']],
    ['옛터빌리지', ['새터포레']],
    ['하오시', ['하람오름시티']],
    ['잠실', ['하람오름시티', '잠실누리', '솔내', '잠실']],
    ['잠실아파트', ['잠실', '잠실누리', '하람오름시티', '솔내']],
    ['잠실동 아파트', ['하람오름시티', '잠실누리', '솔내']],
    ['잠실2동', ['하람오름시티', '잠실누리', '솔내']],
    ['잠실누리 34평 시세', ['잠실누리']],
    ['하람오름씨티', ['하람오름시티']],
    ['%_', ['100%_하우스']],
    ['솔%', []],
    ['솔_', []],
    ['.*', []],
    ['()', []],
  ])('finds %s', async (q, names) => {
    expect(await found(q)).toEqual(names);
  });

  it.each([
    '잠시',
    '잠실ㄴ',
    '잠실눌',
    '잠실누링',
    '잠실누리아',
    '잠실누리앞',
    '잠실누리아파',
    '잠실누리아팥',
  ])('keeps the result while %s is half typed', async (q) => expect(await found(q)).toContain('잠실누리'));

  it.each(['솔', '솔'.normalize('NFD'), ' 솔 ', '가'.repeat(301)])(
    'refuses a query of the wrong length',
    async (q) => {
      expect((await server.get('/properties', { q })).status).toBe(400);
    },
  );

  it('answers any text without failing', async () => {
    const unit = fc.constantFrom(...'ㄱㄳㄸㅃㅉㅀㅏㅗㅘㅣㅢㅡ솔값닭왔밖아파트 -()[\\^$*+?|7차e😀ᄀᆨᅡ');
    for (const q of fc.sample(fc.string({ unit, minLength: 2, maxLength: 6 }), { seed: 1, numRuns: 500 }))
      expect([q, (await server.get('/properties', { q })).status < 500]).toEqual([q, true]);
  });

  it('finds a complex as soon as its import has answered', async () => {
    await load(server, complexesCsv([{ name: '갓지은집', lot: '88' }]));
    expect(await found('갓지은')).toEqual(['갓지은집']);
    await load(server, complexesCsv([{ name: '갓지은집', lot: '88', households: 123 }]));
    expect((await search(server, { q: '갓지은' })).items).toMatchObject([{ households: 123 }]);
  });
});

describeOnRealData("search among Seoul's complexes", () => {
  const server = serverForSuite();
  beforeAll(
    async () => void (await server.upload(await readFile(realFile('seoul/complexes/apartments.csv')))),
  );

  it.each([
    ['은마아파트', '은마'],
    ['대치 은마', '은마'],
    ['대치은마', '은마'],
    ['은마'.normalize('NFD'), '은마'],
    ['대치동 316', '은마'],
    ['삼성로 212', '은마'],
    ['잠실 엘스', '잠실엘스'],
    ['ㅎㄹㅇㅅㅌ', '헬리오시티'],
    ['목동 7단지', '목동신시가지7'],
    ['래미안 대치', '래미안대치팰리스'],
    ['잠실주공5단지', '주공아파트 5단지'],
    ['대치동', '은마'],
    ['올림픽선수촌', '올림픽선수기자촌'],
    ['아리팍', '아크로리버파크'],
    ['마래푸', '마포래미안푸르지오'],
    ['dmc파크뷰', 'DMC파크뷰자이'],
  ])('puts first for %s: %s', async (q, name) => {
    expect((await namesFound(server, { q }))[0]).toContain(name);
  });

  it('finds the same complexes for e편한 and 이편한', async () => {
    const [latin, hangul] = await Promise.all(
      ['e편한', '이편한'].map((q) => namesFound(server, { q, limit: 500 })),
    );
    expect(latin).toEqual(hangul);
    expect(latin).toEqual(expect.arrayContaining(['e-편한세상', '청담대림이-편한세상', '암사e편한세상']));
  });
});
