import type { NewsArticle } from '@apt/contract/api/news';
import { DAY_MS, koreanDate } from '@apt/contract/dates';
import { Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import { describeAge, useMinute } from './clock';

const RELATIVE_FOR_MS = 7 * DAY_MS;

export function Byline({ article, read }: { article: NewsArticle; read?: boolean }) {
  const format = useFormat();
  const published = new Date(article.publishedAt);
  const age = useMinute() - published.getTime();
  const when = age < RELATIVE_FOR_MS ? describeAge(age) : format.date(koreanDate(published));
  return (
    <Text variant="caption" color="secondary">
      {[article.source, when, ...(read ? [useNewsText.now('read')] : [])].join(' · ')}
    </Text>
  );
}
