import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { BAND_NAMES } from '@/core/logbook/bands';
import {
  applyOpacity,
  colors,
  opacities,
  radii,
  spacing,
} from '@/theme/tokens';

interface BandPickerProps {
  value: string | null;
  /** Receives null when the selected band is tapped again. */
  onChange: (band: string | null) => void;
}

export function BandPicker({ value, onChange }: BandPickerProps) {
  const listRef = useRef<ScrollView>(null);
  const [initialBand] = useState(value);

  function scrollToOption({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const x = Math.max(0, layout.x - layout.width);
    listRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label="Band"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {BAND_NAMES.map((band) => {
        const isSelected = band === value;
        return (
          <Touchable
            key={band}
            role="radio"
            aria-label={band}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : band)}
            onLayout={band === initialBand ? scrollToOption : undefined}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant="monoCaption"
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {band}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The options scroll to the edges of the card, through its padding.
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  selectedOption: {
    backgroundColor: applyOpacity('accent', opacities.tint),
    borderColor: colors.accent,
  },
});
