import { Button as GluestackButton } from '@gluestack-ui/themed';

import { useGuardedPress } from '@/hooks/useGuardedPress';
import { colors, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'solid';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'solid' ? 'accent' : 'textSecondary',
  isDisabled = false,
}: IconButtonProps) {
  const handlePress = useGuardedPress(() => onPress(), label, isDisabled);
  const isSolid = variant === 'solid';
  return (
    <GluestackButton
      aria-label={label}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={isSolid ? { backgroundColor: colors[color] } : undefined}
    >
      <Icon name={icon} color={isSolid ? 'background' : color} size="lg" />
    </GluestackButton>
  );
}
