import { createStore, type StoreApi } from 'zustand/vanilla';

import { getPercent } from '@/core/learning/course';
import type { PracticeKind, PracticeText } from '@/core/learning/practiceText';
import type { Progress } from '@/core/learning/Progress';
import {
  listAnswers,
  scoreCopy,
  type CopyScore,
} from '@/core/learning/scoreCopy';
import { spellText } from '@/core/learning/symbolNames';
import { getSentText } from '@/core/morse/keying';
import type { Stores } from '@/store/createStores';

import { createPracticeText } from './createPracticeText';
import type { PlayerStore } from './playerStore';
import { recordProgress } from './progressActions';

export const TEXT_SOUND_ID = 'text';

const DISCARD_REQUEST = {
  title: 'Discard your copy?',
  message: 'What you typed has not been checked.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep copying',
  isDestructive: true,
};

/** Short enough to copy in one pass: about 20 s at 10 WPM. */
const MIN_TEXT_LENGTH = 12;

/** Time to move the thumbs from the button to the keyboard. */
const START_DELAY_MS = 800;

interface Exercise extends PracticeText {
  /** The characters of `text` that have been played whole. */
  playedText: string;
  answer: string;
  isRevealed: boolean;
  /** Null unless a typed answer was checked. */
  score: CopyScore | null;
}

interface CopyPracticeState extends Exercise {
  /** True if the last text was revealed without an answer. */
  isListeningOnly: boolean;
  play(): void;
  setAnswer(answer: string): void;
  /** Shows what was played, and scores the answer if there is one. */
  reveal(): void;
  playNextText(): void;
  /** Starts an exercise of another kind. Asks before it drops a typed answer. */
  selectKind(kind: PracticeKind): Promise<void>;
  /** Applies changed settings, unless the exercise has begun. */
  open(): void;
}

export type CopyPracticeStore = StoreApi<CopyPracticeState>;

export function createCopyPracticeStore(
  stores: Stores,
  player: PlayerStore,
  progress: Progress,
): CopyPracticeStore {
  const { confirmations, learningSettings } = stores;
  const { announce } = player.getState();
  const answers = [...progress.answers];

  function createExercise(): Exercise {
    return {
      ...createPracticeText(
        stores,
        { ...progress, answers },
        learningSettings.getState().values.practiceKind,
        MIN_TEXT_LENGTH,
      ),
      playedText: '',
      answer: '',
      isRevealed: false,
      score: null,
    };
  }

  function recordScore(kind: PracticeKind, score: CopyScore): void {
    const newAnswers = listAnswers(score);
    answers.push(...newAnswers);
    void recordProgress(stores, newAnswers, {
      kind,
      lessonNumber: null,
      correctCount: score.correctCount,
      totalCount: score.totalCount,
      responseMs: null,
    });
  }

  return createStore<CopyPracticeState>((set, get) => ({
    ...createExercise(),
    isListeningOnly: false,

    play() {
      const { text, playedText, isRevealed } = get();
      const keying = player.getState().keyText(isRevealed ? playedText : text);
      void player.getState().play({
        id: TEXT_SOUND_ID,
        marks: keying.marks,
        delayMs: START_DELAY_MS,
        onProgress(playedMs) {
          const state = get();
          const sentText = getSentText(keying, playedMs);
          const isOpen = state.text === text && !state.isRevealed;
          if (isOpen && sentText.length > state.playedText.length) {
            set({ playedText: sentText });
          }
        },
      });
    },

    setAnswer: (answer) => set({ answer }),

    reveal() {
      const { kind, playedText, answer, isRevealed } = get();
      if (isRevealed || playedText === '') {
        return;
      }
      const score = answer.trim() ? scoreCopy(playedText, answer) : null;
      player.getState().stop();
      set({ isRevealed: true, score, isListeningOnly: score === null });
      const verdict = score ? `${getPercent(score)} percent. ` : '';
      announce(`${verdict}It was ${spellText(playedText)}`);
      if (score) {
        recordScore(kind, score);
      }
    },

    playNextText() {
      set(createExercise());
      get().play();
    },

    async selectKind(practiceKind) {
      if (practiceKind === get().kind) {
        return;
      }
      player.getState().stop();
      const isSafe = get().isRevealed || get().answer.trim() === '';
      const isConfirmed =
        isSafe ||
        (await confirmations.getState().requestConfirmation(DISCARD_REQUEST));
      if (isConfirmed) {
        learningSettings.getState().updateSettings({ practiceKind });
        set(createExercise());
      }
    },

    open() {
      if (get().playedText === '') {
        set({ ...createExercise(), answer: get().answer });
      }
    },
  }));
}
