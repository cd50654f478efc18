import type { NewsStory } from '@apt/contract/api/news';
import { memo } from 'react';
import { View } from 'react-native';
import { openArticle } from '@/components/news/openArticle';
import { useByline } from '@/components/news/useByline';
import { Icon, Tap, Text } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { useIsRead, useIsSaved } from '@/store/news';
import { pricedPlaceOf } from './feedRows';
import { PlaceChip } from './PlacePrices';
import { setSaved } from './storyActions';

interface StoryRowProps {
  story: NewsStory;
  /** The day's first top story, shown as a card. */
  leading?: boolean;
  onDetails(story: NewsStory): void;
}

// The hook is dear in a long list, and `useByline` already follows the language.
const t = useNewsText.now;

// Made once, so that a row that is reused for another story does not draw them again.
const ICONS = {
  save: <Icon name="bookmark-outline" size={18} color="secondary" />,
  unsave: <Icon name="bookmark" size={18} color="accent" />,
  details: <Icon name="ellipsis-horizontal" size={18} color="secondary" />,
};
const ICON_BUTTON = 'h-11 w-11 items-center justify-center';

export const StoryRow = memo(function StoryRow({ story, leading, onDetails }: StoryRowProps) {
  const read = useIsRead(story);
  const saving = useIsSaved(story) ? 'unsave' : 'save';
  const byline = useByline(story, read, story.others.length);
  const [topic] = story.topics;
  const place = pricedPlaceOf(story);
  return (
    <View className={leading ? 'mt-2 rounded-floating bg-accent-tint px-4' : 'border-b border-hairline'}>
      <Tap
        role="link"
        label={`${story.title}, ${byline}`}
        onPress={() => openArticle(story)}
        className="gap-1 py-4"
      >
        <Text variant="caption" color="secondary" className="pb-1 pr-20">
          {topic && <Text variant="caption" weight="heavy" color="accentText">{`${t(topic)}  `}</Text>}
          {byline}
        </Text>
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
      <View className={`absolute top-0.5 flex-row ${leading ? 'right-1' : '-right-3'}`}>
        <Tap label={t(saving)} onPress={() => setSaved(story, saving === 'save')} className={ICON_BUTTON}>
          {ICONS[saving]}
        </Tap>
        <Tap
          label={t('storyOptions', { title: story.title })}
          onPress={() => onDetails(story)}
          className={ICON_BUTTON}
        >
          {ICONS.details}
        </Tap>
      </View>
      {place && <PlaceChip place={place} onTint={leading} />}
    </View>
  );
});
