import { groups } from 'd3-array';
import { isOwnershipEntry } from '../../domain/auctions/claims';
import {
  caseRow,
  entryRow,
  keyOfCase,
  progressOfCase,
  refuseImpossibleBids,
  tenantRow,
  toEntry,
  toTenant,
  type CaseKey,
} from '../../domain/auctions/rows';
import { refusedFile } from '../../domain/refusal';
import type { Source } from '../../infrastructure/files/source';
import { readCaseProgress } from '../../repository/auctions/cases';
import { auctionRegistries, auctions, auctionTenants } from '../../repository/schema/auctions';
import { toDescription } from '../deals/propertyFinder';
import type { Importer } from '../imports/importer';
import type { ImportRun } from '../imports/importRun';
import { latestRows } from '../imports/latestRows';
import { saveMentioning } from '../imports/saveMentioning';
import { tableLayout, type TableLayout } from '../imports/tableLayout';
import { loadRegionDirectory } from '../regions/regionDirectory';

const MOST_CLAIMS_ON_A_CASE = 500;

const key: (keyof CaseKey)[] = ['court', 'caseNo', 'itemNo'];
const cases = tableLayout(caseRow);
const registry = tableLayout(entryRow);
const tenants = tableLayout(tenantRow);

async function readClaimLists<Row extends CaseKey, Claim>(
  layout: TableLayout<Row>,
  source: Source,
  run: ImportRun,
  toClaims: (row: Omit<Row, keyof CaseKey>) => Claim[],
): Promise<(CaseKey & { claims: Claim[] })[]> {
  const rows = await layout.read(source, run, ({ court, caseNo, itemNo, ...row }) => ({
    ofCase: { court, caseNo, itemNo },
    claims: toClaims(row),
  }));
  const [problem] = run.tally.reasons;
  if (problem)
    throw refusedFile(
      `Line ${problem.line}: ${problem.message}. Nothing was loaded, as a missing right would make a case look safe`,
    );

  return groups(rows, ({ ofCase }) => keyOfCase(ofCase)).map(([name, listed]) => {
    if (listed.length > MOST_CLAIMS_ON_A_CASE)
      throw refusedFile(`${name} has over ${MOST_CLAIMS_ON_A_CASE} rows`);
    return { ...listed[0]!.ofCase, claims: listed.flatMap(({ claims }) => claims) };
  });
}

export const auctionImporters: Importer[] = [
  {
    kind: 'auction-cases',
    topic: 'auctions',
    fit: cases.fit,
    async load(source, run) {
      const directory = await loadRegionDirectory(run.services);
      const records = await cases.read(source, run, (row) => {
        refuseImpossibleBids(row);
        const address = directory.dongOrRefuse(row.region);
        const mention = toDescription('mention', row, address);
        const region = [address.region.fullName, address.village].filter(Boolean).join(' ');
        return { mention, row: { ...row, region, regionCode: mention.regionCode, lot: mention.lot } };
      });
      const given = records.map(({ row }) => row);
      const stored = await readCaseProgress(run.services.db, [...new Set(given.map(({ caseNo }) => caseNo))]);
      const rows = latestRows(run, { rows: given, stored }, keyOfCase, progressOfCase);
      const mentions = records.map(({ mention }) => mention);
      return saveMentioning(run, mentions, { table: auctions, key, rows });
    },
  },
  {
    kind: 'auction-registry',
    topic: 'auctions',
    fit: registry.fit,
    async load(source, run) {
      const rows = await readClaimLists(registry, source, run, (row) =>
        isOwnershipEntry(row.item) ? [] : [toEntry(row)],
      );
      return (tx) => run.save(tx, { table: auctionRegistries, key, rows });
    },
  },
  {
    kind: 'auction-tenants',
    topic: 'auctions',
    fit: tenants.fit,
    async load(source, run) {
      const rows = await readClaimLists(tenants, source, run, (row) => [toTenant(row)]);
      return (tx) => run.save(tx, { table: auctionTenants, key, rows });
    },
  },
];
