import { STEP_MS, STEPS_PER_BLOCK } from '@/core/autocorrect/blocks';
import {
  KEY_STATE_COUNT,
  TRANSITION_COUNT,
  WORD_GAP,
} from '@/core/autocorrect/keyStates';
import type { TransitionBlock } from '@/core/autocorrect/NetworkStream';
import { LanguageState } from '@/core/decoder/language/LanguageState';
import { getWordText } from '@/core/transcript/text';

import type { LiveCopy } from './LiveCopy';
import { Context, extendPrefix, type Prefix } from './Prefix';
import {
  type DecidedSymbol,
  getFirstWord,
  listSymbols,
  type Trace,
} from './trace';
import type { SearchWeights } from './weights';

const BEAM_WIDTH = 96;
/** A hypothesis is pruned below this fraction of the beam's probability. */
const MIN_PROBABILITY = 1e-6;
/** A word is decided once this many later words have begun... */
const LOOKAHEAD_WORD_COUNT = 4;
/** ...or this long after its end. */
const LOOKAHEAD_MS = 15_000;

class Hypothesis {
  /** Summed over all timings of `prefix`. Zero outside the beam. */
  probability = 0;
  nextProbability = 0;
  /** The largest term of `nextProbability`, whose timing is the one kept. */
  maxContribution = 0;
  trace: Trace | null = null;
  symbolStartMs = 0;
  /** By key state. Reusing them is what merges the timings of a prefix. */
  successors: (Hypothesis | undefined)[] = [];

  constructor(readonly prefix: Prefix) {}
}

/** Beam search for the text that best explains the network's transitions. */
export class PrefixSearch {
  /** Most probable first. */
  private beam: Hypothesis[];
  private timeMs = 0;
  private toneHz = 0;
  private decidedCount = 0;

  constructor(
    private readonly weights: SearchWeights,
    private readonly liveCopy: LiveCopy,
  ) {
    const context = new Context(() => new LanguageState());
    this.beam = [
      new Hypothesis({ state: WORD_GAP, pattern: '', context, weight: 1 }),
    ];
    this.beam[0].probability = 1;
  }

  /** Returns the words that this block decides. */
  process({ toneHz, transitions }: TransitionBlock): DecidedSymbol[][] {
    this.toneHz = toneHz;
    this.liveCopy.discardBefore(this.timeMs);
    for (let step = 0; step < STEPS_PER_BLOCK; step++) {
      this.expandBeam(transitions, step * TRANSITION_COUNT);
      this.pruneBeam();
      this.timeMs += STEP_MS;
    }
    return this.decideWords(
      (symbols) =>
        symbols.filter((item) => item.startsWord).length >
          LOOKAHEAD_WORD_COUNT ||
        getFirstWord(symbols).every(
          (item) => item.endMs < this.timeMs - LOOKAHEAD_MS,
        ),
    );
  }

  /** Ends the last word, and returns all words not yet decided. */
  flush(): DecidedSymbol[][] {
    const transitions = new Float32Array(TRANSITION_COUNT).map((_, index) =>
      index % KEY_STATE_COUNT === WORD_GAP ? 1 : 0,
    );
    this.expandBeam(transitions, 0);
    this.pruneBeam();
    return this.decideWords(() => true);
  }

  private expandBeam(transitions: Float32Array, offset: number): void {
    const { beam } = this;
    for (const hypothesis of beam) {
      const stayIndex =
        offset + hypothesis.prefix.state * (KEY_STATE_COUNT + 1);
      hypothesis.nextProbability =
        hypothesis.probability * transitions[stayIndex];
      hypothesis.maxContribution = hypothesis.nextProbability;
    }
    for (let index = beam.length - 1; index >= 0; index--) {
      const source = beam[index];
      const row = offset + source.prefix.state * KEY_STATE_COUNT;
      for (let state = 0; state < KEY_STATE_COUNT; state++) {
        const probability = source.probability * transitions[row + state];
        if (probability >= MIN_PROBABILITY && state !== source.prefix.state) {
          this.addTransition(source, state, probability);
        }
      }
    }
  }

  private addTransition(
    source: Hypothesis,
    state: number,
    probability: number,
  ): void {
    const target = (source.successors[state] ??= new Hypothesis(
      extendPrefix(source.prefix, state, this.weights),
    ));
    const { symbol, weight } = target.prefix;
    const liveWeight = symbol ? this.weighLiveCopy(source, symbol, state) : 1;
    const contribution = probability * weight * liveWeight;

    if (target.probability === 0 && target.nextProbability === 0) {
      this.beam.push(target);
    }
    target.nextProbability += contribution;
    if (contribution <= target.maxContribution) return;
    target.maxContribution = contribution;
    target.trace = symbol ? this.extendTrace(source, symbol) : source.trace;
    target.symbolStartMs =
      source.prefix.pattern === '' ? this.timeMs : source.symbolStartMs;
  }

  private weighLiveCopy(source: Hypothesis, symbol: string, state: number) {
    const { liveCopy, timeMs } = this;
    const endsWord = state === WORD_GAP;
    const wordScore = endsWord
      ? liveCopy.scoreWord(source.prefix.context.word + symbol, timeMs)
      : 0;
    return Math.exp(liveCopy.scoreSymbol(symbol, timeMs, endsWord) + wordScore);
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
    };
  }

  private pruneBeam(): void {
    const { beam } = this;
    let total = 0;
    for (const hypothesis of beam) total += hypothesis.nextProbability;
    beam.sort(
      (first, second) => second.nextProbability - first.nextProbability,
    );

    let keptCount = 0;
    for (const hypothesis of beam) {
      const probability = hypothesis.nextProbability / total;
      const isKept = keptCount < BEAM_WIDTH && probability >= MIN_PROBABILITY;
      if (isKept) keptCount++;
      hypothesis.probability = isKept ? probability : 0;
      hypothesis.nextProbability = 0;
      hypothesis.maxContribution = 0;
    }
    beam.length = keptCount;
    // A long silence would otherwise retain every false start.
    if (keptCount === 1) beam[0].successors.length = 0;
  }

  private decideWords(isDue: (symbols: Trace[]) => boolean): DecidedSymbol[][] {
    const words: DecidedSymbol[][] = [];
    for (;;) {
      const symbols = listSymbols(this.beam[0].trace, this.decidedCount);
      if (symbols.length === 0 || !isDue(symbols)) return words;
      words.push(this.decideFirstWord());
    }
  }

  /** Takes the best hypothesis's first word, and prunes those that differ. */
  private decideFirstWord(): DecidedSymbol[] {
    const candidates = this.beam.map(({ trace }) =>
      getFirstWord(listSymbols(trace, this.decidedCount)),
    );
    const text = getWordText({ characters: candidates[0] });
    let total = 0;
    let agreeing = 0;
    this.beam.forEach((hypothesis, index) => {
      total += hypothesis.probability;
      const characters = candidates[index];
      if (getWordText({ characters }) === text) characters[0].previous = null;
      else hypothesis.probability = 0;
      agreeing += hypothesis.probability;
    });
    this.beam = this.beam.filter(({ probability }) => probability > 0);
    this.decidedCount += candidates[0].length;
    const confidence = agreeing / total;
    return candidates[0].map((item) => ({ ...item, confidence }));
  }
}
