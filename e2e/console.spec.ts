import { readFile } from 'node:fs/promises';
import { daysAgo, listingFeed } from '../backend/test/accounts/homes';
import { salesCsv } from '../backend/test/support/dealFiles';
import { button, chooseInConsole, largestComplex, openConsole, signedInUser } from './support/accounts';
import { expect, expectAccessible, test } from './support/test';

const MARKUP = '<img src=x><b>굵게</b> & "따옴표"';

const goTo = (page, name) => page.getByRole('navigation').getByRole('link', { name }).click();
const rowWith = (page, text) => page.getByRole('row').filter({ hasText: text });

async function upload(page, files) {
  await goTo(page, 'Imports');
  await page.getByLabel('Files').setInputFiles(
    Object.entries(files).map(([name, text]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    })),
  );
  await button(page, 'Upload').click();
}

test('the console opens only with the operator token', async ({ page, demo }) => {
  await openConsole(page, demo);
  await button(page, 'Sign out').click();
  await page.reload();
  await page.getByLabel('Operator token').fill('admin');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That is not the operator token.')).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await expectAccessible(page);
});

test('reports and messages reach the data team as text, and the user sees the status', async ({
  page,
  demo,
}) => {
  const user = await signedInUser(page, demo);
  await user.post('/reports', {
    propertyId: (await largestComplex(demo)).id,
    claimedPrice: 5000,
    note: MARKUP,
  });
  await button(page, 'Customer center').click();
  await page.getByLabel('Your message').fill(MARKUP);
  await expectAccessible(page);
  await button(page, 'Send message').click();
  await expect(page.getByText('Your message was sent')).toBeVisible();

  await openConsole(page, demo);
  await button(rowWith(page, MARKUP), 'Start review').click();
  await button(rowWith(page, MARKUP), 'Mark fixed').click();
  await expect(rowWith(page, MARKUP).getByText('fixed', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await goTo(page, 'Messages');
  await expect(rowWith(page, user.credentials.email)).toContainText(MARKUP);

  await page.goto('/reports');
  await expect(page.getByText('Fixed')).toBeVisible();
});

test('the data team uploads, corrects, fills in, merges and undoes, and each change is logged', async ({
  page,
  startEmpty,
}) => {
  const server = await startEmpty();
  const names = async () => (await server.get('/properties')).body.items.map(({ name }) => name).sort();
  page.on('dialog', (question) => question.accept());
  await openConsole(page, server);

  await upload(page, {
    'deals.csv': salesCsv([{}, { name: '새솔타운', lot: '3-12', floor: 2 }, { price: 'dear' }]),
    'mistake.csv': salesCsv([{ name: '잘못빌', lot: '77' }]),
    'fruit.csv': 'fruit,colour\napple,red\n',
  });
  await expect(page.getByRole('alert')).toContainText(/fruit.csv: .*no header/);
  await expect(rowWith(page, 'deals.csv')).toContainText('2 added, 1 rejected');
  await button(rowWith(page, 'mistake.csv'), 'Undo').click();
  await expect(rowWith(page, 'mistake.csv')).toContainText('undone');
  await expectAccessible(page);
  expect(await names()).toEqual(['가람마을', '새솔타운']);

  await goTo(page, 'Merge');
  await chooseInConsole(page, 'Property to keep', '새솔타운');
  await chooseInConsole(page, 'Duplicate', '가람마을');
  await button(page, 'Merge').click();
  await expect(page.getByText('가람마을 was merged into 새솔타운.')).toBeVisible();
  await expectAccessible(page);

  await goTo(page, 'Deals');
  await chooseInConsole(page, 'Property', '새솔타운');
  await expect(button(page, 'Correct')).toHaveCount(2);
  await button(page, 'Correct').first().click();
  await page.getByLabel('Price').fill('101500');
  await button(page, 'Save correction').click();
  await expect(rowWith(page, '101,500')).toBeVisible();
  await expectAccessible(page);

  await goTo(page, 'Missing details');
  await expect(rowWith(page, '새솔타운')).toBeVisible();
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download CSV').click()]);
  await upload(page, {
    'filled.csv': (await readFile(await download.path(), 'utf8')).replace(',,,', ',320,37.5,127.06'),
  });
  await expect(rowWith(page, 'filled.csv')).toContainText('1 updated');
  await goTo(page, 'Missing details');
  await expect(page.getByText('Nothing is missing.')).toBeVisible();

  await goTo(page, 'Audit log');
  for (const change of ['deals.csv', '/undo', '/merge', 'PATCH /admin/deals', 'filled.csv'])
    await expect(rowWith(page, change)).toContainText('done');
  await expect(rowWith(page, 'fruit.csv')).toContainText('refused');
  await expectAccessible(page);
});

test('the data team sees a failing sync and news feed, and releases a held partner feed', async ({
  page,
  demo,
  startEmpty,
}) => {
  const server = await startEmpty({
    NEWS_FEEDS: `${demo.url}/api/v1/no-such-feed`,
    MOLIT_SERVICE_KEY: 'invented-key',
    MOLIT_BASE_URL: `${demo.url}/api/v1`,
  });
  const home = { name: '가람마을', lot: '901' };
  await server.upload(salesCsv([home]));
  await server.upload(listingFeed(home, daysAgo(1), 12));
  await server.upload(listingFeed(home, daysAgo(0), 2));
  await server.asOperator().post('/admin/sync', { types: ['land'] });

  page.on('dialog', (question) => question.accept());
  await openConsole(page, server, '#health');
  await expect(rowWith(page, 'no-such-feed')).toContainText(/failing.*404/);
  await expect(rowWith(page, 'land sales')).toContainText(/failing.*base URL is wrong/);
  await expectAccessible(page);
  await button(rowWith(page, 'held'), 'Release').click();
  await expect(rowWith(page, 'current')).toContainText(daysAgo(0));
});
