import { router } from 'expo-router';

export const openInbox = (): void => router.navigate('/watchlist?tab=alerts');
