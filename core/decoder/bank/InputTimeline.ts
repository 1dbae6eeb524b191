import { mapPacked } from '@/core/collections/mapPacked';
import type { ChannelWord } from '@/core/decoder/BasebandDecoder';
import { FRAME_MS, MIN_POWER } from '@/core/decoder/frames';
import type { LiveWord } from '@/core/decoder/types';
import { convertPowerToDb } from '@/core/dsp/decibels';
import { WORD_GAP_RATIO } from '@/core/morse/timing';

/** A word in the caller's time, before it has a station. */
export interface UnassignedWord extends Omit<
  LiveWord,
  'stationId' | 'isOverStart'
> {
  wordGapMs: number;
  /** Time at which the input last resumed before the word. */
  resumedMs: number;
}

/** A word is whole after this many word gaps of silence: over a character gap. */
const MIN_LEADING_WORD_GAPS = 0.6;
/** After it, a character gap and an unfinished dah may both pass for silence. */
const MIN_TRAILING_WORD_GAPS = 0.9;

/** The silence after a lone word inflates `wordGapFrames`; its own gaps bound that. */
function estimateMaxWordGap({ characters, marks }: ChannelWord): number {
  if (characters.length === 1) return Infinity;
  const gapsFrames = mapPacked(
    marks.slice(1),
    (mark, index) => mark[0] - marks[index][1],
  );
  return WORD_GAP_RATIO * Math.max(...gapsFrames);
}

/** Relates the band's frames to the caller's time, which has gaps and no padding. */
export class InputTimeline {
  /** The caller's time minus the band's. */
  private offsetMs = 0;
  private stoppedMs = Infinity;
  private resumedMs = -Infinity;

  /** Call before the words up to a gap at `frame` are flushed. */
  beginGap(frame: number): void {
    this.stoppedMs = this.convertToMs(frame);
  }

  endGap(frame: number, durationMs: number): void {
    this.offsetMs += durationMs;
    this.stoppedMs = Infinity;
    this.resumedMs = this.convertToMs(frame);
  }

  /** Takes silence that was added to the band out of the caller's time. */
  removePadding(durationMs: number): void {
    this.offsetMs -= durationMs;
  }

  convertWord(word: ChannelWord): UnassignedWord {
    const { resumedMs, stoppedMs } = this;
    const startMs = this.convertToMs(word.startFrame);
    const endMs = this.convertToMs(word.endFrame);
    const wordGapMs = word.wordGapFrames * FRAME_MS;
    const cutGapMs = Math.min(wordGapMs, estimateMaxWordGap(word) * FRAME_MS);
    return {
      characters: word.characters,
      marks: mapPacked(word.marks, (mark) => ({
        startMs: this.convertToMs(mark[0]),
        endMs: this.convertToMs(mark[1]),
      })),
      startMs,
      endMs,
      wpm: word.wpm,
      toneHz: word.toneHz,
      snrDb: word.snrDb,
      levelDb: convertPowerToDb(Math.max(word.markPower, MIN_POWER)),
      isCut:
        startMs - resumedMs < MIN_LEADING_WORD_GAPS * cutGapMs ||
        stoppedMs - endMs < MIN_TRAILING_WORD_GAPS * cutGapMs,
      wordGapMs,
      resumedMs,
    };
  }

  /** Filter delay can date a mark before the input's start, so that is the limit. */
  private convertToMs(frame: number): number {
    return Math.max(0, this.resumedMs, frame * FRAME_MS + this.offsetMs);
  }
}
