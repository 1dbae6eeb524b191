import type { StoreApi } from 'zustand/vanilla';

import type { SessionSummary } from '@/core/recordings/Session';
import type { ExternalFile } from '@/services/files/ExternalFile';

export interface RecordingsState {
  /** `progress` is 0 to 1. */
  activeImport: { fileName: string; progress: number } | null;
  /** The newest session that was imported since launch. */
  latestImport: { fileName: string; sessionId: string } | null;
  /** Asks for a file and imports it. Resolves to the new session's ID, or null. */
  pickAndImportFile(): Promise<string | null>;
  /** Imports `file` after any earlier one, then closes it. Never rejects. */
  importFile(file: ExternalFile): Promise<string | null>;
  cancelImport(): void;
  /** A blank name restores the default. Rejects if it cannot be saved. */
  renameSession(sessionId: string, name: string): Promise<void>;
  /** Never rejects. */
  shareAudio(session: SessionSummary): Promise<void>;
  /** Asks first. Resolves to whether the session was deleted. */
  deleteSession(sessionId: string): Promise<boolean>;
  /** Asks first. Keeps a session that is being decoded or imported. */
  deleteAllSessions(): Promise<void>;
}

export type RecordingsStore = StoreApi<RecordingsState>;
