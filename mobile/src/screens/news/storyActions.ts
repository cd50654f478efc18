import type { NewsArticle, NewsPlace, NewsStory } from '@apt/contract/api/news';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Share } from 'react-native';
import { useNewsText } from '@/i18n/news';
import { MAX_SAVED_STORIES, saveStory, unsaveStory } from '@/store/news';
import { showToast } from '@/store/toast';

const t = useNewsText.now;

/** By the length of the region's code. */
const MAP_ZOOM: Record<number, number> = { 2: 10, 5: 13, 10: 15 };

export function setSaved(story: NewsStory, saved: boolean): void {
  const subject = 'saved stories';
  if (saved) {
    showToast(saveStory(story) ? t('savedToast') : t('savedFull', { count: MAX_SAVED_STORIES }), { subject });
  } else {
    unsaveStory(story);
    showToast(t('unsavedToast'), { subject, action: { label: t('undo'), onPress: () => saveStory(story) } });
  }
}

/** Where there is no share sheet, as in most desktop browsers, the link is copied. */
export async function shareArticle({ title, url }: NewsArticle): Promise<void> {
  try {
    await Share.share({ title, message: `${title}\n${url}` });
  } catch (error) {
    if ((error as Error).name !== 'AbortError' && (await setStringAsync(url))) showToast(t('linkCopied'));
  }
}

export const openStatistics = ({ code }: NewsPlace): void => router.push(`/statistics?region=${code}`);

export const openMap = ({ code, lat, lng }: NewsPlace): void =>
  router.navigate(`/?lat=${lat}&lng=${lng}&zoom=${MAP_ZOOM[code.length]}`);
