import { useStore } from 'zustand';

import type { Activation } from '@/core/logbook/activation';
import { useStores } from '@/hooks/useStores';

export function useRunningActivation(): Activation | null {
  return useStore(useStores().logbook, (state) => state.activation);
}
