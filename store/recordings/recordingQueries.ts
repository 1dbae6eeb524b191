import { keepPreviousData, queryOptions } from '@tanstack/react-query';

import {
  loadSessionDetail,
  type SessionDetail,
} from '@/services/recordings/loadSessionDetail';
import { measureStorageUsage } from '@/services/recordings/measureStorageUsage';
import { searchSessions } from '@/services/recordings/searchSessions';
import type { StoreContext } from '@/store/StoreContext';

const LIBRARY_KEY = 'recordingLibrary';
const DETAIL_KEY = 'sessionDetail';

export function createSessionListQuery(
  { database }: StoreContext,
  searchText: string,
) {
  return queryOptions({
    queryKey: [LIBRARY_KEY, 'list', searchText],
    queryFn: () => searchSessions(database, searchText),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function createStorageUsageQuery({ services, database }: StoreContext) {
  return queryOptions({
    queryKey: [LIBRARY_KEY, 'usage'],
    queryFn: () => measureStorageUsage(services.fileStore, database),
    gcTime: 0,
  });
}

export function createSessionDetailQuery(
  { services, database }: StoreContext,
  sessionId: string,
  ownCall: string,
) {
  return queryOptions({
    queryKey: [DETAIL_KEY, sessionId, ownCall],
    queryFn: ({ signal }) =>
      loadSessionDetail(services, database, sessionId, ownCall, signal),
    // A long session has too many words to compare, or to keep off screen.
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Reloads the list of sessions and the storage used, where they are shown. */
export function refreshLibrary({ queryClient }: StoreContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LIBRARY_KEY] });
}

/** Reloads the session and its row in the list, where they are shown. */
export async function refreshSession(
  context: StoreContext,
  sessionId: string,
): Promise<void> {
  await Promise.all([
    refreshLibrary(context),
    context.queryClient.invalidateQueries({
      queryKey: [DETAIL_KEY, sessionId],
    }),
  ]);
}

/** Shows a saved name at once: reloading a long session's words takes seconds. */
export function publishSessionName(
  context: StoreContext,
  sessionId: string,
  name: string | null,
): void {
  const { queryClient } = context;
  const queryKey = [DETAIL_KEY, sessionId];
  queryClient.setQueriesData<SessionDetail | null>(
    { queryKey },
    (detail) => detail && { ...detail, session: { ...detail.session, name } },
  );
  // A load in progress may have read the earlier name.
  queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
  refreshLibrary(context);
}
