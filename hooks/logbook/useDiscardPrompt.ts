import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useStores } from '@/hooks/useStores';

/** Asks before any button or gesture leaves a screen with unsaved edits. */
export function useDiscardPrompt(hasUnsavedEdits: boolean): void {
  const navigation = useNavigation();
  const { confirmations } = useStores();

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const isConfirmed = await confirmations.getState().requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
