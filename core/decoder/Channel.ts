import { Demodulator } from './evidence/Demodulator';
import { KeyDetector } from './evidence/KeyDetector';
import type { SearchWord } from './search/readWords';
import { WordSearch } from './search/WordSearch';
import { Squelch } from './Squelch';
import type { BandHistory } from './tone/BandHistory';
import { findNearestBin } from './tone/bins';

/** Scales the power beside the tone to the noise that it implies at the tone, with a margin. */
const BURST_GAIN = 0.5;

/** Copies one tone of the band, from `startFrame` on. */
export class Channel {
  readonly demodulator: Demodulator;
  readonly detector: KeyDetector;
  readonly search: WordSearch;
  readonly squelch: Squelch;

  constructor(
    private readonly band: BandHistory,
    toneHz: number,
    readonly startFrame: number,
  ) {
    this.demodulator = new Demodulator(band, toneHz, startFrame);
    this.detector = new KeyDetector(this.demodulator.baseband, (frame) =>
      this.measureBurstPower(frame),
    );
    this.search = new WordSearch(startFrame);
    this.squelch = new Squelch(band, this.demodulator);
  }

  /** Decodes up to `maxBlockCount` blocks, and returns the words committed. */
  advance(maxBlockCount: number): SearchWord[] {
    this.demodulator.update();
    const words: SearchWord[] = [];
    for (
      let count = 0;
      count < maxBlockCount && this.detector.hasBlock();
      count++
    ) {
      words.push(
        ...this.squelch.filterWords(
          this.search.process(this.detector.detectBlock()),
        ),
      );
    }
    return words;
  }

  flush(): SearchWord[] {
    return [
      ...this.advance(Infinity),
      ...this.squelch.filterWords(this.search.flush()),
    ];
  }

  getProvisionalWords(): SearchWord[] {
    return this.squelch.previewWords(this.search.getProvisionalWords());
  }

  /** Static is on both sides of the tone, and a neighbour on one. */
  private measureBurstPower(frame: number): number {
    const powers = this.band.getSpectrum(frame);
    const bin = findNearestBin(this.demodulator.toneHz);
    const below = powers[bin - 3] + powers[bin - 4] + powers[bin - 5];
    const above = powers[bin + 3] + powers[bin + 4] + powers[bin + 5];
    return BURST_GAIN * Math.min(below, above);
  }
}
