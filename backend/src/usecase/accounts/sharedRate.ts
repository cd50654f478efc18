import { LRUCache } from 'lru-cache';
import { countAttempts } from '../../repository/accounts/attempts';
import type { Services } from '../services';
import { countKeyOf } from './attemptLimits';

/** A trip to the database costs more than most answers do, so a server reports requests in batches of this share of the limit. */
const BATCH_SHARE = 0.02;
const ADDRESSES_KEPT = 50_000;

interface Tally {
  unreported: number;
  spentUntil: number;
}

/** Gives the function that counts a request, and says whether its address is within the limit over all servers. */
export function sharedRate(
  services: Services,
  { limit, windowMs }: { limit: number; windowMs: number },
): (address: string) => boolean {
  if (services.embedded) return () => true;
  const tallies = new LRUCache<string, Tally>({
    max: ADDRESSES_KEPT,
    ttl: windowMs,
    updateAgeOnGet: true,
    memoMethod: () => ({ unreported: 0, spentUntil: 0 }),
  });

  async function report(address: string, tally: Tally, now: Date): Promise<void> {
    const batch = {
      key: countKeyOf(['requestsByAddress', address]),
      attempts: tally.unreported,
      resetsAt: new Date(now.getTime() + windowMs),
    };
    tally.unreported = 0;
    try {
      const { attempts, resetsAt } = await countAttempts(services.db, batch, now);
      if (attempts >= limit) tally.spentUntil = resetsAt.getTime();
    } catch (err) {
      services.log.warn({ err }, 'Requests could not be counted with those of other servers');
    }
  }

  return (address) => {
    const now = services.now();
    const tally = tallies.memo(address);
    if (now.getTime() < tally.spentUntil) return false;
    tally.unreported++;
    if (tally.unreported >= limit * BATCH_SHARE) void report(address, tally, now);
    return true;
  };
}
