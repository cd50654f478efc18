import { expect, expectAccessible, test } from './support/test';

test('a zone in the News tab opens on the map, with its criteria', async ({ page, demo }) => {
  const [zone] = (await demo.get('/development', { kind: 'redevelopment' })).body.items;

  await page.goto('/news');
  await page.getByText('Development', { exact: true }).first().click();
  await page.getByRole('radio', { name: 'Redevelopment' }).click();
  const row = page.getByRole('button', { name: zone.name });
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();

  await expect(page.getByRole('heading', { name: zone.name })).toBeVisible();
  expect(new URL(page.url()).pathname).toBe('/');
  await expect(page.getByText('Needs at least 10,000 m²')).toBeVisible();
  await expect(page.getByText(/^(Met|Not met|Not known)$/)).toHaveText(
    zone.criteria.map(({ met }) => (met === null ? 'Not known' : met ? 'Met' : 'Not met')),
  );
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Show the zone on the map' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});
