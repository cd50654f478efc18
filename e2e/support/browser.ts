import { installedChromium } from '../../scripts/lib/chromium';

export const launchOptions = { executablePath: installedChromium() };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};
