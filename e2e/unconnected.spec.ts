import { expect, test } from './support/test';

test('lottery, auctions and schools say when their source is not connected', async ({ page, startEmpty }) => {
  const { url } = await startEmpty();
  for (const path of ['/lottery', '/auctions', '/schools']) {
    await page.goto(url + path);
    await expect(page.getByText(/is connected yet/)).toBeVisible();
  }
});
