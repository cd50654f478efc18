import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePreferences } from '@/store/preferences';

export function renderInApp(element, language = 'en') {
  usePreferences.setState({ language });
  const neverExpire = { retry: false, gcTime: Infinity };
  const client = new QueryClient({ defaultOptions: { queries: neverExpire, mutations: neverExpire } });
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </GestureHandlerRootView>
  );
  return render(element, { wrapper });
}
