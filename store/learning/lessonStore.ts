import { createStore, type StoreApi } from 'zustand/vanilla';

import { getPercent } from '@/core/learning/course';
import {
  createQuestion,
  LESSON_ANSWER_COUNT,
  scoreAnswers,
  type Question,
} from '@/core/learning/drill';
import { getMedianResponseMs, type Answer } from '@/core/learning/skills';
import { spellText } from '@/core/learning/symbolNames';
import type { Unsubscribe } from '@/services/system/Unsubscribe';
import type { Stores } from '@/store/createStores';

import type { PlayerStore } from './playerStore';
import { recordProgress } from './progressActions';

export const QUESTION_SOUND_ID = 'question';

const PAUSE_MS = 550;
const SPOKEN_INTRODUCTION_MS = 3000;
const INTRODUCTION_REPEAT_COUNT = 3;
/** A longer wait is a distraction, and says nothing about the character. */
const MAX_RESPONSE_MS = 10_000;

interface LessonState {
  phase: 'asking' | 'correct' | 'missed' | 'finished';
  question: Question;
  chosenSymbols: string[];
  /** The scored answers of this lesson. */
  answers: Answer[];
}

interface LessonActions {
  /** Plays the question if it is unanswered. Call it when the screen appears. */
  open(): void;
  close(): void;
  /** Does nothing once the question is answered. */
  playQuestion(): void;
  /** Answers the question. After a miss, it plays `symbol` instead. */
  pressKey(symbol: string): void;
  /** Removes the last symbol from an incomplete answer to a group. */
  undoKey(): void;
  /** Plays the question, and then what the learner chose. */
  playComparison(): Promise<void>;
  showNextQuestion(): void;
}

export type LessonStore = StoreApi<LessonState & LessonActions>;

/** `history` holds the learner's answers from before this lesson. */
export function createLessonStore(
  stores: Stores,
  player: PlayerStore,
  lessonNumber: number,
  history: readonly Answer[],
): LessonStore {
  const { clock, haptics } = stores.services;
  const { announce } = player.getState();
  const hasScreenReader = () =>
    stores.announcer.getState().isScreenReaderEnabled;
  let questionIndex = 0;
  /** When the question's first playing ends. Null until it has begun. */
  let soundEndMs: number | null = null;
  let cancelTimer: Unsubscribe | null = null;

  function startTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimer(callback, delayMs);
  }

  function playText(text: string): Promise<boolean> {
    cancelTimer?.();
    return player.getState().playText(text);
  }

  /** Finding a key by swiping, or typing a group, is not recognition time. */
  function measureResponseMs({ symbols }: Question): number | null {
    const responseMs = Math.max(0, clock.getMonotonicMs() - (soundEndMs ?? 0));
    const isMeaningful =
      symbols.length === 1 &&
      responseMs <= MAX_RESPONSE_MS &&
      !hasScreenReader();
    return isMeaningful ? responseMs : null;
  }

  return createStore<LessonState & LessonActions>((set, get) => {
    function askQuestion(): void {
      const { question } = get();
      if (question.isIntroduction && hasScreenReader()) {
        const name = spellText(question.symbols[0]);
        announce(`This is ${name}. Listen, then tap its key.`);
        startTimer(get().playQuestion, SPOKEN_INTRODUCTION_MS);
      } else {
        get().playQuestion();
      }
    }

    function recordAnswers(): void {
      const { question, chosenSymbols } = get();
      const responseMs = measureResponseMs(question);
      const newAnswers = question.symbols.map((symbol, index) => ({
        symbol,
        chosenSymbol: chosenSymbols[index],
        responseMs,
      }));
      const answers = [...get().answers, ...newAnswers];
      set({ answers });
      const outcome = {
        ...scoreAnswers(answers),
        kind: 'lesson' as const,
        lessonNumber,
        responseMs: getMedianResponseMs(answers),
      };
      const isLast = answers.length === LESSON_ANSWER_COUNT;
      void recordProgress(stores, newAnswers, isLast ? outcome : undefined);
    }

    function judgeAnswer(): void {
      const { question, chosenSymbols } = get();
      player.getState().stop();
      if (!question.isIntroduction) {
        recordAnswers();
      }
      if (chosenSymbols.join() === question.symbols.join()) {
        set({ phase: 'correct' });
        announce('Correct');
        startTimer(() => advance(player.getState().hasOutput), PAUSE_MS);
      } else {
        const text = spellText(question.symbols.join(''));
        const chosenText = spellText(chosenSymbols.join(''));
        set({ phase: 'missed' });
        haptics.playLightImpact();
        announce(`That was ${text}. You chose ${chosenText}.`);
      }
    }

    function advance(shouldPlay: boolean): void {
      const { answers } = get();
      cancelTimer?.();
      player.getState().stop();
      if (answers.length === LESSON_ANSWER_COUNT) {
        set({ phase: 'finished' });
        const percent = getPercent(scoreAnswers(answers));
        announce(`Lesson finished: ${percent} percent`);
        return;
      }
      soundEndMs = null;
      set({
        phase: 'asking',
        chosenSymbols: [],
        question: createQuestion(
          lessonNumber,
          ++questionIndex,
          [...history, ...answers],
          Math.random,
        ),
      });
      if (shouldPlay) {
        askQuestion();
      }
    }

    return {
      phase: 'asking',
      question: createQuestion(lessonNumber, 0, history, Math.random),
      chosenSymbols: [],
      answers: [],

      open() {
        if (get().phase === 'asking') {
          askQuestion();
        } else if (get().phase === 'correct') {
          advance(true);
        }
      },

      close: () => cancelTimer?.(),

      playQuestion() {
        const { phase, question } = get();
        if (phase !== 'asking') {
          return;
        }
        const repeatCount = question.isIntroduction
          ? INTRODUCTION_REPEAT_COUNT
          : 1;
        const { keyText, play } = player.getState();
        const text = question.symbols.join('').repeat(repeatCount);
        const { marks, durationMs } = keyText(text);
        cancelTimer?.();
        void play({
          id: QUESTION_SOUND_ID,
          marks,
          onProgress(playedMs) {
            if (playedMs > 0 && question === get().question) {
              soundEndMs ??= clock.getMonotonicMs() + durationMs - playedMs;
            }
          },
        });
      },

      pressKey(symbol) {
        const { phase, question, chosenSymbols } = get();
        if (phase === 'missed') {
          void playText(symbol);
        } else if (phase === 'asking' && soundEndMs !== null) {
          set({ chosenSymbols: [...chosenSymbols, symbol] });
          if (chosenSymbols.length + 1 === question.symbols.length) {
            judgeAnswer();
          }
        } else if (phase === 'asking' && player.getState().soundId === null) {
          get().playQuestion();
        }
      },

      undoKey() {
        const { phase, chosenSymbols } = get();
        if (phase === 'asking') {
          set({ chosenSymbols: chosenSymbols.slice(0, -1) });
        }
      },

      async playComparison() {
        const { question, chosenSymbols } = get();
        if (await playText(question.symbols.join(''))) {
          startTimer(() => {
            if (player.getState().hasOutput) {
              void playText(chosenSymbols.join(''));
            }
          }, PAUSE_MS);
        }
      },

      showNextQuestion() {
        if (get().phase === 'missed') {
          advance(true);
        }
      },
    };
  });
}
