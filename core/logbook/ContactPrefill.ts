/** What is already known of a new contact when the editor opens. */
export interface ContactPrefill {
  callsign?: string;
  sessionId?: string;
  /** When the contact took place, since the Unix epoch; now if omitted. */
  timeMs?: number;
  rstSent?: string;
  rstRcvd?: string;
  name?: string;
}
