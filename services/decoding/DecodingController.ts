import type { Settings } from '@/core/settings/settings';
import type { PipelineCommand } from '@/core/transcript/pipeline/types';
import type { SentText } from '@/core/transcript/types';
import type { Database } from '@/services/database/Database';
import type { Services } from '@/services/Services';
import { SerialQueue } from '@/services/system/SerialQueue';

import type { DecodingListener } from './DecodingEvent';
import { DecodingSession } from './DecodingSession';
import { SamplePlayback } from './SamplePlayback';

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
  private isDisplayed = true;

  constructor(
    private readonly services: Services,
    private readonly database: Database,
    private settings: Settings,
    private readonly onEvent: DecodingListener,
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
    this.configurePipeline();
  }

  /** Readings are taken only while they can be seen. */
  setDisplayed(isDisplayed: boolean): void {
    this.isDisplayed = isDisplayed;
    this.configurePipeline();
  }

  /** Does nothing while idle. */
  execute(command: PipelineCommand): void {
    (this.session ?? this.sample)?.pipeline.execute(command);
  }

  beginTransmission(): void {
    this.isTransmitting = true;
    this.sample?.close();
    this.session?.pipeline.execute({ type: 'beginTransmission' });
  }

  endTransmission(sent: SentText): void {
    this.isTransmitting = false;
    this.session?.pipeline.endTransmission(sent);
  }

  private configurePipeline(): void {
    this.execute({ type: 'applySettings', settings: this.settings });
    this.execute({
      type: 'setDetail',
      detail: this.isDisplayed ? 'readings' : 'provisionalWords',
    });
  }

  private async requestSession(isCancelled: () => boolean): Promise<void> {
    this.onEvent({ type: 'sessionRequest' });
    const isAllowed = await this.services.audioInput
      .requestPermission()
      .catch(() => false);
    if (!isAllowed) {
      this.onEvent({ type: 'captureFault', fault: 'permissionDenied' });
    }
    if (isAllowed && !isCancelled()) {
      await this.openSession();
    } else {
      this.onEvent({ type: 'idle' });
    }
  }

  private openSession(): Promise<void> {
    const { services, database, settings } = this;
    this.session = new DecodingSession(
      services,
      database,
      settings,
      this.onEvent,
      () => this.stop(),
    );
    this.configurePipeline();
    if (this.isTransmitting) {
      this.session.pipeline.execute({ type: 'beginTransmission' });
    }
    services.keepAwake.activate('decoding');
    return this.session.capture.open();
  }

  private openSample(): void {
    const sample = new SamplePlayback(this.services, this.onEvent);
    this.sample = sample;
    this.services.keepAwake.activate('decoding');
    this.configurePipeline();
    this.onEvent({
      type: 'sampleStart',
      startTimeMs: this.services.clock.getTimeMs(),
    });
    this.closeOnCompletion(sample);
  }

  private async closeOnCompletion(sample: SamplePlayback): Promise<void> {
    await sample.completion.catch(() =>
      this.onEvent({ type: 'failure', failure: 'sampleFailed' }),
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
    await activity
      .close()
      .catch(() => this.onEvent({ type: 'failure', failure: 'closeFailed' }));
    this.services.keepAwake.deactivate('decoding');
    this.onEvent({ type: 'idle' });
  }
}
