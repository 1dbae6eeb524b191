import type { AudioSegment } from '@/core/recordings/audioTimeline';
import { markAsCut } from '@/core/transcript/confidence';
import type { NoTextReason } from '@/core/transcript/noTextReason';
import type {
  DetectedCall,
  Pause,
  TranscriptWord,
} from '@/core/transcript/types';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import {
  convertRowToWord,
  convertWordToRow,
  WORD_COLUMNS,
  type WordRow,
} from './wordRows';

/** Short enough that the writes of a live session run between two pages. */
const PAGE_ROW_COUNT = 2000;

/** Every statement crosses the native bridge, so words are inserted in batches. */
const INSERT_ROW_COUNT = 100;
const ROW_PLACEHOLDERS = `(?, ?, ${WORD_COLUMNS.map(() => '?').join()})`;

/** The rows that belong to a session, each list in order of arrival. */
interface SessionContent {
  /** Of every station. */
  words: TranscriptWord[];
  calls: DetectedCall[];
  segments: AudioSegment[];
  pauses: Pause[];
}

export interface SessionChanges extends Partial<SessionContent> {
  /** Deleted before `calls` are inserted. */
  removedCallsigns?: string[];
  noTextReason?: NoTextReason | null;
}

export async function insertSessionContent(
  executor: SqlExecutor,
  sessionId: string,
  changes: SessionChanges,
): Promise<void> {
  await insertWords(executor, sessionId, changes.words ?? [], false);
  for (const callsign of changes.removedCallsigns ?? []) {
    await executor.run(
      'DELETE FROM DetectedCall WHERE sessionId = ? AND callsign = ?',
      [sessionId, callsign],
    );
  }
  for (const { callsign, atMs, isCertain } of changes.calls ?? []) {
    await executor.run(
      `INSERT INTO DetectedCall (sessionId, callsign, firstSeenMs, isCertain)
       VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET isCertain = isCertain OR excluded.isCertain`,
      [sessionId, callsign, atMs, Number(isCertain)],
    );
  }
  for (const { audioStartMs, sessionStartMs } of changes.segments ?? []) {
    await executor.run(
      `INSERT OR REPLACE INTO AudioSegment (sessionId, audioStartMs, sessionStartMs)
       VALUES (?, ?, ?)`,
      [sessionId, Math.round(audioStartMs), Math.round(sessionStartMs)],
    );
  }
  for (const { atMs, startTimeMs, endTimeMs } of changes.pauses ?? []) {
    await executor.run(
      `INSERT INTO Pause (sessionId, atMs, startTimeMs, endTimeMs)
       VALUES (?, ?, ?, ?)`,
      [sessionId, atMs, startTimeMs, endTimeMs],
    );
  }
  if (changes.noTextReason !== undefined) {
    await executor.run('UPDATE Session SET noTextReason = ? WHERE id = ?', [
      changes.noTextReason,
      sessionId,
    ]);
  }
}

/** Provisional rows outlive a session only if the app is killed, which cuts them. */
export async function replaceProvisionalWords(
  executor: SqlExecutor,
  sessionId: string,
  words: readonly TranscriptWord[],
): Promise<void> {
  await executor.run(
    'DELETE FROM TranscriptEvent WHERE sessionId = ? AND isProvisional = 1',
    [sessionId],
  );
  const cutWords = words.map((word) => markAsCut(word, true));
  await insertWords(executor, sessionId, cutWords, true);
}

async function insertWords(
  executor: SqlExecutor,
  sessionId: string,
  words: readonly TranscriptWord[],
  isProvisional: boolean,
): Promise<void> {
  for (let start = 0; start < words.length; start += INSERT_ROW_COUNT) {
    const rows = words
      .slice(start, start + INSERT_ROW_COUNT)
      .map(convertWordToRow);
    await executor.run(
      `INSERT INTO TranscriptEvent (sessionId, isProvisional, ${WORD_COLUMNS.join()})
       VALUES ${rows.map(() => ROW_PLACEHOLDERS).join()}`,
      rows.flatMap((row) => [
        sessionId,
        Number(isProvisional),
        ...WORD_COLUMNS.map((column) => row[column]),
      ]),
    );
  }
}

export async function readSessionContent(
  executor: SqlExecutor,
  sessionId: string,
): Promise<SessionContent> {
  const [words, calls, segments, pauses] = await Promise.all([
    readWords(executor, sessionId),
    readCalls(executor, sessionId),
    readAudioSegments(executor, sessionId),
    readPauses(executor, sessionId),
  ]);
  return { words, calls, segments, pauses };
}

export function readAudioSegments(
  executor: SqlExecutor,
  sessionId: string,
): Promise<AudioSegment[]> {
  return executor.getRows<AudioSegment>(
    `SELECT audioStartMs, sessionStartMs
     FROM AudioSegment WHERE sessionId = ? ORDER BY audioStartMs`,
    [sessionId],
  );
}

export function readPauses(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Pause[]> {
  return executor.getRows<Pause>(
    `SELECT atMs, startTimeMs, endTimeMs
     FROM Pause WHERE sessionId = ? ORDER BY id`,
    [sessionId],
  );
}

export async function* readWordPages(
  executor: SqlExecutor,
  sessionId: string,
): AsyncGenerator<TranscriptWord[]> {
  let rows: (WordRow & { id: number })[] = [];
  do {
    rows = await executor.getRows(
      `SELECT id, ${WORD_COLUMNS.join()} FROM TranscriptEvent
       WHERE sessionId = ? AND id > ? ORDER BY id LIMIT ${PAGE_ROW_COUNT}`,
      [sessionId, rows[rows.length - 1]?.id ?? 0],
    );
    yield rows.map(convertRowToWord);
  } while (rows.length === PAGE_ROW_COUNT);
}

async function readWords(
  executor: SqlExecutor,
  sessionId: string,
): Promise<TranscriptWord[]> {
  const words: TranscriptWord[] = [];
  for await (const page of readWordPages(executor, sessionId)) {
    words.push(...page);
  }
  return words;
}

async function readCalls(
  executor: SqlExecutor,
  sessionId: string,
): Promise<DetectedCall[]> {
  const rows = await executor.getRows<
    Omit<DetectedCall, 'isCertain'> & { isCertain: number }
  >(
    `SELECT callsign, firstSeenMs AS atMs, isCertain
     FROM DetectedCall WHERE sessionId = ? ORDER BY id`,
    [sessionId],
  );
  return rows.map((row) => ({ ...row, isCertain: row.isCertain === 1 }));
}
