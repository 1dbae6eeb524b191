import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing, type ColorName } from '@/theme/tokens';

interface CardHeadingProps {
  title: string;
  readout: string;
  color?: ColorName;
}

/** A small title inside a card, with a figure at the other end. */
export function CardHeading({
  title,
  readout,
  color = 'textMuted',
}: CardHeadingProps) {
  return (
    <View style={styles.row}>
      <AppText variant="overline" color={color} style={styles.title}>
        {title}
      </AppText>

      <AppText variant="monoCaption" color={color}>
        {readout}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
