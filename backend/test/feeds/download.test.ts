import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { isPublicAddress } from '../../src/infrastructure/http/addresses';
import { download } from '../../src/infrastructure/http/download';
import { startLoopback } from '../support/loopback';

const LIMITS = { maxBytes: 1024 * 1024, timeoutMs: 10_000 };

async function serve(answer, host?) {
  const server = await startLoopback(answer, host);
  onTestFinished(server.stop);
  return server;
}
const redirectTo = (location) => (_request, response) => response.writeHead(302, { location }).end();
const say = (text) => (_request, response) => response.end(text);

describe('isPublicAddress', () => {
  it.each([
    ...['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.16.0.1', '192.168.0.1', '169.254.1.1', '100.64.0.1'],
    ...['224.0.0.1', '::', '::1', 'fe80::1', 'fd00::1', '::ffff:10.0.0.1', '::7f00:1', '64:ff9b::a00:1'],
  ])('%s is not public', (address) => expect(isPublicAddress(address)).toBe(false));

  it.each(['211.1.2.3', '172.32.0.1', '2400:1::1', '::ffff:211.1.2.3', '64:ff9b::d301:203'])(
    '%s is public',
    (address) => expect(isPublicAddress(address)).toBe(true),
  );
});

describe('redirects', () => {
  /** Every name leads to loopback, which counts as public or not by the given verdicts, one for each lookup. */
  const judged = (...verdicts) => ({
    ...LIMITS,
    network: { resolve: async () => [{ address: '127.0.0.1', family: 4 }], isPublic: () => verdicts.shift() },
  });

  it('never connects to a private address after a public one, by number or by name', async () => {
    const inside = await serve(say('secret'));
    for (const target of [inside.url, `http://inside.test:${inside.port}`]) {
      const feed = await serve(redirectTo(target));
      await expect(download(feed.url, judged(true, false))).rejects.toThrow('to a private one');
    }
    expect(inside.requests).toEqual([]);
  });

  it('refuses a name that turns private between two requests', async () => {
    const feed = await serve(redirectTo('/again'));
    await expect(download(`http://feed.test:${feed.port}`, judged(true, false))).rejects.toThrow('private');
    expect(feed.requests).toHaveLength(1);
  });

  it.each([
    [true, true],
    [false, false],
    [false, true],
  ])('follows from public=%s to public=%s, to the address that it checked', async (from, to) => {
    const moved = await serve(say('here'));
    const feed = await serve(redirectTo(`http://moved.test:${moved.port}/`));
    expect(String((await download(feed.url, judged(from, to))).body)).toBe('here');
  });

  it('sends credentials to their own server only', async () => {
    const other = await serve(say(''));
    const feed = await serve(redirectTo(other.url));
    await download(feed.url.replace('//', '//partner:p%40ss@'), LIMITS);
    expect(feed.requests[0].headers.authorization).toBe(`Basic ${btoa('partner:p@ss')}`);
    expect(other.requests[0].headers.authorization).toBeUndefined();
  });

  it('stops at a loop and at another scheme', async () => {
    await expect(download((await serve(redirectTo('/'))).url, LIMITS)).rejects.toThrow('than 5 redirects');
    await expect(download((await serve(redirectTo('data:,x'))).url, LIMITS)).rejects.toThrow('Only http');
  });
});

describe('limits', () => {
  it('counts bytes after decompression', async () => {
    const feed = await serve((_request, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(5_000_000))),
    );
    await expect(download(feed.url, LIMITS)).rejects.toThrow('over the limit of 1 MB');
  });

  it('gives up on a body or a lookup that never ends', async () => {
    const feed = await serve((_request, response) => response.write('<rss>'));
    const hurried = { ...LIMITS, timeoutMs: 100 };
    await expect(download(feed.url, hurried)).rejects.toThrow('within 0.1 s');
    const network = { resolve: () => new Promise(() => {}), isPublic: () => false };
    await expect(download(feed.url, { ...hurried, network })).rejects.toThrow('within 0.1 s');
  });

  it('keeps the address out of its errors', async () => {
    const feed = await serve((request) => request.socket.destroy());
    const error = await download(`${feed.url}/?key=hush`, LIMITS).catch((thrown) => thrown);
    expect(error.message).toMatch(/^The connection failed \(\w+\)$/);
    expect(error.cause).toBeUndefined();
  });

  it('reads Retry-After as seconds or as a date', async () => {
    const feed = await serve((request, response) =>
      response.writeHead(429, { 'retry-after': decodeURI(request.url.slice(1)) }).end(),
    );
    const waitFor = async (header) => (await download(`${feed.url}/${header}`, LIMITS)).retryAfterMs;
    expect(await waitFor('120')).toBe(120_000);
    expect(await waitFor(new Date(Date.now() + 3_600_000).toUTCString())).toBeCloseTo(3_600_000, -5);
    expect(await waitFor('soon')).toBeNull();
  });
});
