import { getSentText, type Keying } from '@/core/morse/keying';
import {
  isOnOurFrequency,
  ReplyDetector,
} from '@/core/operating/ReplyDetector';
import type { OutputRoute } from '@/core/settings/settings';
import type { AudioDevices } from '@/services/audio/AudioSession';
import { resolveOutputRoute } from '@/services/audio/resolveRoutes';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import type { KeyedTone } from './createKeyedTone';
import { KeyedToneSource } from './KeyedToneSource';
import { playPcm } from './playPcm';
import type { Receiver } from './Receiver';
import { waitUnlessAborted } from './waitUnlessAborted';
import {
  detectAdapterChange,
  watchOutput,
  type OutputEvent,
} from './watchOutput';

const POLL_INTERVAL_MS = 250;
/** The decoder has finished a station's last word after this much silence. */
const MIN_CLEAR_DURATION_MS = 2000;

export type EndReason =
  | 'completed'
  | 'cancelled'
  | 'replyHeard'
  | 'adapterMissing'
  | 'routeChanged'
  | 'outputFailed'
  | OutputEvent;

interface TransmitterOptions {
  route: OutputRoute;
  ownCall: string;
  /** Called for each repetition, which thus follows the current settings. */
  createKeyedTone(): KeyedTone;
  /** Returns the pause after the message, or null if it is not to repeat. */
  getRepeatIntervalS(): number | null;
  /** Asks whether audio meant for the speaker may go to the adapter. */
  confirmAdapterOutput(): Promise<boolean>;
  onPlaybackStart(keying: Keying): void;
  onKeyingExtend(keying: Keying): void;
  onProgress(playedMs: number): void;
  onPlaybackEnd(sentText: string): void;
  /** `remainingS` is 0 while the repetition waits for a clear frequency. */
  onCountdown(remainingS: number): void;
}

/** Sends one message, once or repeatedly. An instance runs once. */
export class Transmitter {
  private readonly controller = new AbortController();
  private endReason: EndReason | null = null;
  private readonly replyDetector: ReplyDetector;
  /** Null until the message has been sent once. */
  private sentToneHz: number | null = null;

  constructor(
    private readonly services: Services,
    private readonly receiver: Receiver,
    private readonly options: TransmitterOptions,
  ) {
    this.replyDetector = new ReplyDetector(options.ownCall);
  }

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
        const { replyDetector, sentToneHz } = this;
        if (sentToneHz !== null && replyDetector.addWord(word, sentToneHz)) {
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
        const tone = this.options.createKeyedTone();
        await this.playMessage(tone);
        // Never reset: the next repetition makes the decoder commit its last word.
        this.sentToneHz = tone.toneHz;
        await this.waitForRepeat(devices, tone.toneHz);
      }
    } finally {
      await releaseFocus();
    }
  }

  private async playMessage(tone: KeyedTone): Promise<void> {
    const { options, receiver } = this;
    let source: KeyedToneSource | undefined;
    let playedMs = 0;
    try {
      playedMs = await playPcm(this.services, {
        signal: this.controller.signal,
        createSource(sampleRateHz) {
          source = new KeyedToneSource(
            tone,
            sampleRateHz,
            options.onKeyingExtend,
          );
          return source;
        },
        onStart: () => source && this.handlePlaybackStart(source.keying),
        onProgress(positionMs) {
          playedMs = positionMs;
          options.onProgress(positionMs);
        },
      });
    } finally {
      if (source) {
        const sentText = getSentText(source.keying, playedMs);
        receiver.endTransmission(sentText, {
          toneHz: tone.toneHz,
          wpm: tone.wpm,
        });
        options.onPlaybackEnd(sentText);
      }
    }
  }

  private handlePlaybackStart(keying: Keying): void {
    const { receiver } = this;
    const keyingStations = receiver.listKeyingStations();
    receiver.beginTransmission();
    this.replyDetector.beginCall(
      keyingStations.map(({ stationId }) => stationId),
    );
    this.options.onPlaybackStart(keying);
  }

  private async waitForRepeat(
    devices: AudioDevices,
    toneHz: number,
  ): Promise<void> {
    const { clock } = this.services;
    const startMs = clock.getMonotonicMs();
    let clearAtMs = startMs;
    while (this.endReason === null) {
      const intervalS = this.options.getRepeatIntervalS();
      if (intervalS === null) {
        return this.stop('completed');
      }
      const nowMs = clock.getMonotonicMs();
      const remainingMs = Math.max(
        0,
        Math.round(startMs + 1000 * intervalS - nowMs),
      );
      if (this.isFrequencyBusy(toneHz)) {
        clearAtMs = nowMs + MIN_CLEAR_DURATION_MS;
      }
      if (remainingMs === 0 && nowMs >= clearAtMs) {
        return this.checkAdapter(devices);
      }
      this.options.onCountdown(Math.ceil(remainingMs / 1000));
      await this.waitForTimer(
        remainingMs % POLL_INTERVAL_MS || POLL_INTERVAL_MS,
      );
    }
  }

  private isFrequencyBusy(ownToneHz: number): boolean {
    return this.receiver
      .listKeyingStations()
      .some(({ toneHz }) => isOnOurFrequency(toneHz, ownToneHz));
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
