import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  colors,
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length === 2 && styles.halfSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'accent' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.recessed,
    borderRadius: radii.md,
  },
  disabled: { opacity: opacities.disabled },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.md,
  },
  halfSegment: { minWidth: '50%' },
  selectedSegment: {
    backgroundColor: applyOpacity('accent', opacities.tint),
    borderColor: applyOpacity('accent', opacities.outline),
  },
  label: { fontWeight: '700', textAlign: 'center' },
});
