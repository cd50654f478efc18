import type { Register, RegisterField } from '@apt/contract/api/registers';
import { greatest, groups } from 'd3-array';
import type { RegionDirectory } from '../../domain/regions/directory';
import { readParcel, typeOfBuilding } from '../../domain/registers/parcel';
import { readRegisterDates } from '../../repository/registers/registers';
import { registers } from '../../repository/schema/registers';
import { toDescription } from '../deals/propertyFinder';
import type { Importer, Publish } from '../imports/importer';
import type { ImportRun } from '../imports/importRun';
import { latestRows } from '../imports/latestRows';
import { saveMentioning } from '../imports/saveMentioning';
import { loadRegionDirectory } from '../regions/regionDirectory';
import { buildingLayout, landLayout, type ParcelRow } from './layouts';

type RegisterRow = ParcelRow & Partial<Record<RegisterField, string | number | null>>;

function toRecord(kind: Register['kind'], registerNo: string, row: RegisterRow, directory: RegionDirectory) {
  const { parcelId, region, dong, lot, lat, lng, fetchedAt, ...values } = row;
  const { address, parcel } = readParcel({ parcelId, region, dong, lot }, directory);
  const fields = Object.fromEntries(
    Object.entries(values).flatMap(([field, value]) => (value === null ? [] : [[field, String(value)]])),
  );
  const property = {
    type: kind === 'land' ? kind : typeOfBuilding(fields),
    region: address.region.fullName,
    lot: parcel.lot,
    name: fields.name,
    yearBuilt: Number(/^(19|20)\d\d/.exec(fields.approvedOn ?? '')?.[0]) || null,
    lat,
    lng,
  };
  return {
    register: { ...parcel, kind, registerNo, fields, asOf: fetchedAt },
    mention: toDescription('mention', property, address),
  };
}

async function saveRegisters(run: ImportRun, records: ReturnType<typeof toRecord>[]): Promise<Publish> {
  const parcels = groups(records, ({ register }) => register.parcelId);
  // The blocks of one parcel are one property, for which the tallest speaks.
  const mentions = parcels.map(
    ([, blocks]) => greatest(blocks, ({ register }) => Number(register.fields.floorsAbove ?? 0))!.mention,
  );
  const given = records.map(({ register }) => ({ ...register, asOf: register.asOf ?? run.asOf }));
  const parcelIds = parcels.map(([parcelId]) => parcelId);
  const rows = latestRows(
    run,
    { rows: given, stored: await readRegisterDates(run.services.db, parcelIds) },
    ({ parcelId, kind, registerNo }) => parcelId + kind + registerNo,
    ({ asOf }) => asOf ?? '',
  );
  return saveMentioning(run, mentions, { table: registers, key: ['parcelId', 'kind', 'registerNo'], rows });
}

export const registerImporters: Importer[] = [
  {
    kind: 'building-register',
    topic: 'registers',
    fit: buildingLayout.fit,
    async load(source, run) {
      const directory = await loadRegionDirectory(run.services);
      const records = await buildingLayout.read(source, run, ({ registerNo, floors, ...row }) => {
        const [above, below] = floors?.split('/').map((count) => count || null) ?? [];
        const floorCounts = { floorsAbove: above ?? row.floorsAbove, floorsBelow: below ?? row.floorsBelow };
        const key = registerNo ?? [row.registerKind, row.name, row.block].join('/');
        return toRecord('building', key, { ...row, ...floorCounts }, directory);
      });
      return saveRegisters(run, records);
    },
  },
  {
    kind: 'land-register',
    topic: 'registers',
    fit: landLayout.fit,
    async load(source, run) {
      const directory = await loadRegionDirectory(run.services);
      return saveRegisters(
        run,
        await landLayout.read(source, run, (row) => toRecord('land', '', row, directory)),
      );
    },
  },
];
