import type { LanguageState } from '@/core/decoder/language/LanguageState';

import { CODE_TREE, type CodeNode } from './codeTree';
import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  type SegmentKind,
  STRAY_MARK,
  WORD_GAP,
} from './segmentKinds';

/**
 * Stands for a sequence of complete words: hypotheses that agree on it share
 * the object.
 */
export interface WordNode {
  /** Null once this word is committed. */
  previous: WordNode | null;
  hasCommittedSuccessor?: true;
}

/** Some text, shared by every hypothesis that has read it. */
interface TextNode {
  /** The last complete word. */
  readonly word: WordNode;
  /** After a word, the state before its end until the text is first extended. */
  language: LanguageState;
  /** Empty until the text is first extended: most are pruned before that. */
  symbolProbabilities: readonly number[];
}

/**
 * A mark or gap at one position in one text. Labels form a tree that grows as
 * the search visits it, so each transition's probability is computed once.
 */
export interface Label {
  readonly kind: SegmentKind;
  readonly isMark: boolean;
  readonly text: TextNode;
  readonly code: CodeNode;
  transitions: Transition[] | null;
}

interface Transition {
  label: Label;
  probability: number;
}

/** Probability that the mark after a word gap starts no word. */
const STRAY_MARK_PROBABILITY = 0.03;

const NOT_PREDICTED: readonly number[] = [];

function createLabel(kind: SegmentKind, text: TextNode, code: CodeNode): Label {
  return {
    kind,
    isMark: kind <= DAH || kind === STRAY_MARK,
    text,
    code,
    transitions: null,
  };
}

function createGapLabel(
  kind: SegmentKind,
  language: LanguageState,
  word: WordNode,
): Label {
  return createLabel(
    kind,
    { word, language, symbolProbabilities: NOT_PREDICTED },
    CODE_TREE,
  );
}

/** Returns the gap before the first word. */
export function createInitialLabel(language: LanguageState): Label {
  return createGapLabel(WORD_GAP, language, { previous: null });
}

export function getTransitions(label: Label): Transition[] {
  return (label.transitions ??= label.isMark
    ? listGaps(label)
    : listMarks(label));
}

function sumProbabilities(
  { symbolProbabilities }: TextNode,
  symbols: readonly number[],
): number {
  let sum = 0;
  for (let index = 0; index < symbols.length; index++) {
    sum += symbolProbabilities[symbols[index]];
  }
  return sum;
}

function listMarks(gap: Label): Transition[] {
  const { kind, text, code } = gap;
  if (kind === WORD_GAP) text.language = text.language.endWord();
  if (kind !== ELEMENT_GAP) {
    text.symbolProbabilities = text.language.predictSymbols();
  }

  const { afterDit, afterDah } = code;
  const ditMass = afterDit ? sumProbabilities(text, afterDit.symbols) : 0;
  const dahMass = afterDah ? sumProbabilities(text, afterDah.symbols) : 0;
  const transitions: Transition[] = [];
  if (afterDit) {
    transitions.push({
      label: createLabel(DIT, text, afterDit),
      probability: ditMass / (ditMass + dahMass),
    });
  }
  if (afterDah) {
    transitions.push({
      label: createLabel(DAH, text, afterDah),
      probability: dahMass / (ditMass + dahMass),
    });
  }
  if (kind === WORD_GAP) {
    const label = createLabel(STRAY_MARK, text, code);
    label.transitions = [{ label: gap, probability: 1 }];
    transitions.push({ label, probability: STRAY_MARK_PROBABILITY });
  }
  return transitions;
}

function listGaps({ text, code }: Label): Transition[] {
  const elementGap = createLabel(ELEMENT_GAP, text, code);
  if (code.symbol === null) return [{ label: elementGap, probability: 1 }];

  const endsCharacter =
    text.symbolProbabilities[code.symbol] /
    sumProbabilities(text, code.symbols);
  const language = text.language.appendSymbol(code.symbol);
  const endsWord = language.getEndProbability();
  return [
    { label: elementGap, probability: 1 - endsCharacter },
    {
      label: createGapLabel(CHARACTER_GAP, language, text.word),
      probability: endsCharacter * (1 - endsWord),
    },
    {
      label: createGapLabel(WORD_GAP, language, { previous: text.word }),
      probability: endsCharacter * endsWord,
    },
  ];
}
