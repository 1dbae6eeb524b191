import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  opacities,
  radii,
  spacing,
  type ColorName,
} from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills the space of content that is absent or failed to load. */
export function EmptyState({
  icon,
  title,
  message,
  color = 'accent',
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <View
        style={[
          styles.iconCircle,
          { backgroundColor: applyOpacity(color, opacities.tint) },
        ]}
      >
        <Icon name={icon} color={color} size="xl" />
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  iconCircle: { padding: spacing.lg, borderRadius: radii.pill },
  text: { maxWidth: 320, textAlign: 'center' },
});
