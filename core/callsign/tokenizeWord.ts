import { UNCERTAIN_SYMBOL } from '@/core/transcript/text';

import { classifyToken } from './classifyToken';

/** A prosign, a run of call sign characters, or one punctuation mark. */
const TOKEN_PATTERN = /<[A-Z]+>|[A-Z0-9*]+(\/[A-Z0-9*]+)*|\S/g;

/** A SOTA summit such as W7A/MN-001, which starts like a portable call. */
const SUMMIT_REFERENCE_PATTERN = /^\w{1,3}\/[A-Z]{2}-?\d{3}/;

/** A question mark this near the edge of a call replaces a character: K1A?C. */
const INNER_QUESTION_MARK_PATTERN = /^\w?\?(?=\w)|\?(?=\w\w?\b)/g;

/** Three portable calls in a row. Bounds the cost of the patterns below. */
const MAX_JOINED_LENGTH = 48;

/** Words sent without their gap. Each group captures one word. */
const JOINED_WORD_PATTERNS = [
  // K1ABCK1ABC
  /^(.{3,}?)(\1)+(K|KN|BK)?$/,
  // DEK1ABC, but not the location in CQ3/K1ABC
  /^(CQ|DE|TU|QRZ|TEST|TNX|PSE)(?!\d+\/)(.{3,})$/,
  // G4ABCDEK1ABC
  /^(.{3,}?)(DE)(\w{1,2}\d.+)$/,
  // K1ABC5NN14
  /^(.{3,}?)(UR|TU)?(5NN|599)(\w{0,4})$/,
  // G4ABCKN
  /^(\w{1,2}\d[A-Z]{3})(KN|BK|TU)$/,
  // K1ABCK, since no US call has four letters after its digit
  /^([KNW][A-Z]?\d[A-Z]{3})(K)$/,
];

/**
 * Splits an upper-case word at its punctuation and prosigns, which become
 * tokens too, and where a call sign is joined to a neighbouring word.
 */
export function tokenizeWord(word: string): string[] {
  const tokens = word
    .replace(SUMMIT_REFERENCE_PATTERN, '')
    .replace(INNER_QUESTION_MARK_PATTERN, UNCERTAIN_SYMBOL)
    .match(TOKEN_PATTERN);
  return tokens?.flatMap(splitJoinedWords) ?? [];
}

function splitJoinedWords(token: string): string[] {
  if (token.length > MAX_JOINED_LENGTH || !/\d/.test(token)) {
    return [token];
  }
  for (const pattern of JOINED_WORD_PATTERNS) {
    const words = pattern.exec(token)?.slice(1).filter(Boolean) ?? [];
    const tokens = words.flatMap(splitJoinedWords);
    if (tokens.some((candidate) => classifyToken(candidate) !== null)) {
      return tokens;
    }
  }
  return [token];
}
