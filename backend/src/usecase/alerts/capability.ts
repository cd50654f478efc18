import { alertWatchers, moveAlerts, type Occurrence } from '../../repository/alerts/alerts';
import { moveWatches } from '../../repository/alerts/watches';
import type { Capability, ListingCountChange, NewDeal } from '../capability';

const ofDeal = ({
  id,
  propertyId,
  kind,
  dealDate,
  areaM2,
  floor,
  price,
  monthlyRent,
}: NewDeal): Occurrence => ({
  propertyId,
  dealId: id,
  event: { kind: 'deal', dealKind: kind, dealDate, areaM2, floor, price, monthlyRent },
});

const ofListings = ({ propertyId, before, after }: ListingCountChange): Occurrence => ({
  propertyId,
  event: { kind: 'listing', before, after },
});

export const alertsCapability: Capability = {
  onNewDeals: (tx, deals) => alertWatchers(tx, deals.map(ofDeal)),
  onListingCountsChanged: (tx, changes) => alertWatchers(tx, changes.map(ofListings)),
  async onPropertiesMerged(tx, { keptId, removedId }) {
    await moveWatches(tx, removedId, keptId);
    await moveAlerts(tx, removedId, keptId);
  },
};
