import type { Right } from '@apt/contract/api/auctions';

export type EntryKind = Exclude<Right['kind'], 'tenant'>;

interface Claim {
  holder: string | null;
  /** The sum secured or claimed, or a tenant's deposit. */
  amount: number | null;
  /** The holder asked to be paid from the sale (배당요구), or began the auction. */
  claimedPayment: boolean | null;
  /** What the court's sale statement says, which outranks the rules. */
  survives: boolean | null;
}

/** An entry of the court registry, or a right that is claimed outside it. */
export interface RegistryEntry extends Claim {
  item: string;
  kind: EntryKind;
  registeredOn: string | null;
  receiptNo: number | null;
  wholeProperty: boolean | null;
}

export interface Tenant extends Claim {
  /** The day by which the tenant had both moved in and registered the address. */
  settledOn: string | null;
  /** 확정일자 */
  stampedOn: string | null;
}

const MONEY_CLAIMS: EntryKind[] = [
  'mortgage',
  'seizure',
  'provisionalSeizure',
  'securityRegistration',
  'opening',
];

export const isMoneyClaim = ({ kind }: RegistryEntry): boolean => MONEY_CLAIMS.includes(kind);

export const securesDeposit = ({ kind }: RegistryEntry): boolean =>
  kind === 'jeonseRight' || kind === 'registeredLease';

/** A tenant may also have put the lease in the registry. It is still one deposit. */
export const isLeaseOf = (entry: RegistryEntry, tenant: Tenant): boolean =>
  securesDeposit(entry) &&
  entry.holder !== null &&
  entry.holder === tenant.holder &&
  entry.amount === tenant.amount;

/** The first match stands, so a name comes before any that it contains. */
const ENTRY_NAMES: Record<Exclude<EntryKind, 'other'>, RegExp> = {
  demolitionInjunction: /철거.*가처분|가처분.*철거/,
  injunction: /가처분/,
  securityRegistration: /담보가등기/,
  transferRegistration: /가등기/,
  provisionalSeizure: /가압류/,
  seizure: /압류/,
  mortgage: /저당/,
  opening: /경매개시|^(임의|강제)경매$/,
  jeonseRight: /전세권/,
  registeredLease: /임차권/,
  statutorySuperficies: /법정지상권/,
  superficies: /지상권/,
  easement: /지역권/,
  lien: /유치권/,
};

export function entryKindOf(item: string): EntryKind {
  const name = item.replace(/\s/g, '').toLowerCase();
  const kinds = Object.keys(ENTRY_NAMES) as (keyof typeof ENTRY_NAMES)[];
  // The removal or transfer of a mortgage is no mortgage of that date, and must not become the baseline.
  if (/(말소|변경|권이전)$/.test(name)) return 'other';
  return kinds.find((kind) => kind.toLowerCase() === name || ENTRY_NAMES[kind].test(name)) ?? 'other';
}

/** Who owned the property is in the registry too, and is no burden on it. */
export const isOwnershipEntry = (item: string): boolean => /^소유권\s*(보존|이전)?$/.test(item);
