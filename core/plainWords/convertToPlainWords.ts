import { isCallsign } from '@/core/callsign/classifyToken';
import { lookupCountry } from '@/core/callsign/lookupCountry';
import { findEntry } from '@/core/glossary/glossary';
import type { AbbrevEntry } from '@/core/glossary/types';

import { explainReport } from './explainReport';
import { isLiteralValue, isTopicStart, readReport } from './tokenRoles';

export interface Phrase {
  /** `verbatim` text is as it was sent; `explanation` text is ours. */
  kind: 'verbatim' | 'callsign' | 'report' | 'explanation';
  text: string;
}

/** A prosign, a word with any inner punctuation, or one other character. */
const TOKEN_PATTERN = /<[A-Z]+>|[^\s<=+.,?]+(?:[.,][^\s<=+.,?]+)*|\S/g;
const PUNCTUATION_PATTERN = /^[.,?=]$/;
/** Letters alone, and not only those of cut numbers. */
const PLACE_NAME_PATTERN = /^(?![AENOT]+$|IS$)[A-Z]+$/;
const SENTENCE_END_PATTERN = /[.?]$/;

/**
 * Spells out the text of an over from the glossary. Whatever the glossary does
 * not hold, or may not mean here, stays as it was sent.
 */
export function convertToPlainWords(text: string): Phrase[] {
  const tokens = dropRepeatedTerms(text.match(TOKEN_PATTERN) ?? []);
  const phrases: Phrase[] = [];
  tokens.forEach((token, index) => {
    if (PUNCTUATION_PATTERN.test(token)) {
      appendPunctuation(phrases, token === '=' ? '.' : token);
    } else {
      if (isTopicStart(tokens, index)) {
        appendPunctuation(phrases, '.');
      }
      explainToken(tokens, index).forEach((phrase) =>
        appendPhrase(phrases, phrase),
      );
    }
  });
  return phrases;
}

/** Operators repeat what matters, which would be explained each time. */
function dropRepeatedTerms(tokens: string[]): string[] {
  return tokens.filter(
    (token, index) =>
      token !== tokens[index - 1] ||
      !(findEntry(token) || isCallsign(token) || readReport(tokens, index - 1)),
  );
}

function explainToken(tokens: string[], index: number): Phrase[] {
  const token = tokens[index];
  const country = isCallsign(token) ? lookupCountry(token) : null;
  if (country) {
    return [
      { kind: 'callsign', text: token },
      { kind: 'explanation', text: `(${country.countryName})` },
    ];
  }
  const rst = readReport(tokens, index);
  if (rst) {
    return [
      { kind: 'report', text: rst },
      { kind: 'explanation', text: `(${explainReport(rst)})` },
    ];
  }
  if (token === 'NR' && PLACE_NAME_PATTERN.test(tokens[index + 1] ?? '')) {
    return [{ kind: 'explanation', text: 'near' }];
  }
  const entry = isLiteralValue(tokens, index) ? null : findEntry(token);
  const plainText = entry && getPlainText(entry, tokens[index + 1] === '?');
  return [
    plainText
      ? { kind: 'explanation', text: plainText }
      : { kind: 'verbatim', text: token },
  ];
}

function getPlainText(entry: AbbrevEntry, isQuestion: boolean): string | null {
  if (isQuestion && entry.question) {
    return lowerInitial(entry.question);
  }
  if (entry.plainText !== undefined) {
    return entry.plainText;
  }
  const [firstSense] = entry.meaning.split(/[.:]|, | …/);
  return lowerInitial(firstSense);
}

function lowerInitial(text: string): string {
  return text.replace(/^(?!I\b)./, (initial) => initial.toLowerCase());
}

function appendPhrase(phrases: Phrase[], phrase: Phrase): void {
  const previous = phrases[phrases.length - 1];
  const isSentenceStart = !previous || SENTENCE_END_PATTERN.test(previous.text);
  phrases.push(
    isSentenceStart
      ? { ...phrase, text: phrase.text[0].toUpperCase() + phrase.text.slice(1) }
      : phrase,
  );
}

function appendPunctuation(phrases: Phrase[], mark: string): void {
  const previous = phrases[phrases.length - 1];
  if (!previous && mark === '?') {
    phrases.push({ kind: 'verbatim', text: mark });
  } else if (previous && !SENTENCE_END_PATTERN.test(previous.text)) {
    previous.text += mark;
  }
}
