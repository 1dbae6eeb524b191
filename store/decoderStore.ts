import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectOvers } from '@/core/transcript/selectOvers';
import type {
  Over,
  SignalReading,
  TranscriptWord,
} from '@/core/transcript/types';
import { DecodingController } from '@/services/decoding/DecodingController';
import { loadTrimmedOvers } from '@/services/decoding/loadTrimmedOvers';
import { watchFaultEnd } from '@/services/decoding/watchFaultEnd';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import { confirmSpeakerOutput } from './confirmSpeakerOutput';
import { createDecodingListener } from './decoder/createDecodingListener';
import { getShownStationId } from './decoder/createTranscriptView';
import {
  EMPTY_WATERFALL,
  INITIAL_STATE,
  type DecoderState,
} from './decoder/decoderState';
import { TranscriptPresenter } from './decoder/TranscriptPresenter';
import type { StoreContext } from './StoreContext';

type WordListener = (word: TranscriptWord) => void;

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
  /** Shows all of a station's text, also after Stop. Null is automatic. */
  followStation(stationId: number | null): void;
  /** Follows the nearest signal, or the next one to appear at `toneHz`. */
  followTone(toneHz: number, toleranceHz: number): void;
  /** Resolves to the transcript's overs, with those cleared or dropped. */
  loadShownOvers(): Promise<Over[]>;
  /** An activation's call replaces that of the settings while it runs. */
  setActivationCall(callsign: string | null): void;
  /** Mutes decoding and recording, also of a session that starts later. */
  beginTransmission(): void;
  /** Adds `sentText` to the transcript, and unmutes after a short hold. */
  endTransmission(sentText: string, signal?: SignalReading): void;
  /** Reports each final word of every station, but not of the sample. */
  addWordListener(listener: WordListener): Unsubscribe;
}

export type DecoderStore = StoreApi<DecoderState & DecoderActions>;

export function createDecoderStore(context: StoreContext): DecoderStore {
  const { services, database, settings, notices } = context;
  const wordListeners = new Set<WordListener>();
  let activationCall: string | null = null;

  const store = createStore<DecoderState & DecoderActions>((set, get) => {
    const presenter = new TranscriptPresenter(
      services.clock.getTimeMs(),
      settings.getState().values.ownCall,
      set,
    );
    const controller = new DecodingController(
      services,
      database,
      settings.getState().values,
      createDecodingListener({
        presenter,
        getState: get,
        setState: set,
        showNotice: notices.getState().showNotice,
        onReceivedWord(word) {
          if (get().sessionId !== null) {
            wordListeners.forEach((listener) => listener(word));
          }
        },
      }),
    );
    settings.subscribe(({ values }) => {
      controller.applySettings(values);
      presenter.setOwnCall(activationCall ?? values.ownCall);
    });
    services.appLifecycle.addForegroundListener((isForeground) => {
      controller.setDisplayed(isForeground);
      presenter.setDisplayed(isForeground);
    });

    return {
      ...INITIAL_STATE,

      start: () => controller.startSession(),
      resume: () => controller.resumeCapture(),
      beginTransmission: () => controller.beginTransmission(),
      followTone: (toneHz, toleranceHz) =>
        controller.execute({ type: 'followTone', toneHz, toleranceHz }),

      clear() {
        presenter.clear();
        if (get().status === 'idle') {
          presenter.followStation(null);
          set(EMPTY_WATERFALL);
        }
      },

      followStation(stationId) {
        controller.execute({ type: 'followStation', stationId });
        presenter.followStation(stationId);
      },

      setActivationCall(callsign) {
        activationCall = callsign;
        presenter.setOwnCall(callsign ?? settings.getState().values.ownCall);
      },

      async loadShownOvers() {
        const { transcript, transcriptSessionId, followedStationId, ownCall } =
          get();
        const stationId = getShownStationId(transcript, followedStationId);
        const trimmedOvers =
          transcriptSessionId === null
            ? []
            : await loadTrimmedOvers(services.clock, database, {
                sessionId: transcriptSessionId,
                transcript,
                ownCall,
                stationId,
              });
        return [...trimmedOvers, ...selectOvers(transcript, stationId)];
      },

      endTransmission(text, signal) {
        const sent = { text, toneHz: signal?.toneHz, wpm: signal?.wpm };
        controller.endTransmission(sent);
        if (get().sessionId === null) {
          presenter.addHiddenText(sent, services.clock.getTimeMs());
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

      addWordListener(listener) {
        wordListeners.add(listener);
        return () => wordListeners.delete(listener);
      },
    };
  });
  clearEndedFaults(services, store);
  return store;
}

/** An open session clears its own fault, when capture resumes. */
function clearEndedFaults(services: Services, store: DecoderStore): void {
  const getIdleFault = ({ status, fault }: DecoderState) =>
    status === 'idle' ? fault : null;
  let stopWatching: Unsubscribe | null = null;
  store.subscribe((state, previous) => {
    const fault = getIdleFault(state);
    if (fault !== getIdleFault(previous)) {
      stopWatching?.();
      stopWatching =
        fault &&
        watchFaultEnd(services, fault, () => store.setState({ fault: null }));
    }
  });
}
