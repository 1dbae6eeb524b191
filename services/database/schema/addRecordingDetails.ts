import type { MigrationStep } from './MigrationStep';

export const addRecordingDetails: MigrationStep = (transaction) =>
  transaction.runScript(`
    ALTER TABLE Session ADD COLUMN name TEXT;
    ALTER TABLE Session ADD COLUMN unselectedText TEXT NOT NULL DEFAULT '';
  `);
