import {
  KEY_STATE_COUNT,
  listKeyEdges,
  TRANSITION_COUNT,
  WORD_GAP,
} from '@/core/autocorrect/keyStates';
import {
  listLiveCharacters,
  type LiveCharacter,
} from '@/core/autocorrect/liveCopy';
import type { Passage } from '@/core/autocorrect/planPassages';
import {
  computeStepMs,
  countToleranceSteps,
} from '@/core/autocorrect/timeScale';

import type { SearchWeights } from './weights';

/** The live decoder's surest characters are wrong about this often. */
const MIN_ERROR_PROBABILITY = 1e-3;

/** The probability of an error is divided among about this many other symbols. */
const CONFUSABLE_SYMBOL_COUNT = 4;
/** A key state less probable than this hardly occurs in training. */
const MIN_TRAINED_PROBABILITY = 0.01;

/** Returns the probability of each key state before each step. */
function computeMarginals(transitions: Float32Array): Float32Array {
  const rowCount = transitions.length / KEY_STATE_COUNT;
  const marginals = new Float32Array(rowCount + KEY_STATE_COUNT);
  marginals[WORD_GAP] = 1;
  for (let row = 0; row < rowCount; row++) {
    const nextStepRow = row - (row % KEY_STATE_COUNT) + KEY_STATE_COUNT;
    for (let state = 0; state < KEY_STATE_COUNT; state++) {
      marginals[nextStepRow + state] +=
        marginals[row] * transitions[row * KEY_STATE_COUNT + state];
    }
  }
  return marginals;
}

/** The live decoder's reading of a passage, as a second opinion on each step. */
export class LiveEvidence {
  private readonly characters: LiveCharacter[];
  private readonly charactersByEndStep = new Map<number, LiveCharacter>();

  constructor(
    private readonly passage: Passage,
    private readonly weights: SearchWeights,
  ) {
    this.characters = passage.liveWords.flatMap(listLiveCharacters);
    const toleranceSteps = countToleranceSteps(passage.ditMs);
    for (const character of this.characters) {
      const endStep = this.convertToStep(character.endMs);
      for (let offset = -toleranceSteps; offset <= toleranceSteps; offset++) {
        this.charactersByEndStep.set(endStep + offset, character);
      }
    }
  }

  /**
   * Keeps the live decoder's key states possible in `transitions`, so that its
   * text survives on a kind of signal that the network does not know. Departing
   * from the network costs once: its rows for a state that it rules out are
   * untrained, and count little.
   */
  protectLivePath(transitions: Float32Array): void {
    const { liveDeparture, liveEdge, liveStay } = this.weights;
    const statesByStep = new Map(
      listKeyEdges(this.characters, this.convertToStep),
    );
    const marginals = computeMarginals(transitions);
    const stepCount = transitions.length / TRANSITION_COUNT;
    for (let step = 0, state = WORD_GAP; step < stepCount; step++) {
      const nextState = statesByStep.get(step) ?? state;
      // The live decoder's silence is no evidence: it omits weak words.
      if (state === WORD_GAP && nextState === WORD_GAP) continue;
      const row = step * KEY_STATE_COUNT + state;
      let minScore = liveDeparture;
      if (marginals[row] < MIN_TRAINED_PROBABILITY) {
        minScore = nextState === state ? liveStay : liveEdge;
      }
      const index = row * KEY_STATE_COUNT + nextState;
      transitions[index] = Math.max(transitions[index], Math.exp(minScore));
      state = nextState;
    }
  }

  /** Returns the log-weight of ending `pattern` at `step`. */
  scoreAgreement(pattern: string, isWordEnd: boolean, step: number): number {
    const { weights } = this;
    const character = this.charactersByEndStep.get(step);
    if (!character) return isWordEnd ? weights.newWord : 0;
    const { confidence } = character;
    const isSameBoundary = character.isWordEnd === isWordEnd;
    const boundaryScore = isSameBoundary
      ? 0
      : -weights.liveBoundaryBonus * confidence;
    if (character.pattern !== pattern) return boundaryScore;

    const odds =
      (CONFUSABLE_SYMBOL_COUNT * confidence) /
      (1 - confidence + MIN_ERROR_PROBABILITY);
    return boundaryScore + weights.liveSymbol * Math.log1p(odds);
  }

  private readonly convertToStep = (timeMs: number): number =>
    Math.round(
      (timeMs - this.passage.startMs) / computeStepMs(this.passage.ditMs),
    );
}
