import { districtCodeOf, levelOf, provinceCodeOf } from './region';

/** Changes of region codes. The ministry files a region's whole history under its newest code. */

const PROVINCE_SUCCESSORS: Record<string, string> = { 29: '12', 46: '12', 42: '51', 45: '52', 49: '50' };

const JEONNAM_COUNTIES = [71, 72, 73, 77, 78, 79, 80, 81, 82, 83, 84, 86, 87, 88, 89, 90, 91];

const DISTRICT_SUCCESSORS: Record<string, string[]> = {
  28110: ['28125', '28155'],
  28140: ['28125'],
  28170: ['28177'],
  28260: ['28275', '28290'],
  29110: ['12210'],
  29140: ['12240'],
  29155: ['12270'],
  29170: ['12300'],
  29200: ['12330'],
  41190: ['41192', '41194', '41196'],
  41195: ['41192'],
  41197: ['41194'],
  41199: ['41196'],
  41590: ['41591', '41593', '41595', '41597'],
  46110: ['12110'],
  46130: ['12130'],
  46150: ['12150'],
  46170: ['12170'],
  46230: ['12190'],
  47720: ['27720'],
  ...Object.fromEntries(JEONNAM_COUNTIES.map((county, index) => [`46${county}0`, [`12${71 + index}0`]])),
};

/** Dongs of the districts that were split, by their first eight digits: first, last, and the first's new code. */
const RENUMBERED_DONGS: [number, number, number][] = [
  [28110101, 28110144, 28125108],
  [28110145, 28110152, 28155101],
  [28260101, 28260102, 28290101],
  [28260103, 28260112, 28275101],
  [28260113, 28260115, 28290103],
  [28260117, 28260121, 28290106],
  [28260122, 28260122, 28275111],
  // 능동 was cut in two. An address that names no ward is taken to mean the part in 동탄 New Town.
  [41590118, 41590118, 41597101],
  [41590116, 41590122, 41595101],
  [41590123, 41590124, 41593101],
  [41590125, 41590126, 41595108],
  [41590127, 41590139, 41597102],
  [41590140, 41590140, 41591101],
  [41590253, 41590253, 41593250],
  [41590256, 41590262, 41591250],
  [41590310, 41590320, 41593310],
  [41590330, 41590370, 41591310],
  [41590400, 41590400, 41591360],
  [41590410, 41590410, 41593330],
];

/** Korean and English names of the regions, on either side of a reform, that the bundled map lacks. */
export const REFORMED_NAMES: Record<string, [string, string]> = {
  12: ['전남광주통합특별시', 'Jeonnam-Gwangju'],
  42: ['강원도', 'Gangwon-do'],
  45: ['전라북도', 'Jeollabuk-do'],
  49: ['제주도', 'Jeju-do'],
  28125: ['제물포구', 'Jemulpo-gu'],
  28155: ['영종구', 'Yeongjong-gu'],
  28170: ['남구', 'Nam-gu'],
  28275: ['서해구', 'Seohae-gu'],
  28290: ['검단구', 'Geomdan-gu'],
  41190: ['부천시', 'Bucheon-si'],
  41591: ['화성시 만세구', 'Manse-gu, Hwaseong-si'],
  41593: ['화성시 효행구', 'Hyohaeng-gu, Hwaseong-si'],
  41595: ['화성시 병점구', 'Byeongjeom-gu, Hwaseong-si'],
  41597: ['화성시 동탄구', 'Dongtan-gu, Hwaseong-si'],
  47720: ['군위군', 'Gunwi-gun'],
  4159510300: ['능동', 'Neung-dong'],
};

/** Today's codes for the same ground: the code itself unless a reform changed it. */
export function reformedCodes(code: string): string[] {
  const province = PROVINCE_SUCCESSORS[provinceCodeOf(code)] ?? provinceCodeOf(code);
  if (levelOf(code) === 'province') return [province];

  const dong = Number(code.slice(0, 8));
  const renumbered = RENUMBERED_DONGS.find(([first, last]) => dong >= first && dong <= last);
  if (renumbered) return [`${renumbered[2] + dong - renumbered[0]}00`];

  const districts = DISTRICT_SUCCESSORS[districtCodeOf(code)] ?? [province + code.slice(2, 5)];
  return districts.map((district) => district + code.slice(5));
}

/** Made from more than one earlier region. */
export const isMerger = (code: string): boolean => code === '12' || code === '28125';

export const isReformed = (code: string): boolean => reformedCodes(code)[0] !== code;
