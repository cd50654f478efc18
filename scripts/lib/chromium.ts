import which from 'which';

/** `CHROMIUM_PATH`, or else a browser on the PATH. Without either, Playwright uses its own. */
export const installedChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome'].flatMap(
    (name) => which.sync(name, { nothrow: true }) ?? [],
  )[0];
