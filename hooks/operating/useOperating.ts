import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { OperatingState } from '@/store/operating/operatingState';

export function useOperating<Value>(
  selector: (state: OperatingState) => Value,
): Value {
  return useStore(useStores().operating, selector);
}
