/** What is already known of a new contact. */
export interface ContactPrefill {
  callsign?: string;
  sessionId?: string;
  /** When the contact took place, since the Unix epoch; now if omitted. */
  timeMs?: number;
  rstSent?: string;
  rstRcvd?: string;
  name?: string;
  qth?: string;
  state?: string;
  gridSquare?: string;
  /** The other station's parks and summits, as sent or typed. */
  references?: string[];
  serialSent?: number;
  serialRcvd?: number;
}
