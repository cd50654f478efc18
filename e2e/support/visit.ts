import { expect, type Page, type Request } from '@playwright/test';
import { addressOf, type Screen } from './screens';

const PATIENT = { timeout: 30_000 };

// An endless list always has one more skeleton below the window.
const SKELETONS_IN_VIEW = `[...document.querySelectorAll('[role=progressbar]')].filter(
  (skeleton) => skeleton.checkVisibility() && skeleton.getBoundingClientRect().top < innerHeight,
).length`;

export interface Records {
  url: string;
  subjects: Record<string, string | undefined>;
  session: object;
}

/** Opens a screen in a new page, and waits until it has its answers and shows no skeleton. */
export async function visit(page: Page, screen: Screen, { url, subjects, session }: Records): Promise<void> {
  const awaited = new Set<Request>();
  page.on('request', (request) => request.method() === 'GET' && awaited.add(request));
  page.on('requestfinished', (request) => awaited.delete(request));
  page.on('requestfailed', (request) => awaited.delete(request));
  const loaded = () =>
    expect
      .poll(async () => (await page.evaluate<number>(SKELETONS_IN_VIEW)) + awaited.size, {
        ...PATIENT,
        intervals: [50],
      })
      .toBe(0);

  const stored = JSON.stringify({ state: { session: screen.signedIn ? session : null } });
  await page.addInitScript((text) => localStorage.setItem('session', text), stored);
  await page.goto(url + addressOf(screen, subjects));
  // The map has no skeleton.
  const content = screen.path.startsWith('/?')
    ? page.getByTestId(/^map-(pin|bubble)$/)
    : page.locator('button');
  await content.first().waitFor(PATIENT);
  await loaded();
  if (!screen.press) return;
  const [role, name] = screen.press;
  await page.getByRole(role, { name }).first().click();
  if (role === 'button') await page.getByRole('dialog').waitFor(PATIENT);
  await loaded();
}
