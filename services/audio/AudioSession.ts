import type { Unsubscribe } from '@/services/system/Unsubscribe';

/** An adapter is a wired or USB audio interface. */
export interface AudioDevices {
  hasAdapterInput: boolean;
  hasAdapterOutput: boolean;
  /** False if the platform always captures from a connected adapter. */
  canSelectInput: boolean;
  /** False if the platform always plays through a connected adapter. */
  canSelectOutput: boolean;
}

export interface AudioSession {
  getDevices(): Promise<AudioDevices>;
  /** Reports each change, also while capturing with the screen locked. */
  addDevicesListener(listener: (devices: AudioDevices) => void): Unsubscribe;
  /** Reports when a phone call or another app takes or returns the audio. */
  addInterruptionListener(
    listener: (isInterrupted: boolean) => void,
  ): Unsubscribe;
}
