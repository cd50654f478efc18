import type { NewsArticle } from '@apt/contract/api/news';
import { Tap, Text } from '@/components/ui';
import { useIsRead } from '@/store/news';
import { openArticle } from './openArticle';
import { useByline } from './useByline';

export function ArticleLink({ article }: { article: NewsArticle }) {
  const read = useIsRead(article);
  const byline = useByline(article, read);
  return (
    <Tap
      role="link"
      label={`${article.title}, ${byline}`}
      onPress={() => openArticle(article)}
      className="gap-1 py-3"
    >
      <Text weight={read ? 'regular' : 'strong'} color={read ? 'secondary' : 'body'}>
        {article.title}
      </Text>
      <Text variant="caption" color="secondary">
        {byline}
      </Text>
    </Tap>
  );
}
