import modelData from '@/data/generated/languageModel.json';

import { CODE_GROUP_MODELS } from './codeGroupModels';
import { extendShapeContext, extendSpellingContext } from './contexts';
import { createContextModel } from './createContextModel';
import { LexiconNode } from './LexiconNode';
import type { PrefixNode } from './PrefixNode';
import { parseWeightedWords, type WeightedWord } from './weightedWords';
import { CALLSIGN_CLASS, classifyWord } from './wordClasses';

/** One term of the mixture: a source of words and its share of the prefix. */
export interface Component {
  source: Source;
  weight: number;
  node: PrefixNode;
}

interface RecentWord {
  word: string;
  weight: number;
  previousWord: string;
}

/** Share of words that each source supplies, before anything has been copied. */
const PRIOR_SHARES = {
  successor: 0.16,
  recent: 0.14,
  traffic: 0.18,
  english: 0.2,
  spelling: 0.1,
  callsign: 0.12,
  number: 0.04,
  letter: 0.015,
  random: 0.06,
};

type Source = keyof typeof PRIOR_SHARES;
type Shares = Record<Source, number>;

const SOURCES = Object.keys(PRIOR_SHARES) as Source[];

/** Each word moves the shares this far towards the sources that explain it... */
const ADAPTATION_RATE = 0.2;
/** ...and this far back towards PRIOR_SHARES. */
const REVERSION_RATE = 0.1;
/** Long enough to remember a call sign from one over to the next. */
const RECENT_WORD_COUNT = 40;
/** Extra weight of a recent word that followed the same word as now. */
const REPEATED_PAIR_BOOST = 8;
/** Extra weight of a recent call sign, the word most often repeated. */
const REPEATED_CALLSIGN_BOOST = 4;
/** Extra weight of the last word: reports and names are sent twice. */
const IMMEDIATE_REPEAT_BOOST = 2;

const SUCCESSORS: Readonly<Record<string, string | undefined>> =
  modelData.successors;
const CALLSIGN_RATIOS: Readonly<Record<string, number | undefined>> =
  modelData.callsignRatios;

const lexicons = new Map<string, PrefixNode>();

function getLexicon(weightedWords: string): PrefixNode {
  let root = lexicons.get(weightedWords);
  if (!root) {
    root = new LexiconNode(parseWeightedWords(weightedWords));
    lexicons.set(weightedWords, root);
  }
  return root;
}

const CONTEXT_MODELS = {
  spelling: createContextModel(modelData.spelling, extendSpellingContext),
  callsign: createContextModel(modelData.callsign, extendShapeContext),
  number: createContextModel(modelData.number, extendShapeContext),
  random: CODE_GROUP_MODELS.latin,
};

/** What the words so far say about the next one. Immutable. */
export class WordHistory {
  constructor(
    private readonly recentWords: readonly RecentWord[] = [],
    private readonly shares: Shares = PRIOR_SHARES,
  ) {}

  /** `components` hold each source's posterior probability for `word`. */
  appendWord(word: string, components: readonly Component[]): WordHistory {
    const shares = { ...this.shares };
    for (const source of SOURCES) {
      shares[source] *= 1 - ADAPTATION_RATE - REVERSION_RATE;
      shares[source] += REVERSION_RATE * PRIOR_SHARES[source];
    }
    for (const { source, weight } of components) {
      shares[source] += ADAPTATION_RATE * weight;
    }
    const weight =
      classifyWord(word) === CALLSIGN_CLASS ? REPEATED_CALLSIGN_BOOST : 1;
    const recentWords = this.recentWords
      .concat({ word, weight, previousWord: this.getLastWord() })
      .slice(-RECENT_WORD_COUNT);
    return new WordHistory(recentWords, shares);
  }

  /** Returns the mixture at the start of the next word, not normalised. */
  createComponents(): Component[] {
    const lastWord = this.getLastWord();
    const wordClass = classifyWord(lastWord);
    const roots: Record<Source, PrefixNode> = {
      ...CONTEXT_MODELS,
      successor: getLexicon(SUCCESSORS[wordClass] ?? ''),
      recent: new LexiconNode(this.weighRecentWords(lastWord)),
      letter: getLexicon(modelData.letter),
      traffic: getLexicon(modelData.traffic),
      english: getLexicon(modelData.english),
    };
    const shares = { ...this.shares };
    shares.callsign *= CALLSIGN_RATIOS[wordClass] ?? 1;
    return SOURCES.map((source) => ({
      source,
      weight: shares[source],
      node: roots[source],
    })).filter(({ node }) => node.symbols.length > 0);
  }

  private weighRecentWords(lastWord: string): WeightedWord[] {
    const entries: WeightedWord[] = [];
    this.recentWords.forEach(({ word, weight, previousWord }, index, words) => {
      // Stray letters are mostly errors, which must not reinforce themselves.
      if (word.length === 1) return;
      const pairBoost = previousWord === lastWord ? REPEATED_PAIR_BOOST : 1;
      const repeatBoost =
        index === words.length - 1 ? IMMEDIATE_REPEAT_BOOST : 1;
      entries.push([word, weight * pairBoost * repeatBoost]);
    });
    return entries;
  }

  private getLastWord(): string {
    return this.recentWords[this.recentWords.length - 1]?.word ?? '';
  }
}
