import { useCallback, useState } from 'react';

import {
  CARD_FIELD_RULES,
  parseCardValue,
  type CardField,
} from '@/core/operating/contactCard';
import { useStores } from '@/hooks/useStores';

import { useOperating } from './useOperating';

export interface FieldEdit {
  field: CardField;
  text: string;
  /** False while `text` is the value that the card showed. */
  isChanged: boolean;
  error?: string;
}

export interface FieldEditor {
  edit: FieldEdit | null;
  selectField(field: CardField, text: string): void;
  setText(text: string): void;
  /** Returns false, and shows the error, if the text is invalid. */
  finishEdit(): boolean;
  cancelEdit(): void;
  /** Null unless a field is selected. */
  takeWord: ((word: string) => void) | null;
}

/** Edits one value of the contact card, by typing or by a tap on a word. */
export function useFieldEditor(): FieldEditor {
  const { editField } = useStores().operating.getState();
  const hasContact = useOperating((state) => state.contact !== null);
  const [edit, setEdit] = useState<FieldEdit | null>(null);
  if (edit !== null && !hasContact) {
    setEdit(null);
  }

  const commitEdit = useCallback(
    (field: CardField, text: string) => {
      const value = parseCardValue(field, text);
      if (value === null) {
        const { error } = CARD_FIELD_RULES[field];
        setEdit({ field, text, isChanged: true, error });
      } else {
        editField(field, value);
        setEdit(null);
      }
      return value !== null;
    },
    [editField],
  );

  const takeWord = useCallback(
    (word: string) => {
      if (edit?.field === 'qth') {
        // A town may have several words, so its editor stays open.
        const text = edit.isChanged ? `${edit.text} ${word}`.trim() : word;
        setEdit({ field: 'qth', text, isChanged: true });
      } else if (edit) {
        commitEdit(edit.field, word);
      }
    },
    [edit, commitEdit],
  );

  function finishEdit(): boolean {
    if (edit?.isChanged) {
      return commitEdit(edit.field, edit.text);
    }
    setEdit(null);
    return true;
  }

  return {
    edit,
    finishEdit,
    cancelEdit: () => setEdit(null),
    takeWord: edit && takeWord,
    setText: (text) =>
      setEdit(edit && { field: edit.field, text, isChanged: true }),
    selectField(field, text) {
      if (finishEdit() && field !== edit?.field) {
        setEdit({ field, text, isChanged: false });
      }
    },
  };
}
