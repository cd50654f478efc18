const LOT = /^(산)?\s*0*(\d{1,5})(?:\s*-\s*0*(\d{1,5}))?\s*(?:번지)?$/;
const GROUPED = /^(\d),(\d{3})$/;

/** Excel reads a lot such as `1-5` as a date. This spelling alone still says which number came first. */
const KOREAN_DAY = /^(\d\d)월 (\d\d)일$/;
const OTHER_DATE = /^([A-Z][a-z]{2}-\d+|\d+-[A-Z][a-z]{2}|\d{4}-\d\d-\d\d)$/;

/** `0316-0000` and `316번지` are both `316`. A block number stays as it is; a lot turned into a date is unknown. */
export function readLot(text: string | null | undefined): string | null {
  if (!text || OTHER_DATE.test(text)) return null;
  const [, hill = '', main, branch = '0'] =
    LOT.exec(text.replace(KOREAN_DAY, '$1-$2').replace(GROUPED, '$1$2')) ?? [];
  if (main === undefined) return text;
  if (main === '0') return null;
  return branch === '0' ? hill + main : `${hill}${main}-${branch}`;
}

export const isNumberedLot = (lot: string): boolean => LOT.test(lot);

/** The road and building number within an address, or null if it has no number. */
export function readRoadAddress(text: string | null | undefined): string | null {
  const [, road, number] =
    /(?:^|\s)(\S+[로길])\s+(?:지하\s*)?(\d+(?:-\d+)?)(?![\d가-힣-])/.exec(text ?? '') ?? [];
  const building = readLot(number);
  return building && `${road} ${building}`;
}
