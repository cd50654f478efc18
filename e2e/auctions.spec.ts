import { formatMoney } from '../contract/src/money';
import { expect, expectAccessible, test } from './support/test';

const RISKS = { low: /Low risk/, med: /Medium risk/, high: /High risk/ };

test('acceptance check 11: an auction shows a bid within its limits, and each right with its risk', async ({
  page,
  demo,
}) => {
  await page.goto('/more');
  await page.getByRole('tab', { name: 'Auctions' }).click();
  for (const auction of (await demo.get('/auctions', { limit: '3' })).body.items) {
    const row = page.getByRole('button', { name: auction.caseNo });
    await expect(row).toContainText(`Appraisal ${formatMoney(auction.appraisal, 'en')}`);
    await expect(row).toContainText(formatMoney(auction.minBid, 'en'));
    await row.click();

    await expect(page.getByTestId('suggested-bid')).toHaveText(formatMoney(auction.suggestedBid, 'en'));
    expect(auction.suggestedBid).toBeGreaterThanOrEqual(auction.minBid);
    expect(auction.suggestedBid).toBeLessThanOrEqual(auction.appraisal * 1.2);
    expect(auction.rights.length).toBeGreaterThan(1);
    await expect(page.getByRole('listitem')).toHaveText(auction.rights.map(({ risk }) => RISKS[risk]));
    await expect(page.getByText('This is not legal advice')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await expectAccessible(page);
});

test('a withdrawn auction hides its bid', async ({ page }) => {
  await page.goto('/auctions');
  await page.getByRole('radio', { name: 'Withdrawn' }).click();
  await page.getByRole('button', { name: 'Withdrawn' }).first().click();
  await expect(page.getByText('This case was withdrawn')).toBeVisible();
  await expect(page.getByText('Suggested bid')).toHaveCount(0);
});
