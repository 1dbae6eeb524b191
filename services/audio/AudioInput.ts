import type { InputSource } from '@/core/settings/settings';

export interface CaptureListener {
  /** Mono PCM. The buffer length and the rate may change between calls. */
  onSamples(samples: Float32Array, sampleRateHz: number): void;
  /** Capture has failed. The caller must still call `stop`. */
  onError(error: Error): void;
}

export interface AudioInput {
  /** Prompts the user if necessary; resolves to whether capture is allowed. */
  requestPermission(): Promise<boolean>;
  /**
   * Starts capture, which continues with the screen locked. Rejects without
   * permission, while another app holds the input, or if already started.
   * Capture must be restarted after every change of the audio devices.
   */
  start(source: InputSource, listener: CaptureListener): Promise<void>;
  /** Releases the input. Does nothing if capture is not started. */
  stop(): Promise<void>;
}
