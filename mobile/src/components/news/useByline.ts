import type { NewsArticle } from '@apt/contract/api/news';
import { DAY_MS, koreanDate } from '@apt/contract/dates';
import { useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import { describeAge, useClock } from './clock';

const RELATIVE_FOR_MS = 7 * DAY_MS;

export function useByline({ source, publishedAt }: NewsArticle, read = false, otherSources = 0): string {
  const t = useNewsText.now;
  const format = useFormat();
  const published = new Date(publishedAt);
  const ago = useClock((now) => {
    const age = now - published.getTime();
    return age < RELATIVE_FOR_MS ? describeAge(age) : null;
  });
  return [
    otherSources > 0 ? `${source} ${t('moreSources', { count: otherSources })}` : source,
    ago ?? format.date(koreanDate(published)),
    ...(read ? [t('read')] : []),
  ].join(' · ');
}
