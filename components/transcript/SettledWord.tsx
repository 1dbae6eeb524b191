import { memo } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { Touchable } from '@/components/Touchable';
import type { DecodedCharacter } from '@/core/decoder/types';
import { getTermText } from '@/core/glossary/glossary';
import { splitTerms, type WordSegment } from '@/core/glossary/splitTerms';
import type { GlossaryTerm } from '@/core/glossary/types';
import { getDisplayedSymbol, getShade } from '@/core/transcript/confidence';
import type { TranscriptWord } from '@/core/transcript/types';
import type { TextMetrics } from '@/hooks/transcript/useTextMetrics';
import {
  applyOpacity,
  colors,
  opacities,
  spacing,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '@/theme/tokens';

import { getShadeStyle } from './shadeStyles';

export interface WordHandlers {
  onTermPress: (term: GlossaryTerm, word: TranscriptWord) => void;
  /** Makes the text between glossary terms pressable too. */
  onWordPress?: (word: TranscriptWord) => void;
}

interface SettledWordProps extends WordHandlers {
  word: TranscriptWord;
  metrics: TextMetrics;
  highlightColor?: ColorName;
}

export function getTermLabel(term: GlossaryTerm): string {
  return `Meaning of ${getTermText(term)}`;
}

/** A final word: static text, with its glossary terms underlined. */
export const SettledWord = memo(function SettledWord(props: SettledWordProps) {
  const { word, highlightColor } = props;
  const backgroundColor =
    highlightColor && applyOpacity(highlightColor, opacities.tint);
  return (
    <View style={[styles.word, { backgroundColor }]}>
      {splitTerms(word.characters).map((segment, index) => (
        <Segment key={index} {...props} {...segment} />
      ))}
    </View>
  );
});

function Segment({
  word,
  characters,
  term,
  metrics,
  highlightColor,
  onTermPress,
  onWordPress,
}: SettledWordProps & WordSegment) {
  const isSent = word.direction === 'tx';
  const color = highlightColor ?? (isSent ? 'gold' : 'textPrimary');
  const text = (
    <ShadedText
      characters={characters}
      color={color}
      style={metrics.textStyle}
    />
  );
  if (!term && !onWordPress) {
    return text;
  }
  const underlineColor = applyOpacity(
    isSent ? 'gold' : 'accent',
    opacities.outline,
  );
  return (
    <Touchable
      aria-label={term ? getTermLabel(term) : undefined}
      hitSlop={getHitSlop(characters.length, metrics)}
      onPress={() => (term ? onTermPress(term, word) : onWordPress?.(word))}
      style={styles.segment}
    >
      {text}
      {term && (
        <View style={[styles.underline, { backgroundColor: underlineColor }]} />
      )}
    </Touchable>
  );
}

interface ShadedTextProps {
  characters: DecodedCharacter[];
  color: ColorName;
  style: TextStyle;
}

function ShadedText({ characters, color, style }: ShadedTextProps) {
  return (
    <Text style={[style, styles.segment, { color: colors[color] }]}>
      {characters.map((character, index) => {
        const shade = getShade(character);
        return shade === 'certain' ? (
          character.symbol
        ) : (
          <Text key={index} style={getShadeStyle(shade, color)}>
            {getDisplayedSymbol(character)}
          </Text>
        );
      })}
    </Text>
  );
}

/** Extends a word to a full touch target without spreading the text. */
function getHitSlop(characterCount: number, metrics: TextMetrics) {
  const [horizontal, vertical] = [
    characterCount * metrics.characterWidth,
    metrics.lineHeight,
  ].map((size) => Math.max(0, (TOUCH_TARGET_SIZE - size) / 2));
  return {
    left: horizontal,
    right: horizontal,
    top: vertical,
    bottom: vertical,
  };
}

const styles = StyleSheet.create({
  word: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    borderRadius: spacing.xs,
  },
  segment: { flexShrink: 1, minHeight: 0 },
  // Android cannot colour a text decoration, and a bright one clutters the copy.
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '12%',
    height: 1,
  },
});
