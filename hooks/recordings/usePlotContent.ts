import { useMemo } from 'react';

import { convertToAudioMs } from '@/core/recordings/audioTimeline';
import type { SessionView } from '@/core/recordings/createSessionView';
import { sortByTime } from '@/core/recordings/wordTimes';
import { chooseToneRange, type PlotScale } from '@/core/spectrogram/plotScale';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { useStores } from '@/hooks/useStores';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import { getSessionFileName } from '@/services/recordings/recordingFile';
import { SpectrogramReader } from '@/services/recordings/SpectrogramReader';

const HEIGHTS = {
  compact: { simple: 88, crowded: 120 },
  regular: { simple: 120, crowded: 200 },
};
const MAX_SIMPLE_STATION_COUNT = 2;

/** Returns what the spectrogram of a session draws, and at what scale. */
export function usePlotContent(
  { session, transcript, timeline }: SessionDetail,
  view: SessionView,
) {
  const { services } = useStores();
  const heights = HEIGHTS[useIsCompact() ? 'compact' : 'regular'];
  const fileName = getSessionFileName(session);

  const scale = useMemo((): PlotScale => {
    const tonesHz = transcript.stations.map(({ toneHz }) => toneHz);
    return {
      timeline,
      toneRange: chooseToneRange(
        tonesHz.length === 0 && session.toneHz > 0 ? [session.toneHz] : tonesHz,
      ),
      height:
        tonesHz.length > MAX_SIMPLE_STATION_COUNT
          ? heights.crowded
          : heights.simple,
      defaultToneHz: session.toneHz,
    };
  }, [transcript, timeline, session.toneHz, heights]);

  const reader = useMemo(
    () => new SpectrogramReader(services, fileName, scale.toneRange),
    [services, fileName, scale],
  );

  const otherWords = useMemo(() => {
    const shownWords = new Set(view.originalWords);
    return sortByTime(
      transcript.overs
        .filter((over) => !shownWords.has(over.words[0]))
        .flatMap((over) => over.words),
    );
  }, [transcript, view]);

  const shownWords = view.bestWords;
  const firstWordMs = convertToAudioMs(timeline, shownWords[0]?.atMs ?? 0) ?? 0;
  return { scale, reader, shownWords, otherWords, firstWordMs };
}
