import { createStore, type StoreApi } from 'zustand/vanilla';

import { SEND_WPM_RANGE } from '@/constants/limits';
import { clamp } from '@/core/dsp/statistics';
import { describeCopy, describeReview } from '@/core/learning/describeReview';
import {
  isSpace,
  type IntervalKind,
} from '@/core/learning/keying/intervalKinds';
import type { DetectedKeying } from '@/core/learning/keying/marks';
import { timeSteps } from '@/core/learning/keying/timeSteps';
import type { PromptKind } from '@/core/learning/learningSettings';
import type { Progress } from '@/core/learning/Progress';
import {
  getEndSilenceMs,
  MAX_ATTEMPT_MS,
  reviewAttempt,
  type AttemptReview,
} from '@/core/learning/reviewAttempt';
import { spellText } from '@/core/learning/symbolNames';
import { createKeying, type Mark } from '@/core/morse/keying';
import type { Unsubscribe } from '@/services/system/Unsubscribe';
import type { Stores } from '@/store/createStores';

import { createPracticeText } from './createPracticeText';
import type { PlayerStore } from './playerStore';

export const ATTEMPT_SOUND_ID = 'attempt';
export const IDEAL_SOUND_ID = 'ideal';

/** Usually one word. Applies until the decoder has copied a prompt. */
const MIN_FIRST_PROMPT_LENGTH = 3;
/** Usually two words, so that there is a word gap to measure. */
const MIN_PROMPT_LENGTH = 7;

interface PromptState {
  promptKind: PromptKind;
  /** Null in free sending. */
  prompt: string | null;
}

interface AttemptState extends PromptState {
  /** Increases whenever the marks so far are reviewed or dropped. */
  attemptNumber: number;
  /** Of the attempt in progress. */
  marks: Mark[];
  /** Of the last attempt, until the first mark of the next. */
  review: AttemptReview | null;
  updateKeying(keying: DetectedKeying): void;
  /** Enters one element or space with ideal timing. */
  enterStep(step: IntervalKind): void;
  /** Reviews the marks so far, if there are any. */
  finish(): void;
  /** Drops the marks or their review, and keeps the prompt. */
  discard(): void;
  renewPrompt(): void;
  selectPromptKind(promptKind: PromptKind): void;
  playAttempt(): void;
  /** Plays the text with ideal timing, at the speed of the last attempt. */
  playIdeal(): void;
}

export type AttemptStore = StoreApi<AttemptState>;

export function createAttemptStore(
  stores: Stores,
  player: PlayerStore,
  progress: Progress,
): AttemptStore {
  const { learningSettings, services } = stores;
  const { announce } = player.getState();
  const getSettings = () => learningSettings.getState().values;
  let minPromptLength = MIN_FIRST_PROMPT_LENGTH;
  let steps: IntervalKind[] = [];
  let cancelTimer: Unsubscribe | null = null;

  function createPrompt(): PromptState {
    const { promptKind } = getSettings();
    if (promptKind === 'free') {
      return { promptKind, prompt: null };
    }
    const { kind, text } = createPracticeText(
      stores,
      progress,
      promptKind,
      minPromptLength,
    );
    return { promptKind: kind, prompt: text };
  }

  return createStore<AttemptState>((set, get) => ({
    ...createPrompt(),
    attemptNumber: 0,
    marks: [],
    review: null,

    updateKeying({ marks, isKeyDown }) {
      const { prompt, review, finish } = get();
      cancelTimer?.();
      set({ marks, review: marks.length === 0 ? review : null });
      if (marks.length === 0) {
        return;
      }
      const durationMs = marks[marks.length - 1].endMs - marks[0].startMs;
      const silenceMs = isKeyDown ? Infinity : getEndSilenceMs(marks, prompt);
      cancelTimer = services.clock.setTimer(
        finish,
        Math.min(silenceMs, MAX_ATTEMPT_MS - durationMs),
      );
    },

    enterStep(step) {
      steps.push(step);
      if (!isSpace(step)) {
        const marks = timeSteps(steps, getSettings().keyerWpm);
        set({ marks, review: null });
        void player.getState().play({ id: 'step', marks: marks.slice(-1) });
      }
    },

    finish() {
      const { marks, prompt, discard } = get();
      if (marks.length === 0) {
        return;
      }
      discard();
      const review = reviewAttempt(marks, prompt);
      set({ review });
      if (review.copy === prompt) {
        minPromptLength = MIN_PROMPT_LENGTH;
      }
      const { finding, advice } = describeReview(review);
      announce(`${describeCopy(review)} ${finding} ${advice}`);
    },

    discard() {
      cancelTimer?.();
      steps = [];
      set({ marks: [], review: null, attemptNumber: get().attemptNumber + 1 });
    },

    renewPrompt() {
      let { promptKind, prompt } = createPrompt();
      // Two symbols make so few groups that a repeat is likely.
      while (prompt !== null && prompt === get().prompt) {
        ({ promptKind, prompt } = createPrompt());
      }
      player.getState().stop();
      get().discard();
      set({ promptKind, prompt });
      announce(`Send ${prompt ? spellText(prompt) : 'anything'}`);
    },

    selectPromptKind(promptKind) {
      if (promptKind !== get().promptKind) {
        learningSettings.getState().updateSettings({ promptKind });
        get().renewPrompt();
      }
    },

    playAttempt() {
      const { review } = get();
      if (review) {
        void player
          .getState()
          .play({ id: ATTEMPT_SOUND_ID, marks: review.marks });
      }
    },

    playIdeal() {
      const { prompt, review } = get();
      const text = review?.text ?? prompt;
      const wpm = review?.analysis?.wpm ?? getSettings().keyerWpm;
      if (text) {
        const { marks } = createKeying(text, {
          wpm: clamp(wpm, SEND_WPM_RANGE.min, SEND_WPM_RANGE.max),
        });
        void player.getState().play({ id: IDEAL_SOUND_ID, marks });
      }
    },
  }));
}
