import type {
  CorrectionText,
  SessionText,
} from '@/core/recordings/createSessionView';
import type { StoredSession } from '@/core/recordings/Session';
import { TranscriptBuilder } from '@/core/transcript/TranscriptBuilder';
import type { Transcript, TranscriptWord } from '@/core/transcript/types';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import { readCorrections } from './correctionRepository';
import { inspectRecording, type AudioStatus } from './inspectRecording';
import type { RecordingServices } from './RecordingServices';
import { readSessionContent } from './sessionContentRepository';
import { findSession } from './sessionRepository';

/** Takes a few milliseconds on a phone. */
const BATCH_WORD_COUNT = 100;

export interface SessionDetail extends SessionText {
  session: StoredSession;
  audioStatus: AudioStatus;
}

/** Resolves to null if the session has been deleted. */
export async function loadSessionDetail(
  { clock, fileStore }: RecordingServices,
  executor: SqlExecutor,
  sessionId: string,
  ownCall: string,
  signal?: AbortSignal,
): Promise<SessionDetail | null> {
  const session = await findSession(executor, sessionId);
  if (session === null) {
    return null;
  }
  const { words, pauses, segments } = await readSessionContent(
    executor,
    sessionId,
  );

  // A file does not tell when it was recorded.
  const startTimeMs =
    session.source === 'import' ? null : Date.parse(session.startedAt);
  const slicer = new TimeSlicer(clock, signal);

  async function buildInSlices(
    allWords: TranscriptWord[],
  ): Promise<Transcript> {
    const builder = new TranscriptBuilder(startTimeMs, ownCall);
    pauses.forEach((pause) => builder.addPause(pause));
    for (let start = 0; start < allWords.length; start += BATCH_WORD_COUNT) {
      allWords
        .slice(start, start + BATCH_WORD_COUNT)
        .forEach((word) => builder.addWord(word));
      await slicer.yieldIfDue();
    }
    return builder.getTranscript();
  }

  const corrections: CorrectionText[] = [];
  for (const correction of await readCorrections(executor, sessionId)) {
    corrections.push({
      ...correction,
      transcript: await buildInSlices(correction.words),
    });
  }
  return {
    session,
    audioStatus: inspectRecording(fileStore, session.audioUri).status,
    timeline: { segments, audioDurationMs: session.audioDurationMs },
    transcript: await buildInSlices(words),
    corrections,
  };
}
