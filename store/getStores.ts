import type { Services } from '@/services/Services';

import { createStores, type Stores } from './createStores';

const storesByServices = new WeakMap<Services, Promise<Stores>>();

/**
 * Returns the one set of stores of `services`. Android mounts the app again in
 * the same JS runtime, for example after a change of font size, while capture
 * goes on. After a rejection the next call tries again.
 */
export function getStores(services: Services): Promise<Stores> {
  let stores = storesByServices.get(services);
  if (!stores) {
    stores = createStores(services);
    storesByServices.set(services, stores);
    stores.catch(() => storesByServices.delete(services));
  }
  return stores;
}
