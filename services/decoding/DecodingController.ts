import type { Settings } from '@/core/settings/settings';
import type { Database } from '@/services/database/Database';
import type { Services } from '@/services/Services';
import { SerialQueue } from '@/services/system/SerialQueue';

import { DecodingSession, type SessionListener } from './DecodingSession';
import { SamplePlayback } from './SamplePlayback';

export type DecodingFailure = 'closeFailed' | 'sampleFailed';

export interface DecodingListener extends Omit<
  SessionListener,
  'onCloseRequested'
> {
  onSessionStarting(): void;
  onSampleStart(): void;
  /** The input and the output are released, and any Session is closed. */
  onIdle(): void;
  onFailure(failure: DecodingFailure): void;
}

/**
 * Runs either a session or the sample. Requests take effect in order, however
 * fast they come, and none of them rejects.
 */
export class DecodingController {
  private readonly queue = new SerialQueue();
  private session: DecodingSession | null = null;
  private sample: SamplePlayback | null = null;
  private stopRequestCount = 0;
  private isTransmitting = false;

  constructor(
    private readonly services: Services,
    private readonly database: Database,
    private settings: Settings,
    private readonly listener: DecodingListener,
  ) {}

  startSession(): Promise<void> {
    const { stopRequestCount } = this;
    const isCancelled = () => this.stopRequestCount > stopRequestCount;
    return this.queue.enqueue(async () => {
      if (!isCancelled() && this.session === null) {
        await this.closeActivity();
        await this.requestSession(isCancelled);
      }
    });
  }

  startSample(): Promise<void> {
    return this.queue.enqueue(async () => {
      if (!this.session && !this.sample && !this.isTransmitting) {
        this.openSample();
      }
    });
  }

  stop(): Promise<void> {
    this.stopRequestCount++;
    return this.queue.enqueue(() => this.closeActivity());
  }

  resumeCapture(): void {
    this.session?.capture.resume();
  }

  applySettings(settings: Settings): void {
    this.settings = settings;
    this.session?.applySettings(settings);
  }

  setLockedTone(toneHz: number | null): void {
    (this.session ?? this.sample)?.transcriber.setLockedTone(toneHz);
  }

  beginTransmission(): void {
    this.isTransmitting = true;
    this.sample?.close();
    this.session?.transcriber.beginTransmission();
  }

  endTransmission(sentText: string): void {
    this.isTransmitting = false;
    this.session?.transcriber.endTransmission(sentText);
  }

  private async requestSession(isCancelled: () => boolean): Promise<void> {
    this.listener.onSessionStarting();
    const isAllowed = await this.services.audioInput
      .requestPermission()
      .catch(() => false);
    if (!isAllowed) {
      this.listener.onCaptureFault('permissionDenied');
    }
    if (isAllowed && !isCancelled()) {
      await this.openSession();
    } else {
      this.listener.onIdle();
    }
  }

  private openSession(): Promise<void> {
    const { services, database, settings } = this;
    this.session = new DecodingSession(services, database, settings, {
      ...this.listener,
      onCloseRequested: () => this.stop(),
    });
    if (this.isTransmitting) {
      this.session.transcriber.beginTransmission();
    }
    services.keepAwake.activate('decoding');
    return this.session.capture.open();
  }

  private openSample(): void {
    const sample = new SamplePlayback(this.services, this.listener);
    this.sample = sample;
    this.services.keepAwake.activate('decoding');
    this.listener.onSampleStart();
    this.closeOnCompletion(sample);
  }

  private async closeOnCompletion(sample: SamplePlayback): Promise<void> {
    await sample.completion.catch(() =>
      this.listener.onFailure('sampleFailed'),
    );
    await this.queue.enqueue(async () => {
      if (this.sample === sample) {
        await this.closeActivity();
      }
    });
  }

  private async closeActivity(): Promise<void> {
    const activity = this.session ?? this.sample;
    if (activity === null) {
      return;
    }
    this.session = null;
    this.sample = null;
    await activity.close().catch(() => this.listener.onFailure('closeFailed'));
    this.services.keepAwake.deactivate('decoding');
    this.listener.onIdle();
  }
}
