import { Semaphore } from 'async-mutex';

/** While one district is computed, the database reads the next and writes the last. */
const AT_ONCE = 3;

/** Works on a few items at a time. A failure is thrown only once all work has ended, so that none outlives its lock. */
export async function inTurns<Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const turns = new Semaphore(AT_ONCE);
  const results = items.map((item) => turns.runExclusive(() => work(item)));
  await Promise.allSettled(results);
  return Promise.all(results);
}
