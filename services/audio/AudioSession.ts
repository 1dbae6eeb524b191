import type { Unsubscribe } from '@/services/system/Unsubscribe';

/** An adapter is a wired or USB audio interface. */
export interface AudioDevices {
  hasAdapterInput: boolean;
  /** While true, all sound goes there: neither platform offers a choice. */
  hasAdapterOutput: boolean;
  /** False if the platform always captures from a connected adapter. */
  canSelectInput: boolean;
}

export interface AudioSession {
  getDevices(): Promise<AudioDevices>;
  /** Reports each change, also while capturing with the screen locked. */
  addDevicesListener(listener: (devices: AudioDevices) => void): Unsubscribe;
  /** Takes the audio from other apps. Resolves to a function that releases it. */
  acquireFocus(): Promise<() => Promise<void>>;
  /**
   * Reports when a phone call or another app takes or returns the audio, but
   * only while capture, a stream or `acquireFocus` holds it.
   */
  addInterruptionListener(
    listener: (isInterrupted: boolean) => void,
  ): Unsubscribe;
}
