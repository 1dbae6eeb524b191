import { getCountryIndex, type Country } from './countryIndex';
import { normalizeCallsign } from './parseCallsign';
import { splitCallsign } from './splitCallsign';

/** A station at sea or in the air is in no entity. */
const NO_ENTITY_SUFFIXES = new Set(['MM', 'AM']);

/**
 * Suffixes that describe the operation although each is also a prefix: mobile,
 * rover, beacon, navy, lighthouse, nature park, Field Day, licence upgrade...
 */
const OPERATION_SUFFIXES = new Set(
  'M R B N U PM LH LT LS FF FD YL HQ SK JR CW DX AA AE AG'.split(' '),
);

/** In Argentina and Uruguay a one-letter suffix is a province. */
const PROVINCE_SUFFIX_ENTITIES = new Set(['LU', 'CX']);

const US_CALL_PATTERN = /^([KNW]|A[A-L])/;
/** Only KG4 with two letters is Guantanamo Bay; the country file omits this. */
const MAINLAND_KG4_PATTERN = /^KG4([A-Z]|[A-Z]{3,})$/;
/** Captures what precedes the area digit. In `C6AXY` the 6 is not an area. */
const CALL_AREA_PATTERN = /^([BFGIMRU]|[A-Z0-9]{2})\d/;
/** No prefix has three letters, so such text is a word. */
const WORD_PATTERN = /^[A-Z]{3}/;

/** Returns the DXCC entity that `callsign` operates from, or null. */
export function lookupCountry(callsign: string): Country | null {
  const normalizedCall = normalizeCallsign(callsign);
  const { byExactCall } = getCountryIndex();
  const exactCountry = byExactCall.get(normalizedCall);
  if (exactCountry) {
    return exactCountry;
  }
  if (!normalizedCall.includes('/')) {
    return findByLongestPrefix(normalizedCall);
  }

  const { prefixes, homeCall, suffixes } = splitCallsign(normalizedCall);
  if (suffixes.some((suffix) => NO_ENTITY_SUFFIXES.has(suffix))) {
    return null;
  }
  const locations = [
    ...prefixes.map(findByLongestPrefix),
    ...suffixes.map((suffix) => findBySuffix(suffix, homeCall)),
  ];
  return (
    locations.find((location) => location !== null) ??
    byExactCall.get(homeCall) ??
    findByLongestPrefix(homeCall)
  );
}

function findByLongestPrefix(text: string): Country | null {
  if (WORD_PATTERN.test(text)) {
    return null;
  }
  if (MAINLAND_KG4_PATTERN.test(text)) {
    return findByLongestPrefix('K4');
  }
  const { byPrefix } = getCountryIndex();
  for (let length = text.length; length > 0; length--) {
    const country = byPrefix.get(text.slice(0, length));
    if (country) {
      return country;
    }
  }
  return null;
}

/** Returns the location that `suffix` names, or null if it names none. */
function findBySuffix(suffix: string, homeCall: string): Country | null {
  if (/^\d$/.test(suffix)) {
    return findByCallArea(homeCall, suffix);
  }
  if (OPERATION_SUFFIXES.has(suffix) || isProvinceSuffix(suffix, homeCall)) {
    return null;
  }
  const country = findByLongestPrefix(suffix);
  // Letters that only begin like a prefix (`/ND`, `/GR`) name an event.
  const isPrefix =
    /\d/.test(suffix) ||
    suffix === country?.dxccPrefix ||
    getCountryIndex().byPrefix.has(suffix);
  return isPrefix ? country : null;
}

function isProvinceSuffix(suffix: string, homeCall: string): boolean {
  return (
    suffix.length === 1 &&
    PROVINCE_SUFFIX_ENTITIES.has(
      findByLongestPrefix(homeCall)?.dxccPrefix ?? '',
    )
  );
}

function findByCallArea(homeCall: string, areaDigit: string): Country | null {
  // KH6ABC/4 is in the fourth mainland district, not on Midway (KH4).
  if (US_CALL_PATTERN.test(homeCall)) {
    return findByLongestPrefix(`K${areaDigit}`);
  }
  const match = CALL_AREA_PATTERN.exec(homeCall);
  return match && findByLongestPrefix(match[1] + areaDigit);
}
