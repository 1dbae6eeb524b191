import type { MigrationStep } from './MigrationStep';

/**
 * Only adds columns and tables, so no row is rewritten. A word of schema 1 is
 * selected and has no measurements, and a call of schema 1 is certain.
 */
export const addStations: MigrationStep = (transaction) =>
  transaction.runScript(`
    ALTER TABLE TranscriptEvent RENAME COLUMN startsOver TO isOverStart;
    ALTER TABLE TranscriptEvent ADD COLUMN endMs INTEGER;
    ALTER TABLE TranscriptEvent ADD COLUMN stationId INTEGER;
    ALTER TABLE TranscriptEvent ADD COLUMN toneHz REAL;
    ALTER TABLE TranscriptEvent ADD COLUMN wpm REAL;
    ALTER TABLE TranscriptEvent ADD COLUMN snrDb REAL;
    ALTER TABLE TranscriptEvent ADD COLUMN patterns TEXT;
    ALTER TABLE TranscriptEvent ADD COLUMN isCut INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE TranscriptEvent ADD COLUMN isSelected INTEGER NOT NULL DEFAULT 1;
    ALTER TABLE TranscriptEvent ADD COLUMN isProvisional INTEGER NOT NULL DEFAULT 0;
    CREATE INDEX ProvisionalEventBySession ON TranscriptEvent (sessionId)
      WHERE isProvisional = 1;

    ALTER TABLE DetectedCall ADD COLUMN isCertain INTEGER NOT NULL DEFAULT 1;

    ALTER TABLE Session ADD COLUMN noTextReason TEXT;

    CREATE TABLE Pause (
      id INTEGER PRIMARY KEY,
      sessionId TEXT NOT NULL REFERENCES Session (id) ON DELETE CASCADE,
      atMs INTEGER NOT NULL,
      startTimeMs INTEGER NOT NULL,
      endTimeMs INTEGER NOT NULL
    );
    CREATE INDEX PauseBySession ON Pause (sessionId);
  `);
