import type {StoreApi} from 'zustand';

const stores = new Set<StoreApi<unknown>>();

export function registerStore(store: StoreApi<unknown>): StoreApi<unknown> {
  stores.add(store);
  return store;
}

/** Returns every zustand store to its initial state, as a new process has it. */
export function resetStores(): void {
  stores.forEach(store => store.setState(store.getInitialState(), true));
}
