import type { Contact } from './Contact';
import { formatFrequency } from './parseFrequency';
import { formatIsoDate } from './utcDateTime';

/** Bounds the size of the SQL condition when a paragraph is pasted. */
const MAX_TERM_COUNT = 12;

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Returns the text in which a search for `contact` looks for each term. */
export function createSearchText(contact: Contact): string {
  return foldText(
    [
      contact.callsign,
      contact.countryName,
      formatIsoDate(contact.qsoDateUtc),
      contact.band,
      contact.freqMHz && formatFrequency(contact.freqMHz),
      contact.name,
      contact.notes,
    ].join(' '),
  );
}

export function splitSearchTerms(query: string): string[] {
  return (foldText(query).match(/\S+/g) ?? []).slice(0, MAX_TERM_COUNT);
}

/** Removes case and accents, which SQLite cannot do beyond ASCII. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/ø/g, '0')
    .replace(/[‘’]/g, "'");
}
