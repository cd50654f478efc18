import { QueryView, Section, StateMessage, WideButton } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { useListingText } from '@/i18n/listings';
import { useCurrentListings, type ListingSelection } from '@/lib/api/listings';
import { itemsOf } from '@/lib/api/queries';
import { OfferedHome } from './OfferedHome';

export function CurrentListings({ selection, asOf }: { selection: ListingSelection; asOf?: string }) {
  const t = useListingText();
  const common = useCommonText();
  const query = useCurrentListings(selection);
  return (
    <Section title={t('count')} hint={t('cheapestFirst', { date: useFormat().date(asOf) })}>
      <QueryView query={query}>
        {(pages) =>
          itemsOf(pages).length === 0 ? (
            <StateMessage icon="pricetag-outline" message={t('none')} />
          ) : (
            itemsOf(pages).map((listing, position) => (
              <OfferedHome key={listing.id} listing={listing} isLowest={position === 0} />
            ))
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <WideButton
          look="quiet"
          label={common('showMore')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
