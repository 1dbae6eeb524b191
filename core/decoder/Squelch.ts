import type { Demodulator } from './evidence/Demodulator';
import type { SearchWord } from './search/readWords';
import type { BandHistory } from './tone/BandHistory';

const MIN_MARK_COUNT = 3;

export class Squelch {
  isOpen = false;

  constructor(
    readonly band: BandHistory,
    readonly demodulator: Demodulator,
  ) {}

  filterWords(words: SearchWord[]): SearchWord[] {
    const passed = this.previewWords(words);
    if (passed.length > 0) this.isOpen = true;
    return passed;
  }

  previewWords(words: SearchWord[]): SearchWord[] {
    return this.isOpen ||
      words.some((word) => word.marks.length >= MIN_MARK_COUNT)
      ? words
      : [];
  }
}
