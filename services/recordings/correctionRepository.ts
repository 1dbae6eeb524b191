import type { Correction } from '@/core/recordings/Correction';
import { formatTranscript } from '@/core/transcript/text';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { convertRowToWord, convertWordToRow, type WordRow } from './wordRows';

/**
 * Replaces the earlier correction of the same station. Its words are one value,
 * so the transaction is short however long the recording is.
 */
export function saveCorrection(
  database: Database,
  sessionId: string,
  { stationId, words }: Correction,
): Promise<void> {
  const text = formatTranscript(words);
  const wordRows = JSON.stringify(words.map(convertWordToRow));
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      'DELETE FROM Correction WHERE sessionId = ? AND stationId IS ?',
      [sessionId, stationId],
    );
    await transaction.run(
      'INSERT INTO Correction (sessionId, stationId, text, words) VALUES (?, ?, ?, ?)',
      [sessionId, stationId, text, wordRows],
    );
    await transaction.run(
      `UPDATE Session SET autocorrectState = 'done', correctedTranscript = (
         SELECT group_concat(text, char(10) ORDER BY stationId)
         FROM Correction WHERE sessionId = Session.id
       ) WHERE id = ?`,
      [sessionId],
    );
  });
}

export async function readCorrections(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Correction[]> {
  const rows = await executor.getRows<{
    stationId: number | null;
    words: string;
  }>('SELECT stationId, words FROM Correction WHERE sessionId = ?', [
    sessionId,
  ]);
  return rows.map(({ stationId, words }) => ({
    stationId,
    words: (JSON.parse(words) as WordRow[]).map(convertRowToWord),
  }));
}
