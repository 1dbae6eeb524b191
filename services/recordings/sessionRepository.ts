import type {
  AutocorrectState,
  SessionOrigin,
  SessionProgress,
  SessionSummary,
  StoredSession,
} from '@/core/recordings/Session';
import type { SqlExecutor } from '@/services/database/SqlConnection';

/** Enough for two lines of a list row on a wide phone. */
const PREVIEW_LENGTH = 120;
/** Characters of an excerpt before the text that was found. */
const EXCERPT_LEAD_LENGTH = 20;

const SUMMARY_COLUMNS = `
  id, name, startedAt, source, importedFileName, audioUri, durationMs,
  audioDurationMs, avgWpm, toneHz, autocorrectState, noTextReason,
  replace(substr(transcript, 1, ${PREVIEW_LENGTH}), char(10), ' ') AS preview`;

const IS_LISTED = 'endedAt IS NOT NULL AND NOT isDeleting';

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
 * Ends the session and builds its transcript and the text of the other stations,
 * one over a line. An over is selected if its last word is. Appending word by
 * word would rewrite the texts each time.
 */
export async function closeSession(
  executor: SqlExecutor,
  sessionId: string,
  endedAtMs: number,
): Promise<void> {
  await executor.run(
    `WITH Word AS (
       SELECT id, direction, stationId, text, atMs, sum(isOverStart)
         OVER (PARTITION BY direction, stationId ORDER BY id) AS overNumber
       FROM TranscriptEvent WHERE sessionId = ?
     ), OverWords AS (
       SELECT min(atMs) AS startMs, max(id) AS lastId,
         group_concat(text, ' ' ORDER BY id) AS line
       FROM Word GROUP BY direction, stationId, overNumber
     ), OverText AS (
       SELECT isSelected, group_concat(line, char(10) ORDER BY startMs, id) AS lines
       FROM OverWords JOIN TranscriptEvent ON id = lastId GROUP BY isSelected
     )
     UPDATE Session SET endedAt = ?,
       transcript = coalesce((SELECT lines FROM OverText WHERE isSelected), ''),
       unselectedText = coalesce((SELECT lines FROM OverText WHERE NOT isSelected), '')
     WHERE id = ?`,
    [sessionId, new Date(endedAtMs).toISOString(), sessionId],
  );
}

/** Returns the finished sessions, newest first. */
export function listSessions(executor: SqlExecutor): Promise<SessionSummary[]> {
  return executor.getRows<SessionSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM Session WHERE ${IS_LISTED}
     ORDER BY startedAt DESC`,
  );
}

export function listSessionAudio(
  executor: SqlExecutor,
): Promise<Pick<SessionProgress, 'audioUri' | 'audioDurationMs'>[]> {
  return executor.getRows(
    `SELECT audioUri, audioDurationMs FROM Session WHERE ${IS_LISTED}`,
  );
}

/** Maps the ID of each session whose text contains `term` to the passage. */
export async function findExcerpts(
  executor: SqlExecutor,
  term: string,
): Promise<Map<string, string>> {
  const rows = await executor.getRows<{ id: string; excerpt: string }>(
    `WITH SessionText AS (
       SELECT id, concat_ws(' ', transcript, correctedTranscript, unselectedText) AS text
       FROM Session WHERE ${IS_LISTED}
     ), Found AS (
       SELECT id, text, max(1, instr(text, ?) - ${EXCERPT_LEAD_LENGTH}) AS start
       FROM SessionText WHERE instr(text, ?)
     )
     SELECT id, iif(start > 1, '…', '') ||
       replace(substr(text, start, ${PREVIEW_LENGTH}), char(10), ' ') AS excerpt
     FROM Found`,
    [term, term],
  );
  return new Map(rows.map(({ id, excerpt }) => [id, excerpt]));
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

export async function saveSessionName(
  executor: SqlExecutor,
  sessionId: string,
  name: string | null,
): Promise<void> {
  await executor.run('UPDATE Session SET name = ? WHERE id = ?', [
    name,
    sessionId,
  ]);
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
