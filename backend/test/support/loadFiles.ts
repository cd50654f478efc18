import { readdir, readFile } from 'node:fs/promises';
import { stringify } from 'csv-stringify/sync';
import { expect } from 'vitest';
import { realFile } from './realData';

export const csvOf = (rows) =>
  stringify(rows, { header: true, columns: [...new Set(rows.flatMap(Object.keys))] });

/** Uploads files in turn, each of which must load whole, and gives their summaries. */
export async function loadFiles(server, ...files) {
  const summaries = [];
  for (const file of files) {
    const { body } = await server.upload(file);
    expect(body).toMatchObject({ reasons: [] });
    summaries.push(body);
  }
  return summaries;
}

export async function seoulFiles(folder, named = /./) {
  const names = (await readdir(realFile(`seoul/${folder}`))).filter((name) => named.test(name));
  return Promise.all(names.map((name) => readFile(realFile(`seoul/${folder}/${name}`))));
}
