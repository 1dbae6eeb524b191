import { splitSymbols } from '@/core/morse/alphabet';
import type { AudioSegment } from '@/core/recordings/audioTimeline';
import { getWordText } from '@/core/transcript/text';
import type {
  DetectedCall,
  Direction,
  TranscriptWord,
} from '@/core/transcript/types';
import type { SqlExecutor } from '@/services/database/SqlConnection';

/** The rows that belong to a session, each list in order of time. */
export interface SessionContent {
  words: TranscriptWord[];
  calls: DetectedCall[];
  segments: AudioSegment[];
}

interface TranscriptEventRow {
  direction: Direction;
  text: string;
  /** A JSON array with one number for each symbol of `text`. */
  characterConfidences: string;
  atMs: number;
  startsOver: number;
}

export async function insertSessionContent(
  executor: SqlExecutor,
  sessionId: string,
  { words, calls, segments }: SessionContent,
): Promise<void> {
  for (const word of words) {
    await insertWord(executor, sessionId, word);
  }
  for (const { callsign, atMs } of calls) {
    await executor.run(
      `INSERT OR IGNORE INTO DetectedCall (sessionId, callsign, firstSeenMs)
       VALUES (?, ?, ?)`,
      [sessionId, callsign, Math.round(atMs)],
    );
  }
  for (const { audioStartMs, sessionStartMs } of segments) {
    await executor.run(
      `INSERT OR REPLACE INTO AudioSegment (sessionId, audioStartMs, sessionStartMs)
       VALUES (?, ?, ?)`,
      [sessionId, Math.round(audioStartMs), Math.round(sessionStartMs)],
    );
  }
}

async function insertWord(
  executor: SqlExecutor,
  sessionId: string,
  word: TranscriptWord,
): Promise<void> {
  // Rounding down keeps an uncertain character below the threshold.
  const confidences = word.characters.map(
    ({ confidence }) => Math.floor(confidence * 100) / 100,
  );
  await executor.run(
    `INSERT INTO TranscriptEvent (
       sessionId, direction, text, confidence, characterConfidences, atMs, startsOver
     ) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      sessionId,
      word.direction,
      getWordText(word),
      Math.min(...confidences),
      JSON.stringify(confidences),
      Math.round(word.atMs),
      Number(word.isOverStart),
    ],
  );
}

export async function readSessionContent(
  executor: SqlExecutor,
  sessionId: string,
): Promise<SessionContent> {
  const [events, calls, segments] = await Promise.all([
    executor.getRows<TranscriptEventRow>(
      `SELECT direction, text, characterConfidences, atMs, startsOver
       FROM TranscriptEvent WHERE sessionId = ? ORDER BY id`,
      [sessionId],
    ),
    executor.getRows<DetectedCall>(
      `SELECT callsign, firstSeenMs AS atMs
       FROM DetectedCall WHERE sessionId = ? ORDER BY id`,
      [sessionId],
    ),
    readAudioSegments(executor, sessionId),
  ]);
  return { words: events.map(convertToWord), calls, segments };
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

function convertToWord(event: TranscriptEventRow): TranscriptWord {
  const confidences: number[] = JSON.parse(event.characterConfidences);
  return {
    direction: event.direction,
    characters: splitSymbols(event.text).map((symbol, index) => ({
      symbol,
      confidence: confidences[index],
    })),
    atMs: event.atMs,
    isOverStart: event.startsOver === 1,
  };
}
