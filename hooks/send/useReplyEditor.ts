import { useState } from 'react';
import { useStore } from 'zustand';

import { parseCallsign } from '@/core/callsign/parseCallsign';
import { createDraft, type MessageDraft } from '@/core/morse/messageEditing';
import {
  createConversation,
  getReplyText,
  setReplyText,
  type ReplyStation,
} from '@/core/morse/replyMessages';
import { useStores } from '@/hooks/useStores';

/** Edits go to the sender store, so that closing the sheet loses none. */
export function useReplyEditor(station: ReplyStation, ownCall: string) {
  const { sender } = useStores();
  const { sendReply, setConversation } = sender.getState();
  const storedConversation = useStore(sender, (state) => state.conversation);
  const conversation =
    storedConversation?.station.callsign === station.callsign
      ? { ...storedConversation, station }
      : createConversation(station);

  const [replyKind, setReplyKind] = useState(
    conversation.nextKind ?? 'signOff',
  );
  const [callsignInput, setCallsignInput] = useState(conversation.callsign);
  const [lastEdit, setLastEdit] = useState<MessageDraft | null>(null);

  const text = getReplyText(conversation, replyKind, ownCall);
  const isCallsignValid = parseCallsign(callsignInput) !== null;

  return {
    replyKind,
    callsignInput,
    isCallsignValid,
    draft: lastEdit?.text === text ? lastEdit : createDraft(text),
    usesReceivedSpeed: conversation.usesReceivedSpeed,
    canSend: isCallsignValid && text.trim() !== '',
    setReplyKind,
    updateCallsign(input: string) {
      setCallsignInput(input);
      setConversation({
        ...conversation,
        callsign: parseCallsign(input) ?? conversation.callsign,
      });
    },
    updateDraft(draft: MessageDraft) {
      setLastEdit(draft);
      setConversation(setReplyText(conversation, replyKind, draft.text));
    },
    setUsesReceivedSpeed(usesReceivedSpeed: boolean) {
      setConversation({ ...conversation, usesReceivedSpeed });
    },
    sendReply: () => sendReply(conversation, replyKind),
  };
}
