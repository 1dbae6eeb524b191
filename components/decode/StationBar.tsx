import { useState } from 'react';

import { ReplySheet } from '@/components/send/ReplySheet';
import { TransmissionBar } from '@/components/send/TransmissionBar';
import { CallsignChips } from '@/components/transcript/CallsignChips';
import { StationSheet } from '@/components/transcript/StationSheet';
import { splitCallsign } from '@/core/callsign/splitCallsign';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useStationActions } from '@/hooks/decode/useStationActions';
import { useIsTransmissionBarVisible } from '@/hooks/send/useIsTransmissionBarVisible';
import { useSetting } from '@/hooks/useSetting';
import { isShowingSample } from '@/store/decoder/decoderState';

/** The stations heard, or in their place the contact in progress. */
export function StationBar() {
  const callsigns = useDecoder((state) => state.callsigns);
  const isSample = useDecoder(isShowingSample);
  const isTransmissionBarVisible = useIsTransmissionBarVisible();
  const [selectedCallsign, setSelectedCallsign] = useState<string | null>(null);
  const actions = useStationActions();

  // The own call may have been set after it was heard.
  const [ownCall] = useSetting('ownCall');
  const otherCallsigns = callsigns.filter(
    (callsign) =>
      splitCallsign(callsign).homeCall !== splitCallsign(ownCall).homeCall,
  );

  return (
    <>
      {!isTransmissionBarVisible && (
        <CallsignChips
          callsigns={otherCallsigns}
          onPress={setSelectedCallsign}
        />
      )}
      <TransmissionBar
        onEditReply={actions.setReplyStation}
        onLogContact={actions.logContact}
      />
      <StationSheet
        callsign={selectedCallsign}
        isSample={isSample}
        getPrefill={actions.getPrefill}
        onReply={actions.startReply}
        onClose={() => setSelectedCallsign(null)}
      />
      <ReplySheet
        station={actions.replyStation}
        onClose={() => actions.setReplyStation(null)}
      />
    </>
  );
}
