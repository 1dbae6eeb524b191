import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';

import { useStores } from '@/hooks/useStores';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before any button or gesture leaves a screen with unsaved edits.
 * Returns a function that leaves without asking, for use after a save.
 */
export function useDiscardPrompt(
  hasUnsavedEdits: boolean,
): (action: NavigationAction) => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useStores().confirmations.getState();
  const isPromptSuppressedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (
      isPromptSuppressedRef.current ||
      (await requestConfirmation(DISCARD_QUESTION))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return (action) => {
    // A second or slow save can end after the screen has been left.
    if (!navigation.isFocused()) {
      return;
    }
    isPromptSuppressedRef.current = true;
    navigation.dispatch(action);
    isPromptSuppressedRef.current = false;
  };
}
