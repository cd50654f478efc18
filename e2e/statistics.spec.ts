import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support/test';

test('every metric is drawn for three regions at once', async ({ page }) => {
  await page.goto('/statistics?region=11680&compare=11710,11');
  const metrics = page.getByRole('radiogroup', { name: 'Metric' }).getByRole('radio');
  await expect(metrics).toHaveCount(7);
  for (const metric of await metrics.all()) {
    await metric.click();
    await expect(page.getByRole('slider')).toHaveAccessibleName(
      new RegExp(`^Gangnam-gu ${await metric.innerText()} chart.*Gangnam-gu: .*Songpa-gu: .*Seoul: `),
    );
  }
  await expect(page.getByRole('button', { name: 'Compare', exact: true })).toHaveCount(0);
  await expectAccessible(page);
});

test('the table of districts sorts, saves as CSV and opens a district', async ({ page }) => {
  await page.goto('/statistics?region=11');
  const regions = page.getByRole('table', { name: 'By area' }).getByRole('link');
  await page.getByRole('button', { name: 'Sort by Region' }).click();
  const names = (await regions.allInnerTexts()).map((text) => /[\w-]+/.exec(text)[0]);
  expect(names).toContain('Songpa-gu');
  expect(names).toEqual(names.toSorted());

  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save as CSV' }).click();
  const rows = (await readFile(await (await saving).path(), 'utf8')).trim().split('\r\n');
  expect(rows.map((row) => row.split('"')[1])).toEqual(['Region', ...names]);

  await regions.filter({ hasText: 'Songpa-gu' }).click();
  await expect(page.getByRole('slider', { name: 'Songpa-gu Price change chart' })).toBeVisible();
});
