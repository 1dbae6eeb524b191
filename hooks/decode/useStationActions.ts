import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import type { ReplyStation } from '@/core/morse/replyMessages';
import { createContactPrefill } from '@/core/operating/createContactPrefill';
import { useStores } from '@/hooks/useStores';

/** Replies to and logs the stations of the live transcript. */
export function useStationActions() {
  const navigation = useNavigation();
  const { decoder, settings } = useStores();
  const [replyStation, setReplyStation] = useState<ReplyStation | null>(null);

  function getPrefill(
    callsign: string,
    copiedCallsign?: string,
  ): ContactPrefill {
    const { transcript, transcriptSessionId } = decoder.getState();
    const { ownCall } = settings.getState().values;
    return {
      ...createContactPrefill(
        transcript.overs,
        copiedCallsign ?? callsign,
        ownCall,
      ),
      callsign,
      sessionId: transcriptSessionId ?? undefined,
    };
  }

  function logContact(callsign: string, copiedCallsign: string) {
    navigation.navigate('ContactEditor', {
      prefill: getPrefill(callsign, copiedCallsign),
    });
  }

  function startReply(callsign: string) {
    const { values } = settings.getState();
    const { transcript } = decoder.getState();
    const station = transcript.stations.findLast(
      (candidate) => candidate.callsign === callsign,
    );
    const { wpm, toneHz } = station ?? values;
    decoder.getState().followStation(station?.id ?? null);
    setReplyStation({ callsign, wpm, toneHz });
  }

  return { replyStation, setReplyStation, getPrefill, logContact, startReply };
}
