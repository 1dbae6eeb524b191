import type { MigrationStep } from './MigrationStep';

export const addActivations: MigrationStep = (transaction) =>
  transaction.runScript('');
