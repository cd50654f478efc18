import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { openSource } from '../../src/infrastructure/files/source';
import { beginImport } from '../../src/repository/imports/importLog';
import { downloadsImporter } from '../../src/usecase/deals/importers/downloads';
import { ImportRun } from '../../src/usecase/imports/importRun';
import { salesCsv } from '../support/dealFiles';
import { emptyImportServer, MARCH } from './support';

const { server, load, deals, properties, coverage, query } = emptyImportServer();
const sales = (count, fields = {}) =>
  Array.from({ length: count }, (_, at) => ({ price: 50_000 + at, ...fields }));
const FIRST = salesCsv(sales(7000), MARCH);
const SECOND = salesCsv(
  [...sales(6000, { cancelled: '2025-05-02' }), ...sales(6000, { name: '나루', lot: '5' })],
  MARCH,
);
const everything = async () => JSON.stringify([await deals(), await properties(), await coverage()]);

/** What a process leaves behind if it dies just before publishing. */
async function loadWithoutPublishing(content) {
  const { services } = server;
  const file = path.join(services.settings.STATE_DIR, 'abandoned.csv');
  await writeFile(file, content);
  const run = new ImportRun(services, await beginImport(services.db, file, 'deals'), file, 'deals', null);
  return downloadsImporter.load(await openSource(file), run);
}

it('answers reads during an import, with none of the file or all of it', async () => {
  await load(FIRST);
  const seen = [];
  const look = async () =>
    seen.push(
      (await query(`select count(*) || '/' || count(*) filter (where cancelled) as n from deals`))[0].n,
    );
  let done = false;
  const loading = load(SECOND).finally(() => (done = true));
  while (!done) await look();
  await loading.then(look);
  expect([...new Set(seen)]).toEqual(['7000/0', '12000/6000']);
});

it('shows nothing of an import that died, and clears it away before the next', async () => {
  await load(FIRST);
  const before = await everything();
  const publish = await loadWithoutPublishing(SECOND);
  expect(await everything()).toBe(before);

  await server.runJob('finish-interrupted-work');
  expect(await query('select count(*)::int as rows, count(until)::int as ended from deal_versions')).toEqual([
    { rows: 7000, ended: 0 },
  ]);
  await expect(server.services.db.transaction(publish)).rejects.toThrow(/took over/);
  await load(FIRST);
  expect(await everything()).toBe(before);
  expect(await load(SECOND)).toMatchObject({ added: 6000, updated: 6000, withdrawn: 1000 });
});
