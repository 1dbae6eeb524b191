import type { MigrationStep } from './MigrationStep';

/** A row is the user's edit of the default macro that has its id. */
export const addMacros: MigrationStep = (transaction) =>
  transaction.runScript(`
    CREATE TABLE MacroEdit (
      id TEXT PRIMARY KEY NOT NULL,
      label TEXT NOT NULL,
      template TEXT NOT NULL
    );
  `);
