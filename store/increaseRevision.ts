import type { StoreApi } from 'zustand/vanilla';

/** Makes the queries that depend on the store's data run again. */
export function increaseRevision<State extends { revision: number }>(
  store: StoreApi<State>,
): void {
  store.setState((state) => ({ ...state, revision: state.revision + 1 }));
}
