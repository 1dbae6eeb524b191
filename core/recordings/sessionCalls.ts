import { haveSameHomeCall } from '@/core/callsign/compareCallsigns';
import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import { createContactPrefill } from '@/core/operating/createContactPrefill';
import { buildTranscript } from '@/core/transcript/buildTranscript';
import type { DetectedCall, TranscriptWord } from '@/core/transcript/types';

import { isCorrectable } from './Correction';
import type { SessionText, SessionView } from './createSessionView';
import { sortByTime } from './wordTimes';

/** Returns the other operators' calls in `view`, the corrected ones first. */
export function listSessionCalls(
  { transcript }: SessionText,
  { rows, correction }: SessionView,
  ownCall: string,
): DetectedCall[] {
  const shownCallsigns = new Set(
    rows.flatMap(({ original }) => original?.over.callsigns ?? []),
  );
  const calls = new Map<string, DetectedCall>();
  for (const call of [
    ...(correction?.transcript.calls ?? []),
    ...transcript.calls.filter(({ callsign }) => shownCallsigns.has(callsign)),
  ]) {
    if (
      !calls.get(call.callsign)?.isCertain &&
      !haveSameHomeCall(call.callsign, ownCall)
    ) {
      calls.set(call.callsign, call);
    }
  }
  return [...calls.values()];
}

/** Reads the contact from the corrected text, if that has `callsign`. */
export function createSessionPrefill(
  text: SessionText,
  view: SessionView,
  callsign: string,
  ownCall: string,
): ContactPrefill {
  const corrected =
    view.correction &&
    buildTranscript(applyCorrection(text, view), {
      ...text.transcript,
      ownCall,
    });
  const { overs } = corrected?.calls.some((call) => call.callsign === callsign)
    ? corrected
    : text.transcript;
  return createContactPrefill(overs, callsign, ownCall);
}

/** Keeps our words, those of other stations and those without audio. */
function applyCorrection(
  { transcript, timeline }: SessionText,
  { stationId, originalWords, correction }: SessionView,
): TranscriptWord[] {
  const replacedWords = new Set(
    originalWords.filter((word) => isCorrectable(word, stationId, timeline)),
  );
  return sortByTime(
    transcript.overs
      .flatMap((over) => over.words)
      .filter((word) => !replacedWords.has(word))
      .concat(correction?.words ?? []),
  );
}
