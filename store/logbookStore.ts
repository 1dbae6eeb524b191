import { createStore } from 'zustand/vanilla';

import { createContact } from '@/core/logbook/Contact';
import {
  deleteContact,
  upsertContacts,
} from '@/services/logbook/contactRepository';

import { increaseRevision } from './increaseRevision';
import type { LogbookState, LogbookStore } from './logbook/logbookState';
import { createTransferActions } from './logbook/transferActions';
import type { StoreContext } from './StoreContext';

export type { LogbookStore };

export function createLogbookStore(context: StoreContext): LogbookStore {
  const { services, database } = context;
  return createStore<LogbookState>((set, get, store) => ({
    revision: 0,
    lastAddedContactId: null,
    activeTransfer: null,
    importReport: null,
    ...createTransferActions(context, store),

    async saveContact(details, identity) {
      const timeMs = services.clock.getTimeMs();
      await upsertContacts(database, [
        createContact(details, identity, timeMs),
      ]);
      increaseRevision(store);
    },

    async addContact(details, identity) {
      await get().saveContact(details, identity);
      set({ lastAddedContactId: identity.id });
    },

    async deleteContact(contactId) {
      await deleteContact(database, contactId);
      increaseRevision(store);
    },

    dismissImportReport: () => set({ importReport: null }),
  }));
}
