import { salesCsv } from '../backend/test/support/dealFiles';
import { expect, expectAccessible, test } from './support/test';

test('acceptance check 10: where it cannot dial, the agent’s number is shown to copy', async ({
  page,
  context,
  demo,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const [{ id }] = (await demo.get('/properties', { type: 'apartment', sort: 'households' })).body.items;
  const [cheapest] = (await demo.get(`/properties/${id}/listings`, { size: '84' })).body.items;
  const { phone } = cheapest.adverts[0];

  await page.goto(`/property/${id}?size=84&tab=listings`);
  await expect(page.getByRole('heading', { name: 'Listings over time' })).toBeVisible();
  await expect(page.getByText('Lowest', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Call agent' }).click();
  await expect(page.getByRole('dialog').getByText(phone)).toBeVisible();
  await page.getByRole('button', { name: 'Copy number' }).click();
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(phone);
  await expectAccessible(page);
});

test('with no partner, the tab says so and shows deal volume', async ({ page, startEmpty }) => {
  const server = await startEmpty();
  await server.upload(salesCsv([{}, { date: '2025-05-02' }], { from: '2025-01-01', to: '2025-12-31' }));
  const [{ id }] = (await server.get('/properties')).body.items;
  await page.goto(`${server.url}/property/${id}?tab=listings`);
  await expect(page.getByText('No listing partner is connected')).toBeVisible();
  await expect(page.getByLabel(/^Deal volume/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call agent' })).toHaveCount(0);
});
