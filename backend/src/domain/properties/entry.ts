import type { Headline, LatestDeal, PropertySummary } from '@apt/contract/api/properties';
import { changePct } from '@apt/contract/ratios';
import { DEAL_KINDS, type DealKind, type PropertyType } from '@apt/contract/vocabulary';
import { descending } from 'd3-array';
import type { SizeFigures } from '../market/sizeFigures';
import { spellingsOf, type RegionDirectory } from '../regions/directory';
import { provinceCodeOf } from '../regions/region';
import { toSearchText, type SearchText } from '../search/searchText';

export interface PropertyFacts {
  id: number;
  type: PropertyType;
  name: string;
  formerNames: string[];
  regionCode: string;
  districtCode: string;
  address: string;
  roadAddress: string | null;
  masked: boolean;
  yearBuilt: number | null;
  households: number | null;
  lat: number | null;
  lng: number | null;
  schoolDistrictId: string | null;
}

export interface SizeFacts extends Omit<SizeFigures, 'propertyId'> {
  latestSaleWhole: LatestDeal['whole'];
}

/** A property as Search, the map and Property Detail read it from memory. */
export interface CatalogueEntry extends PropertyFacts {
  sizes: SizeFacts[];
  /** The latest deal of each size, newest first. */
  headlines: Record<DealKind, Headline[]>;
  /** How large it is, for ranking: its households, or else a guess from its deals. Never shown. */
  prominence: number;
  searchText: SearchText;
}

/** A property, and the deal that stands for it under some filters. */
export interface Match {
  property: CatalogueEntry;
  headline: Headline | null;
}

/** Sales first, and what has no deal last. */
export const kindRank = ({ headline }: Match): number =>
  headline ? DEAL_KINDS.indexOf(headline.kind) : DEAL_KINDS.length;

export const isZone = ({ type }: PropertyFacts): boolean =>
  type === 'reconstruction' || type === 'redevelopment';

const DEALS_PER_HOUSEHOLD = 3;

export function latestDeal(facts: SizeFacts, kind: DealKind): LatestDeal | null {
  const isSale = kind === 'sale';
  const [price, dealDate, offMarket] = isSale
    ? [facts.latestSalePrice, facts.latestSaleDate, facts.latestSaleDirect]
    : kind === 'lease'
      ? [facts.latestLeasePrice, facts.latestLeaseDate, facts.latestLeaseRenewal]
      : [facts.latestMonthlyDeposit, facts.latestMonthlyDate];
  if (price === null || dealDate === null) return null;
  return {
    price,
    monthlyRent: kind === 'monthly' ? facts.latestMonthlyRent : null,
    dealDate,
    floor: isSale ? facts.latestSaleFloor : null,
    offMarket: offMarket === true,
    whole: isSale ? facts.latestSaleWhole : null,
  };
}

/** A direct sale is often within a family, and far below the market, so it is no sign of a fall. */
export const fromPeakPct = (facts: SizeFacts): number | null =>
  changePct(facts.peakPrice, facts.latestSaleDirect ? facts.marketPrice : facts.latestSalePrice);

function headlinesOf(sizes: SizeFacts[], kind: DealKind): Headline[] {
  const headlines: Headline[] = [];
  for (const facts of sizes) {
    const deal = latestDeal(facts, kind);
    if (!deal) continue;
    headlines[facts.mostTraded ? 'unshift' : 'push']({
      kind,
      size: facts.size,
      ...deal,
      asOf: facts.asOf,
      marketPrice: facts.marketPrice,
      yearChangePct: facts.yearChangePct,
      fromPeakPct: fromPeakPct(facts),
      leaseRatio: facts.leaseRatio,
    });
  }
  return headlines.sort((a, b) => descending(a.dealDate, b.dealDate));
}

function searchTextOf(property: PropertyFacts, regions: RegionDirectory): SearchText {
  const { name, formerNames, address, roadAddress, regionCode, districtCode } = property;
  const otherRegionNames = [provinceCodeOf(regionCode), districtCode, regionCode]
    .flatMap((code) => regions.byCode(code) ?? [])
    .flatMap((region) => [...spellingsOf(region), region.nameEn ?? ''])
    .filter((spelling) => !address.includes(spelling));
  return toSearchText([name, ...formerNames], [address, roadAddress ?? '', otherRegionNames.join(' ')]);
}

export function toEntry(
  property: PropertyFacts,
  sizes: SizeFacts[],
  regions: RegionDirectory,
): CatalogueEntry {
  const deals = sizes.reduce((sum, size) => sum + size.saleCount + size.leaseCount + size.monthlyCount, 0);
  return {
    sizes,
    headlines: {
      sale: headlinesOf(sizes, 'sale'),
      lease: headlinesOf(sizes, 'lease'),
      monthly: headlinesOf(sizes, 'monthly'),
    },
    prominence: property.masked ? 0 : (property.households ?? Math.ceil(deals / DEALS_PER_HOUSEHOLD)),
    searchText: searchTextOf(property, regions),
    // Last, or else V8 gives each entry a shape of its own, and every read of one is slow.
    ...property,
  };
}

/** With no filter: the latest sale, or else the latest lease. */
const usualHeadline = ({ headlines }: CatalogueEntry): Headline | null =>
  headlines.sale[0] ?? headlines.lease[0] ?? headlines.monthly[0] ?? null;

export const toSummary = (
  property: CatalogueEntry,
  headline: Headline | null = usualHeadline(property),
): PropertySummary => ({
  id: String(property.id),
  type: property.type,
  name: property.name,
  address: property.address,
  lat: property.lat,
  lng: property.lng,
  regionCode: property.regionCode,
  households: property.households,
  yearBuilt: property.yearBuilt,
  schoolDistrictId: property.schoolDistrictId,
  masked: property.masked,
  headline,
});
