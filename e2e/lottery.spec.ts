import { expect, expectAccessible, test } from './support/test';

const offeringRows = (page) => page.getByRole('button', { name: / · (Open|Upcoming|Closed)/ });

test('acceptance check 5: the below-market filter leaves only offerings with a gap, each showing it', async ({
  page,
  demo,
}) => {
  const { items } = (await demo.get('/lottery', { limit: '500' })).body;
  const below = items.filter(
    ({ supplyPrice, marketEstimate }) => supplyPrice && marketEstimate > supplyPrice,
  );

  await page.goto('/more');
  await page.getByRole('tab', { name: 'Lottery' }).click();
  await expect(page.getByText(/% above market/).first()).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Below market' }).click();
  await expect(page.getByText(`${below.length} offerings`)).toBeVisible();
  await page.setViewportSize({ width: 390, height: 200 * below.length + 400 });
  await expect(offeringRows(page)).toHaveCount(below.length);
  for (const { name, supplyPrice, marketEstimate } of below) {
    const gap = (((marketEstimate - supplyPrice) * 100) / marketEstimate)
      .toFixed(1)
      .replace(/^0\.0$/, '<0.1');
    await expect(
      offeringRows(page).filter({ hasText: name }).getByText(`${gap}% below market`),
    ).toBeVisible();
  }
});

test('a quarter lists its offerings, and one opens on its prices and evidence', async ({ page, demo }) => {
  const { id, name, quarter } = (await demo.get('/lottery', { belowMarket: 'true' })).body.items.at(-1);
  const { evidence } = (await demo.get(`/lottery/${id}`)).body;
  const { total } = (await demo.get('/lottery', { quarter })).body;

  await page.setViewportSize({ width: 390, height: 2000 });
  await page.goto('/lottery');
  await page.getByRole('radio', { name: quarter.replace('-', ' ') }).click();
  await expect(offeringRows(page)).toHaveCount(total);
  await offeringRows(page).filter({ hasText: name }).click();
  for (const label of ['Supply price', 'Market estimate'])
    await expect(page.getByText(label, { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: evidence.complexes[0].name }).first().click();
  await expect(page).toHaveURL(new RegExp(`/property/${evidence.complexes[0].id}`));
});
