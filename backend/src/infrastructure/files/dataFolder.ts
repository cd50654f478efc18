import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { sort } from 'd3-array';
import { DATA_TOPICS, type DataTopic } from '@apt/contract/vocabulary';
import { Refusal } from '../../domain/refusal';

export interface DataFile {
  path: string;
  name: string;
  bytes: number;
  topic?: DataTopic;
}

// Hidden files, notes, and what Windows and Excel leave behind.
const NOT_DATA = /(^|[\\/])(\.|~\$|__MACOSX|readme|thumbs\.db$|desktop\.ini$)|\.md$/i;

async function filesAt(given: string): Promise<DataFile[]> {
  const entry = await stat(given).catch(() => {
    throw new Refusal('not_found', `There is no file or folder at ${given}`);
  });
  if (!entry.isDirectory()) return [{ path: given, name: path.basename(given), bytes: entry.size }];

  const files: DataFile[] = [];
  for (const name of (await readdir(given, { recursive: true })).sort()) {
    if (NOT_DATA.test(name)) continue;
    const file = path.join(given, name);
    const found = await stat(file);
    const folders = [path.basename(given), ...path.dirname(name).split(path.sep)];
    const topic = folders.findLast((folder): folder is DataTopic =>
      DATA_TOPICS.includes(folder as DataTopic),
    );
    if (found.isFile()) files.push({ path: file, name, bytes: found.size, topic });
  }
  if (files.length === 0) throw new Refusal('not_found', `There are no files in ${given}`);
  return sort(files, ({ topic }) => (topic ? DATA_TOPICS.indexOf(topic) : DATA_TOPICS.length));
}

/** The files named, with each folder's files in the order in which they load. */
export const listDataFiles = async (paths: string[]): Promise<DataFile[]> =>
  (await Promise.all(paths.map(filesAt))).flat();
