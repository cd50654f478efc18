import type { Notice, UnitType } from '../../domain/lottery/rows';
import { lotteryNotices, lotteryUnitTypes } from '../../repository/schema/lottery';
import type { Publish } from '../imports/importer';
import type { ImportRun } from '../imports/importRun';

/** The save path of files and of the sync. */
export function saveOfferings(
  run: ImportRun,
  { notices = [], unitTypes = [] }: { notices?: Notice[]; unitTypes?: UnitType[] },
): Publish {
  const isPlaced = ({ lat, lng }: UnitType) => lat !== null && lng !== null;
  // 청약홈 gives no coordinates, and must not erase those that a file gave.
  const unplaced = unitTypes.filter((row) => !isPlaced(row)).map(({ lat: _lat, lng: _lng, ...row }) => row);

  return async (tx) => {
    const changes = await run.save(tx, { table: lotteryNotices, key: ['noticeNo'], rows: notices });
    for (const rows of [unitTypes.filter(isPlaced), unplaced]) {
      changes.push(...(await run.save(tx, { table: lotteryUnitTypes, key: ['noticeNo', 'unitType'], rows })));
    }
    return changes;
  };
}
