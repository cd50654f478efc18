import type { NewsStory } from '@apt/contract/api/news';
import { memo } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/news/Byline';
import { openArticle } from '@/components/news/openArticle';
import { Icon, Tap, Text } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { useIsRead, useIsSaved } from '@/store/news';
import { PlaceChip } from './PlaceChip';
import { setSaved } from './storyActions';

interface StoryRowProps {
  story: NewsStory;
  /** The day's first top story, shown as a card. */
  leading?: boolean;
  onDetails(story: NewsStory): void;
}

export const StoryRow = memo(function StoryRow({ story, leading, onDetails }: StoryRowProps) {
  const t = useNewsText();
  const read = useIsRead(story);
  const saved = useIsSaved(story);
  const [topic] = story.topics;
  const [place] = story.places;
  return (
    <View
      className={
        leading
          ? 'mb-1 mt-2 rounded-floating bg-accent-tint px-4 pb-4 pt-1'
          : 'border-b border-hairline pb-4 pt-0.5'
      }
    >
      <View className="-mr-3 flex-row items-center">
        <Tap
          label={t('storyOptions', { title: story.title })}
          onPress={() => onDetails(story)}
          className="min-h-11 flex-1 flex-row items-center justify-between gap-2 pr-1"
        >
          <Byline article={story} read={read} otherSources={story.others.length} kicker={topic && t(topic)} />
          <Icon name="ellipsis-horizontal" size={18} color="secondary" />
        </Tap>
        <Tap
          label={t(saved ? 'unsave' : 'save')}
          onPress={() => setSaved(story, !saved)}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon
            name={saved ? 'bookmark' : 'bookmark-outline'}
            size={18}
            color={saved ? 'accent' : 'secondary'}
          />
        </Tap>
      </View>
      <Tap
        label={story.title}
        accessibilityHint={read ? `${story.source}, ${t('read')}` : story.source}
        onPress={() => openArticle(story)}
        className="-mt-1 min-h-11 gap-1"
      >
        <Text
          variant={leading ? 'price' : 'body'}
          weight={leading ? 'heavy' : 'strong'}
          color={read ? 'secondary' : 'body'}
        >
          {story.title}
        </Text>
        {story.summary ? (
          <Text variant="label" color="secondary" numberOfLines={leading ? 3 : 2}>
            {story.summary}
          </Text>
        ) : null}
      </Tap>
      {place && <PlaceChip place={place} onTint={leading} />}
    </View>
  );
});
