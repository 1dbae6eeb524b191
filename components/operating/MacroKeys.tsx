import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { selectNextStep } from '@/core/operating/macros/selectNextStep';
import { useOperating } from '@/hooks/operating/useOperating';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { getMacros } from '@/store/macroStore';
import type { OperatingState } from '@/store/operating/operatingState';
import { isOnAir } from '@/store/senderStore';
import { spacing } from '@/theme/tokens';

import { TransmitKey } from './TransmitKey';

/** While callers wait, their buttons are the next step. */
function selectHighlightedStep({ contact, callers }: OperatingState) {
  if (contact !== null) {
    return selectNextStep(contact.role, contact.draft);
  }
  return callers.length === 0 ? 'cq' : null;
}

/** The macros that suit the moment, with the likely next one highlighted. */
export function MacroKeys() {
  const { macros, operating, sender } = useStores();
  const [setName] = useSetting('macroSet');
  const edits = useStore(macros, (state) => state.edits);
  const stage = useOperating((state) => state.contact?.role ?? 'idle');
  const nextStep = useOperating(selectHighlightedStep);
  const isBusy = useStore(
    sender,
    (state) => isOnAir(state) && state.transmission?.kind !== 'typing',
  );
  const { sendMacro, insertMacro } = operating.getState();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {getMacros(setName, edits)
        .filter(({ stages, template }) => stages.includes(stage) && template)
        .map((macro) => (
          <TransmitKey
            key={macro.id}
            caption={macro.isLogging ? 'Send + log' : 'Send'}
            label={macro.label}
            accessibilityLabel={`Send ${macro.label}${macro.isLogging ? ' and log' : ''}`}
            accessibilityHint={
              macro.step === nextStep ? 'Suggested next' : undefined
            }
            isHighlighted={macro.step === nextStep && !isBusy}
            isDisabled={isBusy}
            onPress={() => sendMacro(macro)}
            onLongPress={() => insertMacro(macro)}
            style={styles.key}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  key: { flexGrow: 1 },
});
