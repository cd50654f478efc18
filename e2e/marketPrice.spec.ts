import { expect, expectAccessible, test } from './support/test';

test('a tap on the market price shows its range, its past error and the deals behind it', async ({
  page,
  demo,
}) => {
  const [{ id }] = (await demo.get('/properties?type=apartment&sort=households')).body.items;
  const { deals } = (await demo.get(`/properties/${id}/market-price`)).body.estimate;
  await page.goto(`/property/${id}`);
  await page.getByRole('button', { name: 'Market price' }).first().click();

  await expect(page.getByText(/^Likely range ₩.+ to ₩/)).toBeVisible();
  await expect(page.getByText(/half were within \d+%|too few sales/)).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Brought forward' })).toHaveCount(deals.length);
  expect(deals.length).toBeGreaterThan(0);
  await expectAccessible(page);
});
