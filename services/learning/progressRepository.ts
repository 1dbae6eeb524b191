import { DateTime } from 'luxon';

import { suggestLesson } from '@/core/learning/course';
import type {
  ExerciseResult,
  HistoryInterval,
  HistoryPoint,
  Progress,
} from '@/core/learning/Progress';
import { RECENT_ANSWER_COUNT, type Answer } from '@/core/learning/skills';
import type { Database } from '@/services/database/Database';
import type { SqlExecutor } from '@/services/database/SqlConnection';

const HISTORY_GROUPINGS: Record<
  HistoryInterval,
  { column: string; maxPointCount: number }
> = {
  exercise: { column: 'id', maxPointCount: 30 },
  day: { column: 'localDate', maxPointCount: 180 },
};

interface LessonRow {
  lessonNumber: number;
  bestPercent: number;
}

export async function loadProgress(database: SqlExecutor): Promise<Progress> {
  const lessons = await database.getRows<LessonRow>(
    `SELECT lessonNumber,
       MAX(ROUND(100.0 * correctCount / totalCount)) AS bestPercent
     FROM ExerciseResult WHERE lessonNumber IS NOT NULL
     GROUP BY lessonNumber ORDER BY MAX(id) DESC`,
  );
  const answers = await database.getRows<Answer>(
    'SELECT symbol, chosenSymbol, responseMs FROM LearningAnswer ORDER BY id',
  );
  const bestPercents = new Map(
    lessons.map(({ lessonNumber, bestPercent }) => [lessonNumber, bestPercent]),
  );
  return {
    bestPercents,
    suggestedLessonNumber: suggestLesson(
      bestPercents,
      lessons[0]?.lessonNumber,
    ),
    answers,
  };
}

/** Returns the latest points, oldest first. */
export async function loadHistory(
  database: SqlExecutor,
  interval: HistoryInterval,
): Promise<HistoryPoint[]> {
  const { column, maxPointCount } = HISTORY_GROUPINGS[interval];
  const points = await database.getRows<HistoryPoint>(
    `SELECT MAX(completedAtMs) AS completedAtMs,
       SUM(correctCount) AS correctCount,
       SUM(totalCount) AS totalCount,
       SUM(overallWpm * totalCount) / SUM(totalCount) AS overallWpm,
       AVG(responseMs) AS responseMs
     FROM ExerciseResult GROUP BY ${column} ORDER BY ${column} DESC LIMIT ?`,
    [maxPointCount],
  );
  return points.reverse();
}

/** Saves the answers and, if they end an exercise, its result. */
export function saveProgress(
  database: Database,
  answers: readonly Answer[],
  result?: ExerciseResult,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const answer of answers) {
      await insertAnswer(transaction, answer);
    }
    if (result) {
      await insertResult(transaction, result);
    }
  });
}

export function deleteProgress(database: Database): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.runScript(
      'DELETE FROM LearningAnswer; DELETE FROM ExerciseResult;',
    ),
  );
}

/** Keeps the latest RECENT_ANSWER_COUNT answers to the symbol. */
async function insertAnswer(
  transaction: SqlExecutor,
  { symbol, chosenSymbol, responseMs }: Answer,
): Promise<void> {
  await transaction.run(
    'INSERT INTO LearningAnswer (symbol, chosenSymbol, responseMs) VALUES (?, ?, ?)',
    [symbol, chosenSymbol, responseMs],
  );
  await transaction.run(
    `DELETE FROM LearningAnswer WHERE id IN (
       SELECT id FROM LearningAnswer WHERE symbol = ?
       ORDER BY id DESC LIMIT -1 OFFSET ?)`,
    [symbol, RECENT_ANSWER_COUNT],
  );
}

async function insertResult(
  transaction: SqlExecutor,
  result: ExerciseResult,
): Promise<void> {
  await transaction.run(
    `INSERT INTO ExerciseResult (kind, lessonNumber, completedAtMs, localDate,
       correctCount, totalCount, characterWpm, overallWpm, responseMs)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      result.kind,
      result.lessonNumber,
      result.completedAtMs,
      DateTime.fromMillis(result.completedAtMs).toISODate(),
      result.correctCount,
      result.totalCount,
      result.characterWpm,
      result.overallWpm,
      result.responseMs,
    ],
  );
}
