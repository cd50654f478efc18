/** 서울 for 서울특별시, as maps write it. */
export const shortRegionName = (name: string): string =>
  name.replace(/(통합)?(특별자치|특별|광역)[시도]$/, '');

const LONGEST_NAME = 8;

/** Keeps the end of a long name, since that is where 1단지 and 2단지 differ. */
export function shortPropertyName(name: string): string {
  const letters = [...(name.replace(/\(.*$/, '').trim() || name)];
  return letters.length <= LONGEST_NAME
    ? letters.join('')
    : `${letters.slice(0, 4).join('')}…${letters.slice(-3).join('')}`;
}
