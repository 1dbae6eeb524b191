import { useState } from 'react';

import { CallerButtons } from '@/components/operating/CallerButtons';
import { StationSheet } from '@/components/transcript/StationSheet';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useOperating } from '@/hooks/operating/useOperating';
import { useStores } from '@/hooks/useStores';
import { isShowingSample } from '@/store/decoder/decoderState';

import { LiveCallsignChips } from './LiveCallsignChips';

/** The stations heard, after a button for each one that is calling us. */
export function StationBar({ isVisible }: { isVisible: boolean }) {
  const { createPrefill, openContact } = useStores().operating.getState();
  const isSample = useDecoder(isShowingSample);
  const callers = useOperating((state) => state.callers);
  // While we answer another's CQ, the frequency is not ours to work them on.
  const isAnswering = useOperating(
    (state) => state.contact?.role === 'answering',
  );
  const [selectedCallsign, setSelectedCallsign] = useState<string | null>(null);

  return (
    <>
      {isVisible && (
        <LiveCallsignChips
          header={
            callers.length > 0 && !isAnswering ? (
              <CallerButtons callers={callers} />
            ) : null
          }
          onPress={setSelectedCallsign}
        />
      )}
      <StationSheet
        callsign={selectedCallsign}
        isSample={isSample}
        getPrefill={createPrefill}
        onReply={openContact}
        onClose={() => setSelectedCallsign(null)}
      />
    </>
  );
}
