import type {
  SessionOrigin,
  SessionProgress,
  SessionSource,
} from '@/core/recordings/Session';
import type { DetectedCall, TranscriptWord } from '@/core/transcript/types';
import type { Database } from '@/services/database/Database';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import { AudioRecorder, type SavingState } from './AudioRecorder';
import { deleteSessions } from './deleteSessions';
import { getRecordingFileName, getRecordingUri } from './recordingFile';
import type { RecordingServices } from './RecordingServices';
import { closeSession } from './sessionRepository';
import { SessionRowWriter } from './SessionRowWriter';

export type { SavingState };

/** While no word arrives, the row is updated, or retried, this often. */
const CHECKPOINT_INTERVAL_MS = 5000;

interface SessionRecorderOptions {
  source: SessionSource;
  importedFileName?: string;
  /** Read once for each second of audio. */
  isAudioEnabled(): boolean;
  getSignalSummary(): { wpm: number; toneHz: number };
  /** Reports each change from the initial `saving`, even in the constructor. */
  onSavingState(state: SavingState): void;
}

/**
 * Stores one session as it happens. A storage failure never interrupts the
 * caller: it is reported as a state, and saving resumes when it can.
 */
export class SessionRecorder {
  readonly sessionId: string;
  private readonly audio: AudioRecorder;
  private readonly rows: SessionRowWriter;
  private hasRowWriteFailed = false;
  private reportedState: SavingState = 'saving';
  private nextCheckpointMs = 0;
  private cancelRetry: Unsubscribe | undefined;

  constructor(
    private readonly services: RecordingServices,
    private readonly database: Database,
    private readonly options: SessionRecorderOptions,
  ) {
    const { clock, fileStore } = services;
    this.sessionId = services.createUuid();
    const origin: SessionOrigin = {
      id: this.sessionId,
      startedAt: new Date(clock.getTimeMs()).toISOString(),
      source: options.source,
      importedFileName: options.importedFileName ?? null,
    };
    this.rows = new SessionRowWriter(database, () => ({
      ...origin,
      ...this.getProgress(),
    }));
    this.audio = new AudioRecorder(fileStore, {
      uri: getRecordingUri(fileStore, getRecordingFileName(this.sessionId)),
      isEnabled: options.isAudioEnabled,
      onSegment: (segment) => {
        this.rows.pending.segments.push(segment);
        this.saveRows();
      },
    });
    this.saveRows();
    this.reportState();
  }

  /** Takes 8 kHz audio. Session time is the length of the audio so far. */
  appendAudio(samples: Float32Array): void {
    this.audio.appendSamples(samples);
    if (this.audio.getSessionDurationMs() >= this.nextCheckpointMs) {
      this.saveRows();
    }
    this.reportState();
  }

  appendWords(words: TranscriptWord[]): void {
    if (words.length > 0) {
      this.rows.pending.words.push(...words);
      this.saveRows();
    }
  }

  /** Only the first mention of a call sign is stored. */
  appendCalls(calls: DetectedCall[]): void {
    if (calls.length > 0) {
      this.rows.pending.calls.push(...calls);
      this.saveRows();
    }
  }

  /** Rejects if the rows cannot be written yet, and keeps retrying them. */
  async finish(): Promise<void> {
    try {
      this.audio.close();
    } finally {
      await this.closeRows(this.services.clock.getTimeMs());
    }
  }

  /** Ends the session and deletes what was stored of it, even after `finish`. */
  async discard(): Promise<void> {
    this.cancelRetry?.();
    this.audio.close();
    // A write that is still queued would insert the row again.
    await this.saveRows();
    await deleteSessions(this.services, this.database, [this.sessionId]);
  }

  private async closeRows(endedAtMs: number): Promise<void> {
    try {
      await this.rows.flush();
      await closeSession(this.database, this.sessionId, endedAtMs);
    } catch (error) {
      this.cancelRetry = this.services.clock.setTimer(
        () => this.closeRows(endedAtMs).catch(() => undefined),
        CHECKPOINT_INTERVAL_MS,
      );
      throw error;
    }
  }

  private getProgress(): SessionProgress {
    const { wpm, toneHz } = this.options.getSignalSummary();
    const audioDurationMs = this.audio.getSavedDurationMs();
    return {
      audioUri:
        audioDurationMs > 0 ? getRecordingFileName(this.sessionId) : null,
      durationMs: this.audio.getSessionDurationMs(),
      audioDurationMs,
      avgWpm: wpm,
      toneHz,
    };
  }

  private async saveRows(): Promise<void> {
    this.nextCheckpointMs =
      this.audio.getSessionDurationMs() + CHECKPOINT_INTERVAL_MS;
    try {
      await this.rows.flush();
      this.hasRowWriteFailed = false;
    } catch {
      this.hasRowWriteFailed = true;
    }
    this.reportState();
  }

  private reportState(): void {
    const state = this.hasRowWriteFailed
      ? 'writeFailed'
      : this.audio.getState();
    if (state !== this.reportedState) {
      this.reportedState = state;
      this.options.onSavingState(state);
    }
  }
}
