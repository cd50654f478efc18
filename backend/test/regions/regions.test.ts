import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { loadDongLocator, loadRegionDirectory } from '../../src/usecase/regions/regionDirectory';
import { describeOnRealData, realFile } from '../support/realData';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const directory = () => loadRegionDirectory(server.services);

const ADDRESSES = [
  ['서울특별시 강남구 대치동 316', '1168010600'],
  ['서울 강남구 삼성로 212', '11680'],
  ['강남구 대치동', '1168010600'],
  ['서울시 성동구 성수동 1가', '1120011400'],
  ['서울 신사동', '11'],
  ['중구', undefined],
  ['경기도 성남분당구 정자동', '4113510300'],
  ['경기 성남시 분당구', '41135'],
  ['경기도 부천시 중동', '4119210800'],
  ['경기도 화성시 봉담읍 동화리 12', '4159325000'],
  ['경기도 화성시 능동', '4159710100'],
  ['경기도 화성시 병점구 능동', '4159510300'],
  ['경기도 광주시 경안동', '4161010100'],
  ['세종특별자치시  부강면 부강리', '3611033000'],
  ['세종특별자치시', '36110'],
  ['강원도 춘천시 후평동', '5111012000'],
  ['경상북도 군위군 군위읍', '2772025000'],
  ['광주광역시 북구 용봉동', '1230010700'],
  ['전남광주통합특별시 북구 용봉동', '1230010700'],
  ['인천광역시 남구 용현동', '2817710200'],
  ['인천광역시 중구 운서동', '2815510300'],
  ['인천광역시 동구 금곡동', '2812510600'],
  ['인천광역시 서구 금곡동', '2829010700'],
];

function itResolvesOldAndNew() {
  it.each(ADDRESSES)('reads %s as %s', async (address, code) => {
    expect((await directory()).fromAddress(address)?.code).toBe(code);
  });

  it.each([
    ['42110', ['51110']],
    ['29170', ['12300']],
    ['46910', ['12870']],
    ['2917010700', ['1230010700']],
    ['41190', ['41192', '41194', '41196']],
    ['28110', ['28125', '28155']],
    ['1168000000', ['11680']],
    ['4182025021', ['4182025000']],
    ['99999', []],
  ])('follows the code %s to %j', async (code, today) => {
    expect((await directory()).successors(code).map((region) => region.code)).toEqual(today);
  });

  it('gives every region a live parent, and every district dongs', async () => {
    const regions = await directory();
    const districts = regions.children().flatMap(({ code }) => regions.children(code));
    const dongs = districts.map(({ code }) => regions.children(code));
    expect(regions.children()).toHaveLength(16);
    expect(districts.filter((_, index) => dongs[index].length === 0)).toEqual([]);
    expect(16 + districts.length + dongs.flat().length).toBe(regions.all.length);
  });

  it('finds the dong that holds a point', async () => {
    const dongAt = await loadDongLocator(server.services);
    expect(dongAt(37.4976, 127.0655)).toMatchObject({
      fullName: '서울특별시 강남구 대치동',
      nameEn: 'Daechi-dong',
      lat: expect.closeTo(37.5, 1),
    });
    expect(dongAt(36, 125)).toBeUndefined();
  });
}

describe('a fresh install', itResolvesOldAndNew);

describeOnRealData('with the official files', () => {
  it.each([
    ['legal-dong-codes.tsv.gz', 50_085],
    ['legal-dong.geojson.gz', 5066],
    ['sigungu.geojson.gz', 255],
  ])('accepts every row of %s', async (name, rows) => {
    const { body } = await server.upload(await readFile(realFile(`seoul/regions/${name}`)));
    expect(body.reasons).toEqual([]);
    expect(body.added + body.updated + body.unchanged).toBe(rows);
  });
  itResolvesOldAndNew();
});

it('learns a new dong from the code table, and its centre from its outline', async () => {
  const table =
    '법정동코드\t법정동명\t폐지여부\n1168019900\t서울특별시 강남구 새터동\t존재\n12\t어디\t존재\n';
  expect((await server.upload(table)).body).toMatchObject({ added: 1, reasons: [{ line: 3 }] });

  const ring = [
    [125, 35],
    [125.2, 35],
    [125.2, 35.2],
    [125, 35.2],
    [125, 35],
  ];
  const feature = (code) => ({ properties: { code }, geometry: { type: 'Polygon', coordinates: [ring] } });
  const { body } = await server.upload(JSON.stringify({ features: [feature('1168019900'), feature('99')] }));
  expect(body).toMatchObject({ kind: 'region-outlines', added: 1, rejected: 1 });
  expect((await loadDongLocator(server.services))(35.05, 125.05)).toMatchObject({
    name: '새터동',
    lat: 35.1,
    lng: 125.1,
  });
});
