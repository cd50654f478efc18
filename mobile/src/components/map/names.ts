const SHORT_PROVINCES: Partial<Record<string, string>> = {
  경기도: '경기',
  충청북도: '충북',
  충청남도: '충남',
  전라남도: '전남',
  경상북도: '경북',
  경상남도: '경남',
  'Chungcheongbuk-do': 'Chungbuk',
  'Chungcheongnam-do': 'Chungnam',
  // As the outlines spell it.
  'Jellanam-do': 'Jeonnam',
  'Gyeongsangbuk-do': 'Gyeongbuk',
  'Gyeongsangnam-do': 'Gyeongnam',
  'Sejong-si': 'Sejong',
};

/** 서울 for 서울특별시 and 경남 for 경상남도, as maps write them. */
export const shortRegionName = (name: string): string =>
  SHORT_PROVINCES[name] ?? name.replace(/(통합)?(특별자치|특별|광역)[시도]$|-do$/, '');

const LONGEST_NAME = 9;

/** A long name keeps its number, since that is where 1단지 and 2단지 differ. */
export function shortPropertyName(name: string): string {
  const plain =
    name
      .replace(/\((\d+(?:단지|차))\)/, '$1')
      .replace(/\(.*$|아파트/g, '')
      .trim() || name;
  if (plain.length <= LONGEST_NAME) return plain;
  const number = /\d{1,2}(단지|차)?$/.exec(plain)?.[0] ?? '';
  return `${plain.slice(0, LONGEST_NAME - 1 - number.length)}…${number}`;
}
