import { memo, use } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import { getShownText } from '@/core/plainWords/presentWord';
import { removeOverlaps, type WordTrace } from '@/core/spectrogram/wordTraces';
import {
  applyOpacity,
  colors,
  fonts,
  fontSizes,
  opacities,
  spacing,
  type ColorName,
} from '@/theme/tokens';

const LABEL_HEIGHT = 14;
const LABEL_PADDING = 2;
/** Of a Latin glyph at the label's size, rounded up. */
const CHARACTER_WIDTH = 8;
/** From the middle of a trace to the label above it. */
const TRACE_CLEARANCE = 6;

interface WordLabelsProps {
  /** The words of the transcript on the screen. They have priority. */
  shownTraces: WordTrace[];
  otherTraces: WordTrace[];
}

/** Writes each word above its dits and dahs, where there is room. */
export const WordLabels = memo(function WordLabels({
  shownTraces,
  otherTraces,
}: WordLabelsProps) {
  const alphabet = use(AlphabetContext);

  function createLabel({ word, left, y }: WordTrace, color: ColorName) {
    const text = getShownText([word], alphabet);
    const box = {
      left,
      top: Math.max(0, y - TRACE_CLEARANCE - LABEL_HEIGHT),
      width: text.length * CHARACTER_WIDTH + 2 * LABEL_PADDING,
      height: LABEL_HEIGHT,
    };
    return {
      text,
      box,
      color: colors[word.direction === 'tx' ? 'gold' : color],
    };
  }

  const labels = removeOverlaps([
    ...shownTraces.map((trace) => createLabel(trace, 'textPrimary')),
    ...otherTraces.map((trace) => createLabel(trace, 'textMuted')),
  ]);
  return labels.map(({ text, color, box: { left, top } }) => (
    // The plot cannot grow with the text size; the transcript below it does.
    <Text
      key={`${left},${top}`}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, { left, top, color }]}
    >
      {text}
    </Text>
  ));
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    paddingHorizontal: LABEL_PADDING,
    fontFamily: fonts.mono,
    fontSize: fontSizes.xs,
    lineHeight: LABEL_HEIGHT,
    backgroundColor: applyOpacity('recessed', opacities.backdrop),
    borderRadius: spacing.xs,
  },
});
