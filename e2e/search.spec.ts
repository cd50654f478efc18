import { expect, expectAccessible, test } from './support/test';

const queryBox = (page) => page.getByRole('textbox', { name: 'Name, dong or road' });

test('a search finds a complex by its dong and name, opens it, and is remembered', async ({ page, demo }) => {
  const [{ id, name, address }] = (await demo.get('/properties?type=apartment')).body.items;
  const query = `${address.split(' ').at(-2)} ${name}아파트`;
  await page.goto('/search');
  await queryBox(page).fill(name[0]);
  await expect(page.getByText('Type at least 2 characters')).toBeVisible();

  await queryBox(page).fill(query);
  const result = page.getByRole('button', { name: `${name}, ${address}` });
  await expect(result).toBeVisible();
  await expectAccessible(page);
  await result.click();
  await expect(page).toHaveURL(new RegExp(`/property/${id}\\?size=\\d+`));

  await page.goto('/search');
  await page.getByRole('button', { name: query }).click();
  await expect(queryBox(page)).toHaveValue(query);
});

test('acceptance check 9: a minimum price above the maximum disables Apply', async ({ page, demo }) => {
  await page.goto('/search');
  await page.getByRole('button', { name: 'Filters' }).click();
  const apply = page.getByRole('button', { name: /^Apply/ });
  await page.getByRole('textbox', { name: 'Price from' }).fill('12.5억');
  await page.getByRole('textbox', { name: 'Price to' }).fill('12억');
  await expect(apply).toBeDisabled();
  await expect(page.getByText('The minimum is above the maximum')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Price to' }).fill('150,000');
  const { total } = (await demo.get('/properties?minPrice=125000&maxPrice=150000')).body;
  await expect(apply).toHaveText(`Apply · ${total} properties`);
  await apply.click();
  await expect(page.getByRole('button', { name: '₩1.25B–₩1.5B' })).toBeVisible();
  await expect(page.getByText(`${total} properties`, { exact: true })).toBeVisible();
});

test('a slider fills its field, and closing the sheet applies nothing', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('button', { name: 'Size', exact: true }).click();
  await page.getByRole('slider', { name: 'Adjust: Size from' }).click();
  await expect(page.getByRole('textbox', { name: 'Size from' })).toHaveValue(/^(66|74)$/);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Size', exact: true })).toBeVisible();
});

test('results sort and page, and say when nothing matches or the phone is offline', async ({
  page,
  demo,
  context,
}) => {
  const { items } = (await demo.get('/properties?sort=highPrice&limit=25')).body;
  const rowOf = ({ name, address }) => page.getByRole('button', { name: `${name}, ${address}` });
  await page.goto('/search');
  await page.getByRole('button', { name: 'Sort: Best match' }).click();
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await rowOf(items[0]).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(rowOf(items[24])).toBeVisible({ timeout: 500 });
  }).toPass();

  await queryBox(page).fill('%%');
  await expect(page.getByText('No properties match; widen filters')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Search is offline')).toBeVisible();
});
