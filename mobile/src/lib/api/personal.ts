import { useUser } from '@/store/session';

/** Makes a query the signed-in user's own: idle for a guest, kept offline, and forgotten when they leave. */
export function usePersonal<Options extends { queryKey: unknown[] }>(options: Options): Options {
  const user = useUser();
  return {
    ...options,
    queryKey: [...options.queryKey, user?.id],
    enabled: user !== undefined,
    meta: { offline: true, personal: true },
  };
}
