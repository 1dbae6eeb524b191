import { DEFAULT_RST } from '@/core/logbook/parseRst';
import { joinSymbols } from '@/core/morse/keying';
import { convertToPrefill, hasExchange } from '@/core/operating/contactCard';
import { createContactPrefill } from '@/core/operating/createContactPrefill';
import { getContact } from '@/services/logbook/contactRepository';

import {
  getOwnCall,
  type ActionContext,
  type LogActions,
  type OpenContact,
} from './operatingState';
import { replaceContact, showContact } from './showContact';

/** Offers Undo, and prepares the serial number of the next contact. */
function finishContact(
  { reader, settings, store }: ActionContext,
  contact: OpenContact,
  contactId: string,
  report: string,
): void {
  const { loggedCallsigns } = store.getState();
  const { values, updateSettings } = settings.getState();
  reader.setLogged(contact, true);
  store.setState({
    lastLogged: { contactId, contact, report, nextSerial: values.nextSerial },
    loggedCallsigns: [...loggedCallsigns, contact.edits.callsign],
  });
  // Any other number that we sent is a zone, a power or a membership.
  if (contact.draft.serialSent === values.nextSerial) {
    updateSettings({ nextSerial: values.nextSerial + 1 });
  }
}

/**
 * Resolves to whether `contact` is in the log. `report` is logged as sent if the
 * transcript has none.
 */
async function saveContact(
  context: ActionContext,
  contact: OpenContact,
  report: string,
): Promise<boolean> {
  const { announcer, decoder, logbook, notices, reader, store } = context;
  const { callsign } = contact.edits;
  if (reader.isLogged(contact)) {
    notices.getState().showNotice({
      kind: 'info',
      title: `${callsign} is already logged`,
      message: 'To change the contact, open it in the Logbook.',
    });
    return true;
  }
  const prefill = convertToPrefill(contact.draft, contact.edits);
  try {
    const contactId = await logbook.getState().logContact({
      ...prefill,
      rstSent: prefill.rstSent ?? report,
      sessionId: decoder.getState().transcriptSessionId ?? undefined,
    });
    finishContact(context, contact, contactId, report);
    announcer.getState().announce(`Logged ${callsign}`);
    return true;
  } catch {
    reader.rememberClosedContact(contact);
    if (store.getState().contact === null) {
      replaceContact(context, reader.switchContact(contact));
      store.setState({ report });
    }
    notices.getState().showNotice({
      kind: 'error',
      title: `${callsign} was not logged`,
      message: 'Free some storage, then log it again.',
    });
    return false;
  }
}

/** Offers to log the contact on the card, which another is about to replace. */
export function offerToLogContact(context: ActionContext): void {
  const { contact, report } = context.store.getState();
  if (contact !== null && hasExchange(contact.draft, contact.edits)) {
    context.notices.getState().showNotice({
      kind: 'warning',
      title: `${contact.edits.callsign} is not logged`,
      action: {
        label: 'Log',
        onPress: () => saveContact(context, contact, report),
      },
    });
  }
}

/** Closes the card if the Contact Editor has saved its contact. */
async function closeSavedContact(
  context: ActionContext,
  contactId: string,
): Promise<void> {
  const { database, decoder, store } = context;
  const saved = await getContact(database, contactId).catch(() => null);
  const { contact, report } = store.getState();
  if (
    contact !== null &&
    saved?.callsign === contact.edits.callsign &&
    saved.sessionId === decoder.getState().transcriptSessionId
  ) {
    showContact(context, null);
    store.setState({ report: DEFAULT_RST });
    finishContact(context, contact, contactId, report);
  }
}

/** Returns the over that is on the air, which the transcript gets when it ends. */
function getOutgoingText({ composer, sender }: ActionContext): string {
  const { transmission } = sender.getState();
  if (transmission?.kind === 'typing') {
    return composer.getState().draft.text;
  }
  return transmission?.kind === 'macro'
    ? joinSymbols(transmission.keying.symbols)
    : '';
}

export function createLogActions(context: ActionContext): LogActions {
  const { decoder, logbook, notices, reader, settings } = context;
  const { getState: get, setState: set } = context.store;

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
      const { transcript, transcriptSessionId } = decoder.getState();
      const prefill =
        contact?.copiedCallsign === callsign
          ? convertToPrefill(contact.draft, contact.edits)
          : createContactPrefill(
              transcript.overs,
              callsign,
              getOwnCall(context),
            );
      return { ...prefill, sessionId: transcriptSessionId ?? undefined };
    },

    async logContact() {
      const { contact: openContact, report } = get();
      if (openContact === null) {
        return false;
      }
      const contact = reader.readContact(openContact, getOutgoingText(context));
      // Closing the card first makes a second tap harmless.
      showContact(context, null);
      set({ report: DEFAULT_RST });
      return saveContact(context, contact, report);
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
