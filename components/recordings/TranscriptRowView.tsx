import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverHeader } from '@/components/transcript/OverHeader';
import { TranscriptLineView } from '@/components/transcript/TranscriptLineView';
import type { TranscriptTerm } from '@/core/glossary/types';
import {
  getStartedOver,
  type TranscriptRow,
} from '@/core/recordings/TranscriptRow';
import type {
  Over,
  SessionTimes,
  TranscriptWord,
} from '@/core/transcript/types';
import { colors, spacing } from '@/theme/tokens';

import {
  ComparisonColumns,
  TranscriptLabel,
  useHasTwoColumns,
} from './ComparisonColumns';

interface TranscriptRowViewProps {
  row: TranscriptRow;
  isFirst: boolean;
  times: SessionTimes;
  /** Undefined if the session has no correction. */
  changedWords: ReadonlySet<TranscriptWord> | undefined;
  /** Undefined unless playback is in this row. */
  playingWord: TranscriptWord | undefined;
  onOverPress: (over: Over) => void;
  onTermPress: (term: TranscriptTerm, word: TranscriptWord) => void;
  onWordPress: ((word: TranscriptWord) => void) | undefined;
}

export const TranscriptRowView = memo(function TranscriptRowView({
  row,
  isFirst,
  times,
  changedWords,
  playingWord,
  onOverPress,
  ...handlers
}: TranscriptRowViewProps) {
  const { original, corrected } = row;
  const hasTwoColumns = useHasTwoColumns();
  const over = getStartedOver(row, times);
  const header = over && (
    <OverHeader over={over} hasLinkLabel={isFirst} onPress={onOverPress} />
  );

  if (corrected === null) {
    return (
      <View style={[styles.row, changedWords && styles.comparedRow]}>
        {header}
        {original && (
          <TranscriptLineView
            {...handlers}
            line={original}
            variant={changedWords ? 'monoCaption' : 'mono'}
            highlightedWords={playingWord && new Set([playingWord])}
          />
        )}
      </View>
    );
  }

  const lineProps = {
    ...handlers,
    variant: 'monoCaption',
    highlightedWords: changedWords,
  } as const;
  const originalView = original && (
    <TranscriptLineView {...lineProps} line={original} highlightColor="error" />
  );
  const correctedView = corrected.length > 0 && (
    <TranscriptLineView
      {...lineProps}
      line={{ words: corrected }}
      label="Corrected"
      highlightColor="success"
    />
  );
  return (
    <View style={[styles.row, styles.comparedRow]}>
      {playingWord && <View style={styles.playingMarker} />}
      {header}
      {hasTwoColumns ? (
        <ComparisonColumns original={originalView} corrected={correctedView} />
      ) : (
        <>
          {originalView && correctedView && <TranscriptLabel kind="original" />}
          {originalView}
          {correctedView && <TranscriptLabel kind="corrected" />}
          {correctedView}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  comparedRow: {
    borderTopWidth: 1,
    borderColor: colors.border,
    gap: spacing.xs,
  },
  playingMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    backgroundColor: colors.accent,
  },
});
