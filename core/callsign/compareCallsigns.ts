import leven from 'leven';

import { splitCallsign } from './splitCallsign';

/** One wrong gap splits a character in two, which is two edits. */
const MAX_EDIT_COUNT = 2;

/** True for one operator's call in any portable form. */
export function haveSameHomeCall(first: string, second: string): boolean {
  return splitCallsign(first).homeCall === splitCallsign(second).homeCall;
}

/** True if one call may be a miscopy of the other. */
export function areSimilarCallsigns(first: string, second: string): boolean {
  const editCount = leven(first, second);
  return (
    editCount <= MAX_EDIT_COUNT &&
    2 * editCount < Math.max(first.length, second.length)
  );
}
