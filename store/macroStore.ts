import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_MACROS,
  type Macro,
  type MacroSetName,
} from '@/core/operating/macros/defaultMacros';
import {
  deleteMacroEdits,
  listMacroEdits,
  saveMacroEdit,
  type MacroEdit,
} from '@/services/operating/macroRepository';

import type { StoreContext } from './StoreContext';

interface MacroState {
  edits: MacroEdit[];
  /** Rejects if the database cannot be written. */
  saveMacro(edit: MacroEdit): Promise<void>;
  /** Asks first. Never rejects. */
  resetSet(setName: MacroSetName): Promise<void>;
}

export type MacroStore = StoreApi<MacroState>;

export function getMacros(setName: MacroSetName, edits: MacroEdit[]): Macro[] {
  return DEFAULT_MACROS[setName].map((macro) => ({
    ...macro,
    ...edits.find(({ id }) => id === macro.id),
  }));
}

export async function createMacroStore({
  confirmations,
  database,
  notices,
}: StoreContext): Promise<MacroStore> {
  const edits = await listMacroEdits(database);
  return createStore<MacroState>((set) => ({
    edits,

    async saveMacro(edit) {
      await saveMacroEdit(database, edit);
      set({ edits: await listMacroEdits(database) });
    },

    async resetSet(setName) {
      const isConfirmed = await confirmations.getState().requestConfirmation({
        title: `Reset the ${setName} macros?`,
        message: 'Your changes to this set are replaced by the defaults.',
        confirmLabel: 'Reset',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      try {
        const macroIds = DEFAULT_MACROS[setName].map(({ id }) => id);
        await deleteMacroEdits(database, macroIds);
        set({ edits: await listMacroEdits(database) });
      } catch {
        notices.getState().showNotice({
          kind: 'error',
          title: 'The macros were not reset',
          message: 'Free some storage, then try again.',
        });
      }
    },
  }));
}
