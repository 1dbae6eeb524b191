import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GlossarySheet } from '@/components/transcript/GlossarySheet';
import type { TranscriptTerm } from '@/core/glossary/types';
import type { TranscriptWord } from '@/core/transcript/types';
import { usePlayback } from '@/hooks/recordings/usePlayback';
import { useWordPlayback } from '@/hooks/recordings/useWordPlayback';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import { spacing } from '@/theme/tokens';

import { AudioStatusBanner } from './AudioStatusBanner';
import { PlayerCard } from './PlayerCard';
import { SessionCallsigns } from './SessionCallsigns';
import { describeSession } from './sessionLabels';
import { TranscriptPanelBottom, TranscriptPanelTop } from './TranscriptPanel';
import { TranscriptRowView } from './TranscriptRowView';

interface TermSelection {
  term: TranscriptTerm;
  word: TranscriptWord;
}

/** The player, which stays in view, above the session's scrolling transcript. */
export function SessionDetailView({ detail }: { detail: SessionDetail }) {
  const playback = usePlayback(detail.session);
  const { playingWord, playWord } = useWordPlayback(detail, playback);
  const [selection, setSelection] = useState<TermSelection | null>(null);
  const selectTerm = useCallback(
    (term: TranscriptTerm, word: TranscriptWord) =>
      setSelection({ term, word }),
    [],
  );
  const hasAudio = detail.audioStatus === 'available';
  // A corrected word takes its time from the original transcript.
  const canPlayWords = hasAudio && detail.words.length > 0;

  function playSelection() {
    setSelection(null);
    if (selection) {
      playWord(selection.word);
    }
  }

  return (
    <>
      {hasAudio && (
        <PlayerCard
          playback={playback}
          durationMs={detail.session.audioDurationMs}
        />
      )}
      <FlashList
        data={detail.rows}
        renderItem={({ item: row }) => (
          <TranscriptRowView
            row={row}
            changedWords={detail.correction?.changedWords}
            playingWord={row.original?.words.find(
              (word) => word === playingWord,
            )}
            onTermPress={selectTerm}
            onWordPress={canPlayWords ? playWord : undefined}
          />
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<SessionHeader detail={detail} />}
        ListFooterComponent={<TranscriptPanelBottom detail={detail} />}
      />
      <GlossarySheet
        term={selection?.term ?? null}
        onClose={() => setSelection(null)}
      >
        {canPlayWords && (
          <Button
            label="Play from here"
            icon="play-outline"
            variant="outline"
            onPress={playSelection}
          />
        )}
      </GlossarySheet>
    </>
  );
}

const SessionHeader = memo(function SessionHeader({
  detail,
}: {
  detail: SessionDetail;
}) {
  return (
    <View style={styles.header}>
      <AppText variant="caption" color="textMuted" style={styles.facts}>
        {describeSession(detail.session)}
      </AppText>
      <AudioStatusBanner
        session={detail.session}
        audioStatus={detail.audioStatus}
      />
      <SessionCallsigns detail={detail} />
      <TranscriptPanelTop hasCorrection={detail.correction !== null} />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
  facts: { paddingHorizontal: spacing.xs },
});
