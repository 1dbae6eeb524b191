import { detectCallsigns } from '@/core/callsign/detectCallsigns';
import type { AudioTimeline } from '@/core/recordings/audioTimeline';
import {
  compareTranscripts,
  type Comparison,
  type TranscriptRow,
} from '@/core/recordings/compareTranscripts';
import { groupIntoLines } from '@/core/transcript/lines';
import type { TranscriptWord } from '@/core/transcript/types';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import type { FileStore } from '@/services/files/FileStore';

import { inspectRecording, type AudioStatus } from './inspectRecording';
import { readSessionContent } from './sessionContentRepository';
import { findSession, type StoredSession } from './sessionRepository';

interface Correction extends Omit<Comparison, 'rows'> {
  callsigns: string[];
}

export interface SessionDetail {
  session: StoredSession;
  audioStatus: AudioStatus;
  timeline: AudioTimeline;
  words: TranscriptWord[];
  callsigns: string[];
  /** The original lines, beside their correction if there is one. */
  rows: TranscriptRow[];
  correction: Correction | null;
}

/** Resolves to null if the session has been deleted. */
export async function loadSessionDetail(
  fileStore: FileStore,
  executor: SqlExecutor,
  sessionId: string,
  ownCall: string,
): Promise<SessionDetail | null> {
  const session = await findSession(executor, sessionId);
  if (session === null) {
    return null;
  }
  const { words, calls, segments } = await readSessionContent(
    executor,
    sessionId,
  );
  const timeline = { segments, audioDurationMs: session.audioDurationMs };
  const lines = groupIntoLines(words);
  const original = {
    session,
    audioStatus: inspectRecording(fileStore, session.audioUri).status,
    timeline,
    words,
    callsigns: calls.map(({ callsign }) => callsign),
  };

  const { correctedTranscript } = session;
  if (correctedTranscript === null) {
    const rows = lines.map((line) => ({ original: line, corrected: null }));
    return { ...original, rows, correction: null };
  }
  const { rows, ...changes } = compareTranscripts(
    lines,
    correctedTranscript,
    timeline,
  );
  const callsigns = detectCallsigns(correctedTranscript, ownCall);
  return { ...original, rows, correction: { ...changes, callsigns } };
}
