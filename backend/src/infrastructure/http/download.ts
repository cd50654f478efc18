import type { LookupAddress } from 'node:dns';
import { once } from 'node:events';
import { unescape } from 'node:querystring';
import { Agent, fetch, type Response } from 'undici';
import { Refusal } from '../../domain/refusal';
import { tooLarge } from '../files/limits';
import { systemNetwork, type Network } from './addresses';

/** What a server needs to answer 304 when nothing has changed. */
export interface Validators {
  etag: string | null;
  lastModified: string | null;
}

export interface DownloadLimits {
  /** Counted after decompression. */
  maxBytes: number;
  /** For the whole exchange, redirects and body included. */
  timeoutMs: number;
  maxRedirects?: number;
}

interface DownloadOptions extends DownloadLimits {
  validators?: Validators;
  signal?: AbortSignal;
  network?: Network;
}

export interface Download {
  status: number;
  body: Buffer;
  contentType: string | null;
  validators: Validators;
  retryAfterMs: number | null;
}

const USER_AGENT = 'ApartmentPriceTracker/1';
const REDIRECTS = new Set([301, 302, 303, 307, 308]);

const failed = (message: string): Refusal => new Refusal('unavailable', message, 'download_failed');

/** Connects only to the addresses that were checked, so a name cannot resolve elsewhere in between. */
const pinnedTo = (addresses: LookupAddress[]): Agent =>
  new Agent({
    connect: { autoSelectFamily: true, lookup: (_name, _options, found) => found(null, addresses) },
  });

function requestHeaders({ username, password }: URL, validators?: Validators): Record<string, string> {
  const credentials = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  return {
    'user-agent': USER_AGENT,
    ...((username || password) && { authorization: `Basic ${credentials}` }),
    // Left alone, fetch adds `no-cache` to a conditional request, and some servers then never answer 304.
    'cache-control': 'max-age=0',
    ...(validators?.etag && { 'if-none-match': validators.etag }),
    ...(validators?.lastModified && { 'if-modified-since': validators.lastModified }),
  };
}

function readRetryAfter(header: string | null): number | null {
  if (!header) return null;
  const delay = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delay) ? null : Math.max(0, delay);
}

async function readReply({ status, headers, body }: Response, maxBytes: number): Promise<Download> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge('The answer', maxBytes);
    chunks.push(chunk);
  }
  return {
    status,
    body: Buffer.concat(chunks),
    contentType: headers.get('content-type'),
    validators: { etag: headers.get('etag'), lastModified: headers.get('last-modified') },
    retryAfterMs: readRetryAfter(headers.get('retry-after')),
  };
}

async function follow(first: URL, options: DownloadOptions, signal: AbortSignal): Promise<Download> {
  const { maxBytes, maxRedirects = 5, validators, network = systemNetwork } = options;
  let url = first;
  let cameFromPublic = false;
  for (let redirects = 0; redirects <= maxRedirects; redirects++) {
    if (!/^https?:$/.test(url.protocol)) throw failed('Only http and https addresses are followed');
    const addresses = await network.resolve(url.hostname.replace(/^\[|\]$/g, ''));
    const arePublic = addresses.map(({ address }) => network.isPublic(address));
    if (cameFromPublic && arePublic.includes(false))
      throw failed('A redirect from a public address to a private one was refused');
    cameFromPublic ||= arePublic.includes(true);

    const dispatcher = pinnedTo(addresses);
    try {
      const reply = await fetch(url.origin + url.pathname + url.search, {
        headers: requestHeaders(url, validators),
        redirect: 'manual',
        dispatcher,
        signal,
      });
      const location = REDIRECTS.has(reply.status) && reply.headers.get('location');
      if (!location) return await readReply(reply, maxBytes);
      url = new URL(location, url);
    } finally {
      await dispatcher.destroy();
    }
  }
  throw failed(maxRedirects > 0 ? `More than ${maxRedirects} redirects` : 'A redirect was not followed');
}

/**
 * Gives the answer to a GET, whatever its status. A failure is a `Refusal` that never quotes the address,
 * since that can hold a key.
 */
export async function download(address: string, options: DownloadOptions): Promise<Download> {
  const { signal, timeoutMs } = options;
  signal?.throwIfAborted();
  const exchange = new AbortController();
  const abort = () => exchange.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  // A name lookup cannot be aborted, only outrun.
  const aborted = once(exchange.signal, 'abort').then(() => Promise.reject(exchange.signal.reason));
  try {
    return await Promise.race([follow(new URL(address), options, exchange.signal), aborted]);
  } catch (error) {
    signal?.throwIfAborted();
    if (exchange.signal.aborted) throw failed(`No full answer within ${timeoutMs / 1000} s`);
    if (error instanceof Refusal) throw error;
    const { code, name } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw failed(`The connection failed (${code ?? name})`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
