import type { Capability } from '../capability';
import { syncWhatIsDue } from './sync';

export const syncCapability: Capability = {
  // The later runs of a day only make up for what the first could not read.
  jobs: [{ name: 'sync', schedule: '0 7,13,19 * * *', atStart: true, run: syncWhatIsDue }],
};
