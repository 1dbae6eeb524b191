import { Resampler } from '@/core/dsp/Resampler';
import { MarkDetector } from '@/core/learning/keying/MarkDetector';
import type { InputSource } from '@/core/settings/settings';
import {
  AudioCapture,
  type CaptureFault,
} from '@/services/decoding/AudioCapture';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import type { KeyingListener, PracticeKey } from './PracticeKey';

/** Covers the latency of the output and the input, and the room's echo. */
const MUTE_HOLD_MS = 500;

interface ExternalKeyListener {
  /** True while the app plays Morse itself, which the microphone would hear. */
  isMuted(): boolean;
  onKeying: KeyingListener;
  onStart(source: InputSource): void;
  onFault(fault: CaptureFault): void;
  /** The user left the app, or pressed Stop on Android's notification. */
  onStopRequested(): void;
}

/** The learner's own key and oscillator. Its audio is never saved. */
export class ExternalKey implements PracticeKey {
  private detector = new MarkDetector();
  private readonly capture: AudioCapture;
  private input: { resampler: Resampler; sampleRateHz: number } | null = null;
  private edgeCount = 0;
  private mutedUntilMs = -Infinity;
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly services: Services,
    private readonly listener: ExternalKeyListener,
  ) {
    this.capture = new AudioCapture(services, 'adapter', {
      onSamples: (samples, sampleRateHz) => this.process(samples, sampleRateHz),
      onStart: ({ source }) => listener.onStart(source),
      onFault: listener.onFault,
      onStopRequested: listener.onStopRequested,
    });
  }

  /** Listens to the adapter if there is one, and otherwise to the microphone. */
  open(): Promise<void> {
    this.unsubscribe = this.services.appLifecycle.addForegroundListener(
      (isForeground) => {
        if (!isForeground) this.listener.onStopRequested();
      },
    );
    // The learner's hands are on the key, so no touch keeps the screen on.
    this.services.keepAwake.activate('decoding');
    return this.capture.open();
  }

  reset(): void {
    this.detector = new MarkDetector();
    this.edgeCount = 0;
  }

  close(): Promise<void> {
    this.mutedUntilMs = Infinity;
    this.unsubscribe?.();
    this.services.keepAwake.deactivate('decoding');
    return this.capture.close();
  }

  private process(samples: Float32Array, sampleRateHz: number): void {
    const nowMs = this.services.clock.getMonotonicMs();
    if (this.listener.isMuted()) {
      this.mutedUntilMs = Math.max(this.mutedUntilMs, nowMs + MUTE_HOLD_MS);
    }
    if (nowMs < this.mutedUntilMs) {
      return;
    }
    if (this.input?.sampleRateHz !== sampleRateHz) {
      this.input = { resampler: new Resampler(sampleRateHz), sampleRateHz };
    }
    const keying = this.detector.process(this.input.resampler.process(samples));
    const edgeCount = 2 * keying.marks.length + Number(keying.isKeyDown);
    if (edgeCount !== this.edgeCount) {
      this.edgeCount = edgeCount;
      this.listener.onKeying(keying);
    }
  }
}
