import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { InsertButtons } from '@/components/send/InsertButtons';
import { TextField } from '@/components/TextField';
import type { Macro } from '@/core/operating/macros/defaultMacros';
import {
  findTemplateError,
  MACRO_VARIABLES,
  normalizeTemplate,
} from '@/core/operating/macros/expandMacro';
import { useDiscardPrompt } from '@/hooks/logbook/useDiscardPrompt';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

/** What fits on a key. */
const MAX_LABEL_LENGTH = 10;

const VARIABLE_INSERTS = Object.entries(MACRO_VARIABLES).map(
  ([variable, name]) => ({ label: variable, name, phrase: `{${variable}}` }),
);

interface MacroFormProps {
  macro: Macro;
  defaultMacro: Macro;
  onClose: () => void;
}

export function MacroForm({ macro, defaultMacro, onClose }: MacroFormProps) {
  const { macros, services } = useStores();
  const [label, setLabel] = useState(macro.label);
  const [text, setText] = useState(macro.template);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const cursorIndexRef = useRef(macro.template.length);
  useDiscardPrompt(label !== macro.label || text !== macro.template);

  const edit = {
    id: macro.id,
    label: label.trim(),
    template: normalizeTemplate(text),
  };
  const labelError = edit.label === '' ? 'Enter a label for the key.' : null;
  const templateError = findTemplateError(edit.template);

  function insertVariable(phrase: string) {
    const head = `${text.slice(0, cursorIndexRef.current).trimEnd()} ${phrase} `;
    setText(
      (head + text.slice(cursorIndexRef.current).trimStart()).trimStart(),
    );
    cursorIndexRef.current = head.trimStart().length;
  }

  function restoreDefault() {
    setLabel(defaultMacro.label);
    setText(defaultMacro.template);
  }

  async function saveMacro() {
    setIsSubmitted(true);
    if (labelError === null && templateError === null) {
      services.haptics.playLightImpact();
      await macros
        .getState()
        .saveMacro(edit)
        .then(onClose, () => setHasSaveFailed(true));
    }
  }

  return (
    <>
      <TextField
        label="Key label"
        maxLength={MAX_LABEL_LENGTH}
        value={label}
        error={(isSubmitted && labelError) || undefined}
        onChangeText={setLabel}
      />
      <TextField
        label="Macro text"
        hint="Words in [ ] are left out while a variable among them is empty."
        isCode
        multiline
        value={text}
        error={(isSubmitted && templateError) || undefined}
        onChangeText={setText}
        onSelectionChange={(event) => {
          cursorIndexRef.current = event.nativeEvent.selection.end;
        }}
      />
      <InsertButtons inserts={VARIABLE_INSERTS} onInsert={insertVariable} />
      {hasSaveFailed && (
        <Banner
          kind="error"
          title="The macro was not saved"
          message="Free some storage, then try again."
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Default"
          accessibilityLabel="Use the default"
          variant="plain"
          size="small"
          onPress={restoreDefault}
        />
        <Button
          label="Cancel"
          variant="outline"
          color="textSecondary"
          size="small"
          onPress={onClose}
        />
        <Button
          label="Save"
          size="small"
          onPress={saveMacro}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  saveButton: { flexGrow: 1 },
});
