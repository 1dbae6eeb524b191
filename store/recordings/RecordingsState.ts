import type { StoreApi } from 'zustand/vanilla';

export interface RecordingsState {
  /** Increases whenever the list of sessions may have changed. */
  revision: number;
  /** `progress` is 0 to 1. */
  activeImport: { fileName: string; progress: number } | null;
  /** Asks for a file and imports it. Resolves to the new session's ID, or null. */
  importFile(): Promise<string | null>;
  cancelImport(): void;
  /** Asks first. Resolves to whether the session was deleted. */
  deleteSession(sessionId: string): Promise<boolean>;
  /** Asks first. Keeps a session that is being decoded or imported. */
  deleteAllSessions(): Promise<void>;
}

export type RecordingsStore = StoreApi<RecordingsState>;
