import type { ContactDetails } from './Contact';
import type { ContactPrefill } from './ContactPrefill';
import { DEFAULT_RST } from './parseRst';
import { parseReferences } from './references';
import { getUtcDateTime } from './utcDateTime';

/** Our side of a new contact. */
export type OwnStation = Pick<
  ContactDetails,
  'ownCall' | 'ownReferences' | 'freqMHz' | 'band'
>;

/** Returns what a contact made at `timeMs` starts with. */
export function createDefaultDetails(
  prefill: ContactPrefill,
  station: OwnStation,
  timeMs: number,
): ContactDetails {
  const referenceTexts = prefill.references ?? [];
  return {
    callsign: prefill.callsign ?? '',
    ...getUtcDateTime(timeMs),
    ...station,
    rstSent: prefill.rstSent ?? DEFAULT_RST,
    rstRcvd: prefill.rstRcvd ?? DEFAULT_RST,
    name: prefill.name ?? '',
    // A malformed reference would fail an upload, but the user can repair it.
    notes: referenceTexts.filter((text) => !parseReferences(text)).join(' '),
    confirmed: false,
    dxccCode: null,
    qth: prefill.qth ?? '',
    state: prefill.state ?? '',
    gridSquare: prefill.gridSquare ?? '',
    references: referenceTexts.flatMap((text) => parseReferences(text) ?? []),
    serialSent: String(prefill.serialSent ?? ''),
    serialRcvd: String(prefill.serialRcvd ?? ''),
  };
}
