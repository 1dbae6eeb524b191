import { buildTranscript } from './buildTranscript';
import type { OverLine, Transcript, TranscriptWord } from './types';

/**
 * Returns `lastLine` with the `provisionalWords` that continue it, followed by
 * a line for each over that the others begin.
 */
export function appendProvisionalWords(
  lastLine: OverLine | undefined,
  provisionalWords: readonly TranscriptWord[],
  transcript: Pick<Transcript, 'startTimeMs' | 'pauses' | 'stations'>,
): OverLine[] {
  const lines = lastLine ? [lastLine] : [];
  for (const over of buildTranscript(provisionalWords, transcript).overs) {
    const { id, words, stationId, pauseCount } = over;
    const previousOver = transcript.stations.find(
      ({ latestOver }) =>
        latestOver.stationId === stationId &&
        latestOver.pauseCount === pauseCount,
    )?.latestOver;
    if (
      lastLine &&
      lastLine.over.id === previousOver?.id &&
      !words[0].isOverStart
    ) {
      lines[0] = { ...lastLine, words: [...lastLine.words, ...words] };
    } else {
      lines.push({
        key: `provisional.${id}`,
        over: { ...over, sender: previousOver?.sender ?? null },
        words,
        isFirst: true,
      });
    }
  }
  return lines;
}
