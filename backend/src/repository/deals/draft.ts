import { group } from 'd3-array';
import { copyInto } from '../../infrastructure/database/copy';
import type { Database, Db } from '../../infrastructure/database/database';
import { endVersions } from './dealVersions';
import type { DraftRows } from './draftRows';
import { writeUnseen } from './revisions';

/** Readers of the embedded database wait for each step, so its steps are short. */
const CHARACTERS_PER_STEP = { server: 1_000_000, embedded: 150_000 };
const CHARACTERS_PER_ENDED_DEAL = 100;

/** Gathers the rows of a revision into steps of one size, however many books and months they are spread over. */
export class Draft {
  private waiting: DraftRows[] = [];
  private characters = 0;

  constructor(
    private readonly database: Database,
    private readonly revision: number,
  ) {}

  async add(rows: DraftRows): Promise<void> {
    const { db, embedded } = this.database;
    this.waiting.push(rows);
    this.characters += rows.lines.length + (rows.endedIds?.length ?? 0) * CHARACTERS_PER_ENDED_DEAL;
    if (this.characters >= CHARACTERS_PER_STEP[embedded ? 'embedded' : 'server'])
      await writeUnseen(db, this.revision, this.takeStep());
  }

  /** Gives the work of writing the rows that wait. */
  takeStep(): (tx: Db) => Promise<void> {
    const step = this.waiting.splice(0);
    this.characters = 0;
    return async (tx) => {
      const endedIds = step.flatMap((rows) => rows.endedIds ?? []);
      if (endedIds.length > 0) await endVersions(tx, this.revision, endedIds);
      for (const [target, rows] of group(step, (rows) => rows.target))
        await copyInto(tx, target, rows.map(({ lines }) => lines).join(''));
    };
  }
}
