import buildDemo from '../e2e/support/globalSetup';
import { buildSite, buildTiles } from './lib/builds';
import { installChromium } from './lib/chromium';
import { checkPhoneBundles } from './lib/phoneBundles';
import { run } from './lib/run';

const show: typeof run = (command, options) => run(command, { stdio: 'inherit', ...options });

let removeDemo: (() => Promise<void>) | undefined;

const CHECKS: Record<string, () => Promise<unknown>> = {
  async lint() {
    await show('eslint . --max-warnings 0');
    await show('prettier --check . --log-level warn');
    await show('depcruise contract/src backend/src mobile/src console/src');
    await show('knip');
  },
  async types() {
    await show('tsc');
    // This writes the types of the app's routes.
    await run('expo customize tsconfig.json', { workspace: 'mobile' });
    await show('tsc', { workspace: 'mobile' });
  },
  backend: () => show('vitest run', { env: { TEST_DATABASE_URL: '' } }),
  async postgres() {
    if (process.env.TEST_DATABASE_URL) await show('vitest run backend');
    else console.log('Skipped: TEST_DATABASE_URL is not set.');
  },
  async components() {
    // The browser tests use this demo too.
    removeDemo ??= await buildDemo();
    await show('jest', { workspace: 'mobile' });
  },
  async browser() {
    await installChromium();
    await buildSite();
    await show('playwright test');
  },
  async phones() {
    await buildTiles();
    await checkPhoneBundles();
  },
};

const asked = process.argv.slice(2);
try {
  for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
    const check = CHECKS[name];
    if (!check) throw new Error(`The checks are: ${Object.keys(CHECKS).join(', ')}`);
    console.log(`\n== ${name}`);
    await check();
  }
  console.log('\nAll checks passed.');
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await removeDemo?.();
}
