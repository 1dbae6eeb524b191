import { mapPacked } from '@/core/collections/mapPacked';
import type { BasebandDecoderSettings } from '@/core/decoder/BasebandDecoder';
import { FRAMES_PER_BLOCK } from '@/core/decoder/frames';
import { clamp } from '@/core/dsp/statistics';

interface WorkItem extends Pick<
  BasebandDecoderSettings,
  'searchEffort' | 'searchesForRoom'
> {
  blockCount: number;
}

export const MAX_ACTIVE_CHANNEL_COUNT = 20;
/** Blocks decoded in one callback, which bounds its time, unless more channels are active. */
const BLOCK_BUDGET = 9;
/** Lets a channel catch up even when the others use the whole budget. */
const MIN_CATCH_UP_BLOCKS = 3;
/** This many channels, a station and its partner, get the full search. */
const FULL_SEARCH_COUNT = 2;
/** Still copies a clear signal without error. */
const MIN_SEARCH_EFFORT = 0.25;
/** Below this effort, the search is at its narrowest and channels are shed. */
const SHEDDING_EFFORT = 0.5;

/**
 * Shares one callback's work among the active channels, given their backlogs in
 * order of priority. The channels past the end of the result are shed; the
 * first never is.
 */
export function planWork(
  backlogsFrames: readonly number[],
  effort: number,
): WorkItem[] {
  const channelCount = Math.min(
    backlogsFrames.length,
    clamp(
      Math.round((MAX_ACTIVE_CHANNEL_COUNT * effort) / SHEDDING_EFFORT),
      1,
      MAX_ACTIVE_CHANNEL_COUNT,
    ),
  );
  let spareBlockCount = Math.max(
    MIN_CATCH_UP_BLOCKS,
    Math.round(effort * BLOCK_BUDGET) - channelCount,
  );
  return mapPacked(
    backlogsFrames.slice(0, channelCount),
    (backlogFrames, rank) => {
      const extraBlockCount = clamp(
        Math.floor(backlogFrames / FRAMES_PER_BLOCK) - 1,
        0,
        spareBlockCount,
      );
      spareBlockCount -= extraBlockCount;
      const hasFullSearch = rank === 0 || channelCount <= FULL_SEARCH_COUNT;
      return {
        blockCount: 1 + extraBlockCount,
        searchEffort: hasFullSearch
          ? Math.max(effort, MIN_SEARCH_EFFORT)
          : MIN_SEARCH_EFFORT,
        searchesForRoom: channelCount <= FULL_SEARCH_COUNT,
      };
    },
  );
}
