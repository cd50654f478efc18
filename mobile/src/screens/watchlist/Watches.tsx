import { MAX_WATCHES } from '@apt/contract/api/watches';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { View } from 'react-native';
import { AgeMark, Pending, StateMessage, Text, useBottomClearance } from '@/components/ui';
import { useWatchText } from '@/i18n/watch';
import { useWatches } from '@/lib/api/watches';
import { WatchCard } from './WatchCard';

export function Watches() {
  const t = useWatchText();
  const query = useWatches();
  const watches = query.data?.items;
  const empty = (
    <StateMessage
      icon="heart-outline"
      message={t('noWatches')}
      action={{ label: t('search'), onPress: () => router.push('/search') }}
    />
  );
  return (
    <FlashList
      data={watches}
      keyExtractor={({ id }) => id}
      // The key keeps a change that is being saved from following a recycled card.
      renderItem={({ item }) => <WatchCard key={item.id} watch={item} />}
      ListHeaderComponent={
        <View className="flex-row flex-wrap items-center justify-between py-3">
          {watches?.length ? (
            <Text variant="label" color="secondary">
              {t('held', { count: watches.length, max: MAX_WATCHES })}
            </Text>
          ) : null}
          <AgeMark updatedAt={query.dataUpdatedAt} />
        </View>
      }
      ListEmptyComponent={watches ? empty : <Pending query={query} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: useBottomClearance() }}
    />
  );
}
