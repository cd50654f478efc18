import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { apiClient } from './apiClient';

const ROOT = path.resolve(import.meta.dirname, '../../..');

/** Starts one of the backend's commands in a process of its own. */
export function spawnCommand(args: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/delivery/cli/main.ts', ...args], {
    cwd: ROOT,
    // A developer's own key would send a test's server to the real ministry.
    env: { ...process.env, MOLIT_SERVICE_KEY: '', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const finished = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, finished, output: () => output };
}

export const runCommand = (args: string[], environment: NodeJS.ProcessEnv) =>
  spawnCommand(args, environment).finished;

/** A server in a process of its own, with its scheduled jobs. */
export async function spawnServer(environment: NodeJS.ProcessEnv, args = ['api']) {
  const command = spawnCommand(args, environment);
  const url = await new Promise<string>((resolve, reject) => {
    command.child.stdout.on('data', () => {
      const ready = /Ready at (\S+)\s/.exec(command.output());
      if (ready) resolve(ready[1]!);
    });
    void command.finished.then(({ output }) => reject(new Error(output)));
  });
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    command.child.kill(signal);
    return command.finished;
  }
  return { ...apiClient(url), ...command, stop };
}
