import { expect, expectAccessible, test } from './support/test';

const chartOf = (page, a, b) => page.getByRole('slider', { name: `Prices of ${a.name} and ${b.name} chart` });

async function pick(page, { name, address }) {
  await page.getByRole('textbox', { name: 'Name, dong or road' }).fill(name);
  await page.getByRole('button', { name: `${name}, ${address}` }).click();
}

test('acceptance check 4: choosing A again for B shows an error and keeps the pair', async ({
  page,
  demo,
}) => {
  const [a, b] = (await demo.get('/properties?type=apartment')).body.items;
  await page.goto('/compare');
  await page.getByRole('button', { name: 'Choose property A' }).click();
  await pick(page, a);
  await page.getByRole('button', { name: 'Choose property B' }).click();
  await pick(page, b);
  const drawn = await chartOf(page, a, b).getAttribute('aria-label');

  await page.getByRole('button', { name: 'Change property B' }).click();
  await pick(page, a);
  await expect(page.getByRole('alert')).toContainText('cannot be compared with itself');
  await expect(chartOf(page, a, b)).toHaveAttribute('aria-label', drawn);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Change property B' }).click();
  await pick(page, b);
  await expect(chartOf(page, a, b)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a similar complex is one tap from Compare, which has sizes, an index view and the table', async ({
  page,
  demo,
}) => {
  const [{ id }] = (await demo.get('/properties?type=apartment')).body.items;
  const a = (await demo.get(`/properties/${id}`)).body;
  const [b] = (await demo.get(`/properties/${id}/similar`)).body.items;
  await page.goto(`/property/${id}`);
  await page.getByRole('button', { name: `Compare with ${b.name}` }).click();
  const chart = chartOf(page, a, b);
  await expect(chart).toHaveAttribute(
    'aria-label',
    new RegExp(`A ${a.name}: from ₩.*B ${b.name}: from ₩.*Gap \\(A − B\\)`),
  );

  const { size } = a.sizes.find(({ mostTraded }) => !mostTraded);
  await page.getByRole('button', { name: 'Size of A' }).click();
  await page.getByRole('radio', { name: `${size} m²` }).click();
  await expect(page).toHaveURL(new RegExp(`aSize=${size}`));
  const cellsOf = (name) =>
    page
      .getByRole('row')
      .filter({ has: page.getByRole('rowheader', { name, exact: true }) })
      .getByRole('cell');
  await expect(cellsOf('Size')).toContainText([`${size} m²`, `${b.headline.size} m²`]);
  await expect(cellsOf('Built')).toHaveText([a, b].map(({ yearBuilt }) => String(yearBuilt)));

  await page.getByRole('radio', { name: 'From 100' }).click();
  await page.getByRole('radio', { name: '1Y' }).click();
  await expect(chart).toHaveAttribute(
    'aria-label',
    new RegExp(`A ${a.name}: from 100.*B ${b.name}: from 100`),
  );
});
