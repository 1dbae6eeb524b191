import type {
  AutocorrectState,
  SessionOrigin,
  SessionProgress,
  SessionSummary,
} from '@/core/recordings/Session';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { computeRecordingBytes } from './recordingFile';

/** Enough for two lines of a list row on a wide phone. */
const PREVIEW_LENGTH = 120;

const SUMMARY_COLUMNS = `
  id, startedAt, source, importedFileName, audioUri, durationMs,
  audioDurationMs, avgWpm, toneHz, autocorrectState,
  replace(substr(transcript, 1, ${PREVIEW_LENGTH}), char(10), ' ') AS preview`;

const IS_LISTED = 'endedAt IS NOT NULL AND NOT isDeleting';

export interface StoredSession extends SessionSummary {
  correctedTranscript: string | null;
}

/** Inserts the session, or updates its progress if it exists. */
export async function saveSession(
  executor: SqlExecutor,
  session: SessionOrigin & SessionProgress,
): Promise<void> {
  await executor.run(
    `INSERT INTO Session (
       id, startedAt, source, importedFileName,
       audioUri, durationMs, audioDurationMs, avgWpm, toneHz
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       audioUri = excluded.audioUri,
       durationMs = excluded.durationMs,
       audioDurationMs = excluded.audioDurationMs,
       avgWpm = excluded.avgWpm,
       toneHz = excluded.toneHz`,
    [
      session.id,
      session.startedAt,
      session.source,
      session.importedFileName,
      session.audioUri,
      Math.round(session.durationMs),
      Math.round(session.audioDurationMs),
      session.avgWpm,
      session.toneHz,
    ],
  );
}

/**
 * Ends the session and builds its transcript, one over a line. Appending to
 * the transcript word by word would rewrite all of it each time.
 */
export async function closeSession(
  executor: SqlExecutor,
  sessionId: string,
  endedAtMs: number,
): Promise<void> {
  await executor.run(
    `UPDATE Session SET endedAt = ?, transcript = (
       SELECT coalesce(
         group_concat(text, iif(startsOver, char(10), ' ') ORDER BY id), '')
       FROM TranscriptEvent WHERE sessionId = Session.id
     ) WHERE id = ?`,
    [new Date(endedAtMs).toISOString(), sessionId],
  );
}

/** Returns the finished sessions, newest first. */
export function listSessions(executor: SqlExecutor): Promise<SessionSummary[]> {
  return executor.getRows<SessionSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM Session WHERE ${IS_LISTED}
     ORDER BY startedAt DESC`,
  );
}

export interface StorageUsage {
  sessionCount: number;
  audioBytes: number;
}

export async function measureStorageUsage(
  executor: SqlExecutor,
): Promise<StorageUsage> {
  const [{ sessionCount, audioDurationMs }] = await executor.getRows<{
    sessionCount: number;
    audioDurationMs: number;
  }>(
    `SELECT count(*) AS sessionCount, total(audioDurationMs) AS audioDurationMs
     FROM Session WHERE ${IS_LISTED}`,
  );
  return { sessionCount, audioBytes: computeRecordingBytes(audioDurationMs) };
}

export async function findSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<StoredSession | null> {
  const rows = await executor.getRows<StoredSession>(
    `SELECT ${SUMMARY_COLUMNS}, correctedTranscript FROM Session
     WHERE id = ? AND ${IS_LISTED}`,
    [sessionId],
  );
  return rows[0] ?? null;
}

export async function saveAutocorrectState(
  executor: SqlExecutor,
  sessionId: string,
  state: AutocorrectState,
): Promise<void> {
  await executor.run('UPDATE Session SET autocorrectState = ? WHERE id = ?', [
    state,
    sessionId,
  ]);
}

export async function saveCorrection(
  executor: SqlExecutor,
  sessionId: string,
  correctedTranscript: string,
): Promise<void> {
  await executor.run(
    `UPDATE Session SET autocorrectState = 'done', correctedTranscript = ?
     WHERE id = ?`,
    [correctedTranscript, sessionId],
  );
}
