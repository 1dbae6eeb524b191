import type { TranscriptWord } from '@/core/transcript/types';
import { getSentText, type Keying } from '@/core/morse/keying';
import { createToneSource } from '@/core/morse/synthesis';
import type { OutputRoute } from '@/core/settings/settings';
import type { AudioDevices } from '@/services/audio/AudioSession';
import { resolveOutputRoute } from '@/services/audio/resolveRoutes';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import type { KeyedTone } from './createKeyedTone';
import { isReply } from './isReply';
import { playPcm } from './playPcm';
import { waitUnlessAborted } from './waitUnlessAborted';
import {
  detectAdapterChange,
  watchOutput,
  type OutputEvent,
} from './watchOutput';

const COUNTDOWN_STEP_MS = 1000;

export type EndReason =
  | 'completed'
  | 'cancelled'
  | 'replyHeard'
  | 'adapterMissing'
  | 'routeChanged'
  | 'outputFailed'
  | OutputEvent;

/** The decoder, which must not copy our own audio. */
interface Receiver {
  beginTransmission(): void;
  endTransmission(sentText: string): void;
  addWordListener(listener: (word: TranscriptWord) => void): Unsubscribe;
}

interface TransmitterOptions {
  route: OutputRoute;
  /** Whether the sent text joins the transcript. */
  isTranscribed: boolean;
  /** Called for each repetition, which thus follows the current settings. */
  createKeyedTone(): KeyedTone;
  /** Returns the pause after the message, or null if it is not to repeat. */
  getRepeatIntervalS(): number | null;
  /** Asks whether audio meant for the speaker may go to the adapter. */
  confirmAdapterOutput(): Promise<boolean>;
  onPlaybackStart(keying: Keying): void;
  onProgress(playedMs: number): void;
  onCountdown(remainingS: number): void;
}

/** Sends one message, once or repeatedly. An instance runs once. */
export class Transmitter {
  private readonly controller = new AbortController();
  private endReason: EndReason | null = null;
  private isAwaitingReply = false;

  constructor(
    private readonly services: Services,
    private readonly receiver: Receiver,
    private readonly options: TransmitterOptions,
  ) {}

  /** Resolves when the output has been released. Never rejects. */
  async run(): Promise<EndReason> {
    try {
      const devices = await this.checkRoute();
      if (this.endReason === null) {
        await this.transmit(devices);
      }
    } catch {
      this.stop('outputFailed');
    }
    return this.endReason ?? 'completed';
  }

  /** The first `reason` is the one that `run` reports. */
  stop(reason: EndReason): void {
    this.endReason ??= reason;
    this.controller.abort();
  }

  /** Stops unless audio reaches the chosen route, or the user accepts another. */
  private async checkRoute(): Promise<AudioDevices> {
    const { audioSession } = this.services;
    const { route } = this.options;
    const devices = await audioSession.getDevices();
    if (resolveOutputRoute(devices) === route) {
      return devices;
    }
    if (route === 'adapter') {
      this.stop('adapterMissing');
      return devices;
    }
    await waitUnlessAborted(this.controller.signal, (resolve, reject) => {
      this.requestConsent().then(resolve, reject);
    });
    // The user may have unplugged the adapter before answering.
    return audioSession.getDevices();
  }

  private async requestConsent(): Promise<void> {
    if (!(await this.options.confirmAdapterOutput())) {
      this.stop('cancelled');
    }
  }

  private async transmit(devices: AudioDevices): Promise<void> {
    const { services } = this;
    const subscriptions = [
      watchOutput(services, devices, (event) => this.stop(event)),
      this.receiver.addWordListener((word) => {
        if (this.isAwaitingReply && isReply(word)) {
          this.stop('replyHeard');
        }
      }),
    ];
    services.keepAwake.activate('sending');
    try {
      await this.playRepetitions(devices);
    } finally {
      services.keepAwake.deactivate('sending');
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
  }

  private async playRepetitions(devices: AudioDevices): Promise<void> {
    // Without the focus, a phone call between two repetitions is not reported.
    const releaseFocus = await this.services.audioSession.acquireFocus();
    try {
      while (this.endReason === null) {
        await this.playMessage();
        // Never reset: the next repetition makes the decoder commit its last word.
        this.isAwaitingReply = true;
        await this.waitForRepeat(devices);
      }
    } finally {
      await releaseFocus();
    }
  }

  private async playMessage(): Promise<void> {
    const { options, receiver } = this;
    const { keying, toneHz, level } = options.createKeyedTone();
    let playedMs = 0;
    options.onPlaybackStart(keying);
    receiver.beginTransmission();
    try {
      playedMs = await playPcm(this.services, {
        signal: this.controller.signal,
        createSource: (sampleRateHz) =>
          createToneSource(keying.marks, { toneHz, level, sampleRateHz }),
        onProgress: (positionMs) => {
          playedMs = positionMs;
          options.onProgress(positionMs);
        },
      });
    } finally {
      receiver.endTransmission(
        options.isTranscribed ? getSentText(keying, playedMs) : '',
      );
    }
  }

  private async waitForRepeat(devices: AudioDevices): Promise<void> {
    const { clock } = this.services;
    const startMs = clock.getMonotonicMs();
    while (this.endReason === null) {
      const intervalS = this.options.getRepeatIntervalS();
      if (intervalS === null) {
        return this.stop('completed');
      }
      const remainingMs = Math.round(
        startMs + 1000 * intervalS - clock.getMonotonicMs(),
      );
      if (remainingMs <= 0) {
        return this.checkAdapter(devices);
      }
      this.options.onCountdown(Math.ceil(remainingMs / 1000));
      await this.waitForTimer(
        remainingMs % COUNTDOWN_STEP_MS || COUNTDOWN_STEP_MS,
      );
    }
  }

  /** Android polls its devices, so the listener may not have fired yet. */
  private async checkAdapter(initialDevices: AudioDevices): Promise<void> {
    const devices = await this.services.audioSession.getDevices();
    const event = detectAdapterChange(initialDevices, devices);
    if (event !== null) {
      this.stop(event);
    }
  }

  private async waitForTimer(delayMs: number): Promise<void> {
    let cancelTimer: Unsubscribe | undefined;
    await waitUnlessAborted(this.controller.signal, (resolve) => {
      cancelTimer = this.services.clock.setTimer(resolve, delayMs);
    });
    cancelTimer?.();
  }
}
