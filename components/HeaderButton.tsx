import { StyleSheet } from 'react-native';

import {
  opacities,
  spacing,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  icon: IconName;
  /** One word, shown under the icon. */
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

/** An icon in a screen's header, with a caption that says what it opens. */
export function HeaderButton({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
  color = 'textSecondary',
  isDisabled = false,
}: HeaderButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size="md" />
      <AppText variant="footnote" color={color} allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
  },
  disabled: { opacity: opacities.disabled },
});
