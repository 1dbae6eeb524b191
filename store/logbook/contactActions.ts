import { createDefaultDetails } from '@/core/logbook/createDefaultDetails';
import { deleteContact } from '@/services/logbook/contactRepository';
import {
  changeContact,
  getOwnStation,
  saveContact,
} from '@/services/logbook/saveContact';

import type { ContactActions, LogbookContext } from './logbookState';
import { writeLogbook } from './writeLogbook';

export function createContactActions(context: LogbookContext): ContactActions {
  const { database, services, settings, store } = context;
  return {
    async prepareContact(prefill) {
      const timeMs = prefill.timeMs ?? services.clock.getTimeMs();
      const { ownCall } = settings.getState().values;
      const station = await getOwnStation(database, ownCall, timeMs);
      return {
        // The ID exists before the first save, so a second tap saves the same row.
        identity: {
          id: services.createUuid(),
          sessionId: prefill.sessionId ?? null,
        },
        details: createDefaultDetails(prefill, station, timeMs),
      };
    },

    async logContact(prefill) {
      const actions = store.getState();
      const { details, identity } = await actions.prepareContact(prefill);
      await actions.saveContact(details, identity);
      return identity.id;
    },

    async saveContact(details, identity) {
      await writeLogbook(context, (transaction, timeMs) =>
        saveContact(transaction, details, identity, timeMs),
      );
      store.setState({ lastAddedContactId: identity.id });
    },

    updateContact: (contactId, changes) =>
      writeLogbook(context, (transaction, timeMs) =>
        changeContact(transaction, contactId, changes, timeMs),
      ),

    deleteContact: (contactId) =>
      writeLogbook(context, (transaction) =>
        deleteContact(transaction, contactId),
      ),
  };
}
