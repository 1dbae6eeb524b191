import { createContactPrefill as createFromOvers } from '@/core/operating/createContactPrefill';

import { buildTranscript } from './buildTranscript';
import type { TranscriptWord } from './types';

/** @deprecated Use core/operating/createContactPrefill. */
export function createContactPrefill(
  words: TranscriptWord[],
  callsign: string,
  ownCall: string,
) {
  return createFromOvers(buildTranscript(words).overs, callsign, ownCall);
}
