import { checkOperator } from '@apt/contract/api/console';
import { DEMO_HEADER } from '@apt/contract/api/system';
import {
  API_PREFIX,
  errorReply,
  toHttpCall,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@apt/contract/endpoint';
import { QueryClient, queryOptions, useMutation } from '@tanstack/react-query';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

const TOKEN_KEY = 'operator-token';
const READ_TIMEOUT_MS = 15_000;

/** Kept for the life of the browser tab. */
export const operatorToken = {
  get: () => sessionStorage.getItem(TOKEN_KEY),
  set: (token: string) => sessionStorage.setItem(TOKEN_KEY, token),
  clear: () => sessionStorage.removeItem(TOKEN_KEY),
};

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

/** A change has no time limit, since it answers only when figures are up to date. */
export async function call<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: AxiosRequestConfig = {},
): Promise<ResponseOf<E>> {
  const reply = await axios.request<ResponseOf<E>>({
    baseURL: API_PREFIX,
    timeout: endpoint.method === 'get' ? READ_TIMEOUT_MS : 0,
    ...toHttpCall(endpoint, request),
    ...options,
    headers: { Authorization: `Bearer ${operatorToken.get()}`, ...options.headers },
  });
  return reply.data;
}

export const reading = <E extends Endpoint>(endpoint: E, request: RequestOf<E>) =>
  queryOptions({
    queryKey: [endpoint.path, request],
    queryFn: ({ signal }) => call(endpoint, request, { signal }),
  });

export const refreshAll = (): Promise<void> => queryClient.invalidateQueries();

/** It names the dataset on screen, so that a change meant for the demo cannot land on real data. */
export const useChange = <E extends Endpoint>(endpoint: E) =>
  useMutation({
    mutationFn(request: RequestOf<E>) {
      const shown = queryClient.getQueryData(reading(checkOperator, {}).queryKey);
      return call(endpoint, request, { headers: { [DEMO_HEADER]: String(shown?.demo) } });
    },
    onSettled: () => void refreshAll(),
  });

export const reasonOf = (error: Error): string =>
  errorReply.safeParse(isAxiosError(error) && error.response?.data).data?.error.message ?? error.message;

export const isWrongToken = (error: Error | null): boolean => isAxiosError(error) && error.status === 401;
