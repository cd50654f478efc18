import { MIN_QUERY_LENGTH, type PropertySort, type PropertySummary } from '@apt/contract/api/properties';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { FilterChips } from '@/components/filters/FilterChips';
import { FiltersEditor } from '@/components/filters/FiltersEditor';
import { fillSlot, pairParams, SLOTS } from '@/components/property/comparison';
import { openProperty } from '@/components/property/openProperty';
import { PropertyRow } from '@/components/property/PropertyRow';
import { Notice, Page, PagedList, QueryBox, RoundButton, StateMessage } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSettled } from '@/hooks/useSettled';
import { useFilterText } from '@/i18n/filters';
import { useSearchText } from '@/i18n/search';
import { usePropertySearch } from '@/lib/api/properties';
import { hasFilters, setFilters, useFilters } from '@/store/filters';
import { rememberSearch } from '@/store/recentSearches';
import { RecentSearches } from './RecentSearches';
import { ResultsHeader } from './ResultsHeader';

const TYPING_PAUSE_MS = 120;

const searchParams = pairParams.extend({
  q: z.string().max(100).catch(''),
  slot: z.enum(SLOTS).optional().catch(undefined),
});

export function SearchScreen() {
  const t = useSearchText();
  const filterText = useFilterText();
  const { q: linkedQuery, slot, ...pair } = searchParams.parse(useLocalSearchParams());
  const [text, setText] = useState(linkedQuery);
  const [sort, setSort] = useState<PropertySort>('relevance');
  const [filtering, setFiltering] = useState(false);
  const filters = useFilters();
  const isOnline = useIsOnline();

  const typed = text.trim().normalize();
  const q = useSettled(typed, TYPING_PAUSE_MS);
  const isTooShort = q.length > 0 && q.length < MIN_QUERY_LENGTH;
  const scope = { q: q.length >= MIN_QUERY_LENGTH ? q : undefined };
  const results = usePropertySearch({ ...filters, ...scope, sort }, !isTooShort);

  const remember = () => typed.length >= MIN_QUERY_LENGTH && rememberSearch(typed);

  function choose({ id, headline }: PropertySummary): void {
    remember();
    if (!slot) return openProperty(id, headline);
    // Unless a size was asked for, Compare picks the one nearest to the other side's.
    fillSlot(pair, slot, id, (filters.minArea ?? filters.maxArea) === undefined ? undefined : headline?.size);
  }

  return (
    <Page
      scroll={false}
      title={
        <QueryBox
          autoFocus={!linkedQuery}
          label={t('query')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={remember}
        />
      }
      actions={
        <RoundButton
          icon="options-outline"
          label={filterText('filters')}
          active={hasFilters(filters)}
          onPress={() => setFiltering(true)}
        />
      }
    >
      <View className="px-5">
        {slot && <Notice tone="accent" message={t('pickFor', { slot: slot.toUpperCase() })} />}
        <FilterChips scope={scope} />
        {text === '' && <RecentSearches onChoose={setText} />}
      </View>
      {!isOnline ? (
        <StateMessage icon="cloud-offline-outline" message={t('offline')} />
      ) : isTooShort ? (
        <StateMessage icon="text-outline" message={t('tooShort')} />
      ) : (
        <PagedList
          query={results}
          header={<ResultsHeader counts={results.data?.pages[0]} sort={sort} onSort={setSort} />}
          renderItem={(property) => (
            <PropertyRow property={property} sort={sort} onPress={() => choose(property)} />
          )}
          empty={{
            icon: 'search-outline',
            message: t('empty'),
            action: hasFilters(filters)
              ? { label: t('clearFilters'), onPress: () => setFilters({}) }
              : undefined,
          }}
        />
      )}
      <FiltersEditor open={filtering} scope={scope} onClose={() => setFiltering(false)} />
    </Page>
  );
}
