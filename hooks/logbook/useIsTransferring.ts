import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

/** True while an import or export runs, during which no other can start. */
export function useIsTransferring(): boolean {
  return useStore(
    useStores().logbook,
    (state) => state.activeTransfer !== null,
  );
}
