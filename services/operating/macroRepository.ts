import type { Macro } from '@/core/operating/macros/defaultMacros';
import type { SqlExecutor } from '@/services/database/SqlConnection';

export type MacroEdit = Pick<Macro, 'id' | 'label' | 'template'>;

export function listMacroEdits(database: SqlExecutor): Promise<MacroEdit[]> {
  return database.getRows('SELECT id, label, template FROM MacroEdit');
}

export async function saveMacroEdit(
  database: SqlExecutor,
  { id, label, template }: MacroEdit,
): Promise<void> {
  await database.run(
    'INSERT OR REPLACE INTO MacroEdit (id, label, template) VALUES (?, ?, ?)',
    [id, label, template],
  );
}

export async function deleteMacroEdits(
  database: SqlExecutor,
  macroIds: string[],
): Promise<void> {
  await database.run(
    'DELETE FROM MacroEdit WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(macroIds)],
  );
}
