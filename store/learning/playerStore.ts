import { createStore, type StoreApi } from 'zustand/vanilla';

import { shiftMarks } from '@/core/learning/keying/marks';
import { createKeying, type Keying, type Mark } from '@/core/morse/keying';
import { createToneSource } from '@/core/morse/synthesis';
import { playPcm } from '@/services/sending/playPcm';
import type { Stores } from '@/store/createStores';

import { acquireExerciseOutput } from './acquireExerciseOutput';

/** Comfortable on headphones. The on-air level is set for a radio's input. */
export const EXERCISE_LEVEL = 0.5;
/** Lets the previous sound fade, and a resumed output settle. */
const DEFAULT_DELAY_MS = 120;
/** Lets a screen reader say the pressed control's name, or a short verdict. */
const SPEECH_DELAY_MS = 1000;

interface Sound {
  /** Names the sound for the control that shows it playing. */
  id: string;
  marks: readonly Mark[];
  /** Silence before the first mark. */
  delayMs?: number;
  /** `playedMs` counts from the first mark. */
  onProgress?(playedMs: number): void;
}

/** No action rejects: a failure becomes a notice. */
interface PlayerState {
  soundId: string | null;
  /** True from the user's consent until the output changes or is released. */
  hasOutput: boolean;
  /** Times `text` at the learner's speeds. */
  keyText(text: string): Keying;
  /** Replaces the current sound. Resolves to whether it played to its end. */
  play(sound: Sound): Promise<boolean>;
  /** The sound's ID is `text`. */
  playText(text: string): Promise<boolean>;
  stop(): void;
  /** Resolves to `hasOutput`, having asked the user at most once per output. */
  acquireOutput(): Promise<boolean>;
  releaseOutput(): void;
  reportFailure(): void;
  /** Speaks `text`, also on headphones once the user has agreed to them. */
  announce(text: string): void;
}

export type PlayerStore = StoreApi<PlayerState>;

/** Plays the sounds of one Learn screen. */
export function createPlayerStore(stores: Stores): PlayerStore {
  const { announcer, learningSettings, notices, services } = stores;
  let output: { lease: AbortController; ready: Promise<boolean> } | null = null;
  let playback = new AbortController();

  return createStore<PlayerState>((set, get) => {
    async function openOutput(lease: AbortController): Promise<boolean> {
      lease.signal.addEventListener('abort', () => {
        output = null;
        get().stop();
        set({ hasOutput: false });
      });
      await acquireExerciseOutput(stores, lease).catch(get().reportFailure);
      if (!lease.signal.aborted) {
        set({ hasOutput: true });
      }
      return !lease.signal.aborted;
    }

    async function playSound(
      { marks, delayMs = DEFAULT_DELAY_MS, onProgress }: Sound,
      signal: AbortSignal,
    ) {
      const { toneHz } = learningSettings.getState().values;
      const { isScreenReaderEnabled } = announcer.getState();
      const startMs = delayMs + (isScreenReaderEnabled ? SPEECH_DELAY_MS : 0);
      const shiftedMarks = shiftMarks(marks, startMs - marks[0].startMs);
      const reportProgress = (timeMs: number) => onProgress?.(timeMs - startMs);
      services.keepAwake.activate('learning');
      reportProgress(
        await playPcm(services, {
          signal,
          createSource: (sampleRateHz) =>
            createToneSource(shiftedMarks, {
              toneHz,
              level: EXERCISE_LEVEL,
              sampleRateHz,
            }),
          onProgress: reportProgress,
        }),
      );
    }

    return {
      soundId: null,
      hasOutput: false,

      keyText(text) {
        const { characterWpm, overallWpm } = learningSettings.getState().values;
        return createKeying(text, {
          wpm: characterWpm,
          farnsworthWpm: overallWpm,
        });
      },

      async play(sound) {
        playback.abort();
        playback = new AbortController();
        const { signal } = playback;
        set({ soundId: sound.id });
        if ((await get().acquireOutput()) && !signal.aborted) {
          await playSound(sound, signal).catch(get().reportFailure);
        }
        if (signal.aborted) {
          return false;
        }
        get().stop();
        return true;
      },

      playText: (text) =>
        get().play({ id: text, marks: get().keyText(text).marks }),

      stop() {
        playback.abort();
        if (get().soundId !== null) {
          services.keepAwake.deactivate('learning');
          set({ soundId: null });
        }
      },

      acquireOutput() {
        if (output === null) {
          const lease = new AbortController();
          output = { lease, ready: openOutput(lease) };
        }
        return output.ready;
      },

      releaseOutput: () => output?.lease.abort(),

      announce: (text) => announcer.getState().announce(text, get().hasOutput),

      reportFailure() {
        get().releaseOutput();
        notices.getState().showNotice({
          kind: 'error',
          title: 'The sound could not be played',
          message:
            'End the call or close the app that is using it, then try again.',
        });
      },
    };
  });
}
