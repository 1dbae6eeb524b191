import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';

/** Fits a date at the default text size. */
const MIN_COLUMN_WIDTH = 120;

/** Two fields side by side, or one above the other with large text. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * fontScale },
  ];
  return (
    <View style={styles.row}>
      <View style={columnStyle}>{children[0]}</View>
      <View style={columnStyle}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  column: { flexGrow: 1, flexShrink: 1 },
});
