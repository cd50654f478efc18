import { z } from 'zod';
import {
  choiceCell,
  codeCell,
  dateCell,
  flagCell,
  integerCell,
  nameCell,
  optional,
  propertyTypeCell,
  rangeCell,
  textCell,
} from '../cells';
import { refusedFile } from '../refusal';
import { bidCapOf } from './bid';
import { entryKindOf, type RegistryEntry, type Tenant } from './claims';

const unspacedCell = codeCell.transform((text) => text.replace(/\s/g, ''));

const caseKey = z.object({ court: unspacedCell, caseNo: unspacedCell, itemNo: integerCell(1).default(1) });
export type CaseKey = z.output<typeof caseKey>;

export const keyOfCase = ({ court, caseNo, itemNo }: CaseKey): string => `${court} ${caseNo} ${itemNo}`;

export const caseRow = caseKey.extend({
  type: propertyTypeCell.default('apartment'),
  region: textCell,
  lot: optional(textCell),
  name: optional(nameCell),
  areaM2: optional(rangeCell(1, 1e8)),
  floor: optional(integerCell(-20, 200)),
  appraisal: integerCell(1),
  minBid: integerCell(1),
  saleDate: dateCell,
  round: integerCell(1, 100),
  status: choiceCell({
    scheduled: ['진행', '신건', '예정'],
    failed: ['유찰'],
    sold: ['매각', '낙찰'],
    withdrawn: ['취하', '취소', '기각'],
  }),
  winningBid: optional(integerCell(1)),
});

export function refuseImpossibleBids({
  appraisal,
  minBid,
  status,
  winningBid,
}: z.output<typeof caseRow>): void {
  if (minBid > bidCapOf(appraisal)) throw refusedFile('minBid: is over 1.2 times the appraisal');
  if (winningBid === null) return;
  if (status !== 'sold') throw refusedFile('winningBid: is given for a case that is not sold');
  if (winningBid < minBid) throw refusedFile('winningBid: is under minBid');
}

/** Sorts as text: a later sale date overtakes an earlier one, and a result overtakes its schedule. */
export const progressOfCase = ({ saleDate, status }: { saleDate: string; status: string }): string =>
  `${saleDate} ${status === 'scheduled' ? 0 : 1}`;

const claimCells = { claimedPayment: optional(flagCell), survives: optional(flagCell) };

export const entryRow = caseKey.extend({
  item: nameCell,
  holder: optional(nameCell),
  registeredOn: optional(dateCell),
  receiptNo: optional(integerCell()),
  amount: optional(integerCell()),
  wholeProperty: optional(flagCell),
  ...claimCells,
});

export const toEntry = (row: Omit<z.output<typeof entryRow>, keyof CaseKey>): RegistryEntry => ({
  ...row,
  kind: entryKindOf(row.item),
});

export const tenantRow = caseKey.extend({
  tenant: nameCell,
  movedInOn: optional(dateCell),
  occupiedOn: optional(dateCell),
  stampedOn: optional(dateCell),
  deposit: optional(integerCell()),
  ...claimCells,
});

export function toTenant(row: Omit<z.output<typeof tenantRow>, keyof CaseKey>): Tenant {
  const { tenant: holder, deposit: amount, movedInOn, occupiedOn, ...claim } = row;
  const settledOn = movedInOn && occupiedOn && occupiedOn > movedInOn ? occupiedOn : movedInOn;
  return { holder, amount, settledOn, ...claim };
}
