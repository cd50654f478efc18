import { QueryCache, QueryClient } from '@tanstack/react-query';
import { useCommonText } from '@/i18n/common';
import { showToast } from '@/store/toast';
import { refusalOf } from './client';

function offerRetry(error: unknown): void {
  if (refusalOf(error)) return;
  showToast(useCommonText.now('loadFailed'), {
    label: useCommonText.now('retry'),
    onPress: () =>
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' }),
  });
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: offerRetry }),
  // A silent retry would double the wait before the toast.
  defaultOptions: { queries: { staleTime: 60_000, retry: false } },
});
