import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { startLoopback } from '../support/loopback';
import { onServer } from '../support/scratchState';

/** A PostgreSQL server that a test may stop, made with the programs of the TEST_DATABASE_URL server. */
export async function startOwnCluster() {
  const cwd = await mkdtemp(path.join(tmpdir(), 'apt-cluster-'));
  const [{ programs }] = await onServer(
    process.env.TEST_DATABASE_URL,
    `select setting as programs from pg_config where name = 'BINDIR'`,
  );
  // PostgreSQL refuses to run as root.
  const uid = process.getuid() || Number((await execa`id -u postgres`).stdout);
  await chown(cwd, uid, process.getgid());
  const run = execa({ cwd, uid });
  const { port, stop: freePort } = await startLoopback();
  await freePort();

  const start = () => run`${programs}/pg_ctl -D data -l log -o ${`-p ${port} -k ${cwd}`} --wait start`;
  const stop = (mode) => run`${programs}/pg_ctl -D data --mode ${mode} stop`;
  await run`${programs}/initdb -D data --auth trust --username postgres --locale C.UTF-8 --no-sync`;
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop('immediate').finally(() => rm(cwd, { recursive: true })),
  };
}
