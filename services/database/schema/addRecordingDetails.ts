import type { MigrationStep } from './MigrationStep';

export const addRecordingDetails: MigrationStep = (transaction) =>
  transaction.runScript('');
