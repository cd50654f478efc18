import { Transform } from 'node:stream';
import { Refusal } from '../../domain/refusal';

export const MB = 1024 * 1024;

export const FILE_LIMITS = {
  /** A file as it is sent. */
  upload: 256 * MB,
  /** A table once unpacked. It is streamed. */
  table: 1024 * MB,
  /** XML or JSON once unpacked. It is held in memory. */
  document: 128 * MB,
  /** The XML within an xlsx file. */
  workbook: 256 * MB,
};

export const tooLarge = (what: string, limit: number): Refusal =>
  new Refusal('too_large', `${what} is over the limit of ${limit / MB} MB`);

export function limitBytes(limit: number, what: string): Transform {
  let seen = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, done) {
      seen += chunk.length;
      done(seen > limit ? tooLarge(what, limit) : null, chunk);
    },
  });
}
