import { runCommand } from '../../backend/test/support/commands';
import { scratchState } from '../../backend/test/support/scratchState';

/** Builds the demo once, for each worker to copy. `DEMO_STATE` names one that is already built. */
export default async function buildDemo() {
  if (process.env.DEMO_STATE) return;
  const state = await scratchState('');
  const { code, output } = await runCommand(['demo'], state.environment);
  if (code !== 0) throw new Error(output);
  process.env.DEMO_STATE = state.environment.STATE_DIR;
  return state.remove;
}
