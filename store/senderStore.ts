import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Keying } from '@/core/morse/keying';
import {
  createKeyedTone,
  type SendRequest,
} from '@/services/sending/createKeyedTone';
import type { Receiver } from '@/services/sending/Receiver';
import { Transmitter, type EndReason } from '@/services/sending/Transmitter';

import { confirmSpeakerOutput } from './confirmSpeakerOutput';
import type { DecoderStore } from './decoderStore';
import { describeEndReason } from './describeEndReason';
import type { Notice } from './noticeStore';
import type { StoreContext } from './StoreContext';

export interface Transmission {
  kind: SendRequest['kind'];
  /** Of typed text, only the part that can no longer be edited. */
  keying: Keying;
}

interface SendListener {
  /** Audio has reached the output, as at the start of each repetition. */
  onStart?(): void;
  /** Audio has ended, after the characters of `sentText` were played whole. */
  onEnd?(sentText: string): void;
}

interface SenderState {
  /** Null when idle. It stays set between the repetitions of a message. */
  transmission: Transmission | null;
  playedMs: number;
  /**
   * Seconds until the next repetition, 0 while it waits for a clear frequency,
   * or null while not waiting for one.
   */
  countdownS: number | null;
  /** Why the Send screen's last transmission ended. Others use a toast. */
  endNotice: Notice | null;
  /** Of the Send screen's message. A reply switches it off. */
  isRepeatEnabled: boolean;
  isCqRepeatEnabled: boolean;
  /**
   * Resolves when sending has ended. Replaces a Repeat that is waiting, and
   * does nothing while audio plays. Never rejects.
   */
  send(request: SendRequest, listener?: SendListener): Promise<void>;
  /** Resolves when the output has been released. */
  stop(): Promise<void>;
  setRepeatEnabled(isEnabled: boolean): void;
  setCqRepeatEnabled(isEnabled: boolean): void;
  clearEndNotice(): void;
}

export type SenderStore = StoreApi<SenderState>;

interface TransmitterRun {
  transmitter: Transmitter;
  completion: Promise<void>;
}

/** True while audio plays, and not between two repetitions. */
export function isOnAir({ transmission, countdownS }: SenderState): boolean {
  return transmission !== null && countdownS === null;
}

function isRepeating(state: SenderState): boolean {
  const kind = state.transmission?.kind;
  return (
    (kind === 'message' && state.isRepeatEnabled) ||
    (kind === 'cq' && state.isCqRepeatEnabled)
  );
}

function createReceiver(decoder: DecoderStore): Receiver {
  const { beginTransmission, endTransmission, addWordListener } =
    decoder.getState();
  return {
    beginTransmission,
    endTransmission,
    addWordListener,
    listKeyingStations: () =>
      decoder.getState().signals.filter(({ isKeying }) => isKeying),
  };
}

function createTransmitter(
  context: StoreContext,
  decoder: DecoderStore,
  sender: SenderStore,
  request: SendRequest,
  { onStart, onEnd }: SendListener,
): Transmitter {
  const { kind } = request;
  const getSettings = () => context.settings.getState().values;
  return new Transmitter(context.services, createReceiver(decoder), {
    route: getSettings().outputRoute,
    ownCall: getSettings().ownCall,
    createKeyedTone: () => createKeyedTone(request, getSettings()),
    getRepeatIntervalS: () =>
      isRepeating(sender.getState()) ? getSettings().repeatIntervalS : null,
    confirmAdapterOutput: () => confirmSpeakerOutput(context),
    onPlaybackStart(keying) {
      sender.setState({
        transmission: { kind, keying },
        playedMs: 0,
        countdownS: null,
      });
      onStart?.();
    },
    onKeyingExtend: (keying) =>
      sender.setState({ transmission: { kind, keying } }),
    onProgress: (playedMs) => sender.setState({ playedMs }),
    onPlaybackEnd: (sentText) => onEnd?.(sentText),
    onCountdown: (countdownS) => sender.setState({ countdownS }),
  });
}

function reportEnd(
  { notices }: StoreContext,
  sender: SenderStore,
  { kind }: SendRequest,
  reason: EndReason,
): void {
  const { isRepeatEnabled } = sender.getState();
  const notice = describeEndReason(reason, isRepeating(sender.getState()));
  sender.setState({ transmission: null, countdownS: null });
  // On Decode, the caller's button or the user's own Stop says as much.
  const isNoticeRedundant = reason === 'replyHeard' || reason === 'cancelled';
  if (kind === 'message') {
    sender.setState({
      endNotice: notice,
      isRepeatEnabled: isRepeatEnabled && reason !== 'replyHeard',
    });
  } else if (notice !== null && !isNoticeRedundant) {
    notices.getState().showNotice(notice);
  }
}

export function createSenderStore(
  context: StoreContext,
  decoder: DecoderStore,
): SenderStore {
  let activeRun: TransmitterRun | null = null;
  /** Lets Stop cancel a `send` that is still waiting for a Repeat to end. */
  let stopCount = 0;

  async function stopRun(reason: EndReason): Promise<void> {
    activeRun?.transmitter.stop(reason);
    await activeRun?.completion;
  }

  function endDisabledRepeat(): void {
    const state = store.getState();
    if (state.countdownS !== null && !isRepeating(state)) {
      stopRun('completed');
    }
  }

  const store: SenderStore = createStore<SenderState>((set, get) => ({
    transmission: null,
    playedMs: 0,
    countdownS: null,
    endNotice: null,
    isRepeatEnabled: false,
    isCqRepeatEnabled: false,

    async send(request, listener = {}) {
      const initialStopCount = stopCount;
      if (get().countdownS !== null) {
        await stopRun('completed');
      }
      if (activeRun !== null || stopCount !== initialStopCount) {
        return;
      }
      context.services.haptics.playLightImpact();
      set({ endNotice: null });
      const transmitter = createTransmitter(
        context,
        decoder,
        store,
        request,
        listener,
      );
      const completion = transmitter.run().then((reason) => {
        activeRun = null;
        reportEnd(context, store, request, reason);
      });
      activeRun = { transmitter, completion };
      await completion;
    },

    async stop() {
      stopCount++;
      if (activeRun !== null) {
        context.services.haptics.playLightImpact();
        await stopRun('cancelled');
      }
    },

    setRepeatEnabled(isRepeatEnabled) {
      set({ isRepeatEnabled });
      endDisabledRepeat();
    },

    setCqRepeatEnabled(isCqRepeatEnabled) {
      set({ isCqRepeatEnabled });
      endDisabledRepeat();
    },

    clearEndNotice: () => set({ endNotice: null }),
  }));

  // A change of route or device makes the last notice out of date.
  const { clearEndNotice } = store.getState();
  context.audioDevices.subscribe(clearEndNotice);
  context.settings.subscribe(({ values }, previous) => {
    if (values.outputRoute !== previous.values.outputRoute) {
      clearEndNotice();
      stopRun('routeChanged');
    }
  });
  return store;
}
