import { groups, sort } from 'd3-array';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Outlook } from '../../domain/forecast/outlook';
import { copyInto, copyLine } from '../../infrastructure/database/copy';
import type { Db } from '../../infrastructure/database/database';
import { inBatches } from '../bulk';
import { lastTraining, outlooks } from '../schema/forecast';

export type Training = Omit<typeof lastTraining.$inferSelect, 'isOnlyRow'>;

const PROPERTIES_PER_TRANSACTION = 500;

const logs = (values: number[]): string => `{${values.map((value) => Math.round(value * 1e4) / 1e4).join()}}`;

const toLine = ({ propertyId, size, changes, halfWidths, partScores }: Outlook): string =>
  copyLine([propertyId, size, logs(changes), logs(halfWidths), `{${partScores.map(String).join()}}`]);

/** Swaps them by ranges of ids, so that no transaction is long and no property is ever without its outlook. */
export async function replaceOutlooks(db: Db, rows: Outlook[]): Promise<void> {
  const byProperty = sort(
    groups(rows, ({ propertyId }) => propertyId),
    ([id]) => id,
  );
  let doneId = 0;
  for (const batch of inBatches(byProperty, PROPERTIES_PER_TRANSACTION)) {
    const [lastId] = batch.at(-1)!;
    const lines = batch.flatMap(([, ofProperty]) => ofProperty.map(toLine)).join('');
    await db.transaction(async (tx) => {
      await tx.delete(outlooks).where(and(gt(outlooks.propertyId, doneId), lte(outlooks.propertyId, lastId)));
      await copyInto(tx, 'outlooks (property_id, size, changes, half_widths, part_scores)', lines);
    });
    doneId = lastId;
  }
  await db.delete(outlooks).where(gt(outlooks.propertyId, doneId));
}

export async function readOutlook(db: Db, propertyId: number, size: number): Promise<Outlook | undefined> {
  const [row] = await db
    .select()
    .from(outlooks)
    .where(and(eq(outlooks.propertyId, propertyId), eq(outlooks.size, size)));
  return row;
}

export async function readLastTraining(db: Db): Promise<Training | undefined> {
  const [row] = await db.select().from(lastTraining);
  return row;
}

export async function saveLastTraining(db: Db, training: Training): Promise<void> {
  await db
    .insert(lastTraining)
    .values(training)
    .onConflictDoUpdate({ target: lastTraining.isOnlyRow, set: training });
}
