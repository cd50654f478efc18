import type { NewsArticle } from '@apt/contract/api/news';
import { Tap, Text } from '@/components/ui';
import { useIsRead } from '@/store/news';
import { Byline } from './Byline';
import { openArticle } from './openArticle';

export function ArticleLink({ article }: { article: NewsArticle }) {
  const read = useIsRead(article);
  return (
    <Tap label={article.title} onPress={() => openArticle(article)} className="gap-1 py-3">
      <Text weight={read ? 'regular' : 'strong'} color={read ? 'secondary' : 'body'}>
        {article.title}
      </Text>
      <Byline article={article} read={read} />
    </Tap>
  );
}
