import { AudioManager } from 'react-native-audio-api';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { AudioDevices } from '@/services/audio/AudioSession';
import { SerialQueue } from '@/services/system/SerialQueue';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import { classifyDevices } from './classifyDevices';

/** Bounds the time for which audio can reach the wrong output. */
const POLL_INTERVAL_MS = 250;
/** Merges the polls of several timers and audio callbacks. */
const MIN_POLL_SPACING_MS = 200;

/**
 * Polls the audio devices: Android has no route event, and iOS has one only
 * while the audio session is active.
 */
export class DeviceMonitor {
  private readonly devices = createStore<AudioDevices | null>(() => null);
  private readonly queue = new SerialQueue();
  private lastPollMs = -Infinity;

  /** Reads the devices now, and notifies the listeners of a change. */
  refreshDevices(): Promise<AudioDevices> {
    return this.queue.enqueue(async () => {
      const devices = classifyDevices(await AudioManager.getDevicesInfo());
      if (!shallow(devices, this.devices.getState())) {
        this.devices.setState(devices);
      }
      return devices;
    });
  }

  addListener(listener: (devices: AudioDevices) => void): Unsubscribe {
    const unsubscribe = this.devices.subscribe(
      (devices) => devices && listener(devices),
    );
    const timerId = setInterval(() => this.pollIfDue(), POLL_INTERVAL_MS);
    const routeSubscription = AudioManager.addSystemEventListener(
      'routeChange',
      () => void this.refreshDevices(),
    );
    return () => {
      unsubscribe();
      clearInterval(timerId);
      routeSubscription.remove();
    };
  }

  /** Audio callbacks call this too: they go on while Android suspends timers. */
  pollIfDue(): void {
    const nowMs = performance.now();
    if (nowMs - this.lastPollMs >= MIN_POLL_SPACING_MS) {
      this.lastPollMs = nowMs;
      void this.refreshDevices();
    }
  }
}
