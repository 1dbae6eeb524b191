import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DecodedWord } from '@/core/decoder/types';
import { parseTranscript } from '@/core/transcript/text';
import { DecodingController } from '@/services/decoding/DecodingController';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import { confirmSpeakerOutput } from './confirmSpeakerOutput';
import { createDecodingListener } from './decoder/createDecodingListener';
import {
  extendTranscript,
  INITIAL_STATE,
  type DecoderState,
} from './decoder/decoderState';
import type { StoreContext } from './StoreContext';

type WordListener = (word: DecodedWord) => void;

/** No action rejects: a failure becomes `fault` or a notice. */
interface DecoderActions {
  start(): Promise<void>;
  /** Resolves when the input is released and the Session is closed. */
  stop(): Promise<void>;
  /** Tries to end a pause now. */
  resume(): void;
  /** Resolves when the sample has started, or the user has declined it. */
  playSample(): Promise<void>;
  /** Clears the screen. The Session keeps its text. */
  clear(): void;
  /** Null returns to following the strongest signal. */
  setLockedTone(toneHz: number | null): void;
  /** Mutes decoding and recording, also of a session that starts later. */
  beginTransmission(): void;
  /** Adds `sentText` to the open session, and unmutes after a short hold. */
  endTransmission(sentText: string): void;
  /** Reports each final word of every session, but not of the sample. */
  addWordListener(listener: WordListener): Unsubscribe;
}

export type DecoderStore = StoreApi<DecoderState & DecoderActions>;

export function createDecoderStore(context: StoreContext): DecoderStore {
  const { services, database, settings, notices } = context;
  const wordListeners = new Set<WordListener>();

  return createStore<DecoderState & DecoderActions>((set, get) => {
    const controller = new DecodingController(
      services,
      database,
      settings.getState().values,
      createDecodingListener({
        appLifecycle: services.appLifecycle,
        getState: get,
        setState: set,
        showNotice: notices.getState().showNotice,
        onSessionWord: (word) =>
          wordListeners.forEach((listener) => listener(word)),
      }),
    );
    settings.subscribe(({ values }) => controller.applySettings(values));

    return {
      ...INITIAL_STATE,

      start: () => controller.startSession(),
      resume: () => controller.resumeCapture(),
      clear: () => set({ lines: [], callsigns: [] }),
      beginTransmission: () => controller.beginTransmission(),

      endTransmission(sentText) {
        controller.endTransmission(sentText);
        if (get().sessionId === null) {
          // A reply after Stop still determines the report that is logged.
          const words = parseTranscript(sentText, 'tx');
          set({ recentWords: extendTranscript(get(), words).recentWords });
        }
      },

      async stop() {
        await controller.stop();
        set({ fault: null });
      },

      async playSample() {
        if (await confirmSpeakerOutput(context)) {
          await controller.startSample();
        }
      },

      setLockedTone(lockedToneHz) {
        controller.setLockedTone(lockedToneHz);
        set({ lockedToneHz });
      },

      addWordListener(listener) {
        wordListeners.add(listener);
        return () => wordListeners.delete(listener);
      },
    };
  });
}
