import { z } from 'zod';
import {
  dateCell,
  integerCell,
  latitudeCell,
  longitudeCell,
  nameCell,
  optional,
  rangeCell,
  readDate,
  readMonth,
  textCell,
} from '../../domain/cells';
import { PARCEL_ID } from '../../domain/registers/parcel';
import { tableLayout } from '../imports/tableLayout';

const parcelRow = z.object({
  parcelId: optional(
    textCell.regex(PARCEL_ID, 'is not a 19-digit parcel number. A spreadsheet rounds it unless it is text'),
  ),
  region: optional(textCell),
  dong: optional(textCell),
  lot: optional(textCell),
  lat: optional(latitudeCell),
  lng: optional(longitudeCell),
  fetchedAt: optional(dateCell),
});
export type ParcelRow = z.output<typeof parcelRow>;

const PARCEL_HEADINGS = {
  parcelId: ['pnu', '고유번호'],
  region: ['sggNm', 'ldCodeNm', 'platPlc', '법정동명', '대지위치'],
  dong: ['bjdongNm'],
  lot: ['beonji', 'mnnmSlno', '지번'],
  fetchedAt: ['crtnDay', 'lastUpdtDt', '데이터기준일자'],
};

// Registers write 0 for what was never measured, and old ones may give only a year or a month.
const measureCell = optional(rangeCell(0, 1e10)).transform((value) => value || null);
const dayCell = optional(textCell.transform((text) => readDate(text) ?? readMonth(text) ?? text));

export const buildingLayout = tableLayout(
  parcelRow.extend({
    registerNo: optional(nameCell),
    name: optional(nameCell),
    block: optional(nameCell),
    registerKind: optional(nameCell),
    mainUse: optional(textCell),
    structure: optional(textCell),
    roof: optional(textCell),
    floors: optional(
      textCell.regex(/^\d{0,3}\/\d{0,3}$/, 'must be floors above and below ground, such as 5/1'),
    ),
    floorsAbove: optional(integerCell(0, 999)),
    floorsBelow: optional(integerCell(0, 999)),
    households: measureCell,
    siteArea: measureCell,
    buildingArea: measureCell,
    totalFloorArea: measureCell,
    siteCoverage: measureCell,
    floorAreaRatio: measureCell,
    permittedOn: dayCell,
    startedOn: dayCell,
    approvedOn: dayCell,
  }),
  {
    ...PARCEL_HEADINGS,
    registerNo: ['mgmBldrgstPk', 'bldrgstPk'],
    name: ['bldNm'],
    block: ['dongNm'],
    registerKind: ['regstrKindCdNm', 'regstrKindNm'],
    mainUse: ['mainPurpsCdNm', 'mainPurpsNm'],
    structure: ['strctCdNm', 'strctNm'],
    roof: ['etcRoof'],
    floors: ['flrCnt'],
    floorsAbove: ['grndFlrCnt'],
    floorsBelow: ['ugrndFlrCnt'],
    households: ['hhldCnt'],
    siteArea: ['platArea'],
    buildingArea: ['archArea'],
    totalFloorArea: ['totArea'],
    siteCoverage: ['bcRat'],
    floorAreaRatio: ['vlRat'],
    permittedOn: ['pmsDay'],
    startedOn: ['stcnsDay'],
    approvedOn: ['useAprDay'],
  },
);

export const landLayout = tableLayout(
  parcelRow.extend({
    category: textCell,
    landArea: measureCell,
    zoning: optional(textCell),
    ownerType: optional(textCell),
  }),
  {
    ...PARCEL_HEADINGS,
    category: ['lndcgrCodeNm', '지목'],
    landArea: ['lndpclAr', '면적'],
    ownerType: ['posesnSeCodeNm', '소유구분'],
  },
);
