import { TextInput } from 'react-native';

/**
 * The bottom sheet's text field calls `currentlyFocusedInput` on blur, which
 * react-native-web has only under its former name.
 */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
}
