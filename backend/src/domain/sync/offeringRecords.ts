import { cellsOf } from '../jsonCells';
import { noticeRow, toNotice, toUnitType, unitTypeRow, type Notice, type UnitType } from '../lottery/rows';
import { parseOrRefuse } from '../refusal';

/** 청약홈's records, read by the rules of the lottery files. */

export function readNotice(record: unknown): Notice {
  const cells = cellsOf(record);
  return toNotice(
    parseOrRefuse(noticeRow, {
      noticeNo: cells.PBLANC_NO,
      name: cells.HOUSE_NM,
      address: cells.HSSPLY_ADRES,
      province: cells.SUBSCRPT_AREA_CODE_NM,
      tenure: cells.RENT_SECD,
      totalUnits: cells.TOT_SUPLY_HSHLDCO,
      noticeDate: cells.RCRIT_PBLANC_DE,
      applyStart: cells.RCEPT_BGNDE ?? cells.SUBSCRPT_RCEPT_BGNDE ?? cells.GNRL_RCEPT_BGNDE,
      applyEnd: cells.RCEPT_ENDDE ?? cells.SUBSCRPT_RCEPT_ENDDE ?? cells.GNRL_RCEPT_ENDDE,
      resultDate: cells.PRZWNER_PRESNATN_DE,
      moveInMonth: cells.MVN_PREARNGE_YM,
      url: cells.PBLANC_URL,
    }),
  );
}

const withSpecialSupply = unitTypeRow.extend({ specialUnits: unitTypeRow.shape.units });

export function readUnitType(record: unknown): UnitType {
  const cells = cellsOf(record);
  const { units, specialUnits, ...row } = parseOrRefuse(withSpecialSupply, {
    noticeNo: cells.PBLANC_NO,
    unitType: cells.HOUSE_TY,
    units: cells.SUPLY_HSHLDCO,
    specialUnits: cells.SPSPLY_HSHLDCO,
    supplyPrice: cells.LTTOT_TOP_AMOUNT,
  });
  return toUnitType({ ...row, units: specialUnits ? specialUnits + (units ?? 0) : units });
}
