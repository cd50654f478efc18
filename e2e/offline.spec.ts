import { DAY_MS } from '@apt/contract/dates';
import { salesCsv } from '../backend/test/support/dealFiles';
import { button, cutOffServer, largestComplex, signedInUser } from './support/accounts';
import { expect, expectAccessible, test } from './support/test';

const BANNER = 'Offline · showing saved data';
const onDevice = (page) => page.evaluate('JSON.stringify(localStorage)');
const expectSaved = (page, text) => expect.poll(() => onDevice(page)).toContain(text);

test('acceptance check 8: a report made offline is queued, and submitted on reconnecting', async ({
  page,
  context,
  demo,
}) => {
  const { id, name } = await largestComplex(demo);
  const user = await signedInUser(page, demo);
  await page.goto(`/property/${id}`);
  await page
    .getByRole('button', { name: /^Report an error in the deal/ })
    .first()
    .click();
  await expect(page.getByLabel(/^Deal date/)).toHaveValue(/^\d{4}-\d\d-\d\d$/);

  await context.setOffline(true);
  await expect(page.getByText(BANNER)).toBeVisible();
  await button(page, 'Send report').click();
  await expect(page.getByText(/Enter a whole number/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel(/^Correct price/).fill('123,000');
  await button(page, 'Send report').click();
  await expect(page.getByText('Queued')).toBeVisible();
  expect((await user.get('/reports')).body.total).toBe(0);

  await context.setOffline(false);
  await expect(page.getByText('Submitted')).toBeVisible();
  await expectAccessible(page);
  expect((await user.get('/reports')).body.items).toMatchObject([
    { propertyName: name, claimedPrice: 123_000, transactionId: expect.any(String), status: 'submitted' },
  ]);
});

test('a report whose reply was lost outlives a restart, and is stored once', async ({ page, demo }) => {
  const user = await signedInUser(page, demo);
  await page.goto(`/report?propertyId=${(await largestComplex(demo)).id}`);
  await page.getByRole('radio', { name: 'Missing deal' }).click();
  await page.getByLabel(/^Correct price/).fill('99000');
  await page.route('**/api/v1/**', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Send report').click();
  await expect(page.getByText('Queued')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Queued')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText('Your report was sent')).toBeVisible({ timeout: 40_000 });
  expect((await user.get('/reports')).body.items).toMatchObject([{ problem: 'missing' }]);
});

test('a viewed property, its chart and the watchlist open after a restart without the server', async ({
  page,
  demo,
}) => {
  const { id, name } = await largestComplex(demo);
  await (await signedInUser(page, demo)).post('/watches', { propertyId: id });
  const openFromWatchlist = async () => {
    await page.goto('/watchlist');
    await page.getByRole('button', { name }).click();
    await expect(page.getByLabel(/^Sale prices/).first()).toBeVisible();
  };
  await openFromWatchlist();
  await expectSaved(page, '/trend');

  await cutOffServer(page);
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await openFromWatchlist();
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(
    page
      .getByText(/^Updated \d/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();

  await page.goto('/search');
  await page.getByRole('textbox').fill(name);
  await expect(page.getByText('Search is offline')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByRole('button', { name }).first()).toBeVisible();
  await expect(page.getByText(BANNER)).toBeHidden();
});

test('a failed sign-in offers a retry above the sheet', async ({ page }) => {
  await page.goto('/account');
  await page.route('**/auth/signin', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await button(page, 'Sign in').click();
  await page.getByLabel('Email').fill('nobody@example.com');
  await page.getByLabel('Password').fill('a long password');
  await page.keyboard.press('Enter');
  await button(page, 'Try again').click();
  await expect(page.getByText('The email or password is wrong')).toBeVisible();
});

test('nothing of the demo is left on the device after the first import', async ({
  page,
  ownDemo: server,
}) => {
  const { id, name } = await largestComplex(server);
  const user = await signedInUser(page, server);
  await page.goto(`${server.url}/property/${id}`);
  await expectSaved(page, name);

  await server.upload(salesCsv([{}]));
  await button(page, 'Watch').click();
  // The map opens as on a first launch, and its own notice must leave this one standing.
  await expect
    .poll(async () => (await page.getByRole('alert').allTextContents()).sort())
    .toEqual([
      expect.stringMatching(/^Location is not allowed/),
      expect.stringMatching(/^Real data has arrived/),
    ]);
  await expect(page.getByText(/^Demo data/)).toBeHidden();
  await expect(page.getByText(name)).toHaveCount(0);
  for (const trace of [name, user.credentials.email]) expect(await onDevice(page)).not.toContain(trace);
});
