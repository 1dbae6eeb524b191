import { use, useState } from 'react';

import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import { GlossarySheet } from '@/components/transcript/GlossarySheet';
import { OverSheet } from '@/components/transcript/OverSheet';
import { TextExportRow } from '@/components/transcript/TextExportRow';
import type { TranscriptTerm } from '@/core/glossary/types';
import { formatOvers } from '@/core/transcript/formatOvers';
import type { Over } from '@/core/transcript/types';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { hasText } from '@/store/decoder/decoderState';

import { LiveTranscript } from './LiveTranscript';
import { TranscriptPlaceholder } from './TranscriptPlaceholder';

/** The live transcript or its placeholder, and the sheets that it opens. */
export function TranscriptContent() {
  const isCompact = useIsCompact();
  const isEmpty = !useDecoder(hasText);
  const followedStationId = useDecoder((state) => state.followedStationId);
  const [selectedTerm, setSelectedTerm] = useState<TranscriptTerm | null>(null);
  const [selectedOver, setSelectedOver] = useState<Over | null>(null);
  return (
    <>
      {isEmpty ? (
        <TranscriptPlaceholder />
      ) : (
        <LiveTranscript
          // Another station's text starts at its own end.
          key={followedStationId}
          variant={isCompact ? 'mono' : undefined}
          onTermPress={setSelectedTerm}
          onOverPress={setSelectedOver}
        />
      )}
      <GlossarySheet
        term={selectedTerm}
        onClose={() => setSelectedTerm(null)}
      />
      <LiveOverSheet
        over={selectedOver}
        onClose={() => setSelectedOver(null)}
      />
    </>
  );
}

interface LiveOverSheetProps {
  over: Over | null;
  onClose: () => void;
}

/** An over that is still being sent grows in the open sheet. */
function LiveOverSheet({ over, onClose }: LiveOverSheetProps) {
  const alphabet = use(AlphabetContext);
  const loadShownOvers = useDecoder((state) => state.loadShownOvers);
  const currentOver = useDecoder(
    ({ lines }) =>
      over &&
      lines.findLast(
        (line) =>
          line.over.atMs === over.atMs &&
          line.over.stationId === over.stationId,
      )?.over,
  );
  return (
    <OverSheet over={currentOver ?? over} onClose={onClose}>
      <TextExportRow
        label="Whole transcript"
        loadText={async () => formatOvers(await loadShownOvers(), alphabet)}
      />
    </OverSheet>
  );
}
