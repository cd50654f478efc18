import type { NewsPage } from '@apt/contract/api/news';
import { View } from 'react-native';
import { describeAge, useClock } from '@/components/news/clock';
import { Ghost, GhostBlock, Icon, Tap, Text } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { useIsDemo } from '@/lib/api/system';
import { floating } from '@/theme/elevation';

export function GhostStories({ count }: { count: number }) {
  return (
    <Ghost>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="gap-2 pt-5">
          <GhostBlock className="h-3 w-2/5" />
          <GhostBlock className="h-5 w-full" />
          <GhostBlock className="h-4 w-4/5" />
          <GhostBlock className="h-8 w-1/2" />
        </View>
      ))}
    </Ghost>
  );
}

/** Imported articles must not pass for today's news. */
export function NoFeedNotice({ page: { polled, newestAt } }: { page: NewsPage }) {
  const t = useNewsText();
  const age = useClock((now) => newestAt && describeAge(now - Date.parse(newestAt)));
  if (useIsDemo() || polled || !age) return null;
  return (
    <View className="flex-row gap-1 py-1">
      <Icon name="time-outline" size={15} color="secondary" />
      <Text variant="caption" color="secondary" className="flex-1">
        {t('notConnectedSince', { age })}
      </Text>
    </View>
  );
}

/** Floats over the list, so that nothing moves when it appears. */
export function NewStoriesPill({ count, onPress }: { count: number; onPress(): void }) {
  const label = useNewsText()('newStories', { count });
  return (
    <View aria-live="polite" className="absolute top-1 self-center">
      {count > 0 && (
        <Tap
          label={label}
          onPress={onPress}
          className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-action px-4"
          style={floating}
        >
          <Icon name="arrow-up" size={16} color="onAction" />
          <Text variant="label" weight="strong" color="onAction">
            {label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

export function CaughtUp() {
  return (
    <View className="items-center gap-1 pt-6">
      <Icon name="checkmark-circle-outline" size={24} color="secondary" />
      <Text variant="label" color="secondary">
        {useNewsText()('caughtUp')}
      </Text>
    </View>
  );
}
