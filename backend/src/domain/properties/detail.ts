import type { PropertyDetail, SizeDetail } from '@apt/contract/api/properties';
import { fromPeakPct, latestDeal, toSummary, type CatalogueEntry, type SizeFacts } from './entry';

/** What Property Detail shows that does not come from deals. */
export interface DetailExtras {
  /** The latest year of each size. */
  announced: { size: number; year: number; price: number }[];
  listings: { size: number; lowest: number; count: number }[];
  zone: PropertyDetail['zone'];
  hasRegisters: boolean;
}

function toSizeDetail(size: number, facts: SizeFacts | undefined, extras: DetailExtras): SizeDetail {
  const announced = extras.announced.find((price) => price.size === size);
  const listings = extras.listings.find((figures) => figures.size === size);
  return {
    size,
    mostTraded: facts?.mostTraded ?? false,
    asOf: facts?.asOf ?? null,
    dealCounts: {
      sale: facts?.saleCount ?? 0,
      lease: facts?.leaseCount ?? 0,
      monthly: facts?.monthlyCount ?? 0,
    },
    latest: {
      sale: facts ? latestDeal(facts, 'sale') : null,
      lease: facts ? latestDeal(facts, 'lease') : null,
      monthly: facts ? latestDeal(facts, 'monthly') : null,
    },
    peak: facts?.peakPrice && facts.peakDate ? { price: facts.peakPrice, dealDate: facts.peakDate } : null,
    fromPeakPct: facts ? fromPeakPct(facts) : null,
    marketPrice: facts?.marketPrice ?? null,
    marketLow: facts?.marketLow ?? null,
    marketHigh: facts?.marketHigh ?? null,
    yearChangePct: facts?.yearChangePct ?? null,
    leasePrice: facts?.leasePrice ?? null,
    leaseRatio: facts?.leaseRatio ?? null,
    announcedPrice: announced?.price ?? null,
    announcedYear: announced?.year ?? null,
    lowestListing: listings?.lowest ?? null,
    listingCount: listings?.count ?? null,
  };
}

export function toDetail(property: CatalogueEntry, extras: DetailExtras): PropertyDetail {
  // The register has every odd unit, which would crowd the sizes that people trade.
  const priced = [...(property.sizes.length > 0 ? property.sizes : extras.announced), ...extras.listings];
  const sizes = [...new Set(priced.map(({ size }) => size))].sort((a, b) => a - b);
  return {
    ...toSummary(property),
    roadAddress: property.roadAddress,
    formerNames: property.formerNames,
    zone: extras.zone,
    hasRegisters: extras.hasRegisters,
    sizes: sizes.map((size) =>
      toSizeDetail(
        size,
        property.sizes.find((facts) => facts.size === size),
        extras,
      ),
    ),
  };
}
