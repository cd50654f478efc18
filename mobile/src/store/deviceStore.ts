import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist, type PersistStorage, type StateStorage } from 'zustand/middleware';

const resets = new Map<string, () => void>();

/** What cannot be read counts as absent, or the store would never be restored and the app never start. */
export function jsonIn<State>(texts: StateStorage): PersistStorage<State> {
  const storage = createJSONStorage<State>(() => texts)!;
  const read = async (name: string) => storage.getItem(name);
  return { ...storage, getItem: (name) => read(name).catch(() => null) };
}

/** A store of plain values that survives a restart. Change it with its `setState`. */
export function createDeviceStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(persist(() => initial, { name, storage: jsonIn(AsyncStorage) }));
  resets.set(name, () => store.setState(initial, true));
  return store;
}

/** Also erases stores whose screens have not been loaded yet. */
export async function eraseDeviceExcept(...kept: string[]): Promise<void> {
  for (const [name, reset] of resets) if (!kept.includes(name)) reset();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !kept.includes(key)));
}

interface Restorable {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): () => void };
}

export const useIsRestored = (store: Restorable): boolean =>
  useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
