import { AudioContext } from 'react-native-audio-api';

import type { AppLifecycle } from '@/services/system/facilities';
import { SerialQueue } from '@/services/system/SerialQueue';

import type { AudioFocus } from './AudioFocus';
import type { DeviceMonitor } from './DeviceMonitor';
import { STALL_TIMEOUT_MS, watchForStall } from './watchForStall';

export interface AudioContextLease {
  /** Running. The holder must disconnect its nodes, and never close it. */
  context: AudioContext;
  release(): Promise<void>;
}

/**
 * Keeps one AudioContext for all sound. A new context costs a JS runtime and a
 * thread pool, and on iOS each `resume` restarts the engine, which cuts capture.
 * So it runs for as long as the audio focus is held, and is then suspended.
 */
export class SharedAudioContext {
  private readonly queue = new SerialQueue();
  private context: AudioContext | null = null;
  private leaseCount = 0;
  /** The context may report that it runs while its engine is stopped. */
  private isStale = false;
  private isForeground = true;

  constructor(
    private readonly focus: AudioFocus,
    private readonly deviceMonitor: DeviceMonitor,
    appLifecycle: AppLifecycle,
  ) {
    focus.onBeforeDeactivation = () =>
      this.queue
        .enqueue(() => this.stopContext())
        .catch(() => {
          // The focus must be released all the same.
          this.isStale = true;
        });
    focus.addInterruptionListener(() => (this.isStale = true));
    appLifecycle.addForegroundListener((isForeground) => {
      this.isForeground = isForeground;
      if (!isForeground && !focus.isHeld()) {
        void this.queue.enqueue(() => this.closeContext());
      }
    });
  }

  /** Takes the audio focus. `onStall` reports a stopped audio clock. */
  async acquire(onStall: (error: Error) => void): Promise<AudioContextLease> {
    await this.focus.acquire('output');
    try {
      // A new iOS category can move the output. Listeners learn of that
      // before any audio is played.
      await this.deviceMonitor.refreshDevices();
      const context = await this.queue.enqueue(() => this.startContext());
      return this.createLease(context, onStall);
    } catch (error) {
      this.isStale = true;
      await this.focus.release('output');
      throw error;
    }
  }

  private createLease(
    context: AudioContext,
    onStall: (error: Error) => void,
  ): AudioContextLease {
    const stopWatching = watchForStall(
      () => context.currentTime,
      () => {
        this.isStale = true;
        onStall(
          new Error(`The audio clock stopped for ${STALL_TIMEOUT_MS} ms`),
        );
      },
    );
    return {
      context,
      release: () => {
        stopWatching();
        this.leaseCount--;
        return this.focus.release('output');
      },
    };
  }

  private async startContext(): Promise<AudioContext> {
    if (this.isStale && this.leaseCount === 0) {
      await this.closeContext();
    }
    this.context ??= new AudioContext();
    // Unlike starting a source, this reports a failure of the output.
    await this.context.resume();
    this.leaseCount++;
    return this.context;
  }

  /**
   * Android restarts a suspended context after a route change, so none is kept
   * in the background, where it would drain the battery.
   */
  private async stopContext(): Promise<void> {
    if (this.isForeground && !this.isStale) {
      await this.context?.suspend();
    } else {
      await this.closeContext();
    }
  }

  private async closeContext(): Promise<void> {
    const { context } = this;
    this.context = null;
    this.isStale = false;
    await context?.close();
  }
}
