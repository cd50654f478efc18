import type { MapBounds } from '@apt/contract/api/map';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { FilterChips } from '@/components/filters/FilterChips';
import { FiltersEditor } from '@/components/filters/FiltersEditor';
import { Icon, Tap, Text } from '@/components/ui';
import { useFilterText } from '@/i18n/filters';
import { useMapText } from '@/i18n/map';
import { hasFilters, useFilters } from '@/store/filters';
import { floating } from '@/theme/elevation';

export const MapHeader = memo(function MapHeader({ bounds }: { bounds?: MapBounds }) {
  const t = useMapText();
  const filterText = useFilterText();
  const filtered = useFilters(hasFilters);
  const [filtering, setFiltering] = useState(false);
  return (
    <>
      <View pointerEvents="box-none" className="flex-row gap-2 pb-1">
        <Tap
          label={t('search')}
          onPress={() => router.push('/search')}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded-card bg-raised px-4"
          style={floating}
        >
          <Icon name="search-outline" color="secondary" />
          <Text variant="label" color="secondary" maxFontSizeMultiplier={1.3} className="flex-1">
            {t('search')}
          </Text>
        </Tap>
        <Tap
          label={filterText('filters')}
          onPress={() => setFiltering(true)}
          className={`h-12 w-12 items-center justify-center rounded-card ${filtered ? 'bg-accent-tint' : 'bg-raised'}`}
          style={floating}
        >
          <Icon
            name={filtered ? 'options' : 'options-outline'}
            size={22}
            color={filtered ? 'accent' : 'body'}
          />
        </Tap>
      </View>
      <FilterChips raised scope={bounds} />
      <FiltersEditor open={filtering} scope={bounds} onClose={() => setFiltering(false)} />
    </>
  );
});
