import type { InputSource } from '@/core/settings/settings';

export interface CaptureListener {
  /** Mono PCM. The buffer length and the rate may change between calls. */
  onSamples(samples: Float32Array, sampleRateHz: number): void;
  /**
   * Capture has failed or stalled, or `onSamples` has thrown. The caller must
   * call `restart` or `stop`.
   */
  onError(error: unknown): void;
  /** The user pressed Stop on Android's notification. The caller must call `stop`. */
  onStopRequested(): void;
}

export interface AudioInput {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts the user if necessary; resolves to whether capture is allowed. */
  requestPermission(): Promise<boolean>;
  /**
   * Starts capture, which continues with the screen locked. Rejects without
   * permission, while another app holds the input, or if already started.
   */
  start(source: InputSource, listener: CaptureListener): Promise<void>;
  /**
   * Reopens the input, which is required after every change of the audio
   * devices and after an interruption. Unlike `stop` and `start`, it works with
   * the screen locked. After a rejection, call `restart` again or `stop`.
   */
  restart(source: InputSource): Promise<void>;
  /** Releases the input. Does nothing if capture is not started. */
  stop(): Promise<void>;
}
