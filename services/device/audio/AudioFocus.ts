import { AudioManager, type SessionOptions } from 'react-native-audio-api';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/services/system/facilities';
import { SerialQueue } from '@/services/system/SerialQueue';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

type AudioUse = 'capture' | 'output';

const SESSION_OPTIONS: Record<AudioUse, SessionOptions> = {
  capture: {
    iosCategory: 'playAndRecord',
    // Turns off the system's gain control and filters, which distort keying.
    iosMode: 'measurement',
    // Keeps the output where the playback category would put it.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
    iosNotifyOthersOnDeactivation: false,
  },
  output: {
    // Needs no microphone permission.
    iosCategory: 'playback',
    iosMode: 'default',
    iosNotifyOthersOnDeactivation: false,
  },
};

/**
 * Holds the iOS session and the Android audio focus while any stream runs.
 * Other apps are never told to resume, since a radio may be connected by then.
 */
export class AudioFocus {
  /** Awaited when the last holder has gone: iOS needs its engine stopped first. */
  onBeforeDeactivation: (() => Promise<void>) | null = null;
  private readonly holderCounts = { capture: 0, output: 0 };
  private readonly isInterrupted = createStore<boolean>(() => false);
  private readonly queue = new SerialQueue();

  constructor(appLifecycle: AppLifecycle) {
    AudioManager.addSystemEventListener('interruption', ({ type }) =>
      this.isInterrupted.setState(type === 'began'),
    );
    // No event ends an interruption by an app that keeps the audio.
    appLifecycle.addForegroundListener((isForeground) => {
      if (isForeground && this.isInterrupted.getState()) {
        // A rejection means a phone call, whose end is reported.
        this.reclaim().catch(() => undefined);
      }
    });
  }

  addInterruptionListener(
    listener: (isInterrupted: boolean) => void,
  ): Unsubscribe {
    return this.isInterrupted.subscribe((state) => listener(state));
  }

  /** Rejects on iOS during a phone call. Pair each success with `release`. */
  acquire(use: AudioUse): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.activateSession(use);
      this.holderCounts[use]++;
      this.requestFocus();
    });
  }

  /** Takes the audio back for its current holders after an interruption. */
  reclaim(): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.isHeld()) {
        await this.activateSession('output');
        this.requestFocus();
      }
    });
  }

  release(use: AudioUse): Promise<void> {
    return this.queue.enqueue(async () => {
      this.holderCounts[use]--;
      if (!this.isHeld()) {
        await this.onBeforeDeactivation?.();
        AudioManager.observeAudioInterruptions(false);
        this.isInterrupted.setState(false);
        // A session that stays active with no stream has no effect.
        await AudioManager.setAudioSessionActivity(false).catch(
          () => undefined,
        );
      }
    });
  }

  /** expo-audio requests Android's focus itself, and would interrupt a holder. */
  prepareFilePlayback(): Promise<void> {
    return this.queue.enqueue(() => this.activateSession('output'));
  }

  isHeld(): boolean {
    return this.holderCounts.capture + this.holderCounts.output > 0;
  }

  private activateSession(use: AudioUse): Promise<void> {
    const isCapturing = this.holderCounts.capture > 0;
    AudioManager.setAudioSessionOptions(
      SESSION_OPTIONS[isCapturing ? 'capture' : use],
    );
    return AudioManager.setAudioSessionActivity(true);
  }

  private requestFocus(): void {
    // The first request stops other players permanently; the second, which
    // replaces it, also silences notifications.
    AudioManager.observeAudioInterruptions('gain');
    AudioManager.observeAudioInterruptions('gainTransientExclusive');
    this.isInterrupted.setState(false);
  }
}
