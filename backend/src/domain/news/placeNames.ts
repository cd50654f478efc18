import { group } from 'd3-array';
import type { Region } from '../regions/region';

/** What a name can mean. A meaning has several codes when it is a group of regions, or a city with wards. */
export interface PlaceName {
  meanings: string[][];
  /** It is an everyday word too, so it counts only right beside another place. */
  doubtful: boolean;
}

const EVERYDAY_WORDS = new Set(
  `경기 광주 강북 강화 거창 경주 고령 고성 공주 광산 구리 구미 기장 남동 남해 단원 달성 대덕 동남 동안 동작 동해 만세
  무안 보령 보성 보은 봉화 부여 사상 상당 상록 상주 서북 서원 서해 성산 성주 소사 수성 수영 수정 수지 신안 양산 연수
  영광 영동 영양 영주 예산 오산 오정 완주 유성 음성 인제 장성 장수 장안 전주 정선 중원 진도 진주 진해 청도 청원 함양`.split(
    /\s+/,
  ),
);

/** How the press writes of places, as the ends of their official names. */
const NICKNAMES: Record<string, string> = {
  강남3구: '강남구,서초구,송파구',
  강남4구: '강남구,서초구,송파구,강동구',
  강남권: '강남구,서초구,송파구',
  마용성: '마포구,용산구,성동구',
  노도강: '노원구,도봉구,강북구',
  금관구: '금천구,관악구,구로구',
  일산: '일산동구,일산서구',
  평촌: '안양시 동안구',
  산본: '군포시 산본동',
  판교: '성남시 분당구',
  광교: '수원시 영통구',
  송도: '연수구 송도동',
  청라: '청라동',
  성수: '성수동1가,성수동2가',
  성수동: '성수동1가,성수동2가',
  목동: '양천구 목동',
  창동: '도봉구 창동',
};

/** Seoul's dongs that everyone knows without the 동. */
const FAMOUS_DONGS = new Set(
  '압구정 청담 대치 도곡 개포 역삼 반포 잠원 방배 잠실 둔촌 한남 이촌 여의도 노량진 흑석 마곡 상암 아현 상계 중계 청량리'.split(
    ' ',
  ),
);
const SEOUL = '11';
/** 광주 is no longer a region, but its districts still go by it, and it shares its name with a city in 경기. */
const GWANGJU = ['12210', '12240', '12270', '12300', '12330'];

/** The key of a redevelopment zone such as 장위12구역, which is named after its dong. */
export const zoneKey = (words: string): string => words.replace(/\d+(구역|지구)$/, '#');

function shortNamesOfProvince(name: string): string[] {
  const [, stem = name, kind] = /^(.+?)(?:통합특별|특별자치|특별|광역)?([시도])$/.exec(name) ?? [];
  const short = /^..[남북]$/.test(stem) ? stem[0]! + stem[2]! : stem;
  return [short, short + kind];
}

/** Every way in which a headline may name one of these regions, without spaces. */
export function placeNamesOf(regions: Region[]): Map<string, PlaceName> {
  const names = new Map<string, PlaceName>();
  function add(name: string, codes: string[], doubtful = EVERYDAY_WORDS.has(name)): void {
    const known = names.get(name);
    if (!known) return void names.set(name, { meanings: [codes], doubtful });
    // 제주 is the province rather than the city in it, and 서초 the district rather than any dong.
    const isShadowed = doubtful && !known.doubtful;
    if (!isShadowed && !known.meanings.some(([code]) => codes[0]!.startsWith(code!)))
      known.meanings.push(codes);
  }

  const levels = group(regions, ({ level }) => level);
  for (const { code, fullName } of levels.get('province') ?? []) {
    for (const name of [fullName, ...shortNamesOfProvince(fullName)]) add(name, [code]);
  }

  for (const name of ['광주', '광주시', '광주광역시']) add(name, GWANGJU);

  const cities = group(levels.get('district') ?? [], ({ fullName }) => fullName.split(' ', 2).join(' '));
  for (const [city, districts] of cities) {
    const wards = districts.filter(({ fullName }) => fullName !== city);
    const whole = { fullName: city, codes: (wards.length > 0 ? wards : districts).map(({ code }) => code) };
    for (const { fullName, codes } of [whole, ...wards.map((ward) => ({ ...ward, codes: [ward.code] }))]) {
      const name = fullName.split(' ').at(-1)!;
      add(name, codes);
      if (name.length > 2) add(name.slice(0, -1), codes);
    }
  }

  for (const { code, fullName } of levels.get('dong') ?? []) {
    const name = fullName.split(' ').at(-1)!;
    add(name, [code], name.length < 3 || name.endsWith('면'));
    const stem = name.slice(0, -1);
    if (stem.length < 2 || name.endsWith('가')) continue;
    add(stem, [code], !(code.startsWith(SEOUL) && FAMOUS_DONGS.has(stem)));
    if (name.endsWith('동')) add(zoneKey(`${stem}1구역`), [code]);
  }

  for (const [nickname, members] of Object.entries(NICKNAMES)) {
    const ends = members.split(',').map((end) => ` ${end}`);
    const named = regions.filter(({ fullName }) => ends.some((end) => fullName.endsWith(end)));
    if (named.length > 0) names.set(nickname, { meanings: [named.map(({ code }) => code)], doubtful: false });
  }
  return names;
}
