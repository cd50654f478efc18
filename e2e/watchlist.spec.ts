import { koreanDate } from '@apt/contract/dates';
import { newCredentials } from '../backend/test/support/users';
import {
  button,
  chooseInConsole,
  largestComplex,
  openConsole,
  signedInUser,
  signInAtPrompt,
} from './support/accounts';
import { expect, expectAccessible, test } from './support/test';

test.use({ permissions: ['notifications'] });

const today = () => koreanDate(new Date());
const enterSale = (server, propertyId, price) =>
  server
    .asOperator()
    .post('/admin/deals', { propertyId, kind: 'sale', dealDate: today(), areaM2: 84.5, price });

function guardedCallsOf(page) {
  const calls = [];
  page.on(
    'request',
    (request) => /\/v1\/(watches|alerts|reports|device)/.test(request.url()) && calls.push(request.url()),
  );
  return calls;
}

async function createAccountAtPrompt(page, { email, password }) {
  const prompt = page.getByRole('dialog');
  await prompt.getByRole('button', { name: /New here/ }).click();
  await prompt.getByLabel('Email').fill(email);
  await prompt.getByLabel('Password').fill(password);
  await button(prompt, 'Create account').click();
  await expect(prompt).toBeHidden();
}

test('acceptance check 2: a guest taps Watch, signs in, and finds the watch saved and listed', async ({
  page,
  demo,
}) => {
  const { id, name } = await largestComplex(demo);
  const guardedCalls = guardedCallsOf(page);
  await page.goto('/watchlist');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.goto(`/property/${id}`);
  await button(page, 'Watch').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
  expect(guardedCalls).toEqual([]);

  await createAccountAtPrompt(page, newCredentials());
  await expect(page.getByText('Added to your watchlist')).toBeVisible();
  await page.goto('/watchlist');
  const card = page.getByRole('group', { name });
  await expect(card.getByText(/^₩/)).toBeVisible();
  await expect(card.getByRole('switch', { name: 'New deals' })).toBeChecked();
  await expectAccessible(page);

  await button(card, 'Stop watching').click();
  await expect(page.getByText('Tap the heart on a property to keep it here')).toBeVisible();
});

test('acceptance check 7: a deal entered in the console is pushed, and alerts once', async ({
  page,
  context,
  demo,
}) => {
  const { id, name } = await largestComplex(demo);
  const registered = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  const user = await signedInUser(page, demo);
  await registered;
  await user.post('/watches', { propertyId: id });
  await page.goto('/more');

  const office = await context.newPage();
  await openConsole(office, demo, '#deals');
  await expect(office.getByText(/This server is showing the demo/)).toBeVisible();
  await chooseInConsole(office, 'Property', name);
  await office.getByLabel('Contract date').fill(today());
  await office.getByLabel('Area').fill('84.5');
  await office.getByLabel('Floor').fill('9');
  await office.getByLabel('Price').fill('243210');
  await button(office, 'Add deal').click();

  const body = `${name}: new sale at ₩2.4321B (84.5 m², floor 9, signed ${today()})`;
  await expect(page.getByRole('alert').getByText(body)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'More, 1 unread' })).toBeVisible();

  await button(office, 'Add deal').click();
  await expect(office.getByText(/already has this deal/)).toBeVisible();
  await page.getByRole('button', { name: 'Watchlist & Alerts' }).click();
  await expect(page.getByRole('tab', { name: 'Alerts (1)' })).toBeVisible();
  expect((await user.get('/alerts')).body.total).toBe(1);
  await expectAccessible(page);

  await page.getByRole('button', { name: `Unread, ${body}` }).click();
  await expect(page.getByRole('button', { name: /Report an error in the deal .* ₩2.4321B/ })).toBeAttached();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('acceptance check 12: deleting the account empties the watchlist and stops push', async ({
  page,
  demo,
}) => {
  const { id } = await largestComplex(demo);
  const registered = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  const user = await signedInUser(page, demo);
  await registered;
  await user.post('/watches', { propertyId: id });
  await Promise.all([
    enterSale(demo, id, 241_110),
    expect(page.getByText(/new sale at ₩2.4111B/)).toBeVisible(),
  ]);
  await expectAccessible(page);

  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await button(page, 'Delete my account for good').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  const guardedCalls = guardedCallsOf(page);
  await enterSale(demo, id, 242_220);
  // Several times as long as a push takes.
  await page.waitForTimeout(2000);
  await expect(page.getByText(/new sale/)).toHaveCount(0);
  expect([guardedCalls, (await user.get('/watches')).status]).toEqual([[], 401]);

  await page.goto('/watchlist');
  await button(page, 'Sign in').click();
  await createAccountAtPrompt(page, user.credentials);
  await expect(page.getByText('Tap the heart on a property to keep it here')).toBeVisible();
});

test('a revoked session returns to the prompt', async ({ page, demo }) => {
  const signedIn = page.waitForResponse('**/auth/signin').then((reply) => reply.json());
  const user = await signedInUser(page, demo);
  await page.goto('about:blank');
  await demo.as((await signedIn).token).post('/auth/signout');
  await page.goto('/watchlist');
  await expect(page.getByText('Your session has ended. Please sign in again.')).toBeVisible();
  await signInAtPrompt(page, user.credentials);
  await expect(page.getByRole('tab', { name: 'Watchlist' })).toBeVisible();
});
