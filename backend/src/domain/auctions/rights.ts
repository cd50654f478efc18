import type { Right } from '@apt/contract/api/auctions';
import { sort, sum } from 'd3-array';
import { isLeaseOf, isMoneyClaim, securesDeposit, type RegistryEntry, type Tenant } from './claims';
import { unpaidDeposit, type Sale } from './repayment';

type Reason = Right['reason'];

const ENDS = { extinguished: true, risk: 'low' } as const;
const IN_DOUBT = { extinguished: false, risk: 'med' } as const;
const PASSES_TO_BUYER = { extinguished: false, risk: 'high' } as const;

const OUTCOMES: Record<Reason, Pick<Right, 'extinguished' | 'risk'>> = {
  baseline: ENDS,
  moneyClaim: ENDS,
  afterBaseline: ENDS,
  claimedPayment: ENDS,
  juniorTenant: ENDS,
  endsByStatement: ENDS,
  seniorTenantRepaid: { extinguished: true, risk: 'med' },
  orderUnknown: IN_DOUBT,
  notJudged: IN_DOUBT,
  beforeBaseline: PASSES_TO_BUYER,
  threatensTitle: PASSES_TO_BUYER,
  survivesAnyOrder: PASSES_TO_BUYER,
  seniorTenantNoClaim: PASSES_TO_BUYER,
  seniorTenantShort: PASSES_TO_BUYER,
  survivesByStatement: PASSES_TO_BUYER,
};

const UNDATED_LAST = '9999';

const canBeBaseline = (entry: RegistryEntry): boolean =>
  isMoneyClaim(entry) || Boolean(entry.kind === 'jeonseRight' && entry.wholeProperty && entry.claimedPayment);

/** 말소기준권리. While a right that could be it has no date, it is not known. */
function findBaseline(ordered: RegistryEntry[]): RegistryEntry | undefined {
  const candidates = ordered.filter(canBeBaseline);
  return candidates.every(({ registeredOn }) => registeredOn) ? candidates[0] : undefined;
}

/** Entries of one day rank by receipt number. Null when the order cannot be told. */
function precedes(entry: RegistryEntry, baseline: RegistryEntry | undefined): boolean | null {
  if (!entry.registeredOn || !baseline?.registeredOn) return null;
  if (entry.registeredOn !== baseline.registeredOn) return entry.registeredOn < baseline.registeredOn;
  return entry.receiptNo === null || baseline.receiptNo === null
    ? null
    : entry.receiptNo < baseline.receiptNo;
}

const byStatement = (survives: boolean): Reason => (survives ? 'survivesByStatement' : 'endsByStatement');

function judgeEntry(entry: RegistryEntry, baseline: RegistryEntry | undefined): Reason {
  const { kind, survives } = entry;
  if (entry === baseline && !survives) return 'baseline';
  if (survives !== null) return byStatement(survives);
  if (isMoneyClaim(entry)) return 'moneyClaim';
  if (kind === 'other') return 'notJudged';
  if (kind === 'lien' || kind === 'statutorySuperficies' || kind === 'demolitionInjunction')
    return 'survivesAnyOrder';

  const isSenior = precedes(entry, baseline);
  if (isSenior === false) return 'afterBaseline';
  if (kind === 'jeonseRight' && entry.claimedPayment) return 'claimedPayment';
  if (isSenior === null) return 'orderUnknown';
  return kind === 'injunction' || kind === 'transferRegistration' ? 'threatensTitle' : 'beforeBaseline';
}

function judgeTenant(tenant: Tenant, baseline: RegistryEntry | undefined, unpaid: number | null): Reason {
  if (tenant.survives !== null) return byStatement(tenant.survives);
  if (!tenant.settledOn || !baseline?.registeredOn) return 'orderUnknown';
  // Protection starts on the next day, so a mortgage of the same day comes first.
  if (tenant.settledOn >= baseline.registeredOn) return 'juniorTenant';
  if (!tenant.claimedPayment) return 'seniorTenantNoClaim';
  return unpaid === 0 ? 'seniorTenantRepaid' : 'seniorTenantShort';
}

function verdict(reason: Reason, depositAtStake: number | null) {
  const outcome = OUTCOMES[reason];
  return { ...outcome, reason, assumedDeposit: outcome.extinguished ? 0 : depositAtStake };
}

/** What becomes of each right at the sale, oldest first. */
export function analyseRights(sale: Sale): Right[] {
  const entries = sort(
    sale.entries,
    ({ registeredOn }) => registeredOn ?? UNDATED_LAST,
    ({ receiptNo }) => receiptNo ?? 0,
  );
  const baseline = findBaseline(entries);

  const ofEntries = entries.map((entry): Right => {
    const { item, kind, holder, registeredOn: date, amount } = entry;
    const deposit = securesDeposit(entry) ? amount : 0;
    return { item, kind, holder, date, amount, ...verdict(judgeEntry(entry, baseline), deposit) };
  });
  const surviving = entries.filter((_, at) => !ofEntries[at]!.extinguished);

  const ofTenants = sale.tenants.map((tenant): Right => {
    const { holder, settledOn: date, amount } = tenant;
    const unpaid = unpaidDeposit(tenant, { ...sale, entries });
    const deposit = surviving.some((entry) => isLeaseOf(entry, tenant)) ? 0 : unpaid;
    const judged = verdict(judgeTenant(tenant, baseline, unpaid), deposit);
    return { item: '임차인', kind: 'tenant', holder, date, amount, ...judged };
  });

  return sort([...ofEntries, ...ofTenants], ({ date }) => date ?? UNDATED_LAST);
}

export const totalAssumedDeposit = (rights: Right[]): number =>
  sum(rights, ({ assumedDeposit }) => assumedDeposit);
