import type { LanguageState } from '@/core/decoder/language/LanguageState';

import { CODE_TREE, type CodeNode } from './codeTree';
import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  isMark,
  type SegmentKind,
  STRAY_MARK,
  WORD_GAP,
} from './segmentKinds';
import { TextNode } from './TextNode';

export interface Transition {
  label: Label;
  probability: number;
}

/** Probability that the mark after a word gap starts no word. */
const STRAY_MARK_PROBABILITY = 0.0003;

/**
 * A mark or gap at one position in one text. Labels form a tree that grows as
 * the search visits it, so each transition's probability is computed once.
 */
export class Label {
  readonly isMark: boolean;
  private transitions: Transition[] | null = null;

  constructor(
    readonly kind: SegmentKind,
    readonly text: TextNode,
    readonly code: CodeNode = CODE_TREE,
  ) {
    this.isMark = isMark(kind);
  }

  getTransitions(): Transition[] {
    return (this.transitions ??= this.isMark
      ? this.listGaps()
      : this.listMarks());
  }

  private listMarks(): Transition[] {
    const { text, code } = this;
    const transitions: Transition[] = [];
    const total = text.sumProbabilities(code.longerSymbols);
    for (const kind of [DIT, DAH] as const) {
      const child = code.children[kind];
      if (!child) continue;
      const probability = text.sumProbabilities(child.symbols) / total;
      transitions.push({ label: new Label(kind, text, child), probability });
    }
    if (this.kind === WORD_GAP) {
      const label = new Label(STRAY_MARK, text);
      label.transitions = [{ label: this, probability: 1 }];
      transitions.push({ label, probability: STRAY_MARK_PROBABILITY });
    }
    return transitions;
  }

  private listGaps(): Transition[] {
    const { text, code } = this;
    const transitions: Transition[] = [];
    const total = text.sumProbabilities(code.symbols);
    const continues = text.sumProbabilities(code.longerSymbols) / total;
    if (continues > 0) {
      transitions.push({
        label: new Label(ELEMENT_GAP, text, code),
        probability: continues,
      });
    }
    if (code.symbol === null) return transitions;

    const language = text.getLanguage().appendSymbol(code.symbol);
    const endsWord = language.getEndProbability();
    const afterWord = new TextNode(() => language.endWord(), {
      previous: text.word,
    });
    transitions.push(
      {
        label: new Label(
          CHARACTER_GAP,
          new TextNode(() => language, text.word),
        ),
        probability: (1 - continues) * (1 - endsWord),
      },
      {
        label: new Label(WORD_GAP, afterWord),
        probability: (1 - continues) * endsWord,
      },
    );
    return transitions;
  }
}

/** Returns the gap before the first word. */
export function createInitialLabel(language: LanguageState): Label {
  return new Label(WORD_GAP, new TextNode(() => language, { previous: null }));
}
