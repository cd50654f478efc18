import { button } from './support/accounts';
import { expect, expectAccessible, test } from './support/test';

test('the language and theme are kept, and permissions and credits are shown', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await page.goto('/account');
  await expect(page.getByText(/^LocationAllowed/).last()).toBeVisible();
  await expect(page.getByText(/^NotificationsNot allowed/).last()).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();

  await page.reload();
  await expect(page.getByRole('radio', { name: '어둡게' })).toBeChecked();
  await expectAccessible(page);
  await button(page, '데이터 출처').click();
  await expect(page.getByText(/OpenStreetMap/)).toBeVisible();
  await expectAccessible(page);
});
