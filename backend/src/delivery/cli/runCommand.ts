import { Refusal } from '../../domain/refusal';

/** A refusal is one clear line. Any failure ends the process, whose worker threads would keep it alive. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // A failed query's own message lists its parameters, so its cause is shown.
    console.error(error instanceof Refusal ? error.message : ((error as Error).cause ?? error));
    process.exit(1);
  }
}
