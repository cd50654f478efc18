import type { NewsPlace, NewsStory } from '@apt/contract/api/news';
import { router } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { ArticleLink } from '@/components/news/ArticleLink';
import { openArticle } from '@/components/news/openArticle';
import { useByline } from '@/components/news/useByline';
import { LinkRow, RoundButton, Section, Sheet, Tag, Text, WideButton } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import { useIsSaved } from '@/store/news';
import { YearTrend } from './PlacePrices';
import { openMap, openStatistics, setSaved, shareArticle } from './storyActions';

/** Closes the sheet, and acts once it is gone: iOS presents nothing else before then. */
type Leave = (then?: () => void) => void;

function PlaceRow({ place, leave }: { place: NewsPlace; leave: Leave }) {
  const t = useNewsText();
  const name = useFormat().region(place);
  return (
    <View className="min-h-14 flex-row items-center gap-2 py-1">
      <View className="flex-1">
        <Text weight="strong">{name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {place.trend && <YearTrend trend={place.trend} />}
        </View>
      </View>
      <RoundButton
        icon="stats-chart-outline"
        label={t('statisticsOf', { name })}
        onPress={() => leave(() => openStatistics(place))}
      />
      {place.lat !== null && (
        <RoundButton
          icon="map-outline"
          label={t('mapOf', { name })}
          onPress={() => leave(() => openMap(place))}
        />
      )}
    </View>
  );
}

function StoryFooter({ story, leave }: { story: NewsStory; leave: Leave }) {
  const t = useNewsText();
  const saved = useIsSaved(story);
  return (
    <View className="flex-row items-center gap-2">
      <RoundButton
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        active={saved}
        label={t(saved ? 'unsave' : 'save')}
        onPress={() => setSaved(story, !saved)}
      />
      <RoundButton icon="share-outline" label={t('share')} onPress={() => leave(() => shareArticle(story))} />
      <WideButton className="flex-1" label={t('readArticle')} onPress={() => openArticle(story)} />
    </View>
  );
}

function StoryDetails({ story, leave }: { story: NewsStory; leave: Leave }) {
  const t = useNewsText();
  const { title, summary, topics, places, properties, others } = story;
  return (
    <>
      <View className="gap-2">
        <Text variant="price">{title}</Text>
        <Text variant="caption" color="secondary">
          {useByline(story)}
        </Text>
        {summary ? <Text color="secondary">{summary}</Text> : null}
        <View className="flex-row flex-wrap gap-1.5">
          {topics.map((topic) => (
            <Tag key={topic} tone="accent" label={t(topic)} />
          ))}
        </View>
      </View>
      {places.length + properties.length > 0 && (
        <Section title={t('inThisStory')}>
          <View className="-mt-2">
            {places.map((place) => (
              <PlaceRow key={place.code} place={place} leave={leave} />
            ))}
            {properties.map(({ id, name }) => (
              <LinkRow
                key={id}
                icon="business-outline"
                label={name}
                onPress={() => leave(() => router.push(`/property/${id}`))}
              />
            ))}
          </View>
        </Section>
      )}
      {others.length > 0 && (
        <Section title={t('coverage')}>
          <View className="-mt-3">
            {others.map((article) => (
              <ArticleLink key={article.id} article={article} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

/** Gives the sheet to render, and a stable function that opens it on a story. */
export function useStorySheet() {
  const t = useNewsText();
  const [{ story, open }, setShown] = useState<{ story?: NewsStory; open: boolean }>({ open: false });
  const afterwards = useRef<() => void>(undefined);
  const show = useCallback((chosen: NewsStory) => setShown({ story: chosen, open: true }), []);
  const leave: Leave = (then) => {
    afterwards.current = then;
    setShown({ story, open: false });
  };
  const sheet = story && (
    <Sheet
      open={open}
      title={t('story')}
      onClose={() => leave()}
      onHidden={() => afterwards.current?.()}
      footer={<StoryFooter story={story} leave={leave} />}
    >
      <StoryDetails story={story} leave={leave} />
    </Sheet>
  );
  return { sheet, show };
}
