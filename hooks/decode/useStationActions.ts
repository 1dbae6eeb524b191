import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import type { ReplyStation } from '@/core/morse/replyMessages';
import { createContactPrefill } from '@/core/transcript/createContactPrefill';
import { findStationSignal } from '@/core/transcript/findStationSignal';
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
    const { recentWords, transcriptSessionId } = decoder.getState();
    const { ownCall } = settings.getState().values;
    return {
      ...createContactPrefill(recentWords, callsign, ownCall, copiedCallsign),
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
    const { recentWords } = decoder.getState();
    const { wpm, toneHz } =
      findStationSignal(recentWords, callsign, values.ownCall) ?? values;
    setReplyStation({ callsign, wpm, toneHz });
  }

  return { replyStation, setReplyStation, getPrefill, logContact, startReply };
}
