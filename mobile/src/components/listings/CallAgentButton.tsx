import { WideButton } from '@/components/ui';
import { useListingText } from '@/i18n/listings';
import { useCurrentListings, type ListingSelection } from '@/lib/api/listings';
import { itemsOf } from '@/lib/api/queries';
import { Dialler } from './Dialler';

/** Calls the agent of the lowest listing that has a number. */
export function CallAgentButton({ propertyId, size }: Omit<ListingSelection, 'kind'>) {
  const t = useListingText();
  const adverts = itemsOf(useCurrentListings({ propertyId, size, kind: 'sale' }).data).flatMap(
    (listing) => listing.adverts,
  );
  return (
    <Dialler advert={adverts.find(({ phone }) => phone)}>
      {(call) => <WideButton icon="call" label={t('call')} onPress={call} className="flex-1" />}
    </Dialler>
  );
}
