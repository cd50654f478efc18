import type { InfiniteData, Query, QueryCache } from '@tanstack/react-query';
import { refusalOf } from '../api/client';
import { findAnswer, removeAnswers, shelveAnswer } from './answerShelf';

const PAGES_KEPT = 3;
const SAVE_WITHIN_MS = 1000;

/** Safari has no idle callbacks. */
function whenIdle(work: () => void): void {
  if (typeof requestIdleCallback === 'function') requestIdleCallback(work, { timeout: SAVE_WITHIN_MS });
  else setTimeout(work, SAVE_WITHIN_MS / 4);
}

function worthKeeping({ queryType, state }: Query): unknown {
  if (queryType !== 'infinite') return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}

/**
 * Keeps the answers of `KEEP_OFFLINE` queries on the device. Each is written by itself between frames,
 * and read only when a screen asks for it, so neither a start nor a save grows with the cache.
 */
export function keepAnswers(cache: QueryCache): () => void {
  const shelvedAt = new WeakMap<Query, number>();

  function save(query: Query): void {
    const { queryHash: hash, state, meta } = query;
    const isGone = cache.get(hash) !== query || state.data === undefined;
    if (isGone || shelvedAt.get(query) === state.dataUpdatedAt) return;
    shelvedAt.set(query, state.dataUpdatedAt);
    void shelveAnswer(
      { hash, updatedAt: state.dataUpdatedAt, personal: meta?.personal === true },
      worthKeeping(query),
    );
  }

  async function restore(query: Query): Promise<void> {
    const kept = await findAnswer(query.queryHash);
    if (!kept || query.state.data !== undefined || refusalOf(query.state.error)) return;
    shelvedAt.set(query, kept.updatedAt);
    const status = query.state.status === 'error' ? 'error' : 'success';
    query.setState({ data: kept.data, dataUpdatedAt: kept.updatedAt, status });
  }

  return cache.subscribe((event) => {
    const query: Query = event.query;
    if (!query.meta?.offline) return;
    const happened = event.type === 'updated' ? event.action.type : event.type;
    if (happened === 'observerAdded' && query.state.data === undefined) void restore(query);
    else if (happened === 'observerAdded' || happened === 'success') whenIdle(() => save(query));
    else if (happened === 'error' && refusalOf(query.state.error)?.status === 404)
      void removeAnswers(({ hash }) => hash === query.queryHash);
  });
}
