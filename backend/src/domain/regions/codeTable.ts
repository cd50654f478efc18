import { isReformed } from './reforms';
import { levelOf, parentCodeOf, toRegionCode, type Region } from './region';

export interface CodeTableRow {
  code: string;
  fullName: string;
  abolished: boolean;
}

export type NamedRegion = Pick<Region, 'code' | 'level' | 'name' | 'fullName' | 'retired'>;

/** The regions of the official legal-dong table, which leaves out its villages (리). */
export function regionsOfCodeTable(rows: CodeTableRow[]): NamedRegion[] {
  const regions = rows
    .filter(({ code }) => code.endsWith('00'))
    .map((row) => {
      const code = toRegionCode(row.code);
      const level = levelOf(code);
      const words = row.fullName.split(/\s+/);
      const name = words.slice(level === 'district' && words.length > 1 ? 1 : -1).join(' ');
      return { code, level, name, fullName: words.join(' '), retired: row.abolished || isReformed(code) };
    });

  const cityOf = ({ code, name }: NamedRegion) => `${parentCodeOf(code)} ${name.split(' ')[0]}`;
  const isWard = ({ name }: NamedRegion) => name.includes(' ');
  const withWards = new Set(regions.filter((region) => isWard(region) && !region.retired).map(cityOf));
  return regions.map((region) =>
    !isWard(region) && withWards.has(cityOf(region)) ? { ...region, retired: true } : region,
  );
}
