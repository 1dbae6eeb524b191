import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useQuery } from '@/hooks/useQuery';
import { useStores } from '@/hooks/useStores';
import { loadSessionDetail } from '@/services/recordings/loadSessionDetail';

/** Loads the session, and again when Autocorrect has saved a correction. */
export function useSessionDetail(sessionId: string) {
  const { autocorrect, database, services, settings } = useStores();
  const ownCall = useStore(settings, (state) => state.values.ownCall);
  return useQuery(
    useCallback(
      () => loadSessionDetail(services.fileStore, database, sessionId, ownCall),
      [services, database, sessionId, ownCall],
    ),
    useStore(autocorrect, (state) => state.revision),
  );
}
