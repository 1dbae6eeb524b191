import { useMemo, useState } from 'react';

import { CallsignChips } from '@/components/transcript/CallsignChips';
import { StationSheet } from '@/components/transcript/StationSheet';
import type { SessionView } from '@/core/recordings/createSessionView';
import {
  createSessionPrefill,
  listSessionCalls,
} from '@/core/recordings/sessionCalls';
import { useSetting } from '@/hooks/useSetting';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';

interface SessionCallsignsProps {
  detail: SessionDetail;
  view: SessionView;
}

export function SessionCallsigns({ detail, view }: SessionCallsignsProps) {
  const [ownCall] = useSetting('ownCall');
  const [selectedCallsign, setSelectedCallsign] = useState<string | null>(null);
  const calls = useMemo(
    () => listSessionCalls(detail, view, ownCall),
    [detail, view, ownCall],
  );
  return (
    <>
      <CallsignChips calls={calls} onPress={setSelectedCallsign} />
      <StationSheet
        callsign={selectedCallsign}
        getPrefill={(callsign) => ({
          ...createSessionPrefill(detail, view, callsign, ownCall),
          sessionId: detail.session.id,
        })}
        onClose={() => setSelectedCallsign(null)}
      />
    </>
  );
}
