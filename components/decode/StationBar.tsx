import { useState } from 'react';

import { ReplySheet } from '@/components/send/ReplySheet';
import { TransmissionBar } from '@/components/send/TransmissionBar';
import { StationSheet } from '@/components/transcript/StationSheet';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useStationActions } from '@/hooks/decode/useStationActions';
import { useIsTransmissionBarVisible } from '@/hooks/send/useIsTransmissionBarVisible';
import { isShowingSample } from '@/store/decoder/decoderState';

import { LiveCallsignChips } from './LiveCallsignChips';

/** The stations heard, or in their place the contact in progress. */
export function StationBar() {
  const isSample = useDecoder(isShowingSample);
  const isTransmissionBarVisible = useIsTransmissionBarVisible();
  const [selectedCallsign, setSelectedCallsign] = useState<string | null>(null);
  const actions = useStationActions();

  return (
    <>
      {!isTransmissionBarVisible && (
        <LiveCallsignChips onPress={setSelectedCallsign} />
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
