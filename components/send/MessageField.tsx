import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/TextField';
import type { MessageDraft } from '@/core/morse/messageEditing';
import { useMessageInput } from '@/hooks/send/useMessageInput';

interface MessageFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  draft: MessageDraft;
  onDraftChange: (draft: MessageDraft) => void;
}

export function MessageField({
  draft,
  onDraftChange,
  onSelectionChange,
  ...fieldProps
}: MessageFieldProps) {
  const { inputProps, error } = useMessageInput(draft, onDraftChange);
  return (
    <TextField
      {...fieldProps}
      {...inputProps}
      isCode
      isLabelHidden
      error={error}
      onSelectionChange={(event) => {
        inputProps.onSelectionChange();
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
