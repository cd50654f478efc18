import type { Portal } from '@apt/contract/api/sync';
import type { Settings } from '../settings';

/** Nothing without a key. */
export function portalOf(settings: Settings): Portal | undefined {
  const { MOLIT_SERVICE_KEY: serviceKey, MOLIT_BASE_URL: ministryUrl, APPLYHOME_BASE_URL } = settings;
  if (!serviceKey) return undefined;
  // A key that was set for a proxy or a stand-in is not sent to the real 청약홈 unasked.
  const isOfficial = new URL(ministryUrl).hostname === 'apis.data.go.kr';
  return {
    serviceKey,
    ministryUrl,
    lotteryUrl: APPLYHOME_BASE_URL ?? (isOfficial ? 'https://api.odcloud.kr' : undefined),
    renamed: Object.fromEntries(settings.MOLIT_RENAMED.map((pair) => pair.split('='))),
  };
}
