import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useCommonText } from '@/i18n/common';
import { hideToast, showToast } from '@/store/toast';
import { refusalOf } from './client';

const t = useCommonText.now;

const FAILED_CHANGE = 'failed change';

export const offerRetry = (message: string, retry: () => unknown, subject?: string): void =>
  showToast(message, { subject, action: { label: t('retry'), onPress: retry } });

const mayPass = (error: unknown): boolean => !refusalOf(error) && !isCancel(error);

const refetchFailed = () =>
  queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (mayPass(error) && !query.meta?.silent) offerRetry(t('loadFailed'), refetchFailed);
    },
  }),
  mutationCache: new MutationCache({
    // Once the user has tried again by hand, the old offer would send the same thing twice.
    onMutate: () => hideToast(FAILED_CHANGE),
    onError(error, variables, _before, mutation) {
      if (!mayPass(error)) return;
      // Another failure comes back to this handler.
      offerRetry(
        t(onlineManager.isOnline() ? 'sendFailed' : 'offlineNotSent'),
        () => mutation.execute(variables).catch(() => {}),
        FAILED_CHANGE,
      );
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 60_000,
      // Offline, a retry waits for the connection. Online, a silent one would double the wait for the toast.
      retry: () => !onlineManager.isOnline(),
      retryDelay: 0,
    },
    // A change that waited unseen for the connection would be lost when the app closes.
    mutations: { networkMode: 'always' },
  },
});
