import { FRAME_MS } from './frames';
import type { SearchWord } from './search/readWords';
import type { DecodedWord, LiveWord } from './types';

type TimedWord = Omit<SearchWord, 'marks' | 'timingError'> &
  { toneHz: number };

/** An over ends with a pause this long, which is also this many word gaps. */
const OVER_PAUSE_MS = 3000;
const OVER_PAUSE_WORD_GAPS = 2.5;
/** More than a transmitter drifts from one word to the next. */
const OTHER_STATION_HZ = 15;
/** A shorter pause is enough... */
const HANDOVER_PAUSE_MS = 800;
const HANDOVER_PAUSE_WORD_GAPS = 1.8;
/** ...if the speed then differs by this ratio... */
const OTHER_STATION_SPEED_RATIO = 1.15;
/** ...or after one of these words. */
const INVITATION_TO_SEND = /^(K|KN|BK|SK)$|(\+|<KN>|<BK>|<SK>)$/;

/**
 * Converts frames to milliseconds from `offsetMs`, and marks the first word of
 * each over.
 */
export function describeWords(
  words: readonly TimedWord[],
  previousWord: DecodedWord | null,
  offsetMs: number,
): LiveWord[] {
  let previous = previousWord;
  return words.map((word) => {
    const startMs = word.startFrame * FRAME_MS + offsetMs;
    const described: LiveWord = {
      characters: word.characters,
      startMs,
      endMs: word.endFrame * FRAME_MS + offsetMs,
      isOverStart:
        !previous || isNewOver(word, previous, startMs - previous.endMs),
      wpm: word.wpm,
      toneHz: word.toneHz,
      stationId: 0,
      snrDb: 0,
      isCut: false,
      marks: [],
    };
    previous = described;
    return described;
  });
}

function isNewOver(
  word: TimedWord,
  previous: DecodedWord,
  pauseMs: number,
): boolean {
  if (Math.abs(word.toneHz - previous.toneHz) > OTHER_STATION_HZ) return true;
  const wordGapMs = word.wordGapFrames * FRAME_MS;
  if (pauseMs > Math.max(OVER_PAUSE_MS, OVER_PAUSE_WORD_GAPS * wordGapMs)) {
    return true;
  }
  if (
    pauseMs < Math.max(HANDOVER_PAUSE_MS, HANDOVER_PAUSE_WORD_GAPS * wordGapMs)
  ) {
    return false;
  }
  const speedRatio = Math.max(word.wpm / previous.wpm, previous.wpm / word.wpm);
  const previousText = previous.characters.map(({ symbol }) => symbol).join('');
  return (
    speedRatio > OTHER_STATION_SPEED_RATIO ||
    INVITATION_TO_SEND.test(previousText)
  );
}
