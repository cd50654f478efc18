import { expect, expectAccessible, test } from './support/test';

test("School Rankings leads to a district's apartments, whose School tab names that district", async ({
  page,
  demo,
}) => {
  const [district] = (await demo.get('/school-districts', { level: 'high' })).body.items;
  const [dearest] = (await demo.get(`/school-districts/${district.id}/apartments`)).body.items;

  await page.goto('/more');
  await page.getByRole('button', { name: 'School Rankings' }).click();
  await page.getByRole('radio', { name: 'High school' }).click();
  await expect(page.getByText(`Entry to university (${district.year})`)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: `No. 1 · ${district.name}` }).click();
  const first = page.getByRole('button', { name: /, Sale · / }).first();
  await expect(first).toContainText(dearest.name);
  await expectAccessible(page);

  await first.click();
  await page.getByRole('tab', { name: 'School' }).click();
  await expect(page.getByRole('heading', { name: district.name, level: 2 })).toBeVisible();
  await expect(page.getByText("this is the nearest school's district")).toBeVisible();
  await expectAccessible(page);
});
