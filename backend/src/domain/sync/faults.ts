import type { SyncStatus } from '@apt/contract/api/sync';

/**
 * Why a call gave nothing. Its message is always our own words, since a server's may quote the address, and so the key.
 * `passing` and `hurried` are worth another try; any other kind stops the data set until the next run.
 */
export class SyncFault extends Error {
  constructor(
    readonly kind: 'passing' | 'hurried' | Exclude<SyncStatus, 'ok'>,
    message: string,
  ) {
    super(message);
  }

  get mayPass(): boolean {
    return this.kind === 'passing' || this.kind === 'hurried';
  }

  get status(): SyncStatus {
    return this.kind === 'passing' || this.kind === 'hurried' ? 'failing' : this.kind;
  }
}

type Meaning = [kind: SyncFault['kind'], message: string];

const SERVER_FAULT: Meaning = ['passing', 'The service is failing'];
const TOO_FAST: Meaning = ['hurried', 'The service takes no more calls for now'];
const ALLOWANCE_SPENT: Meaning = ['paused', "The day's allowance of calls is spent"];
const BAD_REQUEST: Meaning = ['failing', 'The service does not accept the request'];
const NO_SERVICE: Meaning = ['failing', 'There is no such service: the base URL is wrong, or it has moved'];
const ADDRESS_BLOCKED: Meaning = ['denied', "This machine's IP address is blocked or not registered"];
const KEY_REFUSED: Meaning = [
  'denied',
  'The key is refused: the data set was not applied for, the key is wrong or encoded twice, or the service has moved',
];

const BY_CODE = new Map<number, Meaning>([
  [10, BAD_REQUEST],
  [11, BAD_REQUEST],
  [12, NO_SERVICE],
  [20, ['denied', 'The key has no access to the service']],
  [22, ALLOWANCE_SPENT],
  [23, TOO_FAST],
  [29, ADDRESS_BLOCKED],
  [30, KEY_REFUSED],
  [31, ['denied', 'The key has expired']],
  [32, ADDRESS_BLOCKED],
  // 청약홈's gateway has codes of its own.
  [-4, KEY_REFUSED],
]);

const BY_STATUS = new Map<number, Meaning>([
  [200, ['passing', 'The answer is cut off, or is not from the service']],
  [400, BAD_REQUEST],
  [401, KEY_REFUSED],
  [403, KEY_REFUSED],
  [404, NO_SERVICE],
  [429, TOO_FAST],
]);

const BY_PLAIN_TEXT = new Map<string, Meaning>([
  ['Unauthorized', KEY_REFUSED],
  ['Forbidden', KEY_REFUSED],
  ['API token quota exceeded', ALLOWANCE_SPENT],
  ['API rate limit exceeded', TOO_FAST],
]);

/** The body decides, since a failure comes under any HTTP status. */
export function faultOf({ status, text }: { status: number; text: string }, code?: number): SyncFault {
  const [kind, message] =
    (code ? BY_CODE.get(code) : BY_PLAIN_TEXT.get(text.trim())) ??
    (code && code > 0 ? undefined : BY_STATUS.get(status)) ??
    SERVER_FAULT;
  return new SyncFault(kind, `${message} (${code ? `code ${code}` : `HTTP ${status}`})`);
}
