import { createStore, useStore, type StoreApi } from 'zustand';
import type { Bucket } from './buckets';

/** The bucket under a finger or the mouse. A store, so that a step of a scrub renders only what shows it. */
type Pointer = StoreApi<{ bucket?: Bucket }>;

export const createPointer = (): Pointer => createStore(() => ({}));

export interface Pointed {
  pointer: Pointer;
  /** Shown while nothing is pointed at. */
  otherwise?: Bucket;
}

export const usePointed = ({ pointer, otherwise }: Pointed): Bucket | undefined =>
  useStore(pointer).bucket ?? otherwise;
