import { constants, gzipSync } from 'node:zlib';
import { DATA_TOPICS } from '@apt/contract/vocabulary';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import { MB } from '../../infrastructure/files/limits';
import { cachedUntilChanged } from '../../usecase/figures/cached';
import type { Services } from '../../usecase/services';

interface JsonAnswer {
  body: Uint8Array;
  gzipped: boolean;
}

/** Less fits one packet anyway. More is left to the middleware, which compresses on another thread. */
const COMPRESSED_HERE = { from: 1024, to: 64 * 1024 };
const KEPT_BYTES = 64 * MB;
const BYTES_PER_ENTRY = 500;

/** For an answer of usual size, a compressing stream costs several times as much as the compression. */
export function encodeJson(request: Request, value: unknown): JsonAnswer {
  const body = Buffer.from(JSON.stringify(value));
  const gzipped =
    body.length >= COMPRESSED_HERE.from &&
    body.length < COMPRESSED_HERE.to &&
    !!request.acceptsEncodings('gzip');
  return { gzipped, body: gzipped ? gzipSync(body, { level: constants.Z_BEST_SPEED }) : body };
}

export function sendJson(response: Response, { body, gzipped }: JsonAnswer): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (gzipped) response.setHeader('Content-Encoding', 'gzip');
  response.send(body);
}

const loadShelf = cachedUntilChanged(
  DATA_TOPICS,
  async () =>
    new LRUCache<string, JsonAnswer>({
      maxSize: KEPT_BYTES,
      sizeCalculation: ({ body }, key) => body.length + key.length + BYTES_PER_ENTRY,
    }),
);

/** Gives the same bytes for the same address, until the database or what readers are shown from memory changes. */
export async function keptJson(
  { live, shown }: Record<'live' | 'shown', Services>,
  request: Request,
  read: () => unknown,
): Promise<JsonAnswer> {
  const shelf = await loadShelf(live);
  const key = `${await shown.versions.of(DATA_TOPICS)} ${request.headers['accept-encoding']} ${request.url}`;
  let answer = shelf.get(key);
  if (!answer) {
    answer = encodeJson(request, await read());
    // A copy, since a Buffer would keep the whole slab that it was cut from.
    shelf.set(key, { gzipped: answer.gzipped, body: new Uint8Array(answer.body) });
  }
  return answer;
}
