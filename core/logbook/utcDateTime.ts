import { DateTime } from 'luxon';

import { normalizeTypedText } from '@/core/text/normalizeTypedText';

import type { ContactDetails } from './Contact';

type UtcDateTime = Pick<ContactDetails, 'qsoDateUtc' | 'timeOnUtc'>;

/** A log is Gregorian, in ASCII digits and in UTC, whatever the phone's settings. */
const LOG_OPTIONS = {
  zone: 'utc',
  locale: 'en-US',
  numberingSystem: 'latn',
  outputCalendar: 'gregory',
} as const;

export const MS_PER_DAY = 86_400_000;

/** The earliest year that ADIF allows. */
const MIN_YEAR = 1930;

/** The year comes first, since 01/02/2027 has two readings. */
const PADDED_DATE_PATTERN = /^(\d{4})[-/. ]?(\d{2})[-/. ]?(\d{2})$/;
const SEPARATED_DATE_PATTERN = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const TIME_PATTERN = /^(\d{1,2})[:. ]?(\d{2})(?:[:. ]?([0-5]\d))? ?(?:Z|UTC)?$/;

/** Returns `2027-01-08` or `20270108` as YYYYMMDD, or null if it is no date. */
export function parseDate(text: string): string | null {
  const normalizedText = normalizeTypedText(text);
  const match =
    PADDED_DATE_PATTERN.exec(normalizedText) ??
    SEPARATED_DATE_PATTERN.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [, year, month, day] = match;
  const qsoDateUtc = year + month.padStart(2, '0') + day.padStart(2, '0');
  // A day or month that does not exist rolls over into another month.
  const date = new Date(convertToTimeMs({ qsoDateUtc, timeOnUtc: '0000' }));
  const exists = date.getUTCMonth() + 1 === Number(month);
  return exists && Number(year) >= MIN_YEAR ? qsoDateUtc : null;
}

/** Returns `1:30`, `0130Z` or `013045` as HHMM, or null if it is no time. */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(normalizeTypedText(text));
  if (!match) {
    return null;
  }
  const [, hour, minute] = match;
  return Number(hour) < 24 && Number(minute) < 60
    ? hour.padStart(2, '0') + minute
    : null;
}

/** Returns the seconds of a time such as `013045`, or null if it has none. */
export function parseSeconds(text: string): number | null {
  const seconds = TIME_PATTERN.exec(text.trim())?.[3];
  return seconds === undefined ? null : Number(seconds);
}

export function getUtcDateTime(timeMs: number): UtcDateTime {
  const dateTime = DateTime.fromMillis(timeMs, LOG_OPTIONS);
  return {
    qsoDateUtc: dateTime.toFormat('yyyyMMdd'),
    timeOnUtc: dateTime.toFormat('HHmm'),
  };
}

/** Runs for every imported record, so it avoids the cost of a luxon DateTime. */
export function convertToTimeMs({
  qsoDateUtc,
  timeOnUtc,
}: UtcDateTime): number {
  const date = Number(qsoDateUtc);
  const time = Number(timeOnUtc);
  return Date.UTC(
    Math.floor(date / 10_000),
    (Math.floor(date / 100) % 100) - 1,
    date % 100,
    Math.floor(time / 100),
    time % 100,
  );
}

/** `8 Jan 2027`. */
export function formatDate(qsoDateUtc: string): string {
  return formatDateAs(qsoDateUtc, 'd LLL yyyy');
}

/** `Fri 8 Jan 2027`. */
export function formatDateWithWeekday(qsoDateUtc: string): string {
  return formatDateAs(qsoDateUtc, 'ccc d LLL yyyy');
}

/** `2027-01-08`. */
export function formatIsoDate(qsoDateUtc: string): string {
  return `${qsoDateUtc.slice(0, 4)}-${qsoDateUtc.slice(4, 6)}-${qsoDateUtc.slice(6)}`;
}

/** `01:30`. */
export function formatTime(timeOnUtc: string): string {
  return `${timeOnUtc.slice(0, 2)}:${timeOnUtc.slice(2)}`;
}

function formatDateAs(qsoDateUtc: string, format: string): string {
  const timeMs = convertToTimeMs({ qsoDateUtc, timeOnUtc: '0000' });
  return DateTime.fromMillis(timeMs, LOG_OPTIONS).toFormat(format);
}
