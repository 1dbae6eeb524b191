import type { Database } from '@/services/database/Database';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import { getRecordingUri, getSessionFileName } from './recordingFile';
import type { RecordingServices } from './RecordingServices';

/** Matches the IDs in a JSON array, which has no limit on its length. */
const HAS_LISTED_ID = 'id IN (SELECT value FROM json_each(?))';
/** Few enough that the writes of a live session run between two batches. */
const BATCH_WORD_COUNT = 5000;
const DELETE_WORD_BATCH = `
  DELETE FROM TranscriptEvent WHERE id IN (
    SELECT id FROM TranscriptEvent
    WHERE sessionId IN (SELECT value FROM json_each(?))
    LIMIT ${BATCH_WORD_COUNT})`;

/**
 * Deletes the sessions' files and rows; contacts logged from them are kept.
 * The rows are marked first and removed last, so that the next launch
 * completes a deletion that was interrupted.
 */
export async function deleteSessions(
  { clock, fileStore }: RecordingServices,
  database: Database,
  sessionIds: string[],
): Promise<void> {
  const parameters = [JSON.stringify(sessionIds)];
  // A full disk can refuse the mark, and only deleting the files makes room.
  await database
    .run(`UPDATE Session SET isDeleting = 1 WHERE ${HAS_LISTED_ID}`, parameters)
    .catch(() => undefined);

  const sessions = await database.getRows<{
    id: string;
    audioUri: string | null;
  }>(`SELECT id, audioUri FROM Session WHERE ${HAS_LISTED_ID}`, parameters);
  const slicer = new TimeSlicer(clock);
  for (const fileName of sessions.map(getSessionFileName)) {
    fileStore.deleteFile(getRecordingUri(fileStore, fileName));
    await slicer.yieldIfDue();
  }

  let deletedCount;
  do {
    deletedCount = await database.run(DELETE_WORD_BATCH, parameters);
  } while (deletedCount === BATCH_WORD_COUNT);
  await database.run(`DELETE FROM Session WHERE ${HAS_LISTED_ID}`, parameters);
}
