import { addActivations } from './addActivations';
import { addLearningProgress } from './addLearningProgress';
import { addMacros } from './addMacros';
import { addRecordingDetails } from './addRecordingDetails';
import { addStations } from './addStations';
import { CREATE_CONTACT_TABLES } from './contactTables';
import type { MigrationStep } from './MigrationStep';
import { CREATE_SESSION_TABLES } from './sessionTables';

const createTables: MigrationStep = (transaction) =>
  transaction.runScript(CREATE_SESSION_TABLES + CREATE_CONTACT_TABLES);

/**
 * Entry N takes the schema from version N to N + 1, in one transaction. A
 * released entry never changes: append a new one.
 */
export const MIGRATIONS: readonly (readonly MigrationStep[])[] = [
  [createTables],
  [
    addStations,
    addRecordingDetails,
    addActivations,
    addMacros,
    addLearningProgress,
  ],
];
