import { MS_PER_MINUTE } from '@/constants/limits';
import type { ConversationOver } from '@/core/operating/types';

/** Reaches the CQ that the station answered, and the others on its tone. */
const LEAD_MS = 5 * MS_PER_MINUTE;
/** Three times as long as a station may go without giving its call. */
const TAIL_MS = 30 * MS_PER_MINUTE;

/** Returns the overs that can bear on a contact with any of `homeCalls`. */
export function selectNearbyOvers(
  overs: readonly ConversationOver[],
  homeCalls: string[],
): ConversationOver[] {
  const mentionTimesMs = overs
    .filter(({ text }) =>
      homeCalls.some((call) => text.toUpperCase().includes(call)),
    )
    .map(({ atMs }) => atMs);
  let index = 0;
  return overs.filter(({ atMs }) => {
    while (atMs > mentionTimesMs[index] + TAIL_MS) {
      index++;
    }
    return atMs >= mentionTimesMs[index] - LEAD_MS;
  });
}
