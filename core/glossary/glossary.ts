import { UNKNOWN_SYMBOL } from '@/core/morse/alphabet';
import glossaryData from '@/data/glossary.json';

import type {
  AbbrevEntry,
  GlossaryCategory,
  GlossaryTerm,
  TranscriptTerm,
} from './types';

const CATEGORIES: readonly GlossaryCategory[] = [
  'qCode',
  'abbreviation',
  'prosign',
];

const ENTRIES = CATEGORIES.flatMap(listEntries);
const ENTRIES_BY_TOKEN = new Map(ENTRIES.map((entry) => [entry.token, entry]));

export function listEntries(category: GlossaryCategory): AbbrevEntry[] {
  return glossaryData[category].map((entry) => ({ ...entry, category }));
}

export function findEntry(token: string): AbbrevEntry | null {
  return ENTRIES_BY_TOKEN.get(token) ?? null;
}

/** Returns the token as it was sent, with its question mark if it had one. */
export function getTermText(term: TranscriptTerm): string {
  if ('pattern' in term) {
    return UNKNOWN_SYMBOL;
  }
  return term.isQuestion ? `${term.entry.token}?` : term.entry.token;
}

/** An entry without its own question is asked in the words of its first sense. */
export function getTermMeaning({ entry, isQuestion }: GlossaryTerm): string {
  if (!isQuestion) {
    return entry.meaning;
  }
  return entry.question ?? `${entry.meaning.split('.')[0]}?`;
}

/**
 * Returns the entries that match `query`: the exact token first, then tokens
 * that start with it, then meanings and keywords with a word that starts with it. An empty
 * `query` matches every entry.
 */
export function searchGlossary(query: string): AbbrevEntry[] {
  const key = createSearchKey(query);
  const matchers: ((entry: AbbrevEntry) => boolean)[] = [
    (entry) => createSearchKey(entry.token) === key,
    (entry) => createSearchKey(entry.token).startsWith(key),
    ({ meaning, question = '', keywords = '' }) =>
      ` ${createSearchKey(`${meaning} ${question} ${keywords}`)}`.includes(
        ` ${key}`,
      ),
  ];
  return [...new Set(matchers.flatMap((matcher) => ENTRIES.filter(matcher)))];
}

/** Upper-cases `text` and replaces punctuation, but for two prosigns, with spaces. */
function createSearchKey(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s.,:?<>()'’“”…-]+/g, ' ')
    .trim();
}
