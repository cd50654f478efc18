import { cp } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { spawnServer } from '../../backend/test/support/commands';
import { scratchState } from '../../backend/test/support/scratchState';

async function launch(environment, demoState?) {
  const state = await scratchState('');
  if (demoState) await cp(demoState, state.environment.STATE_DIR, { recursive: true });
  const server = await spawnServer({ ...state.environment, ...environment }, [
    'api',
    '--site',
    ...(demoState ? ['--demo'] : []),
  ]);
  return { ...server, dispose: () => server.stop().then(state.remove) };
}

export const test = base.extend({
  /** The whole product on the demo. The tests of a worker share it, and `page.goto('/')` opens it. */
  demo: [
    async ({ playwright: _playwright }, provide) => {
      const server = await launch({}, process.env.DEMO_STATE);
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ demo }, provide) => provide(demo.url),

  /** Starts the product with these settings on an empty real database, for one test. */
  startEmpty: async ({ playwright: _playwright }, provide) => {
    const servers = [];
    await provide(async (environment = {}) => {
      servers.push(await launch(environment));
      return servers.at(-1);
    });
    await Promise.all(servers.map((server) => server.dispose()));
  },

  /** A demo of this test's own, for a test that imports and so ends the demo. */
  ownDemo: async ({ playwright: _playwright }, provide) => {
    const server = await launch({}, process.env.DEMO_STATE);
    await provide(server);
    await server.dispose();
  },

  /** Any error that the app logs or throws fails the test. The browser's own line about a failed request does not. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Runs in the page. */
async function seriousFindings() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], elementRef: true });
  // Of a row that the window's edge cuts, axe reads only some of the words, and then misses them in its name.
  const isMisread = (id, element) => {
    const { top, right, bottom, left } = element.getBoundingClientRect();
    const isCut = top < 0 || left < 0 || bottom > innerHeight || right > innerWidth;
    return id === 'label-content-name-mismatch' && isCut;
  };
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(({ element }) => !isMisread(id, element))
        .map(({ html }) => `${id}: ${html.slice(0, 300)}`),
    );
}

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  // Polled, since contrast is off while something is still fading in.
  await expect.poll(() => page.evaluate(seriousFindings)).toEqual([]);
}
