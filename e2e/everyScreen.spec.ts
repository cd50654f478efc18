import { layoutFaults } from './support/layoutFaults';
import { busySession, findSubjects, SCREENS } from './support/screens';
import { test as base, expect, expectAccessible } from './support/test';
import { visit } from './support/visit';

// A theme changes no layout, and a text size nothing that axe reads, so four settings cover every pair.
const SETTINGS = [
  { locale: 'ko-KR', colorScheme: 'light', width: 320, text: 100 },
  { locale: 'en-US', colorScheme: 'dark', width: 320, text: 100 },
  { locale: 'ko-KR', colorScheme: 'dark', width: 375, text: 200 },
  { locale: 'en-US', colorScheme: 'light', width: 375, text: 200 },
] as const;

const UNFINISHED_TEXT =
  /\{\{|\b(undefined|null|NaN)\b|\[object|could not be loaded|went wrong|불러오지 못|문제가 생겼/;

const test = base.extend({
  records: [
    async ({ demo }, provide) => {
      const subjects = await findSubjects(demo);
      await provide({ url: demo.url, subjects, session: await busySession(demo, subjects.apartment) });
    },
    { scope: 'worker' },
  ],
});

test.describe.configure({ mode: 'parallel' });

for (const { locale, colorScheme, width, text } of SETTINGS) {
  test.describe(`${locale}, ${colorScheme}, ${width} wide, ${text}% text`, () => {
    test.use({
      locale,
      colorScheme,
      viewport: { width, height: 667 },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [name, screen] of Object.entries(SCREENS)) {
      test(name, async ({ page, records }) => {
        const devtools = await page.context().newCDPSession(page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: (16 * text) / 100 } });
        await visit(page, screen, records);
        const badge = page.getByText(/^(Demo data · not real|데모 데이터 · 실제)/);
        await expect(badge).toHaveCSS('font-size', `${(12 * text) / 100}px`);
        await page.screenshot({
          path: `test-results/screens/${locale} ${text} ${name.replace(':', '')}.png`,
        });

        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(layoutFaults), { timeout: 1500 })
          .toEqual([]);
        expect(await page.locator('body').innerText()).not.toMatch(UNFINISHED_TEXT);
        if (text === 100) await expectAccessible(page);
      });
    }
  });
}
