import { FIRST_DEAL_MONTH } from '@apt/contract/dates';
import { max, min } from 'd3-array';
import { cleanCell, readDate } from '../cells';
import type { RegionDirectory } from '../regions/directory';

/** The search conditions above a download's header, such as `시도 : 서울특별시`. */
export type Notices = Map<string, string>;

export interface Scope {
  from: string;
  to: string;
  districtCodes: string[];
}

export const TITLE_NOTICE = '실거래구분';
const SCOPE_NOTICES = [TITLE_NOTICE, '계약일자', '주소구분', '시도', '시군구'];

const narrowing = (value = ''): string | undefined => (/^(전체|전국|)$/.test(value) ? undefined : value);

export function readNotices(rows: string[][]): Notices {
  const notices: Notices = new Map();
  for (const cells of rows) {
    // The value may be in the next cell. Cells after it are someone's own.
    const [, name, value] =
      /^([가-힣\s]{1,20}):\s*([^\t]*)/.exec(cells.map(cleanCell).join('\t').trim()) ?? [];
    if (name) notices.set(name.replace(/\s/g, ''), value!);
  }
  return notices;
}

/** What a download covers, if it states its dates, region, type and kind, and has no other filter. */
export function scopeOf(notices: Notices, directory: RegionDirectory, today: string): Scope | undefined {
  const isFiltered = [...notices].some(([name, value]) => !SCOPE_NOTICES.includes(name) && narrowing(value));
  const [from, to] = (notices.get('계약일자') ?? '').split('~').map((date) => readDate(date.trim()));
  if (isFiltered || !from || !to || !notices.has(TITLE_NOTICE) || !notices.get('시도')) return undefined;

  const districts = directory.districtsWithin(
    narrowing(notices.get('시도')),
    narrowing(notices.get('시군구')),
  );
  const scope = {
    from: max([from, `${FIRST_DEAL_MONTH}-01`])!,
    to: min([to, today])!,
    districtCodes: districts.map(({ code }) => code),
  };
  return scope.from <= scope.to && districts.length > 0 ? scope : undefined;
}
