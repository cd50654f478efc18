import { slide } from './support/fingers';
import { expect, expectAccessible, test } from './support/test';

async function openChart(page, demo) {
  const [{ id }] = (await demo.get('/properties', { type: 'apartment', sort: 'households' })).body.items;
  await page.goto(`/property/${id}?size=84`);
  const chart = page.getByRole('slider', { name: 'Sale prices chart' });
  const box = await chart.boundingBox();
  const at = (share, down = 100) => ({ x: box.x + box.width * share, y: box.y + down });
  return { id, chart, at, top: box.y, readout: page.getByTestId('chart-readout') };
}

test('a scrub reads out above the finger, and lifting it lists the deals of its bucket', async ({
  page,
  demo,
}) => {
  const { id, at, top, readout } = await openChart(page, demo);
  await expect(readout).toContainText(/% +trend, /);

  await slide(page, [[at(0.1), at(0.6)]], {
    async beforeLifting() {
      await expect(readout).toContainText(/^Q\d 20(1[5-9]|[2-9]\d)/);
      const { y, height } = await readout.boundingBox();
      expect(y + height).toBeLessThanOrEqual(top);
    },
  });
  const listed = page.getByRole('region', { name: /^Sale deals, Q/ });
  const [, quarter, year] = /Q(\d) (\d+)/.exec(await listed.getAttribute('aria-label'));
  const lastDay = ['03-31', '06-30', '09-30', '12-31'][quarter - 1];
  const days = { from: `${year}-${String(quarter * 3 - 2).padStart(2, '0')}-01`, to: `${year}-${lastDay}` };
  const { items } = (await demo.get(`/properties/${id}/transactions`, { kind: 'sale', size: '84', ...days }))
    .body;
  await expect(readout).toHaveText(new RegExp(`Deals${items.filter(({ cancelled }) => !cancelled).length}$`));
  await expect(listed.getByText(new RegExp(`^\\d+ \\w+ ${year}`))).toHaveCount(Math.min(items.length, 6));
  await expectAccessible(page);
});

test('a pinch zooms, a drag then pans, and a double tap goes back', async ({ page, demo }) => {
  const { chart, at } = await openChart(page, demo);
  const firstYear = async () => Number(/\d{4}/.exec(await chart.getAttribute('aria-label')));
  const beginning = await firstYear();

  await slide(page, [
    [at(0.4), at(0.05)],
    [at(0.5), at(0.85)],
  ]);
  await expect.poll(firstYear).toBeGreaterThan(beginning + 3);
  await expect(page.getByRole('radio', { name: 'All', exact: true })).not.toBeChecked();

  const zoomed = await firstYear();
  await slide(page, [[at(0.8), at(0.05)]]);
  await expect.poll(firstYear).toBeGreaterThan(zoomed);

  // Tried again, as a busy machine can stretch two taps into two single ones.
  await expect(async () => {
    await page.mouse.dblclick(at(0.5).x, at(0.5).y);
    await expect.poll(firstYear, { timeout: 2000 }).toBe(beginning);
  }).toPass();
});

test('the page scrolls under a finger that starts on the chart', async ({ page, demo }) => {
  const { chart, at, top, readout } = await openChart(page, demo);
  await slide(page, [[at(0.5, 200), at(0.5, 0)]], { steps: 5 });
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(top - 100);
  await expect(readout).toContainText('trend, ');
});

test('the mouse and keyboard read and select, and leases can be laid beside sales', async ({
  page,
  demo,
}) => {
  const { chart, readout } = await openChart(page, demo);
  await chart.hover();
  await expect(readout).toContainText(/^Q\d \d{4}.*Sale trend₩/);
  await page.getByRole('checkbox', { name: 'With lease' }).click();
  await page.getByRole('radio', { name: '5Y' }).click();
  await expect(readout).toContainText('Lease ratio');
  const latest = Number(await chart.getAttribute('aria-valuenow'));
  for (let step = 0; step < 12; step++) await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuenow', String(latest - 12));
  await expect(readout).toContainText(/Lease ratio\d+\.\d%/);
  await chart.press('Enter');
  await expect(page.getByRole('region', { name: /^(Sale|Lease) deals, / })).toHaveCount(2);
});
