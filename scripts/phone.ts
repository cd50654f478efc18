import { runCommand } from '../backend/src/delivery/cli/runCommand';
import { serveCommand } from '../backend/src/delivery/cli/serveCommand';
import { buildTiles } from './lib/builds';
import { run } from './lib/run';

// A phone cannot reach the loopback address.
process.env.HOST ||= '0.0.0.0';

const runExpo = (url: string) =>
  run('expo start --lan', {
    workspace: 'mobile',
    stdio: 'inherit',
    reject: false,
    env: { API_PORT: new URL(url).port },
  });

await runCommand(() => serveCommand({ demo: true, build: buildTiles, until: runExpo }));
