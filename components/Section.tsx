import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A card under a small heading. */
export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="overline"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </AppText>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
