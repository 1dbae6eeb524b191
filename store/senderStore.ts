import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Keying } from '@/core/morse/keying';
import {
  advanceConversation,
  type Conversation,
  type ReplyKind,
} from '@/core/morse/replyMessages';
import {
  createKeyedTone,
  type SendRequest,
} from '@/services/sending/createKeyedTone';
import { Transmitter, type EndReason } from '@/services/sending/Transmitter';

import { confirmSpeakerOutput } from './confirmSpeakerOutput';
import type { DecoderStore } from './decoderStore';
import { describeEndReason } from './describeEndReason';
import type { Notice } from './noticeStore';
import type { StoreContext } from './StoreContext';

export interface Transmission {
  kind: SendRequest['kind'];
  keying: Keying;
}

interface SenderState {
  /** Null when idle. It stays set between the repetitions of a message. */
  transmission: Transmission | null;
  playedMs: number;
  /** Seconds until the next repetition, or null while not waiting for one. */
  countdownS: number | null;
  /** Why the Send screen's last transmission ended. Others use a toast. */
  endNotice: Notice | null;
  isRepeatEnabled: boolean;
  conversation: Conversation | null;
  /**
   * Resolves, when sending has ended, to whether all of it was sent. Does
   * nothing during another transmission. Never rejects.
   */
  send(request: SendRequest): Promise<boolean>;
  /** As `send`, and moves `conversation` on to its next message. */
  sendReply(conversation: Conversation, replyKind: ReplyKind): Promise<boolean>;
  /** Resolves when the output has been released. */
  stop(): Promise<void>;
  setRepeatEnabled(isEnabled: boolean): void;
  setConversation(conversation: Conversation | null): void;
  clearEndNotice(): void;
}

export type SenderStore = StoreApi<SenderState>;

interface TransmitterRun {
  transmitter: Transmitter;
  result: Promise<EndReason>;
}

function createTransmitter(
  context: StoreContext,
  decoder: DecoderStore,
  sender: SenderStore,
  request: SendRequest,
): Transmitter {
  const { kind } = request;
  const getSettings = () => context.settings.getState().values;
  return new Transmitter(context.services, decoder.getState(), {
    route: kind === 'practice' ? 'speaker' : getSettings().outputRoute,
    // The transcript would give hidden practice text away.
    isTranscribed: kind !== 'practice',
    createKeyedTone: () => createKeyedTone(request, getSettings()),
    getRepeatIntervalS: () =>
      kind === 'message' && sender.getState().isRepeatEnabled
        ? getSettings().repeatIntervalS
        : null,
    confirmAdapterOutput: () => confirmSpeakerOutput(context),
    onPlaybackStart: (keying) =>
      sender.setState({
        transmission: { kind, keying },
        playedMs: 0,
        countdownS: null,
      }),
    onProgress: (playedMs) => sender.setState({ playedMs }),
    onCountdown: (countdownS) => sender.setState({ countdownS }),
  });
}

function reportEnd(
  { notices }: StoreContext,
  sender: SenderStore,
  { kind }: SendRequest,
  reason: EndReason,
): void {
  const { transmission, isRepeatEnabled } = sender.getState();
  const wasRepeating = transmission?.kind === 'message' && isRepeatEnabled;
  const notice = describeEndReason(reason, wasRepeating);
  sender.setState({ transmission: null, countdownS: null });
  if (kind === 'message' || kind === 'practice') {
    sender.setState({ endNotice: notice });
  } else if (notice !== null) {
    notices.getState().showNotice(notice);
  }
}

/**
 * Ends a conversation that was left at Stop when the next transcript begins,
 * since its reports are gone and its bar would hide the new call signs.
 */
function endAbandonedConversations(
  decoder: DecoderStore,
  sender: SenderStore,
): void {
  let conversationAtStop: Conversation | null = null;
  decoder.subscribe((state, previous) => {
    const { conversation, setConversation } = sender.getState();
    if (previous.sessionId !== null && state.sessionId === null) {
      conversationAtStop = conversation;
    } else if (
      state.transcriptSessionId !== previous.transcriptSessionId &&
      conversation === conversationAtStop
    ) {
      setConversation(null);
    }
  });
}

export function createSenderStore(
  context: StoreContext,
  decoder: DecoderStore,
): SenderStore {
  let activeRun: TransmitterRun | null = null;

  const store: SenderStore = createStore<SenderState>((set, get) => ({
    transmission: null,
    playedMs: 0,
    countdownS: null,
    endNotice: null,
    isRepeatEnabled: false,
    conversation: null,

    async send(request) {
      if (activeRun !== null) {
        return false;
      }
      context.services.haptics.playLightImpact();
      set({ endNotice: null });
      const transmitter = createTransmitter(context, decoder, store, request);
      activeRun = { transmitter, result: transmitter.run() };
      const reason = await activeRun.result;
      activeRun = null;
      reportEnd(context, store, request, reason);
      return reason === 'completed';
    },

    async sendReply(conversation, replyKind) {
      set({ conversation: { ...conversation, hasStarted: true } });
      const isSent = await get().send({
        kind: 'reply',
        conversation,
        replyKind,
      });
      // The user may have edited or replaced it in the meantime.
      const latest = get().conversation;
      if (isSent && latest?.hasStarted) {
        set({ conversation: advanceConversation(latest, replyKind) });
      }
      return isSent;
    },

    async stop() {
      if (activeRun !== null) {
        context.services.haptics.playLightImpact();
        activeRun.transmitter.stop('cancelled');
        await activeRun.result;
      }
    },

    setRepeatEnabled(isRepeatEnabled) {
      set({ isRepeatEnabled });
      if (!isRepeatEnabled && get().countdownS !== null) {
        activeRun?.transmitter.stop('completed');
      }
    },

    setConversation: (conversation) => set({ conversation }),
    clearEndNotice: () => set({ endNotice: null }),
  }));

  // A change of route or device makes the last notice out of date.
  const { clearEndNotice } = store.getState();
  context.audioDevices.subscribe(clearEndNotice);
  context.settings.subscribe(({ values }, previous) => {
    if (values.outputRoute !== previous.values.outputRoute) {
      clearEndNotice();
      activeRun?.transmitter.stop('routeChanged');
    }
  });
  endAbandonedConversations(decoder, store);
  return store;
}
