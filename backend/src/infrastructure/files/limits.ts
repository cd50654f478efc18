import { Transform } from 'node:stream';
import { groupDigits } from '@apt/contract/money';
import { Refusal } from '../../domain/refusal';

export const MB = 1024 * 1024;

export const FILE_LIMITS = {
  /** A file as it is sent. */
  upload: 256 * MB,
  /** A table once unpacked. It is streamed. */
  table: 1024 * MB,
  /** JSON once unpacked. It is held in memory. */
  document: 128 * MB,
  /** XML once unpacked. It takes many times its size to parse. */
  xml: 32 * MB,
  /** The XML within an xlsx file. */
  workbook: 256 * MB,
  /** Until its file is stored, a deal is held as seven numbers, and any other row as an object. */
  dealLines: 5_000_000,
  otherLines: 1_000_000,
  jsonValues: 10_000_000,
  nesting: 100,
  badRows: 100_000,
};

export const tooLarge = (what: string, limit: number): Refusal =>
  new Refusal('too_large', `${what} is over the limit of ${limit / MB} MB`);

export const tooMany = (what: string, limit: number): Refusal =>
  new Refusal('too_large', `The file is over the limit of ${groupDigits(limit)} ${what}`);

export function limitBytes(limit: number, what: string): Transform {
  let seen = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, done) {
      seen += chunk.length;
      done(seen > limit ? tooLarge(what, limit) : null, chunk);
    },
  });
}
