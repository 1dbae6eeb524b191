import { shallow } from 'zustand/vanilla/shallow';

import { DEFAULT_RST } from '@/core/logbook/parseRst';
import { hasExchange } from '@/core/operating/contactCard';

import { offerToLogContact } from './logActions';
import type { ActionContext, ContactActions } from './operatingState';
import {
  getFollowedStationId,
  replaceContact,
  showContact,
} from './showContact';

/** The reports that one tap steps through. The card takes any other. */
const COMMON_REPORTS = [DEFAULT_RST, '579', '559', '449', '339'];

/** Updates the callers and the card, but only where they have changed. */
function readTranscript(context: ActionContext): void {
  const { reader, store } = context;
  const previous = store.getState();
  reader.readTranscript(previous.contact);
  const callers = reader.listCallers();
  const contact = previous.contact && reader.readContact(previous.contact);
  if (!shallow(callers, previous.callers)) {
    store.setState({ callers });
  }
  if (!shallow(contact, previous.contact)) {
    showContact(context, contact);
  }
}

/** Asks to log any exchange on the card. Resolves to false if it stays unlogged. */
async function confirmLogContact({
  confirmations,
  store,
}: ActionContext): Promise<boolean> {
  const { contact, logContact } = store.getState();
  if (contact === null || !hasExchange(contact.draft, contact.edits)) {
    return true;
  }
  const isConfirmed = await confirmations.getState().requestConfirmation({
    title: `Log ${contact.edits.callsign} first?`,
    message: 'To leave this contact out, tap Cancel and then Skip.',
    confirmLabel: 'Log contact',
  });
  return isConfirmed && logContact();
}

export function createContactActions(context: ActionContext): ContactActions {
  const { decoder, reader, sender } = context;
  const { getState: get, setState: set } = context.store;

  decoder.subscribe(({ transcript }, previous) => {
    if (get().isOpen && transcript !== previous.transcript) {
      readTranscript(context);
    }
  });

  // A message from Send returns us to our own tone.
  sender.subscribe(({ transmission }) => {
    if (
      transmission?.kind === 'message' &&
      get().answeredOver &&
      !get().contact
    ) {
      set({ answeredOver: null });
    }
  });

  return {
    async openForCq() {
      set({ isOpen: true });
      // A caller may be on any tone.
      decoder.getState().followStation(null);
      readTranscript(context);
      await decoder.getState().start();
    },

    openContact(callsign, role) {
      if (get().contact?.copiedCallsign !== callsign) {
        offerToLogContact(context);
        replaceContact(context, reader.openContact(callsign, role));
        set({ callers: reader.listCallers() });
      }
      // The user may have followed another station in the meantime.
      decoder.getState().followStation(getFollowedStationId(get().contact));
      set({ isOpen: true, lastLogged: null });
    },

    closeContact: () => replaceContact(context, null),

    async closeView() {
      await sender.getState().stop();
      if (!(await confirmLogContact(context))) {
        return false;
      }
      replaceContact(context, null);
      set({ isOpen: false, callers: [], answeredOver: null, lastLogged: null });
      return true;
    },

    editField(field, value) {
      const { contact } = get();
      if (contact !== null) {
        const edits = { ...contact.edits, [field]: value };
        showContact(context, reader.switchContact({ ...contact, edits }));
      }
      if (field === 'rstSent') {
        set({ report: value || DEFAULT_RST });
      }
    },

    selectNextReport() {
      const nextIndex = COMMON_REPORTS.indexOf(get().report) + 1;
      const report = COMMON_REPORTS[nextIndex % COMMON_REPORTS.length];
      set({ report });
      if (get().contact?.edits.rstSent !== undefined) {
        get().editField('rstSent', report);
      }
    },
  };
}
