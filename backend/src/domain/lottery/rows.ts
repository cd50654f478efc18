import { z } from 'zod';
import {
  codeCell,
  dateCell,
  integerCell,
  latitudeCell,
  longitudeCell,
  monthCell,
  optional,
  rangeCell,
  textCell,
} from '../cells';
import { Refusal } from '../refusal';

export const noticeRow = z.object({
  noticeNo: codeCell,
  name: textCell,
  address: textCell,
  province: optional(textCell),
  /** 청약홈's 분양구분, as its code or its name. */
  tenure: optional(textCell),
  totalUnits: optional(integerCell()),
  noticeDate: dateCell,
  applyStart: dateCell,
  applyEnd: dateCell,
  resultDate: optional(dateCell),
  moveInMonth: optional(monthCell),
  url: optional(textCell),
});

export function toNotice({ tenure, url, ...notice }: z.output<typeof noticeRow>) {
  if (notice.applyEnd < notice.applyStart) throw new Refusal('invalid', 'applyEnd: is before applyStart');
  return {
    ...notice,
    forSale: tenure === null || ['0', '분양', '분양주택', 'sale'].includes(tenure),
    url: z.httpUrl().safeParse(url).data ?? null,
  };
}
export type Notice = ReturnType<typeof toNotice>;

export const unitTypeRow = z.object({
  noticeNo: codeCell,
  unitType: codeCell,
  areaM2: optional(rangeCell(1, 1000)),
  units: optional(integerCell()),
  supplyPrice: optional(integerCell()),
  lat: optional(latitudeCell),
  lng: optional(longitudeCell),
});

/** A type such as `084.9543T` holds its exact exclusive area. A spreadsheet may have dropped its zeros. */
export function toUnitType(row: z.output<typeof unitTypeRow>) {
  const [, digits, letters = ''] = /^(\d{2,3}(?:\.\d+)?)(?!\d)\s*(.*)$/.exec(row.unitType) ?? [];
  const namedArea = Number(digits);
  const areaM2 = digits?.includes('.') ? namedArea : (row.areaM2 ?? namedArea);
  if (!areaM2) throw new Refusal('invalid', 'areaM2: is missing, and unitType does not begin with the area');
  return {
    ...row,
    unitType: digits ? `${namedArea}${letters}` : row.unitType,
    areaM2,
    supplyPrice: row.supplyPrice || null,
  };
}
export type UnitType = ReturnType<typeof toUnitType>;
