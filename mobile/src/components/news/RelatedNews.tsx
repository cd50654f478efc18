import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';
import { GhostRows, Hairline, Notice, QueryView, Section, WideButton } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { useRelatedNews } from '@/lib/api/news';
import { ArticleLink } from './ArticleLink';

export function RelatedNews({ propertyId, regionCode }: { propertyId?: string; regionCode?: string }) {
  const t = useNewsText();
  const related = useRelatedNews({ propertyId, regionCode });
  return (
    <Section title={t('related')}>
      <QueryView query={related} ghost={<GhostRows count={2} />}>
        {({ items, nextCursor, regionCode: region }) => (
          <View>
            {items.length === 0 && <Notice message={t('noRelated')} />}
            {items.map((story, index) => (
              <Fragment key={story.id}>
                {index > 0 && <Hairline />}
                <ArticleLink article={story} />
              </Fragment>
            ))}
            {nextCursor !== null && (
              <WideButton
                look="quiet"
                label={t('moreNews')}
                onPress={() => router.navigate(`/news?region=${region}`)}
              />
            )}
          </View>
        )}
      </QueryView>
    </Section>
  );
}
