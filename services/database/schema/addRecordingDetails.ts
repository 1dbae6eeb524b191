import { parseTranscript, getWordText } from '@/core/transcript/text';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { convertWordToRow } from '@/services/recordings/wordRows';

import { estimateWordTimes, type TimedText } from './estimateWordTimes';
import type { MigrationStep } from './MigrationStep';

export const addRecordingDetails: MigrationStep = async (transaction) => {
  await transaction.runScript(`
    ALTER TABLE Session ADD COLUMN name TEXT;
    ALTER TABLE Session ADD COLUMN unselectedText TEXT NOT NULL DEFAULT '';

    CREATE TABLE Correction (
      sessionId TEXT NOT NULL REFERENCES Session (id) ON DELETE CASCADE,
      stationId INTEGER,
      text TEXT NOT NULL,
      words TEXT NOT NULL
    );
    CREATE INDEX CorrectionBySession ON Correction (sessionId);
  `);
  const sessions = await transaction.getRows<CorrectedSession>(
    `SELECT id, durationMs, correctedTranscript FROM Session
     WHERE correctedTranscript IS NOT NULL`,
  );
  for (const session of sessions) {
    await convertCorrection(transaction, session);
  }
};

interface CorrectedSession {
  id: string;
  durationMs: number;
  correctedTranscript: string;
}

/** The received words for which audio was saved, and so could be corrected. */
const SELECT_RECORDED_WORDS = `
  WITH SavedPart AS (
    SELECT sessionId, sessionStartMs AS startMs, sessionStartMs - audioStartMs +
      lead(audioStartMs, 1, audioDurationMs) OVER (ORDER BY audioStartMs) AS endMs
    FROM AudioSegment JOIN Session ON Session.id = sessionId WHERE sessionId = ?
  )
  SELECT text, atMs FROM TranscriptEvent JOIN SavedPart USING (sessionId)
  WHERE direction = 'rx' AND startMs <= atMs AND atMs < SavedPart.endMs
  ORDER BY id`;

async function convertCorrection(
  executor: SqlExecutor,
  { id, durationMs, correctedTranscript }: CorrectedSession,
): Promise<void> {
  const originals = await executor.getRows<TimedText>(SELECT_RECORDED_WORDS, [
    id,
  ]);
  const words = parseTranscript(correctedTranscript);
  const timesMs = estimateWordTimes(
    originals,
    words.map(getWordText),
    durationMs,
  );
  const wordRows = words.map((word, index) =>
    convertWordToRow({ ...word, atMs: timesMs[index] }),
  );
  await executor.run(
    'INSERT INTO Correction (sessionId, text, words) VALUES (?, ?, ?)',
    [id, correctedTranscript, JSON.stringify(wordRows)],
  );
}
