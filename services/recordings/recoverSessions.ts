import { convertToSessionMs } from '@/core/recordings/audioTimeline';
import type { SessionSource } from '@/core/recordings/Session';
import type { Database } from '@/services/database/Database';
import type { FileEntry } from '@/services/files/FileStore';

import { deleteSessions } from './deleteSessions';
import { inspectRecording } from './inspectRecording';
import { getSessionFileName } from './recordingFile';
import {
  insertSessionContent,
  readAudioSegments,
} from './sessionContentRepository';
import type { RecordingServices } from './RecordingServices';
import { closeSession, saveSession } from './sessionRepository';
import { deleteSharedCopies } from './shareRecording';

interface SessionRow {
  id: string;
  source: SessionSource;
  startedAt: string;
  endedAt: string | null;
  audioUri: string | null;
  durationMs: number;
  isDeleting: number;
}

export interface RecoveryReport {
  hasRecoveredSession: boolean;
  hasRemovedImport: boolean;
  /** A repair that failed, as on a full disk, is repeated by the next run. */
  hasFailure: boolean;
}

/**
 * Makes rows and files agree after the app was killed. It must run before any
 * session starts.
 */
export async function recoverSessions(
  services: RecordingServices,
  database: Database,
): Promise<RecoveryReport> {
  const sessions = await database.getRows<SessionRow>(
    `SELECT id, source, startedAt, endedAt, audioUri, durationMs, isDeleting
     FROM Session`,
  );
  const knownFileNames = new Set(sessions.map(getSessionFileName));
  const orphanFiles = services.fileStore
    .listFiles('recordings')
    .filter(({ name }) => name.endsWith('.wav') && !knownFileNames.has(name));
  const removedIds = sessions.filter(shouldRemoveSession).map(({ id }) => id);
  const openSessions = sessions.filter(
    (session) => session.endedAt === null && !shouldRemoveSession(session),
  );

  // One session that cannot be repaired must not keep the others unlisted.
  let hasFailure = false;
  async function tryRepair(repair: () => unknown): Promise<void> {
    try {
      await repair();
    } catch {
      hasFailure = true;
    }
  }

  // Deletions come first, because they make room for the other repairs.
  await tryRepair(() => deleteSharedCopies(services.fileStore));
  await tryRepair(() => deleteSessions(services, database, removedIds));
  await tryRepair(() =>
    database.run(
      `UPDATE Session SET autocorrectState = 'failed'
       WHERE autocorrectState = 'running'`,
    ),
  );
  for (const session of openSessions) {
    await tryRepair(() => closeOpenSession(services, database, session));
  }
  for (const file of orphanFiles) {
    await tryRepair(() => adoptOrphanFile(services, database, file));
  }
  return {
    hasRecoveredSession: openSessions.length + orphanFiles.length > 0,
    hasRemovedImport: sessions.some(isInterruptedImport),
    hasFailure,
  };
}

function shouldRemoveSession(session: SessionRow): boolean {
  return session.isDeleting === 1 || isInterruptedImport(session);
}

/** A part of a file would pass for all of it, and the user still has the file. */
function isInterruptedImport(session: SessionRow): boolean {
  return (
    session.source === 'import' &&
    session.endedAt === null &&
    !session.isDeleting
  );
}

async function closeOpenSession(
  { fileStore }: RecordingServices,
  database: Database,
  session: SessionRow,
): Promise<void> {
  const fileName = getSessionFileName(session);
  const audio = inspectRecording(fileStore, fileName);
  const segments = await readAudioSegments(database, session.id);
  const audioEndMs = convertToSessionMs(
    { segments, audioDurationMs: audio.durationMs },
    audio.durationMs,
  );
  const durationMs = Math.max(session.durationMs, audioEndMs);
  await database.run(
    `UPDATE Session SET audioUri = ?, audioDurationMs = ?, durationMs = ?
     WHERE id = ?`,
    [
      audio.status === 'missing' ? session.audioUri : fileName,
      audio.durationMs,
      durationMs,
      session.id,
    ],
  );
  await closeSession(
    database,
    session.id,
    Date.parse(session.startedAt) + durationMs,
  );
}

function adoptOrphanFile(
  { createUuid, fileStore }: RecordingServices,
  database: Database,
  file: FileEntry,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const id = createUuid();
    const { durationMs } = inspectRecording(fileStore, file.name);
    await saveSession(transaction, {
      id,
      startedAt: new Date(file.modifiedAtMs - durationMs).toISOString(),
      source: 'recovery',
      importedFileName: null,
      audioUri: file.name,
      durationMs,
      audioDurationMs: durationMs,
      avgWpm: 0,
      toneHz: 0,
    });
    await insertSessionContent(transaction, id, {
      words: [],
      calls: [],
      segments: [{ sessionStartMs: 0, audioStartMs: 0 }],
    });
    await closeSession(transaction, id, file.modifiedAtMs);
  });
}
