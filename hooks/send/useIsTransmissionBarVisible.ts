import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

/** Returns whether a transmission or a contact is in progress. */
export function useIsTransmissionBarVisible(): boolean {
  return useStore(
    useStores().sender,
    ({ transmission, conversation }) =>
      transmission !== null || conversation?.hasStarted === true,
  );
}
