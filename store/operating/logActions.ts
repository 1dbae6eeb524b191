import { DEFAULT_RST } from '@/core/logbook/parseRst';
import { convertToPrefill } from '@/core/operating/contactCard';
import { createContactPrefill } from '@/core/operating/createContactPrefill';
import { getContact } from '@/services/logbook/contactRepository';

import {
  getOwnCall,
  type ActionContext,
  type LogActions,
  type OpenContact,
} from './operatingState';
import { replaceContact, showContact } from './showContact';

/** Offers Undo, and prepares the report and serial number of the next contact. */
function finishContact(
  { reader, settings, store }: ActionContext,
  contact: OpenContact,
  contactId: string,
): void {
  const { report, loggedCallsigns } = store.getState();
  const { values, updateSettings } = settings.getState();
  reader.setLogged(contact, true);
  store.setState({
    report: DEFAULT_RST,
    lastLogged: { contactId, contact, report, nextSerial: values.nextSerial },
    loggedCallsigns: [...loggedCallsigns, contact.edits.callsign],
  });
  // Any other number that we sent is a zone, a power or a membership.
  if (contact.draft.serialSent === values.nextSerial) {
    updateSettings({ nextSerial: values.nextSerial + 1 });
  }
}

/** Closes the card if the Contact Editor has saved its contact. */
async function closeSavedContact(
  context: ActionContext,
  contactId: string,
): Promise<void> {
  const { database, decoder, store } = context;
  const saved = await getContact(database, contactId).catch(() => null);
  const { contact } = store.getState();
  if (
    contact !== null &&
    saved?.callsign === contact.edits.callsign &&
    saved.sessionId === decoder.getState().transcriptSessionId
  ) {
    showContact(context, null);
    finishContact(context, contact, contactId);
  }
}

export function createLogActions(context: ActionContext): LogActions {
  const { announcer, decoder, logbook, notices, reader, settings } = context;
  const { getState: get, setState: set } = context.store;
  const getSessionId = () =>
    decoder.getState().transcriptSessionId ?? undefined;

  logbook.subscribe(({ lastAddedContactId: contactId }, previous) => {
    if (
      get().contact &&
      contactId &&
      contactId !== previous.lastAddedContactId
    ) {
      closeSavedContact(context, contactId);
    }
  });
  decoder.subscribe(({ transcriptSessionId }, previous) => {
    if (transcriptSessionId !== previous.transcriptSessionId) {
      set({ loggedCallsigns: [] });
    }
  });

  return {
    createPrefill(callsign) {
      const { contact } = get();
      const { overs } = decoder.getState().transcript;
      const prefill =
        contact?.copiedCallsign === callsign
          ? convertToPrefill(contact.draft, contact.edits)
          : createContactPrefill(overs, callsign, getOwnCall(context));
      return { ...prefill, sessionId: getSessionId() };
    },

    async logContact(outgoingText) {
      const { contact: openContact, report } = get();
      if (openContact === null) {
        return;
      }
      const contact = reader.readContact(openContact, outgoingText);
      const prefill = convertToPrefill(contact.draft, contact.edits);
      // Closing the card first makes a second tap harmless.
      showContact(context, null);
      try {
        const contactId = await logbook.getState().logContact({
          ...prefill,
          rstSent: prefill.rstSent ?? report,
          sessionId: getSessionId(),
        });
        finishContact(context, contact, contactId);
        announcer.getState().announce(`Logged ${prefill.callsign}`);
      } catch {
        replaceContact(context, reader.switchContact(contact));
        notices.getState().showNotice({
          kind: 'error',
          title: `${prefill.callsign} was not logged`,
          message: 'Free some storage, then tap Log.',
        });
      }
    },

    async undoLog() {
      const { lastLogged, loggedCallsigns } = get();
      if (lastLogged === null) {
        return;
      }
      const { contactId, contact, report, nextSerial } = lastLogged;
      set({ lastLogged: null });
      try {
        await logbook.getState().deleteContact(contactId);
        reader.setLogged(contact, false);
        settings.getState().updateSettings({ nextSerial });
        replaceContact(context, reader.switchContact(contact));
        set({ report, loggedCallsigns: loggedCallsigns.slice(0, -1) });
      } catch {
        set({ lastLogged });
        notices.getState().showNotice({
          kind: 'error',
          title: `${contact.edits.callsign} is still in the log`,
          message: 'Free some storage, then tap Undo again.',
        });
      }
    },
  };
}
