import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import {
  colors,
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '@/theme/tokens';

export interface InsertButtonsProps {
  /** `name` is read by screen readers. */
  inserts: { label: string; name: string; phrase: string }[];
  onInsert: (phrase: string) => void;
  isDisabled?: boolean;
}

/** Buttons that each put a phrase into a text field. */
export function InsertButtons({
  inserts,
  onInsert,
  isDisabled = false,
}: InsertButtonsProps) {
  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {inserts.map(({ label, name, phrase }) => (
        <Touchable
          key={label}
          aria-label={`Insert ${name}`}
          disabled={isDisabled}
          onPress={() => onInsert(phrase)}
          style={styles.button}
        >
          <AppText variant="monoCaption" color="accent">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  disabled: { opacity: opacities.disabled },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
});
