import { createStore, type StoreApi } from 'zustand/vanilla';

import { joinSymbols } from '@/core/morse/keying';
import {
  createDraft,
  getFinishedText,
  getSendableText,
  insertPhrase,
  measureSentLength,
  type MessageDraft,
} from '@/core/morse/messageEditing';
import type { SignalReading } from '@/core/transcript/types';

import type { SenderStore } from './senderStore';

interface ComposerState {
  draft: MessageDraft;
  /** The length of the start of the text that is on the air or queued for it. */
  sentLength: number;
  /** Ignores a `draft` that changes the sent part. */
  updateDraft(draft: MessageDraft): void;
  /** Returns false if `phrase` does not fit. */
  appendPhrase(phrase: string): boolean;
  /** Sends the text, and what is added to it, until it runs out or Stop. */
  sendDraft(signal: SignalReading): Promise<void>;
}

export type ComposerStore = StoreApi<ComposerState>;

/** The compose line of the operating view. */
export function createComposerStore(sender: SenderStore): ComposerStore {
  const store = createStore<ComposerState>((set, get) => ({
    draft: createDraft(''),
    sentLength: 0,

    updateDraft(editedDraft) {
      const { draft, sentLength } = get();
      const isSentPartIntact = editedDraft.text.startsWith(
        draft.text.slice(0, sentLength),
      );
      set({ draft: isSentPartIntact ? editedDraft : createDraft(draft.text) });
    },

    appendPhrase(phrase) {
      const { text } = get().draft;
      const draft = insertPhrase(text, text.length, phrase);
      get().updateDraft(draft);
      return draft.overflowCount === 0;
    },

    sendDraft(signal) {
      // Leading spaces would be lost, and `sentLength` shifted, by `appendPhrase`.
      get().updateDraft(
        createDraft(getSendableText(get().draft.text).trimStart()),
      );
      const getText = () => getFinishedText(get().draft.text);
      return sender.getState().send(
        { kind: 'typing', getText, signal },
        {
          onEnd(sentText) {
            const { text } = get().draft;
            const unsentText = text.slice(measureSentLength(text, sentText));
            set({ draft: createDraft(unsentText.trimStart()), sentLength: 0 });
          },
        },
      );
    },
  }));

  sender.subscribe(({ transmission }, previous) => {
    if (
      transmission?.kind === 'typing' &&
      transmission !== previous.transmission
    ) {
      store.setState(({ draft }) => ({
        sentLength: measureSentLength(
          draft.text,
          joinSymbols(transmission.keying.symbols),
        ),
      }));
    }
  });
  return store;
}
