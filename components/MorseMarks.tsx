import { StyleSheet, View } from 'react-native';

import { DAH_UNITS } from '@/core/morse/timing';
import { colors, radii, spacing, type ColorName } from '@/theme/tokens';

const DIT_SIZE = spacing.md;
const ELEMENT_GAP = spacing.xs;

function getElementWidth(element: string): number {
  return element === '-' ? DAH_UNITS * DIT_SIZE : DIT_SIZE;
}

/** Returns the width of `pattern` on one line, in points. */
export function getMarksWidth(pattern: string): number {
  return [...pattern]
    .map(getElementWidth)
    .reduce((sum, width) => sum + ELEMENT_GAP + width);
}

/** Returns "dit dah" for `.-`. */
export function getSpokenPattern(pattern: string): string {
  return [...pattern]
    .map((element) => (element === '-' ? 'dah' : 'dit'))
    .join(' ');
}

interface MorseMarksProps {
  pattern: string;
  color?: ColorName;
}

/** Draws the dits and dahs of `pattern`. The parent labels them. */
export function MorseMarks({ pattern, color = 'accent' }: MorseMarksProps) {
  return (
    <View style={styles.marks}>
      {[...pattern].map((element, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            { width: getElementWidth(element), backgroundColor: colors[color] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: ELEMENT_GAP },
  mark: { height: DIT_SIZE, borderRadius: radii.pill },
});
