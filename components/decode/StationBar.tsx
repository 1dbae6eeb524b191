import { useState } from 'react';

import { CallerButtons } from '@/components/operating/CallerButtons';
import { CallsignChips } from '@/components/transcript/CallsignChips';
import { StationSheet } from '@/components/transcript/StationSheet';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useOperating } from '@/hooks/operating/useOperating';
import { useStores } from '@/hooks/useStores';
import { isShowingSample } from '@/store/decoder/decoderState';

/** A button for each station that is calling us, and a chip for each other one. */
export function StationBar({ isVisible }: { isVisible: boolean }) {
  const { createPrefill, openContact } = useStores().operating.getState();
  const isSample = useDecoder(isShowingSample);
  const calls = useDecoder((state) => state.chipCalls);
  const allCallers = useOperating((state) => state.callers);
  // While we answer another's CQ, the frequency is not ours to work them on.
  const isAnswering = useOperating(
    (state) => state.contact?.role === 'answering',
  );
  const callers = isAnswering ? [] : allCallers;
  const [selectedCallsign, setSelectedCallsign] = useState<string | null>(null);

  return (
    <>
      {isVisible && (
        <CallsignChips
          calls={calls.filter(({ callsign }) => !callers.includes(callsign))}
          header={
            callers.length > 0 ? (
              <CallerButtons
                callers={callers}
                onLongPress={setSelectedCallsign}
              />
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
