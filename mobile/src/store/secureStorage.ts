import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export const secureStorage: StateStorage = {
  // What another phone encrypted cannot be read after a restore, which only means signing in again.
  getItem: (key) => getItemAsync(key).catch(() => null),
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
