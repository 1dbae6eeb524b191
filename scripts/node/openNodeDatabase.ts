import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { Database } from '@/services/database/Database';
import { openDatabase } from '@/services/database/openDatabase';

import { createNodeSqlConnection } from './createNodeSqlConnection';

/** Opens or creates the app's database in `directory`. */
export function openNodeDatabase(directory: string): Promise<Database> {
  const sqlite = new BetterSqlite(path.join(directory, 'zerobeat.db'));
  return openDatabase(async () => createNodeSqlConnection(sqlite));
}
