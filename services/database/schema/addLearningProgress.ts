import type { MigrationStep } from './MigrationStep';

export const addLearningProgress: MigrationStep = (transaction) =>
  transaction.runScript('');
