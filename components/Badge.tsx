import { Badge as GluestackBadge, BadgeText } from '@gluestack-ui/themed';

import {
  applyOpacity,
  colors,
  opacities,
  type ColorName,
} from '@/theme/tokens';

interface BadgeProps {
  label: string;
  color?: ColorName;
}

export function Badge({ label, color = 'textSecondary' }: BadgeProps) {
  return (
    <GluestackBadge
      style={{ backgroundColor: applyOpacity(color, opacities.tint) }}
    >
      <BadgeText style={{ color: colors[color] }}>{label}</BadgeText>
    </GluestackBadge>
  );
}
