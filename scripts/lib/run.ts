import path from 'node:path';
import { execa, type Options } from 'execa';
import { PROJECT_ROOT } from '../../backend/src/infrastructure/settings';

const EXPO_STAYS_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of the project's own tools, in the root or in a workspace. */
export function run(
  command: string,
  { workspace = '', env, ...options }: Options & { workspace?: string } = {},
) {
  const [tool = '', ...args] = command.split(' ');
  return execa(tool, args, {
    cwd: path.join(PROJECT_ROOT, workspace),
    preferLocal: true,
    env: { ...EXPO_STAYS_OFFLINE, ...env },
    ...options,
  });
}
