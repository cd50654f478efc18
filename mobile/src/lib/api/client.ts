import {
  API_PREFIX,
  errorReply,
  toHttpCall,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@apt/contract/endpoint';
import axios, { isAxiosError } from 'axios';
import Constants from 'expo-constants';
import { useSession } from '@/store/session';

const REQUEST_TIMEOUT_MS = 15_000;

/** A set address wins. In development the backend runs beside Expo's server; the web build shares its origin. */
function serverAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl.replace(/\/$/, '');
  return hostUri ? `http://${hostUri.replace(/:\d+$/, '')}:${extra?.apiPort ?? 3000}` : '';
}

export const http = axios.create({ baseURL: serverAddress() + API_PREFIX, timeout: REQUEST_TIMEOUT_MS });

// Synchronous, so that a call carries the session of the moment at which it was made.
http.interceptors.request.use(
  (request) => {
    const { session } = useSession.getState();
    if (session) request.headers.setAuthorization(`Bearer ${session.token}`);
    return request;
  },
  null,
  { synchronous: true },
);

export async function callApi<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  signal?: AbortSignal,
): Promise<ResponseOf<E>> {
  const reply = await http.request<ResponseOf<E>>({ ...toHttpCall(endpoint, request), signal });
  return reply.data;
}

/** The server's reason for refusing a call. Undefined for a failure that may pass: a timeout, a 5xx or a busy address. */
export function refusalOf(error: unknown): { status: number; code: string; message: string } | undefined {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response || response.status >= 500) return undefined;
  const reason = errorReply.safeParse(response.data).data?.error;
  return reason && reason.code !== 'too_many' ? { status: response.status, ...reason } : undefined;
}
