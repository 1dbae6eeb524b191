import type { SignalReading, TranscriptWord } from './types';

/** Averages speed and tone over the received characters of the transcript. */
export class SignalAverage {
  private characterCount = 0;
  private readonly totals: SignalReading = { wpm: 0, toneHz: 0 };

  addWord(word: TranscriptWord): void {
    const { characters, direction, isSelected, toneHz, wpm } = word;
    if (direction === 'rx' && isSelected && toneHz !== null && wpm !== null) {
      this.characterCount += characters.length;
      this.totals.wpm += wpm * characters.length;
      this.totals.toneHz += toneHz * characters.length;
    }
  }

  /** Returns zeros before the first character. */
  getReading(): SignalReading {
    const divisor = Math.max(1, this.characterCount);
    return {
      wpm: Math.round(this.totals.wpm / divisor),
      toneHz: Math.round(this.totals.toneHz / divisor),
    };
  }
}
