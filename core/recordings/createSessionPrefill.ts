import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import { createContactPrefill } from '@/core/transcript/createContactPrefill';
import { getWordText } from '@/core/transcript/text';
import type { TranscriptWord } from '@/core/transcript/types';

import type { SessionOrigin } from './Session';

/**
 * A contact logged from a saved session took place when its call was first
 * heard. An imported file does not tell when it was recorded.
 */
export function createSessionPrefill(
  session: SessionOrigin,
  words: TranscriptWord[],
  callsign: string,
  ownCall: string,
): ContactPrefill {
  const firstMention = words.find((word) =>
    getWordText(word).includes(callsign),
  );
  const heardAtMs = Date.parse(session.startedAt) + (firstMention?.atMs ?? 0);
  return {
    ...createContactPrefill(words, callsign, ownCall),
    sessionId: session.id,
    timeMs: session.source === 'import' ? undefined : heardAtMs,
  };
}
