import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store of plain values that survives a restart. Change it with its `setState`. */
export const createDeviceStore = <State extends object>(name: string, initial: State) =>
  create<State>()(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }));

interface Restorable {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): () => void };
}

export const useIsRestored = (store: Restorable): boolean =>
  useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
