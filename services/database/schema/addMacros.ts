import type { MigrationStep } from './MigrationStep';

export const addMacros: MigrationStep = (transaction) =>
  transaction.runScript('');
