import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { Transmission } from '@/store/senderStore';

/** Returns what is being sent or repeated. Progress causes no render. */
export function useTransmission(): Transmission | null {
  return useStore(useStores().sender, (state) => state.transmission);
}
