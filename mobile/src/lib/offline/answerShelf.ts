import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android reads no row over 2 MB and stores 6 MB in all; browsers store 5 MB. A small row is also quick to write. */
export const SHELF_LIMITS = { answerBytes: 600_000, totalBytes: 3_500_000, answers: 400 };

const PREFIX = 'answer:';

/** A row's key describes it, so there is no index to fall out of step with the rows. */
interface Label {
  hash: string;
  updatedAt: number;
  personal: boolean;
}
type Row = Label & { key: string; bytes: number };

/** Those most worth keeping first: the watchlist has to open however much was browsed since. */
async function listRows(): Promise<Row[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const rows = keys.map((key): Row => ({ ...JSON.parse(key.slice(PREFIX.length)), key }));
  return rows.sort((a, b) => Number(b.personal) - Number(a.personal) || b.updatedAt - a.updatedAt);
}

async function removeRows(rows: Row[]): Promise<void> {
  if (rows.length > 0) await AsyncStorage.multiRemove(rows.map(({ key }) => key));
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** In order, so that no write outlives a removal. A full or failing disk costs only the offline copy. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  const turn = lastTurn.then(work).catch(() => undefined);
  lastTurn = turn;
  return turn;
}

/** Makes room by dropping the answers that were fetched longest ago. */
export const shelveAnswer = (label: Label, data: unknown) =>
  inTurn(async () => {
    const text = JSON.stringify(data);
    const bytes = new TextEncoder().encode(text).length;
    if (bytes > SHELF_LIMITS.answerBytes) return;
    const held = { bytes, answers: 1 };
    const displaced = (await listRows()).filter((row) => {
      if (row.hash === label.hash) return true;
      held.bytes += row.bytes;
      held.answers += 1;
      return held.bytes > SHELF_LIMITS.totalBytes || held.answers > SHELF_LIMITS.answers;
    });
    await removeRows(displaced);
    await AsyncStorage.setItem(PREFIX + JSON.stringify({ ...label, bytes }), text);
  });

export const findAnswer = (hash: string) =>
  inTurn(async () => {
    const row = (await listRows()).find((candidate) => candidate.hash === hash);
    const text = row && (await AsyncStorage.getItem(row.key));
    return text ? { data: JSON.parse(text) as unknown, updatedAt: row.updatedAt } : undefined;
  });

export const removeAnswers = (matches: (label: Label) => boolean) =>
  inTurn(async () => removeRows((await listRows()).filter(matches)));
