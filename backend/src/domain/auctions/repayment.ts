import { sum } from 'd3-array';
import { isLeaseOf, isMoneyClaim, securesDeposit, type RegistryEntry, type Tenant } from './claims';

export interface Sale {
  /** What there is to share out. */
  proceeds: number;
  /** Begins with the province's full name. */
  address: string;
  /** Only the tenants of a home have the small-deposit priority that is applied here. */
  isHome: boolean;
  entries: RegistryEntry[];
  tenants: Tenant[];
}

const LIMITS_SINCE = '2023-02-21';

/** 주택임대차보호법 시행령 10조, 11조. A city only partly in the 과밀억제권역 takes its lower limits. */
const SMALL_DEPOSIT_LIMITS = [
  { area: /^서울/, deposit: 16_500, paidFirst: 5_500 },
  {
    area: /^세종|^경기도 (용인|화성|김포|의정부|구리|하남|고양|수원|성남|안양|부천|광명|과천|의왕|군포)/,
    deposit: 14_500,
    paidFirst: 4_800,
  },
  { area: /^\S+광역시 \S+구 |^경기도 (안산|광주|파주|이천|평택)/, deposit: 8_500, paidFirst: 2_800 },
];
const LIMITS_ELSEWHERE = { deposit: 7_500, paidFirst: 2_500 };

/** What each small deposit is paid ahead of every other claim, out of half the proceeds. */
function firstPayments({ proceeds, address, isHome, entries, tenants }: Sale): (tenant: Tenant) => number {
  const limits = SMALL_DEPOSIT_LIMITS.find(({ area }) => area.test(address)) ?? LIMITS_ELSEWHERE;
  const openedOn = entries.find(({ kind }) => kind === 'opening')?.registeredOn;
  function due({ amount, settledOn, claimedPayment }: Tenant): number {
    const qualifies = isHome && claimedPayment && settledOn && (!openedOn || settledOn < openedOn);
    return qualifies && amount !== null && amount <= limits.deposit ? Math.min(amount, limits.paidFirst) : 0;
  }
  const share = Math.min(1, proceeds / 2 / sum(tenants, due));
  return (tenant) => Math.floor(due(tenant) * share);
}

/** A place in the payment order takes a claim, a date stamp and residence. */
function rankDateOf({ claimedPayment, settledOn, stampedOn }: Tenant): string | null {
  if (!claimedPayment || !settledOn || !stampedOn) return null;
  return stampedOn > settledOn ? stampedOn : settledOn;
}

const isPaidFromSale = (entry: RegistryEntry): boolean =>
  entry.kind !== 'opening' && (isMoneyClaim(entry) || securesDeposit(entry));

/**
 * The part of a deposit that the sale would leave unpaid. Doubt goes against the buyer: a claim of the same
 * day is paid earlier, and an earlier claim of unknown size takes everything.
 */
export function unpaidDeposit(tenant: Tenant, sale: Sale): number | null {
  if (tenant.amount === null) return null;
  const paidFirst = firstPayments(sale);
  const others = sale.tenants.filter((other) => other !== tenant);
  // An older mortgage is bound only by the lower limits of its own day.
  const underOlderLimits = sale.entries.some(
    ({ kind, registeredOn }) => kind === 'mortgage' && (registeredOn ?? '') < LIMITS_SINCE,
  );
  const ownFirst = underOlderLimits ? 0 : paidFirst(tenant);

  const rankDate = rankDateOf(tenant);
  if (!rankDate) return tenant.amount - ownFirst;

  const earlierEntries = sale.entries.filter(
    (entry) => isPaidFromSale(entry) && !isLeaseOf(entry, tenant) && (entry.registeredOn ?? '') <= rankDate,
  );
  const paidEarlier =
    sum(earlierEntries, ({ amount }) => amount ?? sale.proceeds) +
    sum(others, (other) => {
      const otherRank = rankDateOf(other);
      return otherRank && otherRank <= rankDate ? (other.amount ?? sale.proceeds) : paidFirst(other);
    });
  return Math.max(0, tenant.amount - Math.max(ownFirst, sale.proceeds - paidEarlier));
}
