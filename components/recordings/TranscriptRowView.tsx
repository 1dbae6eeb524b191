import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TranscriptLineView } from '@/components/transcript/TranscriptLineView';
import type { TranscriptTerm } from '@/core/glossary/types';
import {
  isSentRow,
  type TranscriptRow,
} from '@/core/recordings/compareTranscripts';
import type { TranscriptWord } from '@/core/transcript/types';
import { colors, spacing } from '@/theme/tokens';

import { ComparisonColumns, useHasTwoColumns } from './ComparisonColumns';
import { panelStyles, TranscriptLabel } from './TranscriptPanel';

interface TranscriptRowViewProps {
  row: TranscriptRow;
  /** Undefined if the session has no correction. */
  changedWords: ReadonlySet<TranscriptWord> | undefined;
  /** Undefined unless playback is in this row. */
  playingWord: TranscriptWord | undefined;
  onTermPress: (term: TranscriptTerm, word: TranscriptWord) => void;
  onWordPress: ((word: TranscriptWord) => void) | undefined;
}

export const TranscriptRowView = memo(function TranscriptRowView({
  row,
  changedWords,
  playingWord,
  ...handlers
}: TranscriptRowViewProps) {
  const { original, corrected } = row;
  const hasTwoColumns = useHasTwoColumns();

  if (changedWords === undefined) {
    return (
      <View style={panelStyles.row}>
        {original && (
          <TranscriptLineView
            {...handlers}
            line={original}
            variant="mono"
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
  const correctedView = corrected && (
    <TranscriptLineView
      {...lineProps}
      line={corrected}
      label="Corrected"
      highlightColor="success"
    />
  );
  return (
    <View style={[panelStyles.row, styles.comparedRow]}>
      {playingWord && <View style={styles.playingMarker} />}
      {hasTwoColumns && !isSentRow(row) ? (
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
  comparedRow: { borderTopWidth: 1, gap: spacing.xs },
  playingMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    backgroundColor: colors.accent,
  },
});
