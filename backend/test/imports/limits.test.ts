import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { FILE_LIMITS, MB } from '../../src/infrastructure/files/limits';
import { apiReply, apiSale, complexesCsv, salesCsv } from '../support/dealFiles';
import { rss } from '../support/newsFeeds';
import { ADMIN_TOKEN } from '../support/scratchState';
import { serverForSuite } from '../support/testServer';
import { workbook } from '../support/workbooks';
import { storedRows } from './storedRows';

const server = serverForSuite();

/** Gzip members may follow one another, so a megabyte is packed once and repeated. */
const expandingTo = (megabytes, start, filler = ' ') =>
  Buffer.concat([gzipSync(start), ...Array(megabytes).fill(gzipSync(Buffer.alloc(MB, filler)))]);

const nested = (open, close, depth = 100_000) => open.repeat(depth) + close.repeat(depth);
const laughs = Array.from({ length: 9 }, (_, at) => `<!ENTITY e${at + 1} "${`&e${at};`.repeat(10)}">`);
const DOCTYPE = `<!DOCTYPE a [<!ENTITY e0 "ha">${laughs.join('')}]>`;

it.each([
  ['a table that unpacks too far', 'limit of 1024 MB', () => expandingTo(1024, salesCsv([{}]))],
  ['too many deals', 'limit of 5,000,000 lines', () => expandingTo(10, salesCsv([{}]), '1\n')],
  ['too many other rows', 'limit of 1,000,000 lines', () => expandingTo(2, complexesCsv([{}]), '1\r')],
  ['too many bad rows', 'Over 100,000 rows', () => expandingTo(1, salesCsv([{}]), '1\n')],
  ['an endless line', 'a million characters', () => expandingTo(50, salesCsv([{}]))],
  ['an endless quote', 'never closed', () => expandingTo(4, `${salesCsv([{}])}"`, '1\n')],
  ['JSON that unpacks too far', 'limit of 128 MB', () => expandingTo(128, '{"listings":')],
  ['too many JSON values', 'limit of 10,000,000 values', () => expandingTo(20, '{"listings":[', '{},')],
  ['a deep listing feed', 'limit of 100 levels', () => `{"listings":${nested('[', ']')}}`],
  ['deep GeoJSON', 'limit of 100 levels', () => `{"features":[${nested('{"geometry":', '}')}]}`],
  ['XML that unpacks too far', 'limit of 32 MB', () => expandingTo(32, apiReply([]))],
  ['a deep reply', 'nested', () => apiReply([apiSale({ aptNm: nested('<a>', '</a>') })])],
  ['a reply with entities', 'entities', () => DOCTYPE + apiReply([apiSale({ aptNm: '&e9;' })])],
  ['a deep news feed', /./, () => rss('가람일보', [{ title: '집값', more: nested('<a>', '</a>') }])],
  ['a workbook that unpacks too far', 'limit of 256 MB', () => workbook(' '.repeat(257 * MB))],
  [
    'a workbook with a far cell',
    'too many cells',
    () => workbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
])('refuses %s, and stores nothing', async (_, cause, file) => {
  const before = await storedRows(server);
  const { status, body } = await server.upload(file());
  expect([Math.floor(status / 100), body.error?.message]).toEqual([4, expect.stringMatching(cause)]);
  expect(await storedRows(server)).toEqual(before);
});

it.each([
  ['by its stated length', { 'content-length': FILE_LIMITS.upload + 1 }],
  ['while it is still being sent', {}],
])('refuses too large an upload %s', async (_, headers) => {
  const upload = request(`${server.url}/api/v1/admin/imports`, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${ADMIN_TOKEN}` },
  });
  const megabyte = Buffer.alloc(MB);
  upload.on('drain', () => upload.write(megabyte)).write(megabyte);
  const [reply] = await once(upload, 'response');
  upload.destroy();
  expect(reply.statusCode).toBe(413);
});
