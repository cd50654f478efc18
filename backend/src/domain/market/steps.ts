/** Long work that yields wherever it can be paused. */
export type Steps<Result> = Generator<void, Result>;

export function* mapInSteps<Item, Result>(
  items: Item[],
  work: (item: Item, at: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    yield;
    results.push(work(item, results.length));
  }
  return results;
}
