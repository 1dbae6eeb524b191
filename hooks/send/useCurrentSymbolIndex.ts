import { useStore } from 'zustand';

import { countEndedIntervals } from '@/core/morse/keying';
import { useStores } from '@/hooks/useStores';
import type { Transmission } from '@/store/senderStore';

/** Returns the index of the symbol being sent, or null unless `kind` is playing. */
export function useCurrentSymbolIndex(
  kind: Transmission['kind'],
): number | null {
  return useStore(
    useStores().sender,
    ({ transmission, playedMs, countdownS }) =>
      transmission?.kind === kind && countdownS === null
        ? countEndedIntervals(transmission.keying.symbols, playedMs)
        : null,
  );
}
