import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/TextField';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { applyEdit, type MessageDraft } from '@/core/morse/messageEditing';

/** Keeps the error to two lines after a paste in another script. */
const MAX_NAMED_SYMBOL_COUNT = 12;

interface MessageFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  draft: MessageDraft;
  onDraftChange: (draft: MessageDraft) => void;
}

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

/** A text field that accepts only what can be sent, and says what it refused. */
export function MessageField({
  draft,
  onDraftChange,
  onSelectionChange,
  ...fieldProps
}: MessageFieldProps) {
  // A field loses its cursor position when the typed text is rewritten.
  const [rewrittenDraft, setRewrittenDraft] = useState<MessageDraft | null>(
    null,
  );
  const selection =
    draft === rewrittenDraft
      ? { start: draft.cursorIndex, end: draft.cursorIndex }
      : undefined;

  function handleChangeText(typedText: string) {
    const editedDraft = applyEdit(draft.text, typedText);
    setRewrittenDraft(editedDraft.text === typedText ? null : editedDraft);
    onDraftChange(editedDraft);
  }

  return (
    <TextField
      {...fieldProps}
      isCode
      isLabelHidden
      multiline
      keyboardType="ascii-capable"
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      value={draft.text}
      error={describeRejections(draft)}
      selection={selection}
      onChangeText={handleChangeText}
      onSelectionChange={(event) => {
        setRewrittenDraft(null);
        onSelectionChange?.(event);
      }}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  // Two to six lines. A longer message scrolls, so what follows stays in view.
  field: { minHeight: 72, maxHeight: 168 },
});
