import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, iconSizes, type ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof iconSizes;
}

/** A decorative icon. The element around it carries the accessibility label. */
export function Icon({
  name,
  color = 'textSecondary',
  size = 'md',
}: IconProps) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      color={colors[color]}
      size={iconSizes[size]}
    />
  );
}
