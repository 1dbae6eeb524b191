import { draftContact } from '@/core/operating/draftContact';
import type { ConversationOver } from '@/core/operating/types';
import {
  OWN_CALL,
  SCORED_FIELDS,
  type Conversation,
} from '@/simulation/conversations/generateConversation';

const TEXT_OVER_INTERVAL_MS = 8000;

/** A field that was sent, drafted, or both. */
export interface FieldResult {
  callsign: string;
  field: string;
  expected: string | null;
  drafted: string | null;
}

/** Returns the overs of `conversation` as a perfect decoder would. */
export function copyPerfectly({ overs }: Conversation): ConversationOver[] {
  return overs.map((over, index) => ({
    ...over,
    direction: over.isOurs ? 'tx' : 'rx',
    atMs: index * TEXT_OVER_INTERVAL_MS,
  }));
}

export function scoreDrafts(
  { contacts }: Conversation,
  overs: readonly ConversationOver[],
): FieldResult[] {
  return contacts.flatMap(({ callsign, sentFields }) => {
    const draft = draftContact(overs, callsign, OWN_CALL);
    return SCORED_FIELDS.map((field) => ({
      callsign,
      field,
      expected: sentFields[field] ?? null,
      drafted: draft[field]?.toString() ?? null,
    })).filter(
      ({ expected, drafted }) => expected !== null || drafted !== null,
    );
  });
}
