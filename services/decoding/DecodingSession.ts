import type { Settings } from '@/core/settings/settings';
import type { TranscriptUpdate } from '@/core/transcript/TranscriptPipeline';
import type { TranscriptWord } from '@/core/transcript/types';
import type { Database } from '@/services/database/Database';
import {
  SessionRecorder,
  type SavingState,
} from '@/services/recordings/SessionRecorder';
import type { Services } from '@/services/Services';

import {
  AudioCapture,
  type CaptureFault,
  type CaptureStart,
} from './AudioCapture';
import { LiveTranscriber, type TranscriberListener } from './LiveTranscriber';

export type SessionServices = Pick<
  Services,
  'audioInput' | 'audioSession' | 'clock' | 'createUuid' | 'fileStore'
>;

export interface SessionListener extends TranscriberListener {
  /** Capture has started, resumed or moved to another input. */
  onCaptureStart(start: CaptureStart, sessionId: string): void;
  onCaptureFault(fault: CaptureFault): void;
  onSavingState(state: SavingState): void;
  /** The session cannot continue, and the listener must close it. */
  onCloseRequested(): void;
}

/** Decodes the input and saves it. The Session is created once capture runs. */
export class DecodingSession {
  readonly transcriber: LiveTranscriber;
  readonly capture: AudioCapture;
  private recorder: SessionRecorder | null = null;

  constructor(
    private readonly services: SessionServices,
    private readonly database: Database,
    private settings: Settings,
    private readonly listener: SessionListener,
  ) {
    this.transcriber = new LiveTranscriber(services.clock, {
      onUpdate: (update) => this.handleUpdate(update),
      onSentWords: (words) => this.handleSentWords(words),
      onReadings: listener.onReadings,
    });
    this.transcriber.applySettings(settings);
    this.capture = new AudioCapture(services, settings.inputSource, {
      onStart: (start) => this.handleCaptureStart(start),
      onSamples: (samples, rateHz) => this.handleSamples(samples, rateHz),
      onFault: (fault) => this.handleCaptureFault(fault),
      onStopRequested: listener.onCloseRequested,
    });
  }

  applySettings(settings: Settings): void {
    this.settings = settings;
    this.transcriber.applySettings(settings);
    this.capture.setPreferredSource(settings.inputSource);
  }

  async close(): Promise<void> {
    try {
      await this.capture.close();
    } finally {
      this.transcriber.flush();
      await this.recorder?.finish();
    }
  }

  private handleCaptureStart(start: CaptureStart): void {
    this.recorder ??= new SessionRecorder(this.services, this.database, {
      source: start.source,
      isAudioEnabled: () => this.settings.autoSaveAudio,
      getSignalSummary: () => this.transcriber.getSummary(),
      onSavingState: this.listener.onSavingState,
    });
    this.listener.onCaptureStart(start, this.recorder.sessionId);
  }

  private handleCaptureFault(fault: CaptureFault): void {
    this.transcriber.commitPending();
    this.listener.onCaptureFault(fault);
    if (fault === 'permissionDenied' || this.recorder === null) {
      this.listener.onCloseRequested();
    }
  }

  private handleSamples(samples: Float32Array, sampleRateHz: number): void {
    // The transcript and the recording must begin at the same sample.
    if (this.recorder !== null) {
      this.transcriber.process(samples, sampleRateHz);
    }
  }

  private handleUpdate(update: TranscriptUpdate): void {
    this.recorder?.appendAudio(update.audio);
    this.recorder?.appendWords(update.words);
    this.recorder?.appendCalls(update.calls);
    this.listener.onUpdate(update);
  }

  private handleSentWords(words: TranscriptWord[]): void {
    this.recorder?.appendWords(words);
    this.listener.onSentWords(words);
  }
}
