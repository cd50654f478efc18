import { sql } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { beforeEach, expect, it } from 'vitest';
import { copyInto, copyLine } from '../../src/infrastructure/database/copy';
import { restoreRecords, upsertRecords } from '../../src/repository/imports/keyedRecords';
import { claimJobRun } from '../../src/repository/system';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const notes = pgTable('notes', { noteId: integer().primaryKey(), bodyText: text() });
const stored = () => server.services.db.select().from(notes).orderBy(notes.noteId);
const note = (noteId, bodyText) => ({ noteId, bodyText });
const save = (importId, rows) =>
  upsertRecords(server.services.db, importId, { table: notes, key: ['noteId'], rows });

beforeEach(async () => {
  await server.services.db.execute(
    sql`drop table if exists notes; create table notes (note_id int primary key, body_text text)`,
  );
});

it('bulk-loads text exactly as given', async () => {
  await copyInto(server.services.db, 'notes', copyLine([1, '더샾\t\\N\n']) + copyLine([2, null]));
  expect(await stored()).toEqual([note(1, '더샾\t\\N\n'), note(2, null)]);
});

it('keeps each answer with its question after failed statements', async () => {
  const { db } = server.services;
  await expect(copyInto(db, 'notes', copyLine([1, 'kept?']) + copyLine(['x', '']))).rejects.toThrow(
    /integer/,
  );
  const divisors = [1, 0, 2, 0, 0, 4];
  const answers = await Promise.allSettled(
    divisors.map((by) => db.transaction((tx) => tx.execute(sql`select 8 / ${by}::int as n`))),
  );
  expect(answers.map(({ value }) => value?.rows[0].n)).toEqual([8, undefined, 4, undefined, undefined, 2]);
  await expect(db.execute(sql`select 1 / ${0}::int`)).rejects.toThrow();
  expect(await stored()).toEqual([]);
});

it('answers thousands of statements sent at once, good and bad, and shows them nothing of an open transaction', async () => {
  const { db } = server.services;
  const abandoned = () =>
    db.transaction((tx) =>
      tx
        .insert(notes)
        .values(note(1, 'unseen'))
        .then(() => tx.rollback()),
    );
  const ask = (turn) =>
    db.execute(sql`select (${turn}::int + count(*)::int) / ${turn % 2}::int as n from notes`);
  const turns = Array.from({ length: 12_000 }, (_, turn) => turn);
  const answers = await Promise.allSettled(turns.map((turn) => (turn % 100 ? ask(turn) : abandoned())));
  expect(answers.map(({ value }) => value?.rows[0].n)).toEqual(
    turns.map((turn) => (turn % 2 ? turn : undefined)),
  );
});

it('runs a prepared query again after a failure', async () => {
  const { db } = server.services;
  const prepared = db
    .select({ one: sql`1` })
    .from(sql`generate_series(1, 1)`)
    .prepare('one');
  await prepared.execute();
  await expect(db.execute(sql`select 1 / ${0}::int`)).rejects.toThrow();
  expect(await prepared.execute()).toEqual([{ one: 1 }]);
});

it('counts keyed rows, and undoes imports in any order', async () => {
  expect(await save(1, [note(1, 'a'), note(2, 'b')])).toEqual({ added: 2, updated: 0, unchanged: 0 });
  expect(await save(2, [note(1, 'a'), note(2, 'B'), note(3, null)])).toEqual({
    added: 1,
    updated: 1,
    unchanged: 1,
  });
  await save(3, [note(2, 'latest')]);

  await restoreRecords(server.services.db, 2);
  expect(await stored()).toEqual([note(1, 'a'), note(2, 'latest')]);
  await restoreRecords(server.services.db, 3);
  expect(await stored()).toEqual([note(1, 'a'), note(2, 'b')]);
});

it.skipIf(process.env.TEST_DATABASE_URL)('cuts the log of the embedded database while it runs', async () => {
  const { db } = server.services;
  const megabytesToReplay = async () =>
    (
      await db.execute(
        sql`select ((pg_current_wal_insert_lsn() - redo_lsn) / 1e6)::int as mb from pg_control_checkpoint()`,
      )
    ).rows[0].mb;
  await db.execute(
    sql`select pg_logical_emit_message(true, 'filler', repeat('x', 1000000)) from generate_series(1, 280)`,
  );
  await expect.poll(megabytesToReplay, { timeout: 60_000 }).toBeLessThan(10);
});

it('gives a scheduled run to one claimant', async () => {
  const claim = (day) => claimJobRun(server.services.db, 'job', new Date(day));
  expect((await Promise.all([claim('2026-01-01'), claim('2026-01-01')])).sort()).toEqual([false, true]);
  expect(await claim('2026-01-02')).toBe(true);
});
