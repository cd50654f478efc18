import {
  addWatch,
  changeWatch,
  listWatches,
  MAX_WATCHES,
  removeWatch,
  type Watch,
  type WatchToggles,
} from '@apt/contract/api/watches';
import type { Page } from '@apt/contract/paging';
import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { callApi, refusalOf } from './client';
import { usePersonal } from './personal';
import { endpointQuery, keyOf } from './queries';

/** The whole watchlist, in `data.items`. For a guest it stays idle, with no data. */
export const useWatches = () =>
  useQuery(usePersonal(endpointQuery(listWatches, { query: { limit: MAX_WATCHES } })));

/** Shows a saved change at once, and then checks the list against the server's. */
function editList(client: QueryClient, edit: (watches: Watch[]) => Watch[]): void {
  client.setQueriesData<Page<Watch>>(
    keyOf(listWatches),
    (page) => page && { ...page, items: edit(page.items) },
  );
  void client.invalidateQueries(keyOf(listWatches));
}

const without = (id: string) => (watches: Watch[]) => watches.filter((watch) => watch.id !== id);

function dropIfRemovedElsewhere(client: QueryClient, error: unknown, id: string): void {
  if (refusalOf(error)?.status === 404) editList(client, without(id));
}

export const useAddWatch = () =>
  useMutation({
    mutationFn: (propertyId: string) => callApi(addWatch, { body: { propertyId } }),
    onSuccess: (added, _propertyId, _before, { client }) =>
      editList(client, (watches) => [added, ...without(added.id)(watches)]),
  });

export const useChangeWatch = (id: string) =>
  useMutation({
    // Quick taps reach the server in order.
    scope: { id: `watch ${id}` },
    mutationFn: (body: Partial<WatchToggles>) => callApi(changeWatch, { params: { id }, body }),
    onSuccess: (changed, _body, _before, { client }) =>
      editList(client, (watches) => watches.map((watch) => (watch.id === id ? changed : watch))),
    onError: (error, _body, _before, { client }) => dropIfRemovedElsewhere(client, error, id),
  });

export const useRemoveWatch = () =>
  useMutation({
    mutationFn: (id: string) => callApi(removeWatch, { params: { id } }),
    onSuccess: (_nothing, id, _before, { client }) => editList(client, without(id)),
    onError: (error, id, _before, { client }) => dropIfRemovedElsewhere(client, error, id),
  });
