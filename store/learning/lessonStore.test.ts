import { loadProgress } from '@/services/learning/progressRepository';
import { createLearningHarness } from '@/test/learningFixtures';

import { createLessonStore } from './lessonStore';

const MARKS_MS = { K: [180, 60, 180], M: [180, 180] };
const OTHER_SYMBOLS = { K: 'M', M: 'K' };

let stores, services, clock, player, getPlayedMarksMs, lesson;

beforeEach(async () => {
  ({ stores, services, clock, player, getPlayedMarksMs } =
    await createLearningHarness());
  lesson = createLessonStore(stores, player, 1, []);
  lesson.getState().open();
  await clock.advance(500);
});

/** Answers the question, and lets `elapsedMs` pass. Returns its symbols. */
async function answer(isCorrect = true, elapsedMs = 1000) {
  const { symbols } = lesson.getState().question;
  for (const symbol of symbols) {
    lesson.getState().pressKey(isCorrect ? symbol : OTHER_SYMBOLS[symbol]);
  }
  await clock.advance(elapsedMs);
  return symbols;
}

async function passIntroductions() {
  await answer();
  await answer();
}

async function finishLesson(missCount) {
  await passIntroductions();
  for (let count = 0; count < missCount; count++) {
    await answer(false);
    lesson.getState().showNextQuestion();
    await clock.advance(500);
  }
  while (lesson.getState().phase !== 'finished') {
    await answer();
  }
}

test('a lesson begins by playing its new symbol three times', async () => {
  await clock.advance(4000);

  expect(getPlayedMarksMs()).toEqual(Array(3).fill(MARKS_MS.K).flat());
});

test('Play again just after a correct answer does not stall the lesson', async () => {
  await answer(true, 100);

  lesson.getState().playQuestion();
  await clock.advance(1000);

  expect(lesson.getState()).toMatchObject({
    phase: 'asking',
    question: { symbols: ['M'] },
  });
});

test('a key of a group can be undone', async () => {
  while (lesson.getState().question.symbols.length === 1) {
    await answer();
  }
  lesson.getState().pressKey('K');

  lesson.getState().undoKey();

  expect(lesson.getState().chosenSymbols).toEqual([]);
});

test('introductions are not scored', async () => {
  await passIntroductions();

  expect(lesson.getState()).toMatchObject({
    question: { isIntroduction: false },
    answers: [],
  });
});

test('a miss is played beside what was chosen', async () => {
  await passIntroductions();
  const [symbol] = await answer(false);

  void lesson.getState().playComparison();
  await clock.advance(3000);

  expect([getPlayedMarksMs(-2), getPlayedMarksMs(-1)]).toEqual([
    MARKS_MS[symbol],
    MARKS_MS[OTHER_SYMBOLS[symbol]],
  ]);
});

test.each([200, 600])(
  'a second tap after %d ms does not answer the next question',
  async (delayMs) => {
    await passIntroductions();

    await answer(true, delayMs);
    lesson.getState().pressKey('K');

    expect(lesson.getState().answers).toHaveLength(1);
  },
);

test('the response time counts from the end of the sound', async () => {
  await passIntroductions();
  while (player.getState().soundId !== null) {
    await clock.advance(10);
  }

  await clock.advance(800);
  await answer();

  expect(lesson.getState().answers[0].responseMs).toBeCloseTo(800, -2);
});

test.each([
  [3, 2],
  [4, 1],
])('%d misses in 30 suggest lesson %d', async (missCount, expected) => {
  await finishLesson(missCount);

  const { suggestedLessonNumber } = await loadProgress(stores.database);
  expect(suggestedLessonNumber).toBe(expected);
});

test('an unfinished lesson keeps its answers and has no score', async () => {
  await passIntroductions();

  await answer(false);

  const { answers, bestPercents } = await loadProgress(stores.database);
  expect([answers.length, bestPercents.size]).toEqual([1, 0]);
});

test('the next question does not play after the user has left the app', async () => {
  await answer(true, 100);

  services.appLifecycle.setForeground(false);
  await clock.advance(2000);

  expect(services.audioOutput.streams).toHaveLength(1);
});

test('a screen reader is told what a miss was', async () => {
  await passIntroductions();
  services.screenReader.setEnabled(true);

  const [symbol] = await answer(false);

  expect(services.screenReader.announcements).toEqual([
    `That was ${symbol}. You chose ${OTHER_SYMBOLS[symbol]}.`,
  ]);
});

test('a failed save is shown, and the lesson goes on', async () => {
  await passIntroductions();
  await stores.database.run('DROP TABLE LearningAnswer');

  await answer();

  expect(stores.notices.getState().latestNotice.title).toBe(
    'Progress not saved',
  );
  expect(lesson.getState().phase).toBe('asking');
});

test('a lesson goes on after a visit to another screen between two questions', async () => {
  await answer(true, 100);

  lesson.getState().close();
  lesson.getState().open();

  expect(lesson.getState()).toMatchObject({
    phase: 'asking',
    question: { symbols: ['M'] },
  });
});
