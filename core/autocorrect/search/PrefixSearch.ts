import { STEP_MS } from '@/core/autocorrect/blocks';
import {
  KEY_STATE_COUNT,
  TRANSITION_COUNT,
} from '@/core/autocorrect/keyStates';
import {
  CHARACTER_GAP,
  ELEMENT_GAP,
  WORD_GAP,
} from '@/core/decoder/search/segmentKinds';

import type { RatedBlock } from './ambiguity';
import { Beam, Hypothesis } from './Beam';
import type { LiveCopy } from './LiveCopy';
import {
  createEmptyPrefix,
  extendPrefix,
  type Prefix,
  SYMBOLS_BY_PATTERN,
} from './Prefix';
import type { DecidedSymbol, Trace } from './trace';
import type { SearchWeights } from './weights';
import { WordDecider } from './WordDecider';

/** Chance that a sender left no gap where the live decoder ends a symbol. */
const RUN_TOGETHER_PROBABILITY = 1e-3;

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
  private ambiguity = 0;

  constructor(
    private readonly weights: SearchWeights,
    private readonly liveCopy: LiveCopy,
  ) {}

  /** Returns the symbols of the words that this block decides. */
  process({ toneHz, transitions, ambiguity }: RatedBlock): DecidedSymbol[] {
    this.toneHz = toneHz;
    this.ambiguity = ambiguity;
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
    if (state === ELEMENT_GAP && this.isLiveSymbolEnd(source)) {
      const splitProbability = probability * RUN_TOGETHER_PROBABILITY;
      this.followTransition(source, CHARACTER_GAP, splitProbability);
    }
    source.successors ??= new Array(KEY_STATE_COUNT);
    const target = (source.successors[state] ??= new Hypothesis(
      extendPrefix(source.prefix, state, this.weights),
    ));
    const { symbol, logWeight } = target.prefix;
    const score = symbol
      ? this.scoreSymbol(source, target.prefix, symbol)
      : logWeight;
    const weight = score === 0 ? 1 : Math.exp(score);
    if (!this.beam.addContribution(target, probability * weight)) return;
    target.trace = symbol ? this.extendTrace(source, symbol) : source.trace;
    target.symbolStartMs =
      source.prefix.pattern === '' ? this.timeMs : source.symbolStartMs;
  };

  private isLiveSymbolEnd({ prefix }: Hypothesis): boolean {
    const symbol = SYMBOLS_BY_PATTERN.get(prefix.pattern);
    return Boolean(symbol && this.liveCopy.findSymbol(symbol, this.timeMs));
  }

  /** Log-weight of ending `symbol` now, for agreeing with the live decoder. */
  private scoreAgreement(symbol: string, endsWord: boolean): number {
    const { weights } = this;
    const live = this.liveCopy.findSymbol(symbol, this.timeMs);
    if (!live) return 0;
    const boundaryScore =
      live.endsWord === endsWord
        ? weights.liveBoundaryBonus * live.confidence
        : 0;
    return weights.liveSymbol * live.certainty + boundaryScore;
  }

  private scoreSymbol(
    source: Hypothesis,
    target: Prefix,
    symbol: string,
  ): number {
    const { clearLanguageScale, repetitionBonus } = this.weights;
    const languageScale =
      clearLanguageScale + (1 - clearLanguageScale) * this.ambiguity;
    const endsWord = target.state === WORD_GAP;
    const score =
      languageScale * target.logWeight + this.scoreAgreement(symbol, endsWord);
    if (!endsWord) return score;
    const word = source.prefix.context.word + symbol;
    return (
      score +
      repetitionBonus * this.liveCopy.getRepetitionConfidence(word, this.timeMs)
    );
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
      endsLiveWord:
        this.liveCopy.findSymbol(symbol, this.timeMs)?.endsWord ?? false,
    };
  }
}
