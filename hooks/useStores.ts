import { createContext, use } from 'react';

import type { Stores } from '@/store/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns the stores, with the services and the database behind them. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) {
    throw new Error('useStores was called outside StoresContext');
  }
  return stores;
}
