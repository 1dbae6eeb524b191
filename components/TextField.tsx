import { Input, InputField } from '@gluestack-ui/themed';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentProps, Ref } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, fonts, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** gluestack declares the ref as the props type; at run time it is a TextInput. */
type InputFieldRef = ComponentProps<typeof InputField>['ref'];

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers alone. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  error?: string;
  /** For call signs and Morse text: monospace capitals, no prediction. */
  isCode?: boolean;
  /** Makes the surrounding Sheet move with the keyboard. */
  isInSheet?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  isCode = false,
  isInSheet = false,
  containerStyle,
  style,
  ref,
  ...inputProps
}: TextFieldProps) {
  const note = error || hint;
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="overline" color="textMuted">
          {label}
        </AppText>
      )}
      <Input isInvalid={Boolean(error)}>
        {icon && <Icon name={icon} color="textMuted" />}
        <InputField
          ref={ref as InputFieldRef}
          as={isInSheet ? BottomSheetTextInput : undefined}
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accentDeep}
          {...(isCode && CODE_INPUT_PROPS)}
          {...inputProps}
          style={StyleSheet.flatten([
            isCode && styles.code,
            inputProps.multiline && styles.multiline,
            style,
          ])}
        />
      </Input>
      {note ? (
        <AppText
          variant="caption"
          color={error ? 'error' : 'textMuted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  code: { fontFamily: fonts.mono },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
