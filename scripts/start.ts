import { runCommand } from '../backend/src/delivery/cli/runCommand';
import { serveCommand } from '../backend/src/delivery/cli/serveCommand';
import { buildSite } from './lib/builds';

await runCommand(() => serveCommand({ site: true, demo: true, build: buildSite }));
