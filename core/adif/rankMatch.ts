import { MS_PER_MINUTE } from '@/constants/limits';
import { normalizeCallsign } from '@/core/callsign/parseCallsign';
import { splitCallsign } from '@/core/callsign/splitCallsign';
import type { Contact } from '@/core/logbook/Contact';
import { getSeconds, getStartTimeMs } from '@/core/logbook/contactTime';
import { filterByProgramme, PROGRAMMES } from '@/core/logbook/references';
import { convertToTimeMs } from '@/core/logbook/utcDateTime';

import type { AdifFields } from './AdifRecord';
import { writeDetails } from './contactFields';

/** LoTW confirms a contact whose two logs differ by up to this much. */
export const MATCH_WINDOW_MS = 30 * MS_PER_MINUTE;

/** Pairs are matched in ascending order of the first, then the second. */
export interface MatchRank {
  distanceMs: number;
  /** The number of field values that one has and the other lacks. */
  differenceCount: number;
}

/** POTA renamed these prefixes in 2024, and logs hold both forms. */
const RENAMED_PARK_PREFIXES: Partial<Record<string, string>> = {
  K: 'US',
  VE: 'CA',
};

/** Fields in which one contact cannot have two values, and how to compare them. */
const IDENTIFYING_FIELDS: [
  name: string,
  normalize: (value: string) => string,
][] = [
  ['CNTY', normalizeCounty],
  ['MY_CNTY', normalizeCounty],
  [
    'STATION_CALLSIGN',
    (callsign) => splitCallsign(normalizeCallsign(callsign)).homeCall,
  ],
];

/**
 * Compares two contacts with the same call sign within the match window.
 * Returns null if they cannot be one contact.
 */
export function rankMatch(first: Contact, second: Contact): MatchRank | null {
  const firstFields = getFields(first);
  const secondFields = getFields(second);
  const isOtherContact =
    (first.band && second.band && first.band !== second.band) ||
    hasOtherReference(first.references, second.references) ||
    hasOtherReference(first.ownReferences, second.ownReferences) ||
    hasOtherIdentifier(firstFields, secondFields) ||
    isOtherActivationDay(first, second);
  return isOtherContact
    ? null
    : {
        distanceMs: measureDistanceMs(first, second),
        differenceCount: countDifferences(firstFields, secondFields),
      };
}

function getFields(contact: Contact): AdifFields {
  return contact.importedRecord?.fields ?? writeDetails(contact);
}

/** True if both lists have references of one programme, and none in common. */
function hasOtherReference(first: string[], second: string[]): boolean {
  if (first.length === 0 || second.length === 0) {
    return false;
  }
  return PROGRAMMES.some((programme) => {
    const [firstList, secondList] = [first, second].map((references) =>
      filterByProgramme(references, programme).map(updateParkPrefix),
    );
    return (
      firstList.length > 0 &&
      secondList.length > 0 &&
      !firstList.some((reference) => secondList.includes(reference))
    );
  });
}

function updateParkPrefix(reference: string): string {
  const [prefix, number] = reference.split('-');
  return `${RENAMED_PARK_PREFIXES[prefix] ?? prefix}-${number}`;
}

function hasOtherIdentifier(first: AdifFields, second: AdifFields): boolean {
  return IDENTIFYING_FIELDS.some(([name, normalize]) => {
    if (!first[name] || !second[name] || first[name] === second[name]) {
      return false;
    }
    const values = [normalize(first[name]), normalize(second[name])];
    return values.every(Boolean) && values[0] !== values[1];
  });
}

/** Loggers write `FL,St. Lucie`, `ST LUCIE` and `Saint Lucie County`. */
function normalizeCounty(county: string): string {
  return county
    .toUpperCase()
    .replace(/^\s*\w\w\s*,|,\s*\w\w\s*$|\b(COUNTY|PARISH|BOROUGH)\b/g, '')
    .replace(/\bSAINT\b/, 'ST')
    .replace(/[\s.'-]/g, '');
}

/** Activators work a station again after 00:00 UTC, since it counts anew. */
function isOtherActivationDay(first: Contact, second: Contact): boolean {
  return (
    first.qsoDateUtc !== second.qsoDateUtc &&
    [first, second].every(
      (contact) => contact.references.length + contact.ownReferences.length > 0,
    )
  );
}

/** A time without seconds is at no distance from any time in its minute. */
function measureDistanceMs(first: Contact, second: Contact): number {
  const getTimeMs =
    getSeconds(first) === null || getSeconds(second) === null
      ? convertToTimeMs
      : getStartTimeMs;
  return Math.abs(getTimeMs(first) - getTimeMs(second));
}

function countDifferences(first: AdifFields, second: AdifFields): number {
  let count = 0;
  for (const name in first) {
    count += Number(first[name] !== second[name]);
  }
  for (const name in second) {
    count += Number(first[name] !== second[name]);
  }
  return count;
}
