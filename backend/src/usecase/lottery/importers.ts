import { noticeRow, toNotice, toUnitType, unitTypeRow } from '../../domain/lottery/rows';
import type { Importer } from '../imports/importer';
import { tableLayout } from '../imports/tableLayout';
import { saveOfferings } from './saveOfferings';

const notices = tableLayout(noticeRow, {
  noticeNo: ['공고번호'],
  name: ['주택명'],
  address: ['공급위치'],
  province: ['공급지역명'],
  tenure: ['분양구분코드', '분양구분코드명'],
  totalUnits: ['공급규모'],
  noticeDate: ['모집공고일'],
  applyStart: ['청약접수시작일'],
  applyEnd: ['청약접수종료일'],
  resultDate: ['당첨자발표일'],
  moveInMonth: ['입주예정월'],
  url: ['모집공고홈페이지주소'],
});

const unitTypes = tableLayout(unitTypeRow, {
  noticeNo: ['공고번호'],
  unitType: ['주택형'],
  areaM2: ['전용면적'],
  units: ['공급세대수'],
  supplyPrice: ['공급금액_분양최고금액', '분양최고금액'],
});

export const lotteryImporters: Importer[] = [
  {
    kind: 'lottery-notices',
    topic: 'lottery',
    fit: notices.fit,
    load: async (source, run) => saveOfferings(run, { notices: await notices.read(source, run, toNotice) }),
  },
  {
    kind: 'lottery-unit-types',
    topic: 'lottery',
    fit: unitTypes.fit,
    load: async (source, run) =>
      saveOfferings(run, { unitTypes: await unitTypes.read(source, run, toUnitType) }),
  },
];
