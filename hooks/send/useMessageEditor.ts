import { useRef, useState } from 'react';

import {
  createDraft,
  insertPhrase,
  type MessageDraft,
} from '@/core/morse/messageEditing';
import { useStores } from '@/hooks/useStores';

export interface MessageEditor {
  draft: MessageDraft;
  updateDraft(draft: MessageDraft): void;
  /** Null, while the field has no focus, stands for the end of the text. */
  setCursorIndex(cursorIndex: number | null): void;
  insertAtCursor(phrase: string): void;
}

export function useMessageEditor(): MessageEditor {
  const { sender } = useStores();
  const [draft, setDraft] = useState(() => createDraft(''));
  const cursorIndexRef = useRef<number | null>(null);

  function updateDraft(editedDraft: MessageDraft) {
    setDraft(editedDraft);
    sender.getState().clearEndNotice();
  }

  return {
    draft,
    updateDraft,
    setCursorIndex(cursorIndex) {
      cursorIndexRef.current = cursorIndex;
    },
    insertAtCursor(phrase) {
      const cursorIndex = cursorIndexRef.current ?? draft.text.length;
      const editedDraft = insertPhrase(draft.text, cursorIndex, phrase);
      if (cursorIndexRef.current !== null) {
        cursorIndexRef.current = editedDraft.cursorIndex;
      }
      updateDraft(editedDraft);
    },
  };
}
