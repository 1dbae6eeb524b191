import { useState } from 'react';

import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { applyEdit, type MessageDraft } from '@/core/morse/messageEditing';

/** Keeps the error to two lines after a paste in another script. */
const MAX_NAMED_SYMBOL_COUNT = 12;

function describeRejections({
  rejectedSymbols,
  overflowCount,
}: MessageDraft): string {
  const lines = [];
  if (rejectedSymbols.length > 0) {
    const names = rejectedSymbols
      .slice(0, MAX_NAMED_SYMBOL_COUNT)
      .map((symbol) => `“${symbol}”`);
    if (rejectedSymbols.length > names.length) {
      names.push('and more');
    }
    lines.push(`Left out ${names.join(' ')}, which cannot be sent.`);
  }
  if (overflowCount > 0) {
    lines.push(
      `A message holds ${MAX_MESSAGE_LENGTH} characters; ${overflowCount} did not fit.`,
    );
  }
  return lines.join('\n');
}

/** Makes a text input accept only what can be sent, and say what it refused. */
export function useMessageInput(
  draft: MessageDraft,
  onDraftChange: (draft: MessageDraft) => void,
) {
  // A field loses its cursor position when the typed text is rewritten.
  const [rewrittenDraft, setRewrittenDraft] = useState<MessageDraft | null>(
    null,
  );
  const inputProps = {
    multiline: true,
    keyboardType: 'ascii-capable',
    returnKeyType: 'done',
    submitBehavior: 'blurAndSubmit',
    value: draft.text,
    selection:
      draft === rewrittenDraft
        ? { start: draft.cursorIndex, end: draft.cursorIndex }
        : undefined,
    onChangeText(typedText: string) {
      const editedDraft = applyEdit(draft.text, typedText);
      setRewrittenDraft(editedDraft.text === typedText ? null : editedDraft);
      onDraftChange(editedDraft);
    },
    onSelectionChange: () => setRewrittenDraft(null),
  } as const;
  return { inputProps, error: describeRejections(draft) };
}
