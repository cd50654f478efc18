import { newReport } from '@apt/contract/api/reports';
import { dealKind } from '@apt/contract/vocabulary';
import { z } from 'zod';

const { problem, dealDate, areaM2, claimedPrice, note } = newReport.shape;

/** A phone's number pad has no dash, so `20261203` and `2026. 12. 3.` are dates too. */
function readDate(typed: string): string | undefined {
  const text = typed.replace(/\s/g, '');
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? /^(\d{4})\D(\d\d?)\D(\d\d?)\D?$/.exec(text);
  if (!parts) return text || undefined;
  return parts
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-');
}

/** A comma only groups thousands: `84,97` is refused, not read as 8497. */
function readNumber(typed: string): number | undefined {
  const text = typed.trim().replace(/,(?=\d{3}(\D|$))/g, '');
  if (text === '') return undefined;
  return /^\d+(\.\d+)?$/.test(text) ? Number(text) : NaN;
}

export const reportForm = z.object({
  problem: problem.unwrap(),
  kind: dealKind,
  dealDate: z.preprocess(readDate, dealDate),
  areaM2: z.preprocess(readNumber, areaM2),
  claimedPrice: z.preprocess(readNumber, claimedPrice),
  note: note.unwrap(),
});
