import { sql } from 'drizzle-orm';
import { beforeEach, expect } from 'vitest';
import { undoImport } from '../../src/usecase/imports/undoImport';
import { dealsCapability } from '../../src/usecase/deals/capability';
import { importsCapability } from '../../src/usecase/imports/capability';
import { regionsCapability } from '../../src/usecase/regions/capability';
import { serverForSuite } from '../support/testServer';

const TABLES =
  `properties deal_versions deal_statements deal_sheets deal_corrections book_sightings complex_lists
  coverage coverage_gaps`.split(/\s+/);

export const MARCH = { from: '2025-03-01', to: '2025-03-31', district: '강남구' };

/** A server that only imports, with readers of what it stored and of what its hooks heard. */
export function importServer() {
  const server = serverForSuite();
  const heard = { changes: [], newDeals: [], merges: [] };
  const listener = {
    refresh: async (_, changes) => void heard.changes.push(...changes.map(({ id, ...change }) => change)),
    onNewDeals: async (_, deals) => void heard.newDeals.push(...deals),
    onPropertiesMerged: async (_, merge) => void heard.merges.push(merge),
  };
  const query = async (text) => (await server.services.db.execute(sql.raw(text))).rows;
  const forget = () => Object.values(heard).forEach((list) => list.splice(0));
  beforeEach(() => {
    server.services.capabilities = [importsCapability, regionsCapability, dealsCapability, listener];
    server.setNow('2026-10-15T03:00Z');
  });

  return {
    server,
    heard,
    query,
    async load(content, options = {}) {
      forget();
      const { status, body } = await server.upload(content, options);
      expect(status, JSON.stringify(body)).toBe(200);
      return body;
    },
    undo: ({ id }) => undoImport(server.services, Number(id)),
    deals: () =>
      query(`select d.id, p.name, property_id as "propertyId", kind, deal_date::text as date, area_m2 as area, floor, price,
        monthly_rent as rent, cancelled, direct, renewal, share
        from deals d left join properties p on p.id = property_id order by deal_date, price, cancelled, d.id`),
    properties: () =>
      query('select * from properties order by name collate "C", address collate "C", year_built'),
    coverage: async (kind = 'sale', district = '11680') =>
      Object.fromEntries(
        (await query(`select * from coverage where kind = '${kind}' and district_code = '${district}'`)).map(
          ({ month, state }) => [month, state],
        ),
      ),
    async clear() {
      await query(
        `${TABLES.map((table) => `delete from ${table}`).join(';')}; update data_versions set version = version + 1`,
      );
    },
  };
}

/** As `importServer`, with no properties or deals at the start of each test. */
export function emptyImportServer() {
  const ledger = importServer();
  beforeEach(() => ledger.clear());
  return ledger;
}
