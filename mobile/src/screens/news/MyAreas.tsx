import { useState } from 'react';
import { View } from 'react-native';
import { RegionSheet } from '@/components/regions/RegionSheet';
import { Pill, Text } from '@/components/ui';
import { DASH, useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import { useRegion } from '@/lib/api/regions';
import { useWatches } from '@/lib/api/watches';
import { followRegion, MAX_FOLLOWED_REGIONS, unfollowRegion, useFollowedRegions } from '@/store/news';

function FollowedRegion({ code }: { code: string }) {
  const t = useNewsText();
  const format = useFormat();
  const region = useRegion(code).data;
  const name = region ? format.region(region) : DASH;
  return (
    <Pill
      icon="close"
      label={name}
      aria-label={t('removeRegion', { name })}
      onPress={() => unfollowRegion(code)}
    />
  );
}

export function MyAreas() {
  const t = useNewsText();
  const [adding, setAdding] = useState(false);
  const { codes } = useFollowedRegions();
  const count = useWatches().data?.items.length ?? 0;
  return (
    <View className="my-1 rounded-card bg-muted px-3 pb-3 pt-1.5">
      <View className="flex-row flex-wrap gap-x-2">
        {codes.map((code) => (
          <FollowedRegion key={code} code={code} />
        ))}
        {codes.length < MAX_FOLLOWED_REGIONS && (
          <Pill icon="add" label={t('addRegion')} onPress={() => setAdding(true)} />
        )}
      </View>
      <Text variant="caption" color="secondary">
        {count > 0 ? t('watchedIncluded', { count }) : t('watchedHint')}
      </Text>
      <RegionSheet
        open={adding}
        onClose={() => setAdding(false)}
        value={codes.at(-1)}
        onChange={followRegion}
      />
    </View>
  );
}
