import { buildSite, buildTiles } from './lib/builds';
import { installChromium } from './lib/chromium';
import { checkPhoneBundles } from './lib/phoneBundles';
import { run } from './lib/run';

const show: typeof run = (command, options) => run(command, { stdio: 'inherit', ...options });

const CHECKS: Record<string, () => Promise<unknown>> = {
  async lint() {
    await show('eslint . --max-warnings 0');
    await show('prettier --check . --log-level warn');
    await show('depcruise contract/src backend/src mobile/src console/src');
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
  components: () => show('jest', { workspace: 'mobile' }),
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
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  console.log(`\n== ${name}`);
  try {
    await (CHECKS[name]?.() ??
      Promise.reject(new Error(`The checks are: ${Object.keys(CHECKS).join(', ')}`)));
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
console.log('\nAll checks passed.');
