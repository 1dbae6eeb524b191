import { memo, use } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { Touchable } from '@/components/Touchable';
import type { DecodedCharacter } from '@/core/decoder/types';
import { getTermText } from '@/core/glossary/glossary';
import { splitTerms, type WordSegment } from '@/core/glossary/splitTerms';
import type { TranscriptTerm } from '@/core/glossary/types';
import {
  getShownCharacters,
  isCallsignOrReport,
} from '@/core/plainWords/presentWord';
import { getDisplayedSymbol, getShade } from '@/core/transcript/confidence';
import { getWordText } from '@/core/transcript/text';
import type { TranscriptWord } from '@/core/transcript/types';
import type { TextMetrics } from '@/hooks/transcript/useTextMetrics';
import {
  applyOpacity,
  colors,
  fonts,
  opacities,
  spacing,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '@/theme/tokens';

import { AlphabetContext } from './AlphabetContext';
import { getShadeStyle } from './shadeStyles';
import { WordPressContext } from './WordPressContext';

export interface WordHandlers {
  onTermPress: (term: TranscriptTerm, word: TranscriptWord) => void;
  /** Makes the text between glossary terms pressable too. */
  onWordPress?: (word: TranscriptWord) => void;
}

interface SettledWordProps extends WordHandlers {
  word: TranscriptWord;
  metrics: TextMetrics;
  highlightColor?: ColorName;
  /** The next word is a question mark, which makes a term here a question. */
  isQuestionMarkNext?: boolean;
}

export function getTermLabel(term: TranscriptTerm): string {
  return `Meaning of ${getTermText(term)}`;
}

/** A final word. Call signs and reports are bold, and terms are underlined. */
export const SettledWord = memo(function SettledWord(props: SettledWordProps) {
  const { word, highlightColor, isQuestionMarkNext } = props;
  const characters = getShownCharacters(word, use(AlphabetContext));
  const backgroundColor =
    highlightColor && applyOpacity(highlightColor, opacities.tint);
  return (
    <View style={[styles.word, { backgroundColor }]}>
      {splitTerms(characters, isQuestionMarkNext).map((segment, index) => (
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
  const onTextPress = use(WordPressContext);
  const isEmphasized = isCallsignOrReport(characters);
  const receivedColor = isEmphasized ? 'accent' : 'textPrimary';
  const text = (
    <ShadedText
      characters={characters}
      color={
        highlightColor ?? (word.direction === 'tx' ? 'gold' : receivedColor)
      }
      style={[metrics.textStyle, isEmphasized && styles.emphasis]}
    />
  );
  if (!term && !onWordPress && !onTextPress) {
    return text;
  }

  function handlePress() {
    if (onTextPress) {
      onTextPress(getWordText({ characters }));
    } else if (term) {
      onTermPress(term, word);
    } else {
      onWordPress?.(word);
    }
  }

  const opensTerm = term !== null && !onTextPress;
  return (
    <Touchable
      aria-label={opensTerm ? getTermLabel(term) : undefined}
      hitSlop={getHitSlop(characters.length, metrics)}
      onPress={handlePress}
      style={styles.segment}
    >
      {text}
      {opensTerm && <View style={styles.underline} />}
    </Touchable>
  );
}

interface ShadedTextProps {
  characters: DecodedCharacter[];
  color: ColorName;
  style: StyleProp<TextStyle>;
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
  emphasis: { fontFamily: fonts.monoBold },
  // Android cannot colour a text decoration, and a bright one clutters the copy.
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '12%',
    height: 1,
    backgroundColor: applyOpacity('textSecondary', opacities.outline),
  },
});
