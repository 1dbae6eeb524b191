import { selectOvers } from '@/core/transcript/selectOvers';
import { TranscriptBuilder } from '@/core/transcript/TranscriptBuilder';
import type { Over, Transcript } from '@/core/transcript/types';
import type { Database } from '@/services/database/Database';
import { readWordPages } from '@/services/recordings/sessionContentRepository';
import type { Clock } from '@/services/system/Clock';
import { TimeSlicer } from '@/services/system/TimeSlicer';

interface TrimmedOversRequest {
  sessionId: string;
  transcript: Transcript;
  ownCall: string;
  /** As for `selectOvers`. */
  stationId: number | null;
}

/**
 * Reads back the shown overs that the live `transcript` has dropped. Those of
 * the other stations are never all in memory.
 */
export async function loadTrimmedOvers(
  clock: Clock,
  database: Database,
  { sessionId, transcript, ownCall, stationId }: TrimmedOversRequest,
): Promise<Over[]> {
  const { startTimeMs, pauses, trimmedUntilMs } = transcript;
  if (trimmedUntilMs === -Infinity) {
    return [];
  }
  const slicer = new TimeSlicer(clock);
  const builder = new TranscriptBuilder(startTimeMs, ownCall);
  const overs: Over[] = [];
  pauses.forEach((pause) => builder.addPause(pause));
  for await (const words of readWordPages(database, sessionId)) {
    for (const word of words) {
      builder.addWord(word);
      await slicer.yieldIfDue();
    }
    overs.push(...selectOvers({ overs: builder.trim() }, stationId));
  }
  return [...overs, ...selectOvers(builder.getTranscript(), stationId)].filter(
    ({ atMs }) => atMs <= trimmedUntilMs,
  );
}
