import { memo, use } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { isQuestionMarkWord, splitTerms } from '@/core/glossary/splitTerms';
import { getSpokenText } from '@/core/plainWords/getSpokenText';
import {
  getShownCharacters,
  getShownText,
} from '@/core/plainWords/presentWord';
import type { Alphabet } from '@/core/settings/settings';
import type { OverLine, TranscriptWord } from '@/core/transcript/types';
import { useTextMetrics } from '@/hooks/transcript/useTextMetrics';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import {
  colors,
  fontSizes,
  spacing,
  typography,
  type ColorName,
  type TextVariant,
} from '@/theme/tokens';

import { AlphabetContext } from './AlphabetContext';
import { ProvisionalWord } from './ProvisionalWord';
import { getTermLabel, SettledWord, type WordHandlers } from './SettledWord';

export interface TranscriptLineViewProps extends WordHandlers {
  line: Pick<OverLine, 'words'>;
  /** Read before the text by screen readers. */
  label?: string;
  /** Sets a smaller size than that of live copy. */
  variant?: TextVariant;
  /** The words of `line` that may still change. */
  provisionalWords?: readonly TranscriptWord[];
  highlightedWords?: ReadonlySet<TranscriptWord>;
  highlightColor?: ColorName;
}

export const TranscriptLineView = memo(function TranscriptLineView({
  line: { words },
  label,
  variant,
  provisionalWords,
  highlightedWords,
  highlightColor = 'accent',
  ...handlers
}: TranscriptLineViewProps) {
  const metrics = useTextMetrics(
    variant ? typography[variant].fontSize : fontSizes.lg,
  );
  const alphabet = use(AlphabetContext);
  const getText = useIsScreenReaderEnabled() ? getSpokenText : getShownText;
  const isSent = words[0].direction === 'tx';
  return (
    <View
      accessible
      aria-label={`${label ?? (isSent ? 'Sent' : 'Received')}: ${getText(words, alphabet)}`}
      {...createTermActions(words, alphabet, handlers)}
      style={[
        styles.line,
        isSent && styles.sentLine,
        { columnGap: metrics.characterWidth },
      ]}
    >
      {words.map((word, index) =>
        provisionalWords?.includes(word) ? (
          <ProvisionalWord
            key={index}
            word={word}
            textStyle={metrics.textStyle}
          />
        ) : (
          <SettledWord
            key={index}
            word={word}
            metrics={metrics}
            isQuestionMarkNext={isQuestionMarkNext(words, index)}
            highlightColor={
              highlightedWords?.has(word) ? highlightColor : undefined
            }
            {...handlers}
          />
        ),
      )}
    </View>
  );
});

function isQuestionMarkNext(words: readonly TranscriptWord[], index: number) {
  return isQuestionMarkWord(words[index + 1]?.characters);
}

/** A screen reader reads the line whole, and offers its terms as actions. */
function createTermActions(
  words: readonly TranscriptWord[],
  alphabet: Alphabet,
  { onTermPress }: WordHandlers,
): AccessibilityProps {
  const actions = new Map<string, () => void>();
  words.forEach((word, index) => {
    const segments = splitTerms(
      getShownCharacters(word, alphabet),
      isQuestionMarkNext(words, index),
    );
    for (const { term } of segments) {
      if (term) {
        actions.set(getTermLabel(term), () => onTermPress(term, word));
      }
    }
  });
  return {
    accessibilityActions: [...actions.keys()].map((name) => ({
      name,
      label: name,
    })),
    onAccessibilityAction: (event) =>
      actions.get(event.nativeEvent.actionName)?.(),
  };
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderColor: colors.borderStrong,
  },
  sentLine: { borderColor: colors.gold },
});
