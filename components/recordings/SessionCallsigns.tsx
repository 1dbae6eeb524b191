import { useState } from 'react';

import { CallsignChips } from '@/components/transcript/CallsignChips';
import { StationSheet } from '@/components/transcript/StationSheet';
import { createSessionPrefill } from '@/core/recordings/createSessionPrefill';
import { useStores } from '@/hooks/useStores';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';

/** Chips for the call signs of both transcripts, the corrected ones first. */
export function SessionCallsigns({ detail }: { detail: SessionDetail }) {
  const { settings } = useStores();
  const [selectedCallsign, setSelectedCallsign] = useState<string | null>(null);
  const { session, correction } = detail;
  const callsigns = [
    ...new Set([...(correction?.callsigns ?? []), ...detail.callsigns]),
  ];

  function getPrefill(callsign: string) {
    const words = correction?.callsigns.includes(callsign)
      ? correction.correctedWords
      : detail.words;
    const { ownCall } = settings.getState().values;
    return createSessionPrefill(session, words, callsign, ownCall);
  }

  if (callsigns.length === 0) {
    return null;
  }
  return (
    <>
      <CallsignChips callsigns={callsigns} onPress={setSelectedCallsign} />
      <StationSheet
        callsign={selectedCallsign}
        getPrefill={getPrefill}
        onClose={() => setSelectedCallsign(null)}
      />
    </>
  );
}
