import { computeSum } from '@/core/dsp/statistics';
import modelData from '@/data/generated/languageModel.json';

import { CODE_GROUP_MODELS, SINGLE_SYMBOL_MODEL } from './codeGroupModels';
import { extendShapeContext, extendSpellingContext } from './contexts';
import { createContextModel } from './createContextModel';
import { createLexicon } from './createLexicon';
import type { PrefixNode } from './PrefixNode';
import { SessionVocabulary } from './SessionVocabulary';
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
  wordClass: string;
  previousWord: string;
  /** What may have been sent, with probabilities. */
  readings: readonly WeightedWord[];
  /** Of the recent words up to this one; built on first use. */
  lexicon: PrefixNode | null;
}

/** Share of words that each source supplies, before anything has been copied. */
const PRIOR_SHARES = {
  codeGroup: 0.06,
  successor: 0.16,
  recent: 0.14,
  traffic: 0.18,
  english: 0.2,
  spelling: 0.1,
  callsign: 0.12,
  number: 0.04,
  letter: 0.04,
};

type Source = keyof typeof PRIOR_SHARES;
type Shares = Record<Source, number>;

const SOURCES = Object.keys(PRIOR_SHARES) as Source[];

/** Each word moves the shares this far towards the sources that explain it... */
const ADAPTATION_RATE = 0.2;
/** ...and this far back towards PRIOR_SHARES. */
const REVERSION_RATE = 0.1;
/** Long enough to remember a call sign from one over to the next. */
export const RECENT_WORD_COUNT = 40;
/** Hypotheses mostly differ in this many last words, and share a lexicon of the rest. */
const UNSHARED_WORD_COUNT = 3;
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
    root = createLexicon(parseWeightedWords(weightedWords));
    lexicons.set(weightedWords, root);
  }
  return root;
}

let fixedRoots: ReturnType<typeof createFixedRoots> | undefined;

function createFixedRoots() {
  return {
    traffic: getLexicon(modelData.traffic),
    english: getLexicon(modelData.english),
    spelling: createContextModel(modelData.spelling, extendSpellingContext),
    callsign: createContextModel(modelData.callsign, extendShapeContext),
    number: createContextModel(modelData.number, extendShapeContext),
  };
}

/** What the words so far say about the next one. */
export class WordHistory {
  constructor(
    private readonly vocabulary = new SessionVocabulary(),
    private readonly recentWords: readonly RecentWord[] = [],
    private readonly shares: Shares = PRIOR_SHARES,
  ) {}

  /** `components` hold each source's posterior probability for `word`. */
  appendWord(word: string, components: readonly Component[]): WordHistory {
    const shares = { ...this.shares };
    SOURCES.forEach((source) => {
      shares[source] =
        (1 - ADAPTATION_RATE - REVERSION_RATE) * shares[source] +
        REVERSION_RATE * PRIOR_SHARES[source];
    });
    components.forEach(({ source, weight }) => {
      shares[source] += ADAPTATION_RATE * weight;
    });
    const recentWords = this.recentWords.slice(1 - RECENT_WORD_COUNT);
    recentWords.push({
      word,
      wordClass: classifyWord(word),
      previousWord: this.getLastWord()?.word ?? '',
      readings: [[word, 1]],
      lexicon: null,
    });
    return new WordHistory(this.vocabulary, recentWords, shares);
  }

  /** The weights of `readings` need not be normalised. */
  setLastWordReadings(readings: readonly WeightedWord[]): void {
    const lastWord = this.getLastWord();
    if (!lastWord) return;
    const totalWeight = computeSum(readings.map((reading) => reading[1]));
    lastWord.readings = readings.map(([word, weight]) => [
      word,
      weight / totalWeight,
    ]);
  }

  /** Returns the mixture for the next word, not normalised, code groups first. */
  createComponents(): Component[] {
    const { shares, vocabulary } = this;
    const roots = (fixedRoots ??= createFixedRoots());
    const wordClass = this.getLastWord()?.wordClass ?? '';
    const components: Component[] = [];
    const addSource = (source: Source, node: PrefixNode, ratio = 1) => {
      if (node.symbols.length === 0) return;
      components.push({ source, weight: ratio * shares[source], node });
    };

    addSource('codeGroup', CODE_GROUP_MODELS[vocabulary.alphabet]);
    if (vocabulary.alphabet === 'latin') {
      addSource('english', roots.english);
      addSource('spelling', roots.spelling);
    } else {
      components[0].weight += PRIOR_SHARES.english + PRIOR_SHARES.spelling;
    }
    addSource('successor', getLexicon(SUCCESSORS[wordClass] ?? ''));
    addSource('traffic', roots.traffic);
    addSource('callsign', roots.callsign, CALLSIGN_RATIOS[wordClass]);
    addSource('number', roots.number);
    addSource('letter', SINGLE_SYMBOL_MODEL);
    const recent = this.listRecentLexicons();
    const recentWeight = computeSum(recent.map((node) => node.totalWeight));
    recent.forEach((node) =>
      addSource('recent', node, node.totalWeight / recentWeight),
    );
    return components;
  }

  private listRecentLexicons(): PrefixNode[] {
    const { recentWords } = this;
    const lastWord = this.getLastWord();
    const sharedCount = Math.max(0, recentWords.length - UNSHARED_WORD_COUNT);
    const entries: WeightedWord[] = [];
    for (let index = 0; index < recentWords.length; index++) {
      const recentWord = recentWords[index];
      let weight = index < sharedCount ? 0 : 1;
      if (recentWord === lastWord) weight = IMMEDIATE_REPEAT_BOOST;
      if (recentWord.previousWord === lastWord?.word) {
        weight += REPEATED_PAIR_BOOST;
      }
      if (weight > 0) entries.push(...weighReadings(recentWord, weight));
    }
    const nodes = [createLexicon(entries), this.vocabulary.callsignLexicon];
    if (sharedCount > 0) {
      nodes.push(
        (recentWords[sharedCount - 1].lexicon ??= createLexicon(
          recentWords
            .slice(0, sharedCount)
            .flatMap((recentWord) => weighReadings(recentWord, 1)),
        )),
      );
    }
    return nodes;
  }

  private getLastWord(): RecentWord | undefined {
    return this.recentWords[this.recentWords.length - 1];
  }
}

function weighReadings(
  { word, wordClass, readings }: RecentWord,
  weight: number,
): WeightedWord[] {
  // Single letters are mostly errors, which must not reinforce themselves.
  if (word.length === 1) return [];
  const boost = wordClass === CALLSIGN_CLASS ? REPEATED_CALLSIGN_BOOST : 1;
  return readings.map((reading) => [reading[0], reading[1] * boost * weight]);
}
