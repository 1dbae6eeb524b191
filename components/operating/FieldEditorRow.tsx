import { StyleSheet, View } from 'react-native';

import { PanelText } from '@/components/decode/PanelText';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import type { FieldEdit, FieldEditor } from '@/hooks/operating/useFieldEditor';
import { useTransmission } from '@/hooks/send/useTransmission';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens';

import { CARD_LABELS } from './cardLabels';
import { StopKey } from './TransmitKey';

const MAX_VALUE_LENGTH = 40;

interface FieldEditorRowProps {
  edit: FieldEdit;
  editor: FieldEditor;
}

/** Stands in for the compose line while a value of the card is edited. */
export function FieldEditorRow({ edit, editor }: FieldEditorRowProps) {
  const isSending = useTransmission() !== null;
  const { name } = CARD_LABELS[edit.field];
  return (
    <View style={styles.container}>
      <PanelText
        role={edit.error ? 'alert' : undefined}
        color={edit.error ? 'error' : 'textSecondary'}
        numberOfLines={2}
      >
        {edit.error ?? `${name}: tap a word above, or type`}
      </PanelText>
      <View style={styles.row}>
        <TextField
          label={name}
          isCode
          isLabelHidden
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          maxLength={MAX_VALUE_LENGTH}
          returnKeyType="done"
          value={edit.text}
          onChangeText={editor.setText}
          onSubmitEditing={editor.finishEdit}
          containerStyle={styles.field}
        />
        <IconButton
          icon="close-outline"
          label="Cancel"
          onPress={editor.cancelEdit}
        />
        <IconButton
          icon="checkmark-outline"
          label="Done"
          variant="solid"
          onPress={editor.finishEdit}
        />
        {isSending && <StopKey />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
