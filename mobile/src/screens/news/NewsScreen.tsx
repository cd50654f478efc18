import { regionCode } from '@apt/contract/fields';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DevelopmentList } from '@/components/development/DevelopmentList';
import { Page, QueryBox, RoundButton, Tap, Text } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { FeedFilters } from './FeedFilters';
import type { NewsChoices } from './newsChoices';
import { NewsFeed } from './NewsFeed';

const SEGMENTS = ['news', 'development'] as const;
type Segment = (typeof SEGMENTS)[number];

const ROOM_FOR_BOTH_TITLES = 360;

/** The page's title doubles as its switch, which leaves more of the screen for reading. */
function SegmentTitles({ value, onChange }: { value: Segment; onChange(segment: Segment): void }) {
  const t = useNewsText();
  const isNarrow = useWindowDimensions().width < ROOM_FOR_BOTH_TITLES;
  return (
    <View role="tablist" aria-label={t('segments')} className="flex-row flex-wrap items-baseline gap-x-3">
      {SEGMENTS.map((segment) => (
        <Tap
          key={segment}
          role="tab"
          label={t(segment)}
          aria-selected={segment === value}
          onPress={() => onChange(segment)}
          className="min-h-11 min-w-11 max-w-full justify-center"
        >
          <Text
            variant={segment === value ? 'title' : isNarrow ? 'label' : 'section'}
            weight="heavy"
            color={segment === value ? 'body' : 'secondary'}
          >
            {t(segment)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

export function NewsScreen() {
  const t = useNewsText();
  const [segment, setSegment] = useState<Segment>('news');
  const [choices, setChoices] = useState<NewsChoices>({});
  const covered = segment !== 'news';

  const navigation = useNavigation<{ setParams(params: object): void }>();
  const linkedRegion = regionCode.safeParse(useLocalSearchParams().region).data;
  useEffect(() => {
    if (!linkedRegion) return;
    setSegment('news');
    setChoices({ area: linkedRegion });
    // Used up, so that the same link works again later.
    navigation.setParams({ region: undefined });
  }, [linkedRegion, navigation]);

  const search = (typed?: string) => setChoices({ ...choices, typed });
  const header =
    choices.typed === undefined
      ? {
          title: <SegmentTitles value={segment} onChange={setSegment} />,
          actions: !covered && (
            <>
              <RoundButton
                icon="bookmarks-outline"
                label={t('saved')}
                onPress={() => router.push('/news/saved')}
              />
              <RoundButton icon="search-outline" label={t('search')} onPress={() => search('')} />
            </>
          ),
        }
      : {
          title: <QueryBox autoFocus label={t('search')} value={choices.typed} onChangeText={search} />,
          actions: <RoundButton icon="close" label={t('endSearch')} onPress={() => search()} />,
        };

  return (
    <Page scroll={false} {...header}>
      {/* The feed stays mounted under the other segment, and so keeps its position. */}
      <View aria-hidden={covered} {...{ inert: covered }} className="flex-1">
        <FeedFilters choices={choices} onChange={setChoices} />
        <NewsFeed choices={choices} onChange={setChoices} />
      </View>
      {covered && (
        <View className="absolute inset-0 bg-surface">
          <DevelopmentList />
        </View>
      )}
    </Page>
  );
}
