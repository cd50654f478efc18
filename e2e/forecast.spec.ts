import { expect, expectAccessible, test } from './support/test';

test('acceptance check 6: the forecast has four horizons, a band and a score from 0 to 100', async ({
  page,
  demo,
}) => {
  const [{ id }] = (await demo.get('/properties?type=apartment&sort=households')).body.items;
  const { horizons, investmentScore } = (await demo.get(`/properties/${id}/forecast`)).body;
  await page.goto(`/property/${id}`);
  await page.getByRole('tab', { name: 'Forecast' }).click();

  await expect(page.getByText('Estimate', { exact: true })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Price forecast' })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Price forecast' }).getByRole('listitem')).toHaveText(
    [1, 2, 3, 4].map((years) => new RegExp(`^In ${years} year.*Range ₩.+ to ₩.+Past error \\d`)),
  );
  for (const { low, price, high } of horizons) expect(low < price && price < high).toBe(true);

  await expect(page.getByText(`${investmentScore} / 100`)).toBeVisible();
  expect(investmentScore).toBeGreaterThanOrEqual(0);
  expect(investmentScore).toBeLessThanOrEqual(100);
  await expectAccessible(page);
});
