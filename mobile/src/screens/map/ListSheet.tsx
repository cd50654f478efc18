import type { MapBounds } from '@apt/contract/api/map';
import type { PropertySort, PropertySummary } from '@apt/contract/api/properties';
import { memo, useState } from 'react';
import { SortPicker } from '@/components/filters/SortPicker';
import { openProperty } from '@/components/property/openProperty';
import { PropertyRow } from '@/components/property/PropertyRow';
import { PagedList, Sheet, Text } from '@/components/ui';
import { useFilterText } from '@/i18n/filters';
import { useFormat } from '@/i18n/format';
import { useMapText } from '@/i18n/map';
import { usePropertiesInView } from '@/lib/api/map';
import { hasFilters, useFilters } from '@/store/filters';
import type { UnplacedDong } from './priceMarkers';

export interface ListRequest {
  /** Lists only this dong's properties that have no pin. */
  dong?: UnplacedDong;
  open: boolean;
}

export const ListSheet = memo(function ListSheet({
  bounds,
  dong,
  open,
  onClose,
}: ListRequest & { bounds: MapBounds; onClose(): void }) {
  const t = useMapText();
  const filterText = useFilterText();
  const format = useFormat();
  const filters = useFilters();
  const [sort, setSort] = useState<PropertySort>('relevance');
  const query = usePropertiesInView({ ...filters, ...bounds, unplacedIn: dong?.code, sort }, open);
  const counts = query.data?.pages[0];
  const total = format.count(counts?.total ?? dong?.count);
  const title = dong
    ? t('unplacedTitle', { dong: format.region(dong), total })
    : t(counts ? 'listTitle' : 'showList', { total });

  const row = (property: PropertySummary) => (
    <PropertyRow
      property={property}
      note={property.lat === null ? t('noPin') : undefined}
      sort={sort}
      onPress={() => {
        onClose();
        openProperty(property.id, property.headline);
      }}
    />
  );
  const header = (
    <>
      <SortPicker value={sort} onChange={setSort} />
      {counts?.unjudged ? (
        <Text variant="caption" color="secondary">
          {filterText('unjudged', { total: format.count(counts.unjudged) })}
        </Text>
      ) : null}
    </>
  );

  return (
    <Sheet open={open} title={title} scroll={false} onClose={onClose}>
      <PagedList
        query={query}
        header={header}
        renderItem={row}
        empty={{
          icon: 'map-outline',
          message: t(hasFilters(filters) ? 'nothingMatches' : 'nothingHere'),
          action: { label: t('showMap'), onPress: onClose },
        }}
      />
    </Sheet>
  );
});
