import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  KEY_STATE_COUNT,
  TRANSITION_COUNT,
  WORD_GAP,
} from '@/core/autocorrect/keyStates';
import type { Passage } from '@/core/autocorrect/planPassages';
import type { Task } from '@/core/autocorrect/task';
import {
  BLOCK_STEP_COUNT,
  countToleranceSteps,
} from '@/core/autocorrect/timeScale';
import type { LanguageState } from '@/core/decoder/language/LanguageState';
import { decodePattern, UNKNOWN_SYMBOL } from '@/core/morse/alphabet';

import { type LatticeSymbol, readLattice } from './lattice';
import { LiveEvidence } from './LiveEvidence';
import { type Extension, Prefix, PrefixBeam } from './PrefixBeam';
import { TextContext, WordBoundary } from './TextContext';
import type { SearchWeights } from './weights';

/** Keeps a word of any length possible. */
const MIN_CONTINUATION_PROBABILITY = 0.01;

/** One step in which every state leads to a word gap. */
const FINAL_TRANSITIONS = new Float32Array(TRANSITION_COUNT).map((_, index) =>
  index % KEY_STATE_COUNT === WORD_GAP ? 1 : 0,
);

export interface SearchResult {
  symbols: LatticeSymbol[];
  /** The language model's state after the text. */
  language: LanguageState;
}

function getContext({ text }: Prefix): TextContext {
  return text instanceof WordBoundary ? text.getNextContext() : text;
}

/** Beam search for the text that best explains one passage's transitions. */
export class PrefixSearch {
  private readonly beam: PrefixBeam;
  private readonly liveEvidence: LiveEvidence;
  /** The prefixes that end in a word gap, by their last word. */
  private readonly wordEnds = new Map<string, Prefix>();

  constructor(
    private readonly passage: Passage,
    language: LanguageState,
    private readonly weights: SearchWeights,
  ) {
    this.beam = new PrefixBeam(
      new Prefix(WORD_GAP, '', new TextContext(language)),
    );
    this.liveEvidence = new LiveEvidence(passage, weights);
  }

  *findText(networkTransitions: Float32Array): Task<SearchResult> {
    const { beam, wordEnds } = this;
    const transitions = new Float32Array(
      networkTransitions.length + TRANSITION_COUNT,
    );
    transitions.set(networkTransitions);
    this.liveEvidence.protectLivePath(transitions);
    transitions.set(FINAL_TRANSITIONS, networkTransitions.length);
    while (beam.step * TRANSITION_COUNT < transitions.length) {
      beam.advance(transitions, this.followTransition);
      if (beam.step % BLOCK_STEP_COUNT !== 0) continue;
      for (const [word, { probability }] of wordEnds) {
        if (probability === 0) wordEnds.delete(word);
      }
      yield;
    }
    return this.finishSearch();
  }

  /** Joins all prefixes, whose last words become variants of one another. */
  private finishSearch(): SearchResult {
    const prefixes = [...this.beam.prefixes].sort(
      (first, second) => second.probability - first.probability,
    );
    const context = getContext(prefixes[0]);
    if (context.previousWord !== '') {
      context.language.setLastWordReadings(
        [...this.wordEnds]
          .filter(([, prefix]) => prefix.probability > 0)
          .map(([word, prefix]) => [word, prefix.probability]),
      );
    }
    const end = new Prefix(WORD_GAP, '', context);
    for (const prefix of prefixes) {
      this.beam.addContribution(prefix, end, prefix.probability);
    }
    const toleranceSteps = countToleranceSteps(this.passage.ditMs);
    return {
      symbols: end.nextArc ? readLattice(end.nextArc, toleranceSteps) : [],
      language: context.language,
    };
  }

  private readonly followTransition = (
    source: Prefix,
    state: number,
    probability: number,
  ): void => {
    source.extensions ??= new Array(KEY_STATE_COUNT);
    const { target, weight, context } = (source.extensions[state] ??=
      this.extendPrefix(source, state));
    let contribution = probability * weight;
    if (context) {
      contribution *= Math.exp(
        this.liveEvidence.scoreAgreement(
          source.pattern,
          state === WORD_GAP,
          this.beam.step,
        ),
      );
      if (target.text instanceof WordBoundary) {
        target.text.addText(context, contribution);
      }
    }
    this.beam.addContribution(source, target, contribution);
  };

  private extendPrefix(source: Prefix, state: number): Extension {
    const { pattern, text } = source;
    switch (state) {
      case DIT:
        return { target: new Prefix(state, `${pattern}.`, text), weight: 1 };
      case DAH:
        return { target: new Prefix(state, `${pattern}-`, text), weight: 1 };
      case ELEMENT_GAP:
        return { target: new Prefix(state, pattern, text), weight: 1 };
    }
    const previous = getContext(source);
    // Only FINAL_TRANSITIONS turns a character gap into a word gap.
    if (pattern === '') return this.endWord(previous, 0);

    const context = previous.appendSymbol(decodePattern(pattern));
    const score = this.scoreSymbol(previous, pattern);
    if (state !== CHARACTER_GAP) return this.endWord(context, score);
    const probability = Math.max(
      MIN_CONTINUATION_PROBABILITY,
      1 - context.language.getEndProbability(),
    );
    return {
      target: new Prefix(state, '', context),
      weight: Math.exp(score) * probability ** this.weights.boundary,
      context,
    };
  }

  private scoreSymbol(context: TextContext, pattern: string): number {
    const { weights } = this;
    const symbol = decodePattern(pattern);
    if (symbol === UNKNOWN_SYMBOL) return weights.minSymbolScore;
    return Math.max(
      weights.minSymbolScore,
      weights.symbol * Math.log(context.getSymbolProbability(symbol)) +
        weights.elementBonus * pattern.length +
        weights.symbolBonus,
    );
  }

  private endWord(context: TextContext, symbolScore: number): Extension {
    const { weights } = this;
    const target =
      this.wordEnds.get(context.word) ??
      new Prefix(WORD_GAP, '', new WordBoundary());
    this.wordEnds.set(context.word, target);

    const score =
      symbolScore +
      weights.boundary * Math.log(context.language.getEndProbability()) +
      weights.wordBonus;
    return { target, weight: Math.exp(score), context };
  }
}
