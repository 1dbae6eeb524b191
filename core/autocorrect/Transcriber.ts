import { describeWords } from '@/core/decoder/describeWords';
import { FRAME_MS } from '@/core/decoder/frames';
import type { DecodedWord } from '@/core/decoder/types';
import { computeQuantile } from '@/core/dsp/statistics';
import { convertDitMsToWpm } from '@/core/morse/timing';

import type { TransitionBlock } from './NetworkStream';
import {
  AMBIGUITY_RADIUS_BLOCKS,
  createAmbiguityStage,
} from './search/ambiguity';
import type { PrefixSearch } from './search/PrefixSearch';
import type { DecidedSymbol } from './search/trace';
import {
  createSpacingStage,
  type SpacedSymbol,
  SPACING_RADIUS_SYMBOLS,
} from './spacing';
import { createSquelchStage, SQUELCH_RADIUS_SYMBOLS } from './squelch';

/** Turns the network's output into words, which it passes to `onWord`. */
export class Transcriber {
  private readonly rateBlock = createAmbiguityStage();
  private readonly gateSymbol = createSquelchStage();
  private readonly respaceSymbol = createSpacingStage();
  private symbols: SpacedSymbol[] = [];
  private lastWord: DecodedWord | null = null;

  constructor(
    private readonly search: PrefixSearch,
    private readonly onWord: (word: DecodedWord) => void,
  ) {}

  process(block: TransitionBlock | null): void {
    const rated = this.rateBlock(block);
    if (!rated) return;
    for (const symbol of this.search.process(rated)) this.filterSymbol(symbol);
  }

  flush(): void {
    for (let count = 0; count < AMBIGUITY_RADIUS_BLOCKS; count++) {
      this.process(null);
    }
    for (const symbol of this.search.flush()) this.filterSymbol(symbol);
    for (let count = 0; count < SQUELCH_RADIUS_SYMBOLS; count++) {
      this.filterSymbol(null);
    }
    for (let count = 0; count < SPACING_RADIUS_SYMBOLS; count++) {
      this.appendSymbol(null);
    }
    this.endWord();
  }

  private filterSymbol(decided: DecidedSymbol | null): void {
    const gated = this.gateSymbol(decided);
    if (gated?.isMorse) this.appendSymbol(gated.symbol);
  }

  private appendSymbol(decided: DecidedSymbol | null): void {
    const symbol = this.respaceSymbol(decided);
    if (!symbol) return;
    if (symbol.startsWord) this.endWord();
    this.symbols.push(symbol);
  }

  private endWord(): void {
    const { symbols } = this;
    if (symbols.length === 0) return;
    const last = symbols[symbols.length - 1];
    const tonesHz = symbols.map(({ toneHz }) => toneHz);
    const word = {
      characters: symbols.map(({ symbol, confidence }) => ({
        symbol,
        confidence,
      })),
      startFrame: symbols[0].startMs / FRAME_MS,
      endFrame: last.endMs / FRAME_MS,
      wordGapFrames: last.wordGapMs / FRAME_MS,
      wpm: convertDitMsToWpm(last.ditMs),
      toneHz: computeQuantile(tonesHz, 0.5),
    };
    [this.lastWord] = describeWords([word], this.lastWord, 0);
    this.symbols = [];
    this.onWord(this.lastWord);
  }
}
