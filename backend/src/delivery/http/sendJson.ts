import { constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** Less fits one packet anyway. More is left to the middleware, which compresses on another thread. */
const COMPRESSED_HERE = { from: 1024, to: 64 * 1024 };

/** For an answer of usual size, a compressing stream costs several times as much as the compression. */
export function sendJson(request: Request, response: Response, value: unknown): void {
  let body = Buffer.from(JSON.stringify(value));
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (
    body.length >= COMPRESSED_HERE.from &&
    body.length < COMPRESSED_HERE.to &&
    request.acceptsEncodings('gzip')
  ) {
    body = gzipSync(body, { level: constants.Z_BEST_SPEED });
    response.setHeader('Content-Encoding', 'gzip');
  }
  response.send(body);
}
