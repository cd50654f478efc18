import type { NewsArticle } from '@apt/contract/api/news';
import { DAY_MS, koreanDate } from '@apt/contract/dates';
import { Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import { describeAge, useMinute } from './clock';

const RELATIVE_FOR_MS = 7 * DAY_MS;

interface BylineProps {
  article: NewsArticle;
  read?: boolean;
  otherSources?: number;
  /** Leads the line, in the accent colour. */
  kicker?: string;
}

export function Byline({ article, read, otherSources: count = 0, kicker }: BylineProps) {
  const t = useNewsText();
  const format = useFormat();
  const published = new Date(article.publishedAt);
  const age = useMinute() - published.getTime();
  const parts = [
    count > 0 ? `${article.source} ${t('moreSources', { count })}` : article.source,
    age < RELATIVE_FOR_MS ? describeAge(age) : format.date(koreanDate(published)),
    ...(read ? [t('read')] : []),
  ];
  return (
    <Text variant="caption" color="secondary" className="shrink">
      {kicker ? <Text variant="caption" weight="heavy" color="accentText">{`${kicker}  `}</Text> : null}
      {parts.join(' · ')}
    </Text>
  );
}
