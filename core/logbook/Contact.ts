import type { AdifRecord } from '@/core/adif/AdifRecord';

/** What the operator, or an imported record, states about a contact. */
export interface ContactDetails {
  callsign: string;
  /** YYYYMMDD. */
  qsoDateUtc: string;
  /** HHMM. */
  timeOnUtc: string;
  band: string | null;
  freqMHz: number | null;
  /** Three digits, unless an imported record had none or another form. */
  rstSent: string;
  rstRcvd: string;
  name: string;
  notes: string;
  confirmed: boolean;
  /** An imported or corrected entity, 0 for none. Null means the call sign's. */
  dxccCode: number | null;
  qth: string;
  state: string;
  gridSquare: string;
  /** The other station's parks and summits. */
  references: string[];
  serialSent: string;
  serialRcvd: string;
  /** The call that the contact was made under; empty if it is unknown. */
  ownCall: string;
  ownReferences: string[];
}

interface ImportedRecord extends AdifRecord {
  /** The fields that came from the records that matched the contact later. */
  filledNames?: string[];
}

/** What the logbook stores with the details. */
export interface ContactMetadata {
  id: string;
  sessionId: string | null;
  /** Null unless the contact has `ownReferences`. */
  activationId: string | null;
  /** Every imported field as it came, except those that the user has edited. */
  importedRecord: ImportedRecord | null;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** The time of the user's last edit, or else of the contact itself. */
  updatedAt: string;
}

export interface Contact extends ContactDetails, ContactMetadata {
  countryName: string | null;
  dxccPrefix: string | null;
  mode: 'CW';
}

export type Tuning = Pick<ContactDetails, 'freqMHz' | 'band'>;
export type ContactIdentity = Pick<Contact, 'id' | 'sessionId'>;

/** How a call sign compares with the logbook. Only an activation has duplicates. */
export type WorkedStatus =
  'newCountry' | 'newBand' | 'newCall' | 'worked' | 'duplicate';
