import { NEWS_TOPICS } from '@apt/contract/api/news';
import { regionCode } from '@apt/contract/fields';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { DevelopmentList } from '@/components/development/DevelopmentList';
import { Page, PillChoice, RoundButton, Tap, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useNewsText } from '@/i18n/news';
import { NO_CHOICES } from './newsChoices';
import { NewsFeed } from './NewsFeed';

const SEGMENTS = ['news', 'development'] as const;
type Segment = (typeof SEGMENTS)[number];

/** The page's title doubles as its switch, which leaves more of the screen for reading. */
function SegmentTitles({ value, onChange }: { value: Segment; onChange(segment: Segment): void }) {
  const t = useNewsText();
  return (
    <View role="tablist" aria-label={t('segments')} className="flex-row flex-wrap items-baseline gap-x-4">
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
            variant={segment === value ? 'title' : 'section'}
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
  const common = useCommonText();
  const [segment, setSegment] = useState<Segment>('news');
  const [choices, setChoices] = useState(NO_CHOICES);
  const covered = segment !== 'news';

  const navigation = useNavigation<{ setParams(params: object): void }>();
  const linkedRegion = regionCode.safeParse(useLocalSearchParams().region).data;
  useEffect(() => {
    if (!linkedRegion) return;
    setSegment('news');
    setChoices({ ...NO_CHOICES, area: linkedRegion });
    // Used up, so that the same link works again later.
    navigation.setParams({ region: undefined });
  }, [linkedRegion, navigation]);

  return (
    <Page
      scroll={false}
      title={<SegmentTitles value={segment} onChange={setSegment} />}
      actions={
        !covered && (
          <RoundButton
            icon="bookmarks-outline"
            label={t('saved')}
            onPress={() => router.push('/news/saved')}
          />
        )
      }
    >
      {/* The feed stays mounted under the other segment, and so keeps its position. */}
      <View aria-hidden={covered} {...{ inert: covered }} className="flex-1">
        <View className="px-5">
          <PillChoice
            label={t('topic')}
            options={[
              { value: undefined, label: common('all') },
              ...NEWS_TOPICS.map((value) => ({ value, label: t(value) })),
            ]}
            value={choices.topic}
            onChange={(topic) => setChoices({ ...choices, topic })}
          />
        </View>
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
