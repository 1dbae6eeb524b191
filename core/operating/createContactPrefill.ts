import type { ContactPrefill } from '@/core/logbook/ContactPrefill';

import { draftContact } from './draftContact';
import type { ConversationOver } from './types';

/** Returns what `overs`, live or saved, establish about a contact with `callsign`. */
export function createContactPrefill(
  overs: readonly ConversationOver[],
  callsign: string,
  ownCall: string,
): ContactPrefill {
  const draft = draftContact(overs, callsign, ownCall);
  return {
    callsign,
    timeMs: draft.timeMs ?? undefined,
    rstSent: draft.rstSent ?? undefined,
    rstRcvd: draft.rstRcvd ?? undefined,
    name: draft.name ?? draft.overheard.name ?? undefined,
  };
}
