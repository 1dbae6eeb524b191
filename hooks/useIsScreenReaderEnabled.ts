import { useStore } from 'zustand';

import { useStores } from './useStores';

export function useIsScreenReaderEnabled(): boolean {
  return useStore(
    useStores().announcer,
    (state) => state.isScreenReaderEnabled,
  );
}
