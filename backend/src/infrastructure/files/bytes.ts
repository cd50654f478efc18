import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { Refusal, refusedFile } from '../../domain/refusal';
import { limitBytes, tooMany } from './limits';

const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);
export const CHUNK_BYTES = 64 * 1024;

/** The file's bytes, gunzipped if need be. `onRead` hears how much of the stored file has been read. */
export async function* unpackedBytes(
  path: string,
  limit: number,
  onRead?: (bytes: number) => void,
): AsyncGenerator<Buffer> {
  const gzipped = GZIP_MAGIC.equals(await buffer(createReadStream(path, { end: 1 })));
  const stored = createReadStream(path);
  const unpack = gzipped ? createGunzip({ chunkSize: CHUNK_BYTES }) : new PassThrough();
  try {
    for await (const chunk of pipeline(stored, unpack, limitBytes(limit, 'The unpacked file'), () => {})) {
      onRead?.(stored.bytesRead);
      yield chunk as Buffer;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : refusedFile(`The file is damaged: ${(error as Error).message}`);
  }
}

/** Unpacking is many times quicker than parsing, so a file past a limit is refused before that work begins. */
export async function checkSize(path: string, mostBytes: number, mostLines: number): Promise<void> {
  const lineEnds = [0x0a, 0x0d].map((byte) => ({ byte, count: 0 }));
  for await (const chunk of unpackedBytes(path, mostBytes)) {
    for (const end of lineEnds) {
      for (let at = chunk.indexOf(end.byte); at >= 0; at = chunk.indexOf(end.byte, at + 1)) end.count++;
      if (end.count > mostLines) throw tooMany('lines', mostLines);
    }
  }
}

export async function firstBytes(path: string): Promise<Buffer> {
  let head = Buffer.alloc(0);
  for await (const chunk of unpackedBytes(path, Infinity)) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= CHUNK_BYTES) break;
  }
  return head;
}
