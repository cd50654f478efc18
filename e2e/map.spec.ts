import { slide } from './support/fingers';
import { expect, expectAccessible, test } from './support/test';

const inSight = (page, shape) => page.getByRole('button').and(page.getByTestId(`map-${shape}`));
const pinOf = (page, { name }) =>
  inSight(page, 'pin')
    .and(page.getByRole('button', { name: new RegExp(`^${name},`) }))
    .first();
const positionOf = (page) => page.evaluate(() => JSON.parse(localStorage.map).state.position);
const zoomOf = async (page) => (await positionOf(page)).zoom;

/** Opens the map on the demo's largest complex, whose place is then the middle of the screen: (195, 422). */
async function openOnComplex(page, demo) {
  const [complex] = (await demo.get('/properties?type=apartment&kind=sale&west=124')).body.items;
  await page.goto(`/?lat=${complex.lat}&lng=${complex.lng}&zoom=15`);
  await expect(pinOf(page, complex)).toBeVisible();
  return complex;
}

async function expectPinAt(page, complex, x, slack = 3) {
  const distance = async () => {
    const box = await pinOf(page, complex).boundingBox();
    return box ? Math.abs(box.x + box.width / 2 - x) : Infinity;
  };
  await expect.poll(distance).toBeLessThan(slack);
}

const across = (from, to) => [
  { x: from, y: 422 },
  { x: to, y: 422 },
];

test('acceptance check 1: with location denied, the national view opens with a toast, and prices load', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('Location is not allowed');
  await expect(page.getByRole('region', { name: 'Price map' })).toContainText('Jeju');
  await expect(page.getByText('©')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Seoul, ₩.*%/ }).tap();
  for (const region of [/^\S+-gu, /, /^(?!\S+-gu, )/])
    await inSight(page, 'bubble')
      .and(page.getByRole('button', { name: region }))
      .first()
      .tap();
  await expect(inSight(page, 'pin').first()).toBeVisible();
});

test('a pin follows the chips and the metric, and opens its own size and kind', async ({ page, demo }) => {
  const complex = await openOnComplex(page, demo);
  const pin = pinOf(page, complex);
  await expect(pin).toContainText(complex.headline.price.toLocaleString('en'));

  await page.getByRole('button', { name: 'Deal', exact: true }).click();
  await page.getByRole('radio', { name: 'Lease', exact: true }).click();
  await page.getByRole('button', { name: /^Apply/ }).click();
  await expect(pin).toContainText('Lease');
  const [size] = /\d+ m²/.exec(await pin.getAttribute('aria-label'));
  await pin.tap();
  await expect(page.getByRole('button', { name: `Size: ${size}` })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Lease', exact: true })).toBeChecked();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Layers and pins' }).click();
  await page.getByRole('radio', { name: 'Price per m²' }).click();
  await page.getByRole('button', { name: 'Show on the map' }).click();
  await expect(pin).toContainText('/m²');
  await page.getByRole('button', { name: 'Show as list' }).click();
  await expect(page.getByRole('dialog').getByText(complex.address).first()).toBeVisible();
});

test('fingers, the wheel and keys move the map, which opens there again', async ({ page, demo }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const complex = await openOnComplex(page, demo);
  await page.getByRole('region', { name: 'Price map' }).press('ArrowRight');
  await expectPinAt(page, complex, 75);

  await page.mouse.move(55, 422);
  await page.mouse.wheel(0, -220);
  await expect.poll(() => zoomOf(page)).toBe(16);
  await expectPinAt(page, complex, 95);
  await page.keyboard.press('-');
  await expectPinAt(page, complex, 145);

  // The first move only starts the drag.
  await page.mouse.down();
  for (const x of [65, 90, 115]) await page.mouse.move(x, 422);
  await page.mouse.up();
  await expectPinAt(page, complex, 195);

  await slide(page, [across(300, 230)], { steps: 90 });
  await expect.poll(async () => (await positionOf(page)).lng).toBeGreaterThan(complex.lng + 0.0002);
  await slide(page, [across(140, 70), across(220, 290)], { steps: 90 });
  await expect.poll(() => zoomOf(page)).toBeGreaterThan(15);
  await expect(pinOf(page, complex)).toBeVisible();

  const { x, width } = await pinOf(page, complex).boundingBox();
  await page.goto('/');
  await expectPinAt(page, complex, x + width / 2);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('layers come with a legend, and a tap names an item', async ({ page, demo }) => {
  const [place] = (await demo.get('/map/layers/commercial?west=124&south=33&east=132&north=39&zoom=7')).body
    .items;
  await page.goto(`/?lat=${place.lat}&lng=${place.lng}&zoom=17`);
  await page.getByRole('button', { name: 'Layers and pins' }).click();
  const layers = ['Schools', 'Academies', 'Commercial', 'Facilities', 'Development'];
  for (const name of layers) await page.getByRole('switch', { name }).click();
  await page.getByRole('button', { name: 'Show on the map' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const name of layers) await expect(page.getByText(new RegExp(`^${name}`))).toBeVisible();

  await page.getByRole('button', { name: place.name }).first().tap();
  await expect(page.getByRole('status')).toContainText(place.name);
});

test('Locate shows the position with the apartments near it, and stays put outside Korea', async ({
  page,
  demo,
  context,
}) => {
  const [complex] = (await demo.get('/properties?type=apartment&kind=sale&west=124')).body.items;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.85, longitude: 2.35 });
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('outside Korea');
  expect(await zoomOf(page)).toBeLessThan(8);

  await context.setGeolocation({ latitude: complex.lat, longitude: complex.lng + 0.001 });
  await page.reload();
  await page.getByRole('button', { name: 'Locate me' }).click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await expect(pinOf(page, complex)).toBeVisible();
});

test('a slow fix leaves the map in use, and ends in a toast', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript('navigator.geolocation.getCurrentPosition = () => {}');
  await page.goto('/');
  await Promise.all([
    expect(page.getByRole('button', { name: /^Seoul, / })).toBeVisible(),
    expect(page.getByRole('alert')).toContainText('could not be found'),
  ]);
});
