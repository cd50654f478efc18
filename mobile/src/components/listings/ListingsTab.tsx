import type { ListingTrend } from '@apt/contract/api/listings';
import { DEAL_KINDS, type DealKind } from '@apt/contract/vocabulary';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ChartGhost, TimeChart } from '@/components/charts';
import { Notice, QueryView, Section, Toggle } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { useListingText } from '@/i18n/listings';
import { useListingTrend, type ListingSelection } from '@/lib/api/listings';
import { useTrend } from '@/lib/api/trends';
import { CurrentListings } from './CurrentListings';
import { askingChart, countChart, dealVolumeChart } from './listingCharts';
import { ListingFigures } from './ListingFigures';

function WithoutPartner({ propertyId, size, kind }: ListingSelection) {
  const t = useListingText();
  const query = useTrend(propertyId, { size, kind });
  const chart = useMemo(() => query.data && dealVolumeChart(query.data, t), [query.data, t]);
  return (
    <>
      <Notice message={t('notConnected')} />
      <Section title={t('dealVolume')}>
        <QueryView query={query} ghost={<ChartGhost />}>
          {() => <TimeChart {...chart!} title={t('dealVolume')} initialPeriod={5} />}
        </QueryView>
      </Section>
    </>
  );
}

function WithPartner({ listings, selection }: { listings: ListingTrend; selection: ListingSelection }) {
  const t = useListingText();
  const format = useFormat();
  const { propertyId, size, kind } = selection;
  const deals = useTrend(propertyId, { size, kind }).data;
  const counts = useMemo(() => countChart(listings, kind, t), [listings, kind, t]);
  const asking = useMemo(() => askingChart(listings, deals, kind, t), [listings, deals, kind, t]);
  const asOf = listings.days.at(-1)?.date;
  return (
    <>
      {listings.current ? (
        <ListingFigures {...listings.current} />
      ) : (
        <Notice message={t('silent', { date: format.date(asOf) })} />
      )}
      <Section title={t('volumeTitle')} hint={t('volumeHint')}>
        <TimeChart {...counts} title={t('volumeTitle')} initialPeriod={1} />
      </Section>
      <Section
        title={t('askingTitle')}
        hint={kind === 'monthly' ? t('rentHint') : size === 0 ? t('perAreaHint') : undefined}
      >
        <TimeChart {...asking} title={t('askingTitle')} initialPeriod={1} />
      </Section>
      {listings.current && <CurrentListings selection={selection} asOf={asOf} />}
    </>
  );
}

export function ListingsTab({ propertyId, size }: Omit<ListingSelection, 'kind'>) {
  const common = useCommonText();
  const [kind, setKind] = useState<DealKind>('sale');
  const selection = { propertyId, size, kind };
  return (
    <View className="gap-5">
      {size !== 0 && (
        <Toggle
          label={common('dealKind')}
          options={DEAL_KINDS.map((value) => ({ value, label: common(value) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <QueryView query={useListingTrend(selection)} ghost={<ChartGhost />}>
        {(listings) =>
          listings.connected ? (
            <WithPartner listings={listings} selection={selection} />
          ) : (
            <WithoutPartner {...selection} />
          )
        }
      </QueryView>
    </View>
  );
}
