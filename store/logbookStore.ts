import { createStore } from 'zustand/vanilla';

import { createActivationActions } from './logbook/activationActions';
import { createContactActions } from './logbook/contactActions';
import type { LogbookState, LogbookStore } from './logbook/logbookState';
import { createTransferActions } from './logbook/transferActions';
import { refreshLogbook } from './logbook/writeLogbook';
import type { StoreContext } from './StoreContext';

export type { LogbookStore };

/** Loads the running activation in the background. */
export function createLogbookStore(context: StoreContext): LogbookStore {
  return createStore<LogbookState>((set, _get, store) => {
    const logbookContext = { ...context, store };
    refreshLogbook(logbookContext);
    return {
      activation: null,
      lastAddedContactId: null,
      activeTransfer: null,
      encodingQuestion: null,
      importReport: null,
      ...createContactActions(logbookContext),
      ...createActivationActions(logbookContext),
      ...createTransferActions(logbookContext),
      dismissImportReport: () => set({ importReport: null }),
    };
  });
}
