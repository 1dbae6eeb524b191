import type { LanguageState } from '@/core/decoder/language/LanguageState';
import {
  createSymbolSet,
  getSymbolIndex,
} from '@/core/decoder/language/symbols';
import { ERROR_SIGN, UNKNOWN_SYMBOL } from '@/core/morse/alphabet';

import { CODE_TREE, type CodeNode, MAX_ELEMENT_COUNT } from './codeTree';
import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  type SegmentKind,
  STRAY_MARK,
  WORD_GAP,
} from './segmentKinds';

/** A sequence of complete words. Hypotheses that agree on it share the object. */
export interface WordNode {
  /** Null once this word is committed. */
  previous: WordNode | null;
  /** The language model after the word's last symbol. */
  readonly language: LanguageState;
  hasCommittedSuccessor: boolean;
}

/** Some text, shared by every hypothesis that has read it. */
interface TextNode {
  /** The last complete word. */
  readonly word: WordNode;
  /** After a word, the state before its end until the text is first extended. */
  language: LanguageState;
  /** Of the next symbol; 0 until the text is first extended. */
  unknownProbability: number;
  errorSignProbability: number;
}

/** A mark or gap at one position in one text. */
export interface TextPosition {
  readonly kind: SegmentKind;
  readonly text: TextNode;
  readonly code: CodeNode;
  /** Probability of this position, given the one before it. */
  readonly probability: number;
}

/**
 * Labels form a tree that grows as the search visits it, so each position's
 * probability is computed once.
 */
export interface Label extends TextPosition {
  readonly isMark: boolean;
  successors: Label[] | null;
}

/** Probability that the mark after a word gap starts no word. */
const STRAY_MARK_PROBABILITY = 0.03;

const UNKNOWN_SET = createSymbolSet([getSymbolIndex(UNKNOWN_SYMBOL)]);
const ERROR_SIGN_SET = createSymbolSet([getSymbolIndex(ERROR_SIGN)]);

function createLabel(
  kind: SegmentKind,
  text: TextNode,
  code: CodeNode,
  probability: number,
): Label {
  const isMark = kind <= DAH || kind === STRAY_MARK;
  return { kind, isMark, text, code, probability, successors: null };
}

function createText(word: WordNode, language: LanguageState): TextNode {
  return { word, language, unknownProbability: 0, errorSignProbability: 0 };
}

/** Returns the gap after a word, or with no `previous` the gap before the first. */
export function createWordGapLabel(
  language: LanguageState,
  previous: WordNode | null = null,
  probability = 1,
): Label {
  const word = { previous, language, hasCommittedSuccessor: false };
  return createLabel(
    WORD_GAP,
    createText(word, language),
    CODE_TREE,
    probability,
  );
}

export function getSuccessors(label: Label): Label[] {
  return (label.successors ??= label.isMark
    ? listGaps(label)
    : listMarks(label));
}

/** Returns the label that ends the character and the word after `mark`. */
export function getWordGapAfter(mark: TextPosition): Label {
  return listGaps(mark)[WORD_GAP - ELEMENT_GAP];
}

/** Probability that the next symbol's pattern starts with that of `code`. */
function sumPatternProbabilities(text: TextNode, code: CodeNode): number {
  return (
    text.language.sumProbabilities(code.fixedSymbols) +
    text.unknownProbability * code.unknownShare +
    text.errorSignProbability * code.errorSignShare
  );
}

function listMarks({ kind, text, code }: Label): Label[] {
  if (kind === WORD_GAP) text.language = text.language.endWord();
  if (kind !== ELEMENT_GAP) {
    text.unknownProbability = text.language.sumProbabilities(UNKNOWN_SET);
    text.errorSignProbability = text.language.sumProbabilities(ERROR_SIGN_SET);
  }

  const afterDit = code.getChild('.');
  const afterDah = code.getChild('-');
  const ditMass = sumPatternProbabilities(text, afterDit);
  const dahMass = sumPatternProbabilities(text, afterDah);
  const marks = [
    createLabel(DIT, text, afterDit, ditMass / (ditMass + dahMass)),
    createLabel(DAH, text, afterDah, dahMass / (ditMass + dahMass)),
  ];
  if (kind === WORD_GAP) {
    const strayMark = createLabel(
      STRAY_MARK,
      text,
      code,
      STRAY_MARK_PROBABILITY,
    );
    const nextGap = createLabel(WORD_GAP, text, code, 1);
    strayMark.successors = [nextGap];
    nextGap.successors = marks;
    marks.push(strayMark);
  }
  return marks;
}

function listGaps({ text, code }: TextPosition): Label[] {
  const language = text.language.appendSymbol(code.symbol);
  const endsCharacter =
    code.pattern.length < MAX_ELEMENT_COUNT
      ? (language.lastSymbolProbability * code.share) /
        sumPatternProbabilities(text, code)
      : 1;
  const endsWord = language.getEndProbability();
  return [
    createLabel(ELEMENT_GAP, text, code, 1 - endsCharacter),
    createLabel(
      CHARACTER_GAP,
      createText(text.word, language),
      CODE_TREE,
      endsCharacter * (1 - endsWord),
    ),
    createWordGapLabel(language, text.word, endsCharacter * endsWord),
  ];
}
