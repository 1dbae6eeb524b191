import type { MigrationStep } from './MigrationStep';

export const addStations: MigrationStep = (transaction) =>
  transaction.runScript('');
