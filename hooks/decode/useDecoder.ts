import { useStore, type ExtractState } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { DecoderStore } from '@/store/decoderStore';

/** Select narrowly: the decoder store changes ten times a second. */
export function useDecoder<Value>(
  selector: (state: ExtractState<DecoderStore>) => Value,
): Value {
  return useStore(useStores().decoder, selector);
}
