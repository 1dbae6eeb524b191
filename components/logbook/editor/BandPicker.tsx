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
  /** The initial `value` is offered too. */
  bands: string[];
  /** Adds a first option with this label, whose value is null. */
  nullLabel?: string;
  value: string | null;
  /** Receives null when the selected band is tapped again. */
  onChange: (band: string | null) => void;
}

export function BandPicker({
  bands,
  nullLabel,
  value,
  onChange,
}: BandPickerProps) {
  const listRef = useRef<ScrollView>(null);
  const [initialBand] = useState(value);
  const bandOptions = BAND_NAMES.filter(
    (band) => band === initialBand || bands.includes(band),
  );
  const options = nullLabel ? [null, ...bandOptions] : bandOptions;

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
      {options.map((band) => {
        const label = band ?? nullLabel;
        const isSelected = band === value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : band)}
            onLayout={band === initialBand ? scrollToOption : undefined}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant="monoCaption"
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {label}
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
