import { PROPERTY_TYPES } from '@apt/contract/vocabulary';
import { landCsv, salesCsv } from '../backend/test/support/dealFiles';
import { expect, expectAccessible, test } from './support/test';

const chartOf = (page, kind) => page.getByRole('slider', { name: `${kind} prices chart` });

async function oldComplex(demo) {
  const [{ id }] = (await demo.get('/properties?type=apartment&minAge=25')).body.items;
  return (await demo.get(`/properties/${id}`)).body;
}

test('acceptance check 3: the lease toggle switches the chart, which starts no earlier than 2006', async ({
  page,
  demo,
}) => {
  const { id, name } = await oldComplex(demo);
  await page.goto(`/property/${id}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(chartOf(page, 'Sale')).toBeInViewport({ ratio: 0.5 });
  await expect(page.getByRole('heading', { name: 'Similar nearby' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Lease', exact: true }).click();
  const spoken = await chartOf(page, 'Lease').getAttribute('aria-label');
  expect(Number(/\d{4}/.exec(spoken)[0])).toBeGreaterThanOrEqual(2006);
  await expect(chartOf(page, 'Sale')).toBeHidden();
});

test('a link opens the same size, kind and tab, and a garbled one still opens', async ({ page, demo }) => {
  const { id, sizes } = await oldComplex(demo);
  const size = `${sizes.find(({ mostTraded }) => !mostTraded).size} m²`;
  await page.goto(`/property/${id}?size=wide&kind=swap&tab=cellar`);
  await page.getByRole('button', { name: 'Size: ' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: size }).click();
  await page.getByRole('radio', { name: 'Monthly', exact: true }).click();
  await page.getByRole('tab', { name: 'School' }).click();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'School', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Prices' }).click();
  await expect(page.getByRole('button', { name: `Size: ${size}` })).toBeVisible();
  await expect(chartOf(page, 'Monthly')).toBeVisible();

  await page.goto('/property/99999999');
  await expect(page.getByText('This property was not found')).toBeVisible();
});

test('every one of the ten types opens', async ({ page, demo }) => {
  for (const type of PROPERTY_TYPES) {
    const [{ id, name, headline }] = (await demo.get('/properties', { type })).body.items;
    await page.goto(`/property/${id}`);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(
      headline ? chartOf(page, 'Sale') : page.getByText('See its stage and criteria'),
    ).toBeVisible();
  }
});

test('the deal list marks its rows and pages, and a masked group says what it is', async ({
  page,
  startEmpty,
}) => {
  const server = await startEmpty();
  await server.upload(
    salesCsv([
      ...Array.from({ length: 40 }, () => ({ date: '2024-01-10' })),
      { date: '2025-01-10', price: 130_000 },
      { date: '2025-02-10', price: 190_000, cancelled: true },
      { date: '2025-03-10', price: 60_000, direct: true },
    ]),
  );
  await server.upload(landCsv([{ lot: '9**', area: 330, price: 396_000 }]));
  const [complex, land] = (await server.get('/properties')).body.items;

  await page.goto(`${server.url}/property/${complex.id}`);
  const flags = page.getByRole('button', { name: 'Report an error in the deal' });
  const rows = flags.locator('..');
  await expect(rows.nth(0)).toContainText('Direct deal');
  await expect(rows.nth(1).getByText('₩1.9B')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(rows.nth(2)).toContainText(/Floor 7.*Record high/);
  await expect(page.getByRole('button', { name: 'Show on the map' })).toBeHidden();
  for (const count of [30, 43]) {
    await page.getByRole('button', { name: 'Show more' }).click();
    await expect(rows).toHaveCount(count);
  }
  await flags.first().click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();

  await page.goto(`${server.url}/property/${land.id}`);
  await expect(page.getByText('This is not one place')).toBeVisible();
  await expect(page.getByText('₩12M/m²').first()).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Forecast' })).toBeHidden();
});
