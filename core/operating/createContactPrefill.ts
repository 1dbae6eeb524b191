import type { ContactPrefill } from '@/core/logbook/ContactPrefill';

import { convertToPrefill } from './contactCard';
import { draftContact } from './draftContact';
import type { ConversationOver } from './types';

/** Returns what `overs`, live or saved, establish about a contact with `callsign`. */
export function createContactPrefill(
  overs: readonly ConversationOver[],
  callsign: string,
  ownCall: string,
): ContactPrefill {
  return convertToPrefill(draftContact(overs, callsign, ownCall), { callsign });
}
