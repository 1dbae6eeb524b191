import { lookupCountry } from '@/core/callsign/lookupCountry';

/** What the operator, or an imported record, states about a contact. */
export interface ContactDetails {
  callsign: string;
  /** YYYYMMDD. */
  qsoDateUtc: string;
  /** HHMM. */
  timeOnUtc: string;
  freqMHz: number | null;
  band: string | null;
  /** Three digits, unless an imported record had none or another form. */
  rstSent: string;
  rstRcvd: string;
  name: string;
  notes: string;
  confirmed: boolean;
}

export interface Contact extends ContactDetails {
  id: string;
  countryName: string | null;
  dxccPrefix: string | null;
  mode: 'CW';
  sessionId: string | null;
  /** ISO 8601, in UTC. */
  createdAt: string;
  updatedAt: string;
}

export type Tuning = Pick<ContactDetails, 'freqMHz' | 'band'>;
export type ContactIdentity = Pick<Contact, 'id' | 'sessionId'>;

/** How a call sign compares with those in the logbook. */
export type WorkedStatus = 'newCountry' | 'newCall' | 'worked';

/** Completes `details` with the country of its call sign, as of `timeMs`. */
export function createContact(
  details: ContactDetails,
  { id, sessionId }: ContactIdentity,
  timeMs: number,
): Contact {
  const country = lookupCountry(details.callsign);
  const timestamp = new Date(timeMs).toISOString();
  return {
    ...details,
    id,
    sessionId,
    countryName: country?.countryName ?? null,
    dxccPrefix: country?.dxccPrefix ?? null,
    mode: 'CW',
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
