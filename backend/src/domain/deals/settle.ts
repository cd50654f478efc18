import { group, groups, max, sort } from 'd3-array';
import { detailsOf, groupOf, type ReportedDeal } from './deal';
import { Pairing } from './pairing';
import type { SheetDeal } from './sheet';

/** The deals that one import reports for a page. */
export interface Account {
  asOf: string;
  deals: SheetDeal[];
}

const ofState = (deals: ReportedDeal[], cancelled: boolean): ReportedDeal[] =>
  sort(
    deals.filter((deal) => deal.cancelled === cancelled),
    detailsOf,
  );

/** `count` deals, told as the first account that has so many tells them. A mark that it lacks is taken from the next. */
function told(accounts: ReportedDeal[][], count: number): ReportedDeal[] {
  return Array.from({ length: count }, (_, at) => {
    const tellings = accounts.flatMap((deals) => deals[at] ?? []);
    const known = (mark: 'direct' | 'renewal') =>
      tellings.find((deal) => deal[mark] !== null)?.[mark] ?? null;
    return { ...tellings[0]!, direct: known('direct'), renewal: known('renewal') };
  });
}

/** Adds accounts of one date to what older ones said of a group. They add and cancel, and take nothing away. */
function update(earlier: ReportedDeal[], newer: ReportedDeal[][]): ReportedDeal[] {
  const accounts = [...sort(newer, (deals) => deals.map(detailsOf).sort().join()), earlier];
  const most = (lists: ReportedDeal[][]) => max(lists, ({ length }) => length)!;
  const cancelledIn = (lists: ReportedDeal[][]) => lists.map((deals) => ofState(deals, true));
  const liveCount = (lists: ReportedDeal[][]) => most(lists) - most(cancelledIn(lists));
  const live = accounts.map((deals) => ofState(deals, false));
  return [
    // A deal that is reported live after its twin was cancelled has been filed again.
    ...told(live, Math.max(liveCount(accounts), liveCount(newer))),
    ...told(cancelledIn(accounts), most(cancelledIn(accounts))),
  ];
}

function thirdOfMonth(deal: SheetDeal): string {
  const third = Math.min(2, Math.floor((Number(deal.dealDate.slice(8)) - 1) / 10));
  return groupOf({ ...deal, dealDate: String(third) });
}

/** A deal dated `11~20` takes its day from another account that knows it. */
function withKnownDays(account: Account, others: Account[]): Account {
  const vague = account.deals.filter(({ dayRange }) => dayRange);
  if (vague.length === 0) return account;
  const exactOnly = ({ asOf, deals }: Account) => ({
    asOf,
    deals: deals.filter(({ dayRange }) => !dayRange),
  });
  const exact = sort(settle(others.map(exactOnly)) as SheetDeal[], ({ dealDate }) => dealDate);
  const { pairs, left } = new Pairing(vague, exact).by(thirdOfMonth);
  const dated = pairs.map(([deal, { dealDate }]) => ({ ...deal, dealDate }));
  return { ...account, deals: [...exactOnly(account).deals, ...left, ...dated] };
}

/** The deals of a page, from the accounts that count, oldest first. */
export function settle(accounts: Account[]): ReportedDeal[] {
  if (accounts.length < 2) return accounts[0]?.deals ?? [];
  const tellings = accounts
    .map((account, at) => withKnownDays(account, accounts.toSpliced(at, 1)))
    .flatMap(({ asOf, deals }) => groups(deals, groupOf).map(([key, twins]) => ({ key, asOf, twins })));
  const byGroupAndDate = group(
    tellings,
    ({ key }) => key,
    ({ asOf }) => asOf,
  );
  return [...byGroupAndDate.values()].flatMap((byDate) =>
    [...byDate.values()].reduce<ReportedDeal[]>(
      (earlier, newer) =>
        update(
          earlier,
          newer.map(({ twins }) => twins),
        ),
      [],
    ),
  );
}
