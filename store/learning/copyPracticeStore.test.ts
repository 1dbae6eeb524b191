import { loadHistory } from '@/services/learning/progressRepository';
import { createLearningHarness } from '@/test/learningFixtures';

import { createCopyPracticeStore } from './copyPracticeStore';

let harness, practice;

beforeEach(async () => {
  harness = await createLearningHarness({ characterWpm: 40, overallWpm: 40 });
  const { stores, player, progress } = harness;
  practice = createCopyPracticeStore(stores, player, progress);
});

async function play(elapsedMs = 15_000) {
  practice.getState().play();
  await harness.clock.advance(elapsedMs);
  return practice.getState().text;
}

function loadResults() {
  return loadHistory(harness.stores.database, 'exercise');
}

test('a typed answer is scored and saved once', async () => {
  const letters = (await play()).replaceAll(' ', '');
  practice.getState().setAnswer(letters.slice(1));

  practice.getState().reveal();
  practice.getState().reveal();

  expect(await loadResults()).toMatchObject([
    {
      correctCount: letters.length - 1,
      totalCount: letters.length,
      overallWpm: 40,
    },
  ]);
});

test('after lesson 1 the default text is groups of its symbols', () => {
  const progress = {
    bestPercents: new Map([[1, 100]]),
    suggestedLessonNumber: 2,
    answers: [],
  };

  practice = createCopyPracticeStore(harness.stores, harness.player, progress);

  expect(practice.getState()).toMatchObject({
    kind: 'groups',
    text: expect.stringMatching(/^[KM ]+$/),
  });
});

test('revealing without an answer saves no score', async () => {
  await play();

  practice.getState().reveal();

  expect(practice.getState()).toMatchObject({ isRevealed: true, score: null });
  expect(await loadResults()).toEqual([]);
});

test('selecting the selected kind keeps the text that was played', async () => {
  const text = await play();

  await practice.getState().selectKind('words');
  practice.getState().reveal();

  expect(practice.getState()).toMatchObject({
    isRevealed: true,
    playedText: text,
  });
});

test('a text of another kind cannot be revealed before it is played', async () => {
  await play(2000);

  await practice.getState().selectKind('groups');
  await harness.clock.advance(1000);
  practice.getState().reveal();

  expect(practice.getState()).toMatchObject({
    isRevealed: false,
    playedText: '',
  });
});

test('an early check counts only what was played', async () => {
  const text = await play(1500);
  const { playedText } = practice.getState();
  practice.getState().setAnswer(playedText);

  practice.getState().reveal();

  expect(playedText.length).toBeLessThan(text.length);
  expect(practice.getState().score.errorCount).toBe(0);
});

test('another kind does not drop a typed answer unasked', async () => {
  await play();
  practice.getState().setAnswer('RADIO');

  void practice.getState().selectKind('groups');
  await harness.answerDialog(false);

  expect(practice.getState().answer).toBe('RADIO');
});
