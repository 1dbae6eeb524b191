import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { GlossarySheet } from '@/components/transcript/GlossarySheet';
import { OverSheet } from '@/components/transcript/OverSheet';
import { PauseMarker } from '@/components/transcript/PauseMarker';
import type { TranscriptTerm } from '@/core/glossary/types';
import {
  findPausesAfter,
  getCorrectedOver,
  getRowWords,
} from '@/core/recordings/TranscriptRow';
import type { SessionView } from '@/core/recordings/createSessionView';
import type { Over, TranscriptWord } from '@/core/transcript/types';
import { useRowFollowing } from '@/hooks/recordings/useRowFollowing';
import { useWordPlayback } from '@/hooks/recordings/useWordPlayback';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import type { PlaybackStore } from '@/store/playbackStore';

import { ColumnHeadings } from './ComparisonColumns';
import { TranscriptNote } from './TranscriptNote';
import { TranscriptRowView } from './TranscriptRowView';

interface SessionTranscriptProps {
  detail: SessionDetail;
  view: SessionView;
  playback: PlaybackStore;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

interface TermSelection {
  term: TranscriptTerm;
  word: TranscriptWord;
}

export function SessionTranscript({
  detail,
  view,
  playback,
  children,
}: SessionTranscriptProps) {
  const { playingWord, playWord } = useWordPlayback(
    view.bestWords,
    detail.timeline,
    playback,
  );
  const [openOver, setOpenOver] = useState<Over | null>(null);
  const [selection, setSelection] = useState<TermSelection | null>(null);
  const selectTerm = useCallback(
    (term: TranscriptTerm, word: TranscriptWord) =>
      setSelection({ term, word }),
    [],
  );
  const showOver = useCallback(
    (over: Over) => setOpenOver(getCorrectedOver(over, view.rows)),
    [view],
  );
  const listRef = useRowFollowing(view.rows, detail.timeline, playback);
  const hasAudio = detail.audioStatus === 'available';

  function playSelection() {
    setSelection(null);
    if (selection) {
      playWord(selection.word);
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={view.rows}
        renderItem={({ item: row, index }) => (
          <>
            <TranscriptRowView
              row={row}
              isFirst={index === 0}
              times={detail.transcript}
              changedWords={view.correction?.changedWords}
              playingWord={getRowWords(row).find(
                (word) => word === playingWord,
              )}
              onOverPress={showOver}
              onTermPress={selectTerm}
              onWordPress={hasAudio ? playWord : undefined}
            />
            {findPausesAfter(view.rows, index, detail.transcript.pauses).map(
              (pause) => (
                <PauseMarker key={pause.startTimeMs} pause={pause} />
              ),
            )}
          </>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            {children}
            {view.correction && view.rows.length > 0 && <ColumnHeadings />}
          </>
        }
        ListFooterComponent={<TranscriptNote detail={detail} view={view} />}
      />
      <OverSheet over={openOver} onClose={() => setOpenOver(null)} />
      <GlossarySheet
        term={selection?.term ?? null}
        onClose={() => setSelection(null)}
      >
        {hasAudio && (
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
