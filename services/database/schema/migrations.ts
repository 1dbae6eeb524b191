import { CREATE_CONTACT_TABLES } from './contactTables';
import { CREATE_SESSION_TABLES } from './sessionTables';

/**
 * Entry N takes the schema from version N to N + 1. A released entry never
 * changes: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  CREATE_SESSION_TABLES + CREATE_CONTACT_TABLES,
];
