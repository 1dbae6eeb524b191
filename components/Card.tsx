import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, createGlow, radii, spacing } from '@/theme/tokens';

interface CardProps extends ViewProps {
  /** Draws the neon outline, which one card of a screen carries. */
  glow?: 'accent' | 'gold';
}

export function Card({ glow, style, ...viewProps }: CardProps) {
  const glowStyle = glow && {
    borderColor: colors[glow],
    boxShadow: createGlow(glow),
  };
  return <View {...viewProps} style={[styles.card, glowStyle, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
});
