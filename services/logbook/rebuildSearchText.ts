import { createSearchText } from '@/core/logbook/searchText';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import {
  CONTACT_BATCH_SIZE,
  convertToContact,
  type ContactRow,
} from './contactRows';

/** For a migration that follows a change of createSearchText. */
export async function rebuildSearchText(executor: SqlExecutor): Promise<void> {
  let lastVersionId: number | undefined = 0;
  while (lastVersionId !== undefined) {
    const rows: ContactRow[] = await executor.getRows(
      'SELECT * FROM ContactVersion WHERE versionId > ? ORDER BY versionId LIMIT ?',
      [lastVersionId, CONTACT_BATCH_SIZE],
    );
    const updates = rows.map((row) => [
      row.versionId,
      createSearchText(convertToContact(row)),
    ]);
    await executor.run(
      `UPDATE ContactVersion SET searchText = value ->> 1
       FROM json_each(?) WHERE versionId = value ->> 0`,
      [JSON.stringify(updates)],
    );
    lastVersionId = rows.at(-1)?.versionId;
  }
}
