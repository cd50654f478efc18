import { LRUCache } from 'lru-cache';
import type { DataTopic } from '@apt/contract/vocabulary';
import type { Services } from '../services';

type Loader<Args extends unknown[], Value> = (services: Services, ...args: Args) => Promise<Value>;

/** Keeps the latest results in memory until data of these topics, or a figure made from it, changes. */
export function cachedUntilChanged<Args extends unknown[], Value>(
  topics: readonly DataTopic[],
  load: Loader<Args, Value>,
  maxEntries = 200,
): Loader<Args, Value> {
  const caches = new WeakMap<object, { version: string; results: LRUCache<string, Promise<Value>> }>();

  return async (services, ...args) => {
    const version = await services.versions.of(topics);
    let cache = caches.get(services.versions);
    if (cache?.version !== version) {
      cache = { version, results: new LRUCache({ max: maxEntries }) };
      caches.set(services.versions, cache);
    }
    const { results } = cache;
    const key = JSON.stringify(args);
    let result = results.get(key);
    if (!result) {
      result = load(services, ...args);
      results.set(key, result);
      result.catch(() => results.delete(key));
    }
    return result;
  };
}
