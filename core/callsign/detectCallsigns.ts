import { buildTranscript } from '@/core/transcript/buildTranscript';
import { parseTranscript } from '@/core/transcript/text';

import { haveSameHomeCall } from './compareCallsigns';
import { normalizeCallsign } from './parseCallsign';

/**
 * Returns the distinct call signs in `text`, in order of appearance, without
 * `ownCall`. Each line of `text` is one over.
 */
export function detectCallsigns(
  text: string,
  ownCall?: string | null,
): string[] {
  const words = parseTranscript(text.replace(/\S+/g, normalizeCallsign));
  const normalizedOwnCall = normalizeCallsign(ownCall ?? '');
  return buildTranscript(words)
    .calls.map(({ callsign }) => callsign)
    .filter((callsign) => !haveSameHomeCall(callsign, normalizedOwnCall));
}
