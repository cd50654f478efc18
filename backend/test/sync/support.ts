import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { readSettings } from '../../src/infrastructure/settings';
import { apiSale } from '../support/dealFiles';
import { startPortal } from '../support/portal';
import { emptyImportServer } from '../deals/support';

/** A sale of the default home in 강남구, as the API gives it. */
export function saleOn(date, fields = {}) {
  const [dealYear, dealMonth, dealDay] = date.split('-').map((part) => String(Number(part)));
  return apiSale({ dealYear, dealMonth, dealDay, ...fields });
}

export const leaseOn = (date, fields = {}) =>
  saleOn(date, { dealAmount: undefined, deposit: '50,000', monthlyRent: '0', ...fields });

export const SEPTEMBER = { from: '2026-09', to: '2026-09' };

/** A stand-in portal, at which the server's settings point afresh in each test. Apartments are applied for. */
export function portalFor(server) {
  const rig = {
    configure(environment = {}) {
      const { STATE_DIR, ADMIN_TOKEN } = server.services.settings;
      const own = { STATE_DIR, ADMIN_TOKEN, ...rig.portal.environment, SYNC_REGIONS: '11680' };
      server.services.settings = readSettings({ ...own, ...environment });
    },
    /** Gives the report on each data set. */
    async sync(request = {}) {
      rig.portal.calls.length = 0;
      const { status, body } = await server
        .asOperator()
        .post('/admin/sync', { types: ['apartment'], ...request });
      expect(status, JSON.stringify(body)).toBe(200);
      return body.sources;
    },
    async runSchedule(instant) {
      rig.portal.calls.length = 0;
      server.setNow(instant);
      await server.runJob('sync');
    },
    monthsAsked: (service = 'AptTradeDev') =>
      rig.portal.calls.flatMap(({ name, month }) => (name === service ? month : [])).sort(),
    health: async () => (await server.asOperator().get('/admin/sync')).body,
  };
  beforeAll(async () => void (rig.portal = await startPortal()));
  afterAll(() => rig.portal.stop());
  beforeEach(async () => {
    Object.assign(rig.portal, { data: { AptTradeDev: [], AptRent: [] }, pageSize: Infinity, fault() {} });
    rig.configure();
    server.services.log.level = 'silent';
    server.setNow('2026-10-15T03:00Z');
    await server.services.db.execute(sql`truncate sync_months, sync_sources`);
  });
  return rig;
}

/** The same, on a database that has no deals at the start of each test. */
export function emptySyncServer() {
  const ledger = emptyImportServer();
  return Object.assign(portalFor(ledger.server), ledger);
}
