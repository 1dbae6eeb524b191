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
   * Raises each transition of the live decoder's words to a least probability, so
   * that they are not pruned before their symbols are scored.
   */
  protectLivePath(transitions: Float32Array): void {
    const statesByStep = new Map(
      listKeyEdges(this.characters, this.convertToStep),
    );
    const stepCount = transitions.length / TRANSITION_COUNT;
    for (let step = 0, state = WORD_GAP; step < stepCount; step++) {
      const nextState = statesByStep.get(step) ?? state;
      // The live decoder's silence is no evidence: it omits weak words.
      if (state === WORD_GAP && nextState === WORD_GAP) continue;
      const index =
        step * TRANSITION_COUNT + state * KEY_STATE_COUNT + nextState;
      transitions[index] = Math.max(
        transitions[index],
        this.weights.minLiveTransition,
      );
      state = nextState;
    }
  }

  /** Returns the log-weight of ending `pattern` at `step`. */
  scoreAgreement(pattern: string, isWordEnd: boolean, step: number): number {
    const { weights } = this;
    const character = this.charactersByEndStep.get(step);
    if (!character) return isWordEnd ? weights.newWord : weights.newSymbol;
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
