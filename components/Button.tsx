import { Button as GluestackButton, ButtonText } from '@gluestack-ui/themed';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useGuardedPress } from '@/hooks/useGuardedPress';
import {
  applyOpacity,
  colors,
  opacities,
  spacing,
  type ColorName,
} from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

type ButtonVariant = 'solid' | 'outline' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  color?: ColorName;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  color = 'accent',
  size = 'medium',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const handlePress = useGuardedPress(() => onPress(), label, isDisabled);
  const contentColor = variant === 'solid' ? 'background' : color;
  return (
    <GluestackButton
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={StyleSheet.flatten([
        styles[size],
        getSurfaceStyle(variant, color),
        style,
      ])}
    >
      {icon && <Icon name={icon} color={contentColor} />}
      <ButtonText style={{ color: colors[contentColor] }}>{label}</ButtonText>
    </GluestackButton>
  );
}

function getSurfaceStyle(variant: ButtonVariant, color: ColorName): ViewStyle {
  switch (variant) {
    case 'solid':
      return { backgroundColor: colors[color] };
    case 'outline':
      return {
        borderWidth: 1,
        borderColor: applyOpacity(color, opacities.outline),
      };
    case 'plain':
      return {};
  }
}

const styles = StyleSheet.create({
  small: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  medium: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  large: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
