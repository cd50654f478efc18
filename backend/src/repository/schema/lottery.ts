import type { EstimateEvidence, PricedUnitType } from '@apt/contract/api/lottery';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { serialId } from './columns';

export const lotteryNotices = pgTable('lottery_notices', {
  id: serialId(),
  /** 청약홈's 공고번호. */
  noticeNo: text().notNull().unique('lottery_notices_notice_no'),
  name: text().notNull(),
  /** Free text, from which the region is read. */
  address: text().notNull(),
  /** `서울`, for an address that names no known region. */
  province: text(),
  /** False for rental homes, whose price is a deposit. */
  forSale: boolean().notNull(),
  totalUnits: integer(),
  noticeDate: date().notNull(),
  applyStart: date().notNull(),
  applyEnd: date().notNull(),
  resultDate: date(),
  moveInMonth: text(),
  url: text(),
});

/** May arrive before its notice. */
export const lotteryUnitTypes = pgTable(
  'lottery_unit_types',
  {
    noticeNo: text().notNull(),
    unitType: text().notNull(),
    areaM2: doublePrecision().notNull(),
    units: integer(),
    /** The highest price of the type. */
    supplyPrice: integer(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.noticeNo, table.unitType] })],
);

/** Worked out for every notice at each refresh. */
export const lotteryFigures = pgTable('lottery_figures', {
  noticeId: integer().primaryKey(),
  /** The smallest region that the address names: 2, 5 or 10 digits. */
  regionCode: text(),
  unitTypes: jsonb().$type<PricedUnitType[]>().notNull(),
  /** Behind the estimate of the unit type that speaks for the offering. */
  evidence: jsonb().$type<EstimateEvidence>(),
  /** A hash of all that the figures came from, except deals. */
  inputs: text().notNull(),
});
