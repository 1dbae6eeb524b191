import { Text, type TextProps } from 'react-native';

import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
