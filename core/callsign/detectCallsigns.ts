import { parseTranscript } from '@/core/transcript/text';

import { CallsignDetector } from './CallsignDetector';
import { normalizeCallsign } from './parseCallsign';

/**
 * Returns the distinct call signs in `text`, in order of appearance, without
 * `ownCall`. Each line of `text` is one over.
 */
export function detectCallsigns(
  text: string,
  ownCall?: string | null,
): string[] {
  const detector = new CallsignDetector();
  const mentions = parseTranscript(
    text.replace(/\S+/g, normalizeCallsign),
  ).flatMap((word) => detector.addWord(word, ownCall ?? ''));
  return [...new Set(mentions.map((mention) => mention.callsign))];
}
