import { memo } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { splitTerms } from '@/core/glossary/splitTerms';
import { getDisplayedText } from '@/core/transcript/text';
import type { TranscriptLine, TranscriptWord } from '@/core/transcript/types';
import { useTextMetrics } from '@/hooks/transcript/useTextMetrics';
import {
  colors,
  fontSizes,
  spacing,
  typography,
  type ColorName,
  type TextVariant,
} from '@/theme/tokens';

import { ProvisionalWord } from './ProvisionalWord';
import { getTermLabel, SettledWord, type WordHandlers } from './SettledWord';

interface TranscriptLineViewProps extends WordHandlers {
  line: TranscriptLine;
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
  line,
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
  const isSent = line.words[0].direction === 'tx';
  return (
    <View
      accessible
      aria-label={`${label ?? (isSent ? 'Sent' : 'Received')}: ${getDisplayedText(line.words)}`}
      {...createTermActions(line, handlers)}
      style={[
        styles.line,
        isSent && styles.sentLine,
        { columnGap: metrics.characterWidth },
      ]}
    >
      {isSent && (
        <AppText variant="overline" color="gold">
          Sent
        </AppText>
      )}
      {line.words.map((word, index) =>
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

/** A screen reader reads the line whole, and offers its terms as actions. */
function createTermActions(
  line: TranscriptLine,
  { onTermPress }: WordHandlers,
): AccessibilityProps {
  const actions = new Map<string, () => void>();
  for (const word of line.words) {
    for (const { term } of splitTerms(word.characters)) {
      if (term) {
        actions.set(getTermLabel(term), () => onTermPress(term, word));
      }
    }
  }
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
