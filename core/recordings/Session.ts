import type { InputSource } from '@/core/settings/settings';
import type { NoTextReason } from '@/core/transcript/noTextReason';

/** `recovery` is an audio file that was found without its row. */
export type SessionSource = InputSource | 'import' | 'recovery';

export type AutocorrectState = 'none' | 'running' | 'done' | 'failed';

/** What is known of a session when it starts. */
export interface SessionOrigin {
  id: string;
  /** ISO 8601, UTC. */
  startedAt: string;
  source: SessionSource;
  importedFileName: string | null;
}

/** What changes while a session is recorded. */
export interface SessionProgress {
  /** File name in the recordings directory; null if no audio was saved. */
  audioUri: string | null;
  durationMs: number;
  /** Less than `durationMs` if saving was paused. */
  audioDurationMs: number;
  /** Zero if no word was received, as is `toneHz`. */
  avgWpm: number;
  toneHz: number;
}

export interface SessionSummary extends SessionOrigin, SessionProgress {
  /** Null until the user renames the session. */
  name: string | null;
  autocorrectState: AutocorrectState;
  /** Applies only to a session without received words. Null if it is unknown. */
  noTextReason: NoTextReason | null;
  /** The start of the transcript. */
  preview: string;
}

export interface StoredSession extends SessionSummary {
  /** The text of every correction, that of the transcript first. */
  correctedTranscript: string | null;
}
