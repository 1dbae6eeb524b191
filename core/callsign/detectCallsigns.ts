import { parseTranscript } from '@/core/transcript/text';

import { CallsignDetector } from './CallsignDetector';
import { haveSameHomeCall } from './compareCallsigns';
import { normalizeCallsign } from './parseCallsign';

/**
 * Returns the distinct call signs in `text`, in order of appearance, without
 * `ownCall` and those that the error sign retracts. Each line is one over.
 */
export function detectCallsigns(
  text: string,
  ownCall?: string | null,
): string[] {
  const detector = new CallsignDetector();
  const words = parseTranscript(text.replace(/\S+/g, normalizeCallsign));
  const detections = words.map((word) => detector.addWord(word));
  const retractedWords = new Set(
    detections.map(({ retractedWord }) => retractedWord),
  );
  const callsigns = detections
    .flatMap(({ mentions }) => mentions)
    .filter(({ word }) => !retractedWords.has(word))
    .map(({ callsign }) => callsign);
  const normalizedOwnCall = normalizeCallsign(ownCall ?? '');
  return [...new Set(callsigns)].filter(
    (callsign) => !haveSameHomeCall(callsign, normalizedOwnCall),
  );
}
