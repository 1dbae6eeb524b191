import { RECENT_ANSWER_COUNT } from '@/core/learning/skills';
import { openDatabase } from '@/services/database/openDatabase';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createAnswers } from '@/test/learningFixtures';

import { loadHistory, loadProgress, saveProgress } from './progressRepository';

let database;

beforeEach(async () => {
  database = await openDatabase(createFakeServices().openSqlConnection);
});

function saveResult(fields) {
  return saveProgress(database, [], {
    kind: 'lesson',
    lessonNumber: 1,
    completedAtMs: 0,
    correctCount: 30,
    totalCount: 30,
    characterWpm: 20,
    overallWpm: 10,
    responseMs: null,
    ...fields,
  });
}

test('a lesson keeps its best score', async () => {
  await saveResult({ correctCount: 28 });
  await saveResult({ correctCount: 15 });

  expect(await loadProgress(database)).toMatchObject({
    bestPercents: new Map([[1, 93]]),
    suggestedLessonNumber: 2,
  });
});

test('only the latest answers to each symbol are kept', async () => {
  const expected = [
    ...createAnswers('M', 1),
    ...createAnswers('K', RECENT_ANSWER_COUNT),
  ];

  await saveProgress(database, createAnswers('K', 5, { chosenSymbol: 'M' }));
  await saveProgress(database, expected);

  expect((await loadProgress(database)).answers).toEqual(expected);
});

test('a local day is one point, weighted by the characters of its exercises', async () => {
  const getTimeMs = (day, hour) => new Date(2027, 0, day, hour).getTime();
  await saveResult({ completedAtMs: getTimeMs(1, 0), correctCount: 27 });
  await saveResult({
    completedAtMs: getTimeMs(1, 23),
    correctCount: 5,
    totalCount: 10,
    overallWpm: 15,
  });
  await saveResult({ completedAtMs: getTimeMs(2, 0) });

  expect(await loadHistory(database, 'day')).toMatchObject([
    { correctCount: 32, totalCount: 40, overallWpm: 11.25 },
    { correctCount: 30, totalCount: 30, overallWpm: 10 },
  ]);
});
