import type { InputSource } from '@/core/settings/settings';
import type { CaptureListener } from '@/services/audio/AudioInput';
import { resolveInputSource } from '@/services/audio/resolveRoutes';
import type { Services } from '@/services/Services';
import { SerialQueue } from '@/services/system/SerialQueue';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

/** Neither platform reports when another app releases the input. */
const RETRY_INTERVAL_MS = 2000;

export type CaptureFault =
  'interrupted' | 'inputUnavailable' | 'permissionDenied';

type CaptureServices = Pick<Services, 'audioInput' | 'audioSession' | 'clock'>;

export interface CaptureStart {
  source: InputSource;
  /** True if the microphone replaces an adapter that is no longer connected. */
  isAdapterLost: boolean;
}

interface AudioCaptureListener extends Omit<CaptureListener, 'onError'> {
  onStart(start: CaptureStart): void;
  /** Capture resumes by itself after every fault but `permissionDenied`. */
  onFault(fault: CaptureFault): void;
}

/** Keeps the input running through device changes, phone calls and errors. */
export class AudioCapture {
  private readonly queue = new SerialQueue();
  private subscriptions: Unsubscribe[] = [];
  private cancelRetry: Unsubscribe | null = null;
  /** Null until the input has been started. */
  private lastSource: InputSource | null = null;
  private isOpen = false;
  private isInterrupted = false;
  private hasDeliveredSamples = false;

  constructor(
    private readonly services: CaptureServices,
    private preferredSource: InputSource,
    private readonly listener: AudioCaptureListener,
  ) {}

  /** Resolves after the first `onStart` or `onFault`. */
  open(): Promise<void> {
    const { audioSession } = this.services;
    this.isOpen = true;
    this.subscriptions = [
      audioSession.addDevicesListener(() => this.restart()),
      audioSession.addInterruptionListener((isInterrupted) => {
        this.isInterrupted = isInterrupted;
        this.restart();
      }),
    ];
    return this.restart();
  }

  /** Tries to capture now, even during an interruption. */
  resume(): Promise<void> {
    this.isInterrupted = false;
    return this.restart();
  }

  setPreferredSource(source: InputSource): void {
    if (source !== this.preferredSource) {
      this.preferredSource = source;
      this.restart();
    }
  }

  /** Resolves once the input is released. */
  close(): Promise<void> {
    this.isOpen = false;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.cancelRetry?.();
    return this.queue.enqueue(() => this.services.audioInput.stop());
  }

  private restart(): Promise<void> {
    return this.queue.enqueue(async () => {
      this.cancelRetry?.();
      if (!this.isOpen) {
        return;
      }
      if (this.isInterrupted) {
        this.listener.onFault('interrupted');
      } else {
        await this.openInput().catch(() => this.reportFailure());
      }
    });
  }

  private async openInput(): Promise<void> {
    const { audioInput, audioSession } = this.services;
    const devices = await audioSession.getDevices();
    const source = resolveInputSource(this.preferredSource, devices);
    this.hasDeliveredSamples = false;
    if (this.lastSource === null) {
      await audioInput.start(source, this.createInputListener());
    } else {
      await audioInput.restart(source);
    }
    const isAdapterLost =
      this.lastSource === 'adapter' && !devices.hasAdapterInput;
    this.lastSource = source;
    this.listener.onStart({ source, isAdapterLost });
  }

  private createInputListener(): CaptureListener {
    return {
      onSamples: (samples, sampleRateHz) => {
        // Android keeps delivering during a call, which must not be recorded.
        if (!this.isInterrupted) {
          this.listener.onSamples(samples, sampleRateHz);
        }
        this.hasDeliveredSamples = true;
      },
      onError: () => this.handleError(),
      onStopRequested: this.listener.onStopRequested,
    };
  }

  /**
   * Restarts without a timer, which Android suspends with the screen locked,
   * unless the input failed before its first buffer and would do so in a loop.
   */
  private handleError(): void {
    // iOS delivers nothing during a call, whose end restarts the input.
    if (this.isInterrupted) {
      return;
    }
    if (this.hasDeliveredSamples) {
      this.restart();
    } else {
      this.queue.enqueue(() => this.reportFailure());
    }
  }

  private async reportFailure(): Promise<void> {
    const { audioInput, clock } = this.services;
    // A request that fails, as it can in the background, is not a refusal.
    const isAllowed = await audioInput.requestPermission().catch(() => true);
    if (!this.isOpen) {
      return;
    }
    if (isAllowed) {
      this.cancelRetry?.();
      this.cancelRetry = clock.setTimer(
        () => this.restart(),
        RETRY_INTERVAL_MS,
      );
    }
    this.listener.onFault(isAllowed ? 'inputUnavailable' : 'permissionDenied');
  }
}
