/** By month number. The latest month is 100. */
export type IndexByMonth = Map<number, number>;

export function toIndex(logLevels: Map<number, number>): IndexByMonth {
  const latest = logLevels.get(Math.max(...logLevels.keys())) ?? 0;
  return new Map(
    [...logLevels].map(([month, level]) => [month, Math.round(Math.exp(level - latest) * 1e5) / 1e3]),
  );
}
