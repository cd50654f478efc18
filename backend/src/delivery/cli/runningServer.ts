import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import {
  API_PREFIX,
  toHttpCall,
  type Endpoint,
  type ErrorReply,
  type RequestOf,
  type ResponseOf,
} from '@apt/contract/endpoint';
import { request as send } from 'undici';
import { Refusal } from '../../domain/refusal';
import { obtainAdminToken } from '../../infrastructure/adminToken';
import { DATABASE_IN_USE } from '../../infrastructure/database/folderLock';
import type { Settings } from '../../infrastructure/settings';
import { openServices, type Services } from '../../usecase/services';

export type CallServer = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  file?: Readable,
) => Promise<ResponseOf<E>>;

const addressFile = ({ STATE_DIR }: Settings): string => path.join(STATE_DIR, 'server-address');

export const announceServer = (settings: Settings, url: string): Promise<void> =>
  writeFile(addressFile(settings), url);

const callerOf =
  (settings: Settings, inUse: Refusal): CallServer =>
  async (endpoint, request, file) => {
    const { method, url, params, data } = toHttpCall(endpoint, request);
    const reply = await readFile(addressFile(settings), 'utf8')
      .then((address) =>
        send(address + API_PREFIX + url, {
          method: method.toUpperCase(),
          query: params as Record<string, unknown>,
          headers: {
            authorization: `Bearer ${obtainAdminToken(settings).token}`,
            'content-type': file ? 'application/octet-stream' : 'application/json',
          },
          body: file ?? JSON.stringify(data),
          headersTimeout: 0,
        }),
      )
      .catch(() => {
        throw new Refusal(
          'unavailable',
          `${inUse.message} It does not answer as a server; try again when it is ready or done.`,
        );
      });
    const text = await reply.body.text();
    if (reply.statusCode < 400) return (text ? JSON.parse(text) : undefined) as ResponseOf<typeof endpoint>;
    if (reply.statusCode === 401)
      throw new Refusal('unavailable', 'The running server has another ADMIN_TOKEN. Set the same one.');
    const { error } = JSON.parse(text) as ErrorReply;
    throw new Refusal('invalid', error.message, error.code);
  };

/** The embedded database admits one process, so while a server has it open the work goes through that server. */
export async function onRealDatabase<T>(
  settings: Settings,
  work: { directly(services: Services): Promise<T>; throughServer(call: CallServer): Promise<T> },
): Promise<T> {
  let services: Services;
  try {
    services = await openServices(settings);
  } catch (error) {
    if (error instanceof Refusal && error.code === DATABASE_IN_USE)
      return work.throughServer(callerOf(settings, error));
    throw error;
  }
  return work.directly(services).finally(services.close);
}
