import { LRUCache } from 'lru-cache';
import type { DataTopic } from '@apt/contract/vocabulary';
import type { Services } from '../services';

type Loader<Args extends unknown[], Value> = (services: Services, ...args: Args) => Promise<Value>;

interface Generation<Value> {
  version: string;
  results: LRUCache<string, Promise<Value>>;
}

/** Keeps the latest results in memory until data of these topics, or a figure made from it, changes. */
export function cachedUntilChanged<Args extends unknown[], Value>(
  topics: readonly DataTopic[],
  load: Loader<Args, Value>,
  maxEntries = 200,
): Loader<Args, Value> {
  // Readers stay on their generation while the next is being filled.
  const byViewer = new WeakMap<object, Generation<Value>>();
  const newest = new WeakMap<object, Generation<Value>>();

  function generationAt({ versions, db }: Services, version: string): Generation<Value> {
    const own = byViewer.get(versions);
    if (own?.version === version) return own;
    if (newest.get(db)?.version !== version)
      newest.set(db, { version, results: new LRUCache({ max: maxEntries }) });
    byViewer.set(versions, newest.get(db)!);
    return newest.get(db)!;
  }

  return async (services, ...args) => {
    const { results } = generationAt(services, await services.versions.of(topics));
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
