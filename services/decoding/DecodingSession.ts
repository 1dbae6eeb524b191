import type { Settings } from '@/core/settings/settings';
import type { Database } from '@/services/database/Database';
import { SessionRecorder } from '@/services/recordings/SessionRecorder';
import type { Services } from '@/services/Services';

import {
  AudioCapture,
  type CaptureFault,
  type CaptureStart,
} from './AudioCapture';
import type { DecodingListener } from './DecodingEvent';
import { LivePipeline } from './LivePipeline';

/** A shorter gap, as for a change of input, cuts a word but not its over. */
const MIN_PAUSE_MS = 1000;

export type SessionServices = Pick<
  Services,
  'audioInput' | 'audioSession' | 'clock' | 'createUuid' | 'fileStore'
>;

/** Decodes the input and saves it. The Session is created once capture runs. */
export class DecodingSession {
  readonly pipeline: LivePipeline;
  readonly capture: AudioCapture;
  private recorder: SessionRecorder | null = null;
  /** Wall-clock time up to which samples and pauses account for the session. */
  private coveredTimeMs = 0;

  constructor(
    private readonly services: SessionServices,
    private readonly database: Database,
    private settings: Settings,
    private readonly onEvent: DecodingListener,
    /** The session cannot continue, and the caller must close it. */
    private readonly onCloseRequested: () => void,
  ) {
    this.pipeline = new LivePipeline(services.clock, (event) => {
      this.recorder?.record(event);
      onEvent(event);
    });
    this.capture = new AudioCapture(services, settings.inputSource, {
      onStart: (start) => this.handleCaptureStart(start),
      onSamples: (samples, rateHz) => this.handleSamples(samples, rateHz),
      onFault: (fault) => this.handleCaptureFault(fault),
      onStopRequested: onCloseRequested,
    });
  }

  applySettings(settings: Settings): void {
    this.settings = settings;
    this.capture.setPreferredSource(settings.inputSource);
  }

  async close(): Promise<void> {
    try {
      await this.capture.close();
    } finally {
      this.pipeline.execute({ type: 'cut' });
      await this.recorder?.finish();
    }
  }

  private handleCaptureStart({ source, isAdapterLost }: CaptureStart): void {
    const timeMs = this.services.clock.getTimeMs();
    this.pipeline.execute({ type: 'cut' });
    if (this.recorder === null) {
      this.recorder = this.createRecorder(source);
      const { sessionId } = this.recorder;
      this.onEvent({ type: 'sessionStart', sessionId, startTimeMs: timeMs });
    } else if (timeMs - this.coveredTimeMs >= MIN_PAUSE_MS) {
      this.pipeline.execute({
        type: 'resume',
        startTimeMs: this.coveredTimeMs,
        endTimeMs: timeMs,
      });
    }
    this.coveredTimeMs = timeMs;
    this.onEvent({ type: 'captureStart', isAdapterLost });
  }

  private createRecorder(source: CaptureStart['source']): SessionRecorder {
    return new SessionRecorder(this.services, this.database, {
      source,
      isAudioEnabled: () => this.settings.autoSaveAudio,
      onSavingState: (savingState) =>
        this.onEvent({ type: 'savingState', savingState }),
    });
  }

  private handleCaptureFault(fault: CaptureFault): void {
    this.pipeline.execute({ type: 'cut' });
    this.onEvent({ type: 'captureFault', fault });
    if (fault === 'permissionDenied' || this.recorder === null) {
      this.onCloseRequested();
    }
  }

  private handleSamples(samples: Float32Array, sampleRateHz: number): void {
    // The transcript and the recording must begin at the same sample.
    if (this.recorder !== null) {
      this.coveredTimeMs = this.services.clock.getTimeMs();
      this.pipeline.processSamples(samples, sampleRateHz);
    }
  }
}
