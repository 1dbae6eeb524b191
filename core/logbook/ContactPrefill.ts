/** What is already known of a new contact when the editor opens. */
export interface ContactPrefill {
  callsign?: string;
  sessionId?: string;
  rstSent?: string;
  rstRcvd?: string;
  name?: string;
}
