import { expect, expectAccessible, test } from './support/test';

test('a commercial building shows its building and land registers', async ({ page, demo }) => {
  const { id } = (await demo.get('/properties', { type: 'commercial' })).body.items.find(
    ({ masked }) => !masked,
  );
  await page.goto(`/property/${id}`);
  await page.getByRole('tab', { name: 'Registers' }).click();
  for (const text of ['Building register', 'Floor area ratio', 'Land register', 'Land category'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  await expectAccessible(page);
});
