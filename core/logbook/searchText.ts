import { foldText } from '@/core/text/foldText';

import { BAND_NAMES } from './bands';
import type { Contact } from './Contact';
import { formatFrequency, parseFrequency } from './parseFrequency';
import { parseReference } from './references';
import { formatIsoDate, formatTime, parseDate, parseTime } from './utcDateTime';

/** Texts of which a contact's search text must contain at least one. */
export type SearchTerm = string[];

export const UNKNOWN_COUNTRY = 'Unknown country';

/** Bounds the size of the SQL condition when a paragraph is pasted. */
const MAX_TERM_COUNT = 12;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_ENDINGS = 'uary|ruary|ch|il|e|y|ust|t|tember|ober|ember';
/** `Fri 8 Jan 2027`, or any part of it that has the month. */
const DATE_PHRASE = `(?:(?:(?:mon|tue|wed|thu|fri|sat|sun),? )?(\\d\\d?) )?(${MONTHS.join('|')})(?:${MONTH_ENDINGS})?(?: (\\d{4}))?`;
const DATE_PHRASE_PATTERN = new RegExp(`^${DATE_PHRASE}$`);
/** A date phrase, or else a word with the unit that follows it. */
const TERM_PATTERN = new RegExp(
  `(?:${DATE_PHRASE}|\\S*\\d (?:[km]hz|c?m|utc))(?!\\S)|\\S+`,
  'g',
);
/** Read as a year, not as a time. */
const YEAR_PATTERN = /^(19|20)\d\d$/;

/** Returns the text in which a search for `contact` looks for each term. */
export function createSearchText(contact: Contact): string {
  const { qsoDateUtc, band, freqMHz } = contact;
  return foldText(
    [
      contact.callsign,
      contact.countryName ?? UNKNOWN_COUNTRY,
      formatIsoDate(qsoDateUtc),
      formatKeyword([
        Number(qsoDateUtc.slice(6)),
        MONTHS[Number(qsoDateUtc.slice(4, 6)) - 1],
        qsoDateUtc.slice(0, 4),
      ]),
      formatTime(contact.timeOnUtc),
      band && formatKeyword([band]),
      freqMHz && formatFrequency(freqMHz),
      contact.name,
      contact.notes,
      contact.qth,
      contact.state,
      contact.gridSquare,
      ...contact.references,
      ...contact.ownReferences,
    ]
      .filter(Boolean)
      .join(' '),
  );
}

export function parseSearchQuery(query: string): SearchTerm[] {
  // Ø is a letter in a name, and a zero in a call sign.
  const [terms, termsWithZeros] = [query, query.replace(/[Øø]/g, '0')].map(
    (text) => foldText(text).replace(/\s+/g, ' ').match(TERM_PATTERN) ?? [],
  );
  return terms
    .slice(0, MAX_TERM_COUNT)
    .map((text, index) => [
      ...new Set([text, termsWithZeros[index] ?? text].flatMap(listSpellings)),
    ]);
}

/** Returns the forms in which createSearchText may hold what `text` means. */
function listSpellings(text: string): string[] {
  const band = text.replace(' ', '');
  if (BAND_NAMES.includes(band)) {
    return [formatKeyword([band])];
  }
  const [, day, month, year] = DATE_PHRASE_PATTERN.exec(text) ?? [];
  const qsoDateUtc = parseDate(text);
  const timeOnUtc = YEAR_PATTERN.test(text) ? null : parseTime(text);
  const freqMHz = parseFrequency(text);
  return [
    text,
    month && formatKeyword([Number(day), month, year]),
    qsoDateUtc && formatIsoDate(qsoDateUtc),
    timeOnUtc && !isFrequency(text, freqMHz) && formatTime(timeOnUtc),
    freqMHz && ` ${formatFrequency(freqMHz)}`,
    parseReference(text)?.toLowerCase(),
  ].filter((spelling) => typeof spelling === 'string');
}

/** `14025` could also be 1:40:25, and `14.02` 14:02. */
function isFrequency(text: string, freqMHz: number | null): boolean {
  return freqMHz !== null && !/^\d{3,4}$/.test(text);
}

/** Delimits each part, so that `2m` is not found in `12m`, nor `8 jan` in `18 jan`. */
function formatKeyword(parts: (string | number | undefined)[]): string {
  return `\t${parts.filter(Boolean).join('\t')}\t`;
}
