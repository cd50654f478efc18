import { groupDigits } from '@apt/contract/money';
import { Refusal, refusedFile } from '../../domain/refusal';
import { FILE_LIMITS } from '../../infrastructure/files/limits';
import type { ImportTally } from '../../repository/schema/imports';

const REASONS_KEPT = 100;
const REASON_LENGTH = 300;

/** What became of a file's rows. */
export class RowCounter {
  readonly tally: ImportTally = {
    added: 0,
    updated: 0,
    unchanged: 0,
    withdrawn: 0,
    rejected: 0,
    reasons: [],
    notes: [],
  };

  reject(line: number, message: string): void {
    if (++this.tally.rejected > FILE_LIMITS.badRows)
      throw this.refusal(`Over ${groupDigits(FILE_LIMITS.badRows)} rows could not be read`);
    if (this.tally.reasons.length >= REASONS_KEPT) return;
    // The message quotes the file, and PostgreSQL's JSON holds neither NUL nor half a surrogate pair.
    this.tally.reasons.push({
      line,
      message: message.slice(0, REASON_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ' '),
    });
  }

  /** Gives the row's record, or none if reading it throws a `Refusal`, which rejects the row. */
  attempt<Item>(line: number, read: () => Item): Item[] {
    try {
      return [read()];
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.reject(line, error.message);
      return [];
    }
  }

  /** A file whose every row is bad is the wrong file. */
  refuseIfNoneOf(accepted: number): void {
    if (accepted === 0 && this.tally.rejected > 0) throw this.refusal('No row could be read');
  }

  private refusal(cause: string): Refusal {
    const { line, message } = this.tally.reasons[0]!;
    return refusedFile(`${cause}. Line ${line}: ${message}`);
  }
}
