import { splitCallsign } from '@/core/callsign/splitCallsign';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import { getShade } from '@/core/transcript/confidence';
import { getWordText } from '@/core/transcript/text';
import type { TranscriptWord } from '@/core/transcript/types';

import { parseOver } from './conversation/parseOver';
import { isNearCopy } from './isNearCopy';

/** A call of ours would interfere with a station this near. */
const MAX_SHARED_FREQUENCY_OFFSET_HZ = 200;
/**
 * As many dits and dahs as a call sign as short as N2E. Static crashes can
 * spell a shorter word, such as E, K or DE, with high confidence.
 */
const MIN_ELEMENT_COUNT = 8;

export function isOnOurFrequency(toneHz: number, ownToneHz: number): boolean {
  return Math.abs(toneHz - ownToneHz) <= MAX_SHARED_FREQUENCY_OFFSET_HZ;
}

function countCertainElements({ characters }: TranscriptWord): number {
  return characters
    .filter((character) => getShade(character) === 'certain')
    .reduce(
      (sum, { symbol }) => sum + (MORSE_PATTERNS[symbol]?.length ?? 0),
      0,
    );
}

/**
 * Decides which words reply to a repeated call: on any tone, our own call sign,
 * or a station that starts after our call and is not calling CQ itself.
 */
export class ReplyDetector {
  /** Whether the current over of each station can be a reply. */
  private readonly canReplyByStation = new Map<number | null, boolean>();
  /** The stations that were sending when our latest call began. */
  private busyStationIds = new Set<number | null>();
  private readonly cqStationIds = new Set<number | null>();

  constructor(private readonly ownCall: string) {}

  /** `keyingStationIds` are the stations that are sending as our call begins. */
  beginCall(keyingStationIds: (number | null)[]): void {
    this.canReplyByStation.clear();
    this.busyStationIds = new Set(keyingStationIds);
  }

  /** Takes each word that follows our first call, and returns if it is a reply. */
  addWord(word: TranscriptWord, ownToneHz: number): boolean {
    const { stationId } = word;
    const text = getWordText(word);
    if (word.isOverStart || !this.canReplyByStation.has(stationId)) {
      const wasSending = this.busyStationIds.delete(stationId) || word.isCut;
      // On our frequency, one tone is shared by many operators.
      this.canReplyByStation.set(
        stationId,
        isOnOurFrequency(word.toneHz ?? ownToneHz, ownToneHz) ||
          !(wasSending || this.cqStationIds.has(stationId)),
      );
    }
    if (parseOver(text).some(({ kind }) => kind === 'cq')) {
      this.cqStationIds.add(stationId);
      this.canReplyByStation.set(stationId, false);
    }
    return (
      countCertainElements(word) >= MIN_ELEMENT_COUNT &&
      (this.canReplyByStation.get(stationId) === true ||
        isNearCopy(
          splitCallsign(text).homeCall,
          splitCallsign(this.ownCall).homeCall,
        ))
    );
  }
}
