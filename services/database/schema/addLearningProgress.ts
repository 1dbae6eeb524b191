import type { MigrationStep } from './MigrationStep';

export const addLearningProgress: MigrationStep = (transaction) =>
  transaction.runScript(`
    CREATE TABLE LearningAnswer (
      id INTEGER PRIMARY KEY,
      symbol TEXT NOT NULL,
      chosenSymbol TEXT,
      responseMs REAL
    );
    CREATE INDEX LearningAnswerBySymbol ON LearningAnswer (symbol);

    CREATE TABLE ExerciseResult (
      id INTEGER PRIMARY KEY,
      kind TEXT NOT NULL,
      lessonNumber INTEGER,
      completedAtMs INTEGER NOT NULL,
      localDate TEXT NOT NULL,
      correctCount INTEGER NOT NULL,
      totalCount INTEGER NOT NULL,
      characterWpm REAL NOT NULL,
      overallWpm REAL NOT NULL,
      responseMs REAL
    );
    CREATE INDEX ExerciseResultByDate ON ExerciseResult (localDate);
    CREATE INDEX ExerciseResultByLesson
      ON ExerciseResult (lessonNumber, correctCount, totalCount)
      WHERE lessonNumber IS NOT NULL;
  `);
