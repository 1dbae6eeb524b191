import { useEffect, useState } from 'react';

import type { Services } from '@/services/Services';
import type { Stores } from '@/store/createStores';
import { getStores } from '@/store/getStores';

type LaunchState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; stores: Stores };

export function useLaunch(
  services: Services,
): LaunchState & { retry: () => void } {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') {
      getStores(services).then(
        (stores) => setState({ status: 'ready', stores }),
        (error: unknown) => setState({ status: 'error', error }),
      );
    }
  }, [services, state.status]);

  return { ...state, retry: () => setState({ status: 'loading' }) };
}
