import { createDeviceStore } from './deviceStore';

const KEPT = 10;

export const useRecentSearches = createDeviceStore<{ queries: string[] }>('recentSearches', { queries: [] });

export const rememberSearch = (query: string): void =>
  void useRecentSearches.setState(({ queries }) => ({
    queries: [...new Set([query, ...queries])].slice(0, KEPT),
  }));

export const forgetSearches = (): void => void useRecentSearches.setState({ queries: [] });
