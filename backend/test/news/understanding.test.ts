import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { csvParse } from 'd3-dsv';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { Gazetteer } from '../../src/domain/news/gazetteer';
import { StoryGrouper } from '../../src/domain/news/storyGrouper';
import { tagArticle } from '../../src/domain/news/tags';
import { regionsOfAtlas } from '../../src/domain/regions/atlas';
import { RegionDirectory } from '../../src/domain/regions/directory';
import { readBundledAtlas } from '../../src/infrastructure/bundledAtlas';
import { describeOnRealData, realFile } from '../support/realData';
import { readTables, scoreRules } from './labelled/scoring';

const regions = new RegionDirectory(regionsOfAtlas(readBundledAtlas()).regions);
const complexes = [
  ['강남구 대치동', '가람', 3000],
  ['송파구 가락동', '미리내시티1단지', 900],
  ['송파구 가락동', '미리내시티2단지', 900],
  ['강남구 압구정동', '현대1차(1,2동)', 900],
  ['마포구 도화동', '현대', 2500],
  ['광진구 광장동', '현대', 400],
  ['관악구 신림동', '강남아파트', 2500],
  ['은평구 불광동', '청년주택', 40],
  ['양천구 신월동', '보금자리', null],
  ['송파구 신천동', '잠실윤슬', null],
].map(([address, name, households], id) => {
  const dong = regions.fromAddress(address);
  return { id, name, households, regionCode: dong.code, dongName: dong.name };
});
const gazetteer = new Gazetteer(regions.all, complexes);
const tag = (title, summary = null) => tagArticle({ title, summary }, gazetteer);

describe('topics', () => {
  it.each([
    ['전셋값 뛰자 버팀목 대출 한도 늘린다', ['prices', 'rent', 'loans']],
    ['양도세 중과 유예', ['policy']],
    ['재건축 단지 1순위 청약 마감', ['lottery', 'redevelopment']],
    ['아파트 경매 응찰자 늘어', ['auctions']],
    ['GTX-B 첫 삽', ['transport']],
    ['국토교통부, 공동주택 하자 사례집 발간', []],
  ])('%s', (title, topics) => expect(tag(title).topics).toEqual(topics));

  it.each([
    '국제선 항공 운임 내린다',
    '승용차 12만대 리콜',
    '전세버스 운행 기록 점검',
    '공모주 청약 흥행',
    '아파트 화재로 주민 대피',
  ])('leaves out %s', (title) => expect(tag(title)).toBeNull());

  it('turns to the summary when the headline is coy, but takes no place from it', () =>
    expect(tag('"자고 나면 1억"', '서울 중구에서 열린 토론회에서 집값 우려가 나왔다')).toMatchObject({
      topics: ['prices'],
      regionCodes: [],
    }));
});

describe('places', () => {
  it.each([
    ['중구 재개발 속도', []],
    ['부산 중구 재개발 속도', ['26110']],
    ['서울 집값 들썩…중구도 올랐다', ['11140']],
    ['강남 3구 거래 급감', ['11650', '11680', '11710']],
    ['성남시 집값', ['41131', '41133', '41135']],
    ['성남시 분당구 집값', ['41135']],
    ['경기도 용인시 수지구 집값', ['41465']],
    ['도곡동 경남 신고가', ['1168011800']],
    ['부산 송도 분양', ['26']],
    ['여야 대치에 용산 대통령실 "공급 서두른다"', []],
    ['고양이 키우는 세입자', []],
    ['대구의 강남 수성구', ['27260']],
    ['광주 서구 미분양', ['12240']],
    ['광주시 미분양', []],
    ['동작·관악 전세난', ['11590', '11620']],
    ['장위12구역 이주', ['1129013800']],
    ['건설 경기 침체, 예산 늘리고 규제 강화…전주 대비 하락', []],
    ['대전 아파트 가격 변동 커져', ['30']],
  ])('%s', (title, codes) => expect(gazetteer.locate(title).regionCodes).toEqual(codes));
});

describe('complexes', () => {
  it.each([
    ['가람아파트 재건축 통과', [0]],
    ['미리내 시티에 전세가 없다', [1, 2]],
    ['미리내시티 2단지 신고가', [2]],
    ['압구정 현대 신고가', [3]],
    ['압구정 현대건설 수주', []],
    ['현대 아파트값 올라', []],
    ['강남 아파트 신고가', []],
    ['청년주택 입주자 모집', []],
    ['부산 미리내시티 분양', []],
    ['미리내시티 순천 분양', []],
    ['서민 보금자리 늘린다', []],
    ['서울 보금자리 늘린다', []],
    ['신월동 보금자리 재건축', [8]],
    ['잠실윤슬 청약', [9]],
  ])('%s', (title, ids) => expect(gazetteer.locate(title).propertyIds).toEqual(ids));
});

describe('stories', () => {
  function areGrouped(first, second, { hours = 1, source = '나' } = {}) {
    const grouper = new StoryGrouper(gazetteer);
    grouper.place({ id: 1, title: first, source: '가', publishedAt: new Date(0) });
    return grouper.place({ id: 2, title: second, source, publishedAt: new Date(hours * 3_600_000) }) === 1;
  }

  it('joins other words for one event', () =>
    expect(areGrouped('한국은행, 기준금리 0.5%포인트 내렸다', '[속보] 한은 기준금리 0.5%p 인하')).toBe(true));

  it.each([
    ['서울 아파트값 상승폭 확대', '서울 아파트값 상승폭 확대', { hours: 168 }],
    ['서울 아파트값 상승폭 확대', '서울 아파트값 상승폭 확대', { source: '가' }],
    ['서울 아파트값 7주 연속 상승', '서울 아파트값 8주 연속 상승'],
    ['서울 아파트값 7주 연속 상승', '서울 전셋값 7주 연속 상승'],
    ['서울 아파트값 7주 연속 상승', '마포구 아파트값 7주 연속 상승'],
    ['노원구 아파트값 7주 연속 상승', '마포구 아파트값 7주 연속 상승'],
    ['중구 아파트값 7주 연속 상승', '동구 아파트값 7주 연속 상승'],
    ['아파트값 7주 연속 상승', '아파트값 7주 연속 하락'],
  ])('keeps "%s" from "%s"', (first, second, how) => expect(areGrouped(first, second, how)).toBe(false));
});

describeOnRealData("among Seoul's complexes", () => {
  it('the held-out halves reach a precision of 0.9 and a recall of 0.8', () => {
    const scores = scoreRules(realFile('seoul'), 'held out');
    // Not the errors themselves, since seeing them would spend the half.
    console.table(scores, ['labelled', 'precision', 'recall']);
    for (const [task, { precision, recall }] of Object.entries(scores)) {
      expect(precision, task).toBeGreaterThanOrEqual(0.9);
      expect(recall, task).toBeGreaterThanOrEqual(0.8);
    }
  });

  it('an offering elsewhere is seldom taken for one of them', () => {
    const { gazetteer } = readTables(realFile('seoul'));
    const notices = iconv.decode(gunzipSync(readFileSync(realFile('seoul/lottery/notices.csv.gz'))), 'cp949');
    const elsewhere = csvParse(notices).filter((notice) => notice.공급지역명 !== '서울');
    expect(elsewhere).toHaveLength(2020);
    expect(elsewhere.filter((notice) => gazetteer.locate(notice.주택명).propertyIds.length > 0)).toHaveLength(
      6,
    );
  });
});
