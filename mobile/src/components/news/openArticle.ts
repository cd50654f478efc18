import { openBrowserAsync } from 'expo-web-browser';
import { useNewsText } from '@/i18n/news';
import { markRead } from '@/store/news';
import { showToast } from '@/store/toast';

export function openArticle({ url }: { url: string }): void {
  markRead(url);
  // On the web, the outlet's page must get no handle on the app's window.
  openBrowserAsync(url, { windowFeatures: { noopener: true } }).catch(() =>
    showToast(useNewsText.now('cannotOpen')),
  );
}
