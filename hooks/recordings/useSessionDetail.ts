import { useQuery } from '@tanstack/react-query';

import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { createSessionDetailQuery } from '@/store/recordings/recordingQueries';

export function useSessionDetail(sessionId: string) {
  const [ownCall] = useSetting('ownCall');
  return useQuery(createSessionDetailQuery(useStores(), sessionId, ownCall));
}
