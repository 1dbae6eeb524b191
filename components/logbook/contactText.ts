import type { Contact, Tuning } from '@/core/logbook/Contact';
import { formatFrequency } from '@/core/logbook/parseFrequency';
import { UNKNOWN_COUNTRY } from '@/core/logbook/searchText';
import { formatDate, formatTime } from '@/core/logbook/utcDateTime';

export function formatDateTime({ qsoDateUtc, timeOnUtc }: Contact): string {
  return `${formatDate(qsoDateUtc)} ${formatTime(timeOnUtc)} UTC`;
}

export function formatMegahertz(freqMHz: number): string {
  return `${formatFrequency(freqMHz)} MHz`;
}

/** Returns the band, or the frequency if it is in none. */
export function formatTuning({ band, freqMHz }: Tuning): string | null {
  return band ?? (freqMHz === null ? null : formatMegahertz(freqMHz));
}

/** Returns what a screen reader says for a row. */
export function describeContact(contact: Contact): string {
  return [
    contact.callsign,
    contact.countryName ?? UNKNOWN_COUNTRY,
    formatDateTime(contact),
    formatTuning(contact),
    contact.confirmed && 'confirmed',
  ]
    .filter(Boolean)
    .join(', ');
}
