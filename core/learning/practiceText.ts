import { computeMean } from '@/core/dsp/statistics';
import {
  DIGITS,
  LETTERS,
  SENDABLE_CHARACTERS,
  splitSymbols,
} from '@/core/morse/alphabet';

import { COURSE_SYMBOLS } from './course';
import { pickItem, type RandomSource } from './sampling';
import { computeSymbolWeights, type SymbolSkill } from './skills';
import { CALLSIGN_PREFIXES, PHRASE_FIELDS, PHRASES, WORDS } from './vocabulary';

export const PRACTICE_KINDS = [
  'words',
  'callsigns',
  'groups',
  'phrases',
] as const;

export type PracticeKind = (typeof PRACTICE_KINDS)[number];

const GROUP_LENGTH = 5;
const CALLSIGN_SUFFIX_LENGTHS = [2, 3, 3];
/** With fewer items to choose from, the learner would guess and not copy. */
const MIN_CANDIDATE_COUNT = 6;

interface PracticeOptions {
  /** Items are added until the text has this many characters. */
  minLength: number;
  symbols: readonly string[];
  skills: readonly SymbolSkill[];
  random: RandomSource;
}

export interface PracticeText {
  kind: PracticeKind;
  text: string;
  /** True if `symbols` spell too few items, so that the whole course was used. */
  hasUnlearnedSymbols: boolean;
}

/** Lists the items of each kind that the weighted symbols can spell. */
class ItemSource {
  constructor(
    private readonly weights: ReadonlyMap<string, number>,
    private readonly random: RandomSource,
  ) {}

  listCandidates(kind: PracticeKind): string[] {
    return this.listItems(kind).filter((item) => this.getWeight(item) > 0);
  }

  /** Returns the mean weight of the symbols, or NaN if one has none. */
  getWeight(item: string): number {
    const symbols = splitSymbols(item.replaceAll(' ', ''));
    return computeMean(
      symbols.map((symbol) => this.weights.get(symbol) ?? NaN),
    );
  }

  private listItems(kind: PracticeKind): string[] {
    switch (kind) {
      case 'words':
        return WORDS;
      case 'callsigns':
        return CALLSIGN_PREFIXES.map((prefix) => this.createCallsign(prefix));
      case 'groups':
        return Array.from({ length: MIN_CANDIDATE_COUNT }, () =>
          this.pickCharacters(SENDABLE_CHARACTERS, GROUP_LENGTH),
        );
      case 'phrases':
        return PHRASES.map((phrase) =>
          phrase.replace(/[a-z]+/g, (field) => this.fillField(field)),
        );
    }
  }

  private fillField(field: string): string {
    return field === 'call'
      ? this.createCallsign(pickItem(CALLSIGN_PREFIXES, this.random))
      : pickItem(PHRASE_FIELDS[field], this.random);
  }

  private createCallsign(prefix: string): string {
    const suffixLength = pickItem(CALLSIGN_SUFFIX_LENGTHS, this.random);
    return (
      prefix +
      this.pickCharacters(DIGITS, 1) +
      this.pickCharacters(LETTERS, suffixLength)
    );
  }

  /** A character without a weight is picked only if none has one. */
  private pickCharacters(characters: string[], length: number): string {
    return Array.from({ length }, () =>
      pickItem(characters, this.random, (item) => this.weights.get(item) ?? 0),
    ).join('');
  }
}

/** Returns words if `symbols` spell enough of them, and otherwise groups. */
export function suggestPracticeKind(symbols: readonly string[]): PracticeKind {
  const words = WORDS.filter((word) =>
    [...word].every((symbol) => symbols.includes(symbol)),
  );
  return words.length < MIN_CANDIDATE_COUNT ? 'groups' : 'words';
}

/** Returns random items of `kind`, favouring the learner's weak symbols. */
export function generatePracticeText(
  kind: PracticeKind,
  options: PracticeOptions,
): PracticeText {
  const { minLength, symbols, skills, random } = options;
  const source = new ItemSource(computeSymbolWeights(symbols, skills), random);
  const candidates = source.listCandidates(kind);
  if (candidates.length < MIN_CANDIDATE_COUNT) {
    return {
      ...generatePracticeText(kind, { ...options, symbols: COURSE_SYMBOLS }),
      hasUnlearnedSymbols: true,
    };
  }
  const items: string[] = [];
  do {
    const item = pickItem(candidates, random, (text) => source.getWeight(text));
    candidates.splice(candidates.indexOf(item), 1);
    items.push(item);
  } while (kind !== 'phrases' && items.join('').length < minLength);
  return { kind, text: items.join(' '), hasUnlearnedSymbols: false };
}
