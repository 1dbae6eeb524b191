import { getCountryIndex } from './countryIndex';

interface CallsignParts {
  /** The parts before the home call: `EA8` in `EA8/G4ABC/P`. */
  prefixes: string[];
  /** The call that the licence names: `G4ABC` in `EA8/G4ABC/P`. */
  homeCall: string;
  /** The parts after the home call: `P` in `EA8/G4ABC/P`. */
  suffixes: string[];
}

const HOME_CALL_PATTERN = /[A-Z]\d+[A-Z]/;

/** Splits an upper-case call sign at its slashes. */
export function splitCallsign(callsign: string): CallsignParts {
  const parts = callsign.split('/');
  let homeIndex = 0;
  for (let index = 1; index < parts.length; index++) {
    if (isLikelierHomeCall(parts[index], parts[homeIndex])) {
      homeIndex = index;
    }
  }
  return {
    prefixes: parts.slice(0, homeIndex),
    homeCall: parts[homeIndex],
    suffixes: parts.slice(homeIndex + 1),
  };
}

/**
 * A location can look like a whole call (`VP2V/AA7V`, `WJ7R/C6A`). It is then
 * the part that is a listed prefix, or else the shorter, or else the first.
 */
function isLikelierHomeCall(part: string, earlierPart: string): boolean {
  if (!HOME_CALL_PATTERN.test(part)) {
    return false;
  }
  if (!HOME_CALL_PATTERN.test(earlierPart)) {
    return true;
  }
  const { byPrefix } = getCountryIndex();
  return byPrefix.has(part) === byPrefix.has(earlierPart)
    ? part.length >= earlierPart.length
    : byPrefix.has(earlierPart);
}
