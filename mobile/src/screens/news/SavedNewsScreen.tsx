import { useMemo } from 'react';
import { goBack, Page, StateMessage } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { useSavedStories } from '@/store/news';
import { storyRow } from './feedRows';
import { StoryList } from './StoryList';

export function SavedNewsScreen() {
  const t = useNewsText();
  const { stories } = useSavedStories();
  return (
    <Page title={t('saved')} scroll={false}>
      <StoryList
        data={useMemo(() => stories.map(storyRow), [stories])}
        ListEmptyComponent={
          <StateMessage
            icon="bookmark-outline"
            message={t('noSaved')}
            action={{ label: t('moreNews'), onPress: goBack }}
          />
        }
      />
    </Page>
  );
}
