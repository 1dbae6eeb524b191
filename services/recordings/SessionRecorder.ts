import { CallsignTracker } from '@/core/callsign/CallsignTracker';
import type {
  SessionOrigin,
  SessionProgress,
  SessionSource,
} from '@/core/recordings/Session';
import type { PipelineEvent } from '@/core/transcript/pipeline/types';
import { SignalAverage } from '@/core/transcript/SignalAverage';
import type { TranscriptWord } from '@/core/transcript/types';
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
/** Provisional words and those of side stations wait this long for a write. */
const MAX_WRITE_DELAY_MS = 1000;

interface SessionRecorderOptions {
  source: SessionSource;
  importedFileName?: string;
  /** Read once for each second of audio. */
  isAudioEnabled(): boolean;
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
  private readonly callsignTracker = new CallsignTracker();
  private readonly signalAverage = new SignalAverage();
  private hasRowWriteFailed = false;
  private reportedState: SavingState = 'saving';
  private lastWriteMs = 0;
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
        this.rows.addChanges({ segments: [segment] });
        this.saveRows();
      },
    });
    this.saveRows();
    this.reportState();
  }

  /** Stores what `event` adds to the session, if anything. */
  record(event: PipelineEvent): void {
    switch (event.type) {
      case 'audio':
        return this.appendAudio(event.samples);
      case 'words':
        this.rows.provisionalWords = event.provisionalWords;
        return this.appendWords(event.words);
      case 'pause':
        return this.rows.addChanges({ pauses: [event.pause] });
      case 'diagnosis':
        return this.rows.addChanges({
          noTextReason: event.diagnosis.overallReason,
        });
    }
  }

  /** Takes 8 kHz audio. Session time is the length of the audio so far. */
  appendAudio(samples: Float32Array): void {
    this.audio.appendSamples(samples);
    const intervalMs =
      this.rows.hasPendingChanges() && !this.hasRowWriteFailed
        ? MAX_WRITE_DELAY_MS
        : CHECKPOINT_INTERVAL_MS;
    if (this.audio.getSessionDurationMs() >= this.lastWriteMs + intervalMs) {
      this.saveRows();
    }
    this.reportState();
  }

  /** Also stores the call signs in `words`. */
  appendWords(words: TranscriptWord[]): void {
    words.forEach((word) => this.appendWord(word));
    if (words.some((word) => word.isSelected)) {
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

  private appendWord(word: TranscriptWord): void {
    this.rows.addWord(word);
    if (word.direction === 'rx') {
      const { changedCalls, removals } = this.callsignTracker.addWord(word);
      this.signalAverage.addWord(word);
      this.rows.addChanges({
        calls: changedCalls,
        removedCallsigns: removals.map(({ callsign }) => callsign),
      });
    }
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
    const { wpm, toneHz } = this.signalAverage.getReading();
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
    this.lastWriteMs = this.audio.getSessionDurationMs();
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
