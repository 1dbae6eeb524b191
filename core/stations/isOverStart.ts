import type { DecodedWord } from '@/core/decoder/types';

type TimedWord = Pick<
  DecodedWord,
  'characters' | 'startMs' | 'endMs' | 'toneHz' | 'wpm'
>;

/** An over ends with a pause this long, which is also this many word gaps. */
const OVER_PAUSE_MS = 3000;
const OVER_PAUSE_WORD_GAPS = 2.5;
/** The shorter pause that suffices where the operator seems to change. */
const HANDOVER_PAUSE_MS = 800;
const HANDOVER_PAUSE_WORD_GAPS = 1.8;
/** One operator's tone and speed change by less from one word to the next. */
const MAX_TONE_STEP_HZ = 15;
const MAX_SPEED_RATIO = 1.15;
const INVITATION_TO_SEND = /^(K|KN|BK|SK)$|(\+|<KN>|<BK>|<SK>)$/;

/**
 * Returns whether `word` starts an over, given the previous word of its station
 * and the length of that station's word gaps.
 */
export function isOverStart(
  word: TimedWord,
  previousWord: TimedWord | null,
  wordGapMs: number,
): boolean {
  if (!previousWord) return true;
  const pauseMs = word.startMs - previousWord.endMs;
  return isHandover(word, previousWord)
    ? pauseMs >=
        Math.max(HANDOVER_PAUSE_MS, HANDOVER_PAUSE_WORD_GAPS * wordGapMs)
    : pauseMs > Math.max(OVER_PAUSE_MS, OVER_PAUSE_WORD_GAPS * wordGapMs);
}

function isHandover(word: TimedWord, previousWord: TimedWord): boolean {
  const { wpm, toneHz, characters } = previousWord;
  return (
    Math.abs(word.toneHz - toneHz) > MAX_TONE_STEP_HZ ||
    Math.max(word.wpm / wpm, wpm / word.wpm) > MAX_SPEED_RATIO ||
    INVITATION_TO_SEND.test(characters.map(({ symbol }) => symbol).join(''))
  );
}
