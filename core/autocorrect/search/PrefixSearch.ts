import { STEP_MS } from '@/core/autocorrect/blocks';
import {
  KEY_STATE_COUNT,
  TRANSITION_COUNT,
} from '@/core/autocorrect/keyStates';
import { WORD_GAP } from '@/core/decoder/search/segmentKinds';

import type { RatedBlock } from './ambiguity';
import { Beam, Hypothesis } from './Beam';
import type { LiveCopy } from './LiveCopy';
import { createEmptyPrefix, extendPrefix } from './Prefix';
import type { DecidedSymbol, Trace } from './trace';
import type { SearchWeights } from './weights';
import { WordDecider } from './WordDecider';

/** One step in which every state leads to a word gap. */
const FINAL_TRANSITIONS = new Float32Array(TRANSITION_COUNT).map((_, index) =>
  index % KEY_STATE_COUNT === WORD_GAP ? 1 : 0,
);

/** Beam search for the text that best explains the network's transitions. */
export class PrefixSearch {
  private readonly beam = new Beam([new Hypothesis(createEmptyPrefix())]);
  private readonly decider = new WordDecider(this.beam);
  private timeMs = 0;
  private toneHz = 0;
  private isConfirmed = false;
  private languageScale = 1;

  constructor(
    private readonly weights: SearchWeights,
    private readonly liveCopy: LiveCopy,
  ) {}

  /** Returns the symbols of the words that this block decides. */
  process({ toneHz, transitions, ambiguity }: RatedBlock): DecidedSymbol[] {
    const { clearLanguageScale } = this.weights;
    this.toneHz = toneHz;
    this.languageScale =
      clearLanguageScale + (1 - clearLanguageScale) * ambiguity;
    this.isConfirmed = this.liveCopy.hasStation(toneHz, this.timeMs);
    this.liveCopy.discardOldWords(this.timeMs);
    this.advanceBeam(transitions);
    return this.decider.decideWords(this.timeMs);
  }

  /** Ends the last word, and returns all symbols not yet decided. */
  flush(): DecidedSymbol[] {
    this.advanceBeam(FINAL_TRANSITIONS);
    return this.decider.decideWords(Infinity);
  }

  private advanceBeam(transitions: Float32Array): void {
    for (
      let offset = 0;
      offset < transitions.length;
      offset += TRANSITION_COUNT
    ) {
      this.beam.advance(transitions, offset, this.followTransition);
      this.timeMs += STEP_MS;
    }
  }

  private readonly followTransition = (
    source: Hypothesis,
    state: number,
    probability: number,
  ): void => {
    source.successors ??= new Array(KEY_STATE_COUNT);
    const target = (source.successors[state] ??= new Hypothesis(
      extendPrefix(source.prefix, state, this.weights),
    ));
    const { symbol, logWeight } = target.prefix;
    const score = symbol
      ? this.languageScale * logWeight +
        this.scoreLiveCopy(source, symbol, state)
      : logWeight;
    const weight = score === 0 ? 1 : Math.exp(score);
    if (!this.beam.addContribution(target, probability * weight)) return;
    target.trace = symbol ? this.extendTrace(source, symbol) : source.trace;
    target.symbolStartMs =
      source.prefix.pattern === '' ? this.timeMs : source.symbolStartMs;
  };

  private scoreLiveCopy(source: Hypothesis, symbol: string, state: number) {
    const { liveCopy, timeMs } = this;
    const endsWord = state === WORD_GAP;
    const wordScore = endsWord
      ? liveCopy.scoreWord(source.prefix.context.word + symbol, timeMs)
      : 0;
    return liveCopy.scoreSymbol(symbol, timeMs, endsWord) + wordScore;
  }

  private extendTrace(source: Hypothesis, symbol: string): Trace {
    return {
      previous: source.trace,
      index: source.trace ? source.trace.index + 1 : 0,
      symbol,
      startsWord: source.prefix.context.word === '',
      startMs: source.symbolStartMs,
      endMs: this.timeMs,
      toneHz: this.toneHz,
      isConfirmed: this.isConfirmed,
    };
  }
}
