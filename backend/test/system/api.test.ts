import { gunzipSync } from 'node:zlib';
import { request } from 'undici';
import { expect, it } from 'vitest';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();

it('is healthy on an empty database', async () => {
  expect(await server.get('/health')).toMatchObject({ status: 200, body: { status: 'ok', demo: false } });
});

it('answers an unknown call in the error format', async () => {
  expect(await server.get('/nothing')).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

it('describes its calls in OpenAPI', async () => {
  const { body } = await server.get('/openapi.json');
  expect(body.paths['/admin/imports'].post.security).toEqual([{ operator: [] }]);
});

it('takes files from the operator only', async () => {
  expect((await server.post('/admin/imports')).status).toBe(401);
  expect((await server.as('guess').post('/admin/imports')).status).toBe(401);
});

it.each([
  ['', /empty/],
  ['fruit,colour\napple,red\n', /no header/],
  [Buffer.from([0x1f, 0x8b, 1, 2, 3, 4]), /damaged/],
])('refuses the wrong file with its cause: %j', async (content, cause) => {
  const { status, body } = await server.upload(content);
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(cause)]);
});

it('compresses an answer only for a caller that takes it, and answers 304 to one that has it', async () => {
  const ask = (headers) => request(`${server.url}/api/v1/regions`, { headers });
  const plain = await ask({});
  const packed = await ask({ 'accept-encoding': 'gzip' });
  expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  expect(String(gunzipSync(await packed.body.arrayBuffer()))).toBe(await plain.body.text());
  expect((await ask({ 'accept-encoding': 'gzip', 'if-none-match': packed.headers.etag })).statusCode).toBe(
    304,
  );
});
