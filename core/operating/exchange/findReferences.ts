import { expandCutNumbers } from '@/core/operating/cutNumbers';
import { isNearCopy } from '@/core/operating/isNearCopy';

import type { MentionFinder } from './types';

const LABEL =
  '(\\b(?:P2P|S2S|PARK|SUMMIT|REF|POTA|SOTA|WWFF)(?: (?:IS|HR|NR|ON|AT|FROM|=))* )';
const WORD_START = '(^|[ =,])';
/** A question mark asks for our reference, and `*` is an uncertain character. */
const WORD_END = '(?![\\w*?\\]])';
/** A park's prefix is a country code, which these makers' model numbers mimic. */
const RIG_PREFIX = '(?!IC|FT|TS|FL|SB|HW|DX|TX)';

/**
 * Each pattern captures the text before the reference, the programme or
 * association, a summit's region, and the number. The less punctuation was
 * sent, the more context it takes to tell a reference from a call or a rig.
 */
const REFERENCE_PATTERNS = [
  // W7A/MN-001, G/LD-TT1
  `${WORD_START}(\\w{1,3}) ?/ ?([A-Z]{2}) ?- ?([\\dTOAN]{3})`,
  // W7A/MN001, G/LD 001
  `${WORD_START}(\\w{1,3})/([A-Z]{2}) ?(\\d{3}|T[\\dTN]{2})`,
  // S2S W4G NG001
  `${LABEL}(?!(?:IS|HR|NR|AT|REF) )(\\w{1,3}) ?([A-Z]{2})[- ]?(\\d{3})`,
  // US-4011, K-1T23, DLFF-0123
  `${WORD_START}${RIG_PREFIX}([A-Z]\\w?(?:FF)?|\\d[A-Z](?:FF)?)() ?- ?((?=\\w*\\d)[\\dTOAN]{4,5})`,
  // US4011, K4011, DLFF0123, US 4011
  `${WORD_START}(US ?|K|CA|VE|GB|(?!OFF)\\w{1,2}FF ?)()(\\d{4,5})`,
  // P2P DE 0123
  `${LABEL}(?!IS|HR|NR)([A-Z]{1,2})() ?(\\d[\\dTN]{3,4})`,
].map((source) => new RegExp(source + WORD_END, 'g'));

/** Rewrites each park or summit in `text` as one word: `[US-4011]`. */
export function markReferences(text: string): string {
  return REFERENCE_PATTERNS.reduce(
    (markedText, pattern) =>
      markedText.replace(pattern, (_, lead, prefix, region, number) => {
        const area = region ? `${prefix}/${region}` : prefix.trim();
        return `${lead}[${area}-${expandCutNumbers(number)}]`;
      }),
    text.replace(/[[\]]/g, ' '),
  );
}

/** Of several parks, which one site can lie in, takes the first. */
export const findReferences: MentionFinder = ({ words }, { counterpart }) => {
  const references = words
    .filter((word, index) => word[0] === '[' && !isConfirmation(words, index))
    .map((word) => word.slice(1, -1))
    .filter((reference) => reference !== counterpart.reference);
  const isList = words.some(
    (word, index) => /^(ES|AND)$/.test(word) && words[index + 1]?.[0] === '[',
  );
  const copies = references.filter((reference) =>
    isList ? reference === references[0] : isNearCopy(reference, references[0]),
  );
  return [{ copies, evidence: 'label' }];
};

function isConfirmation(words: string[], index: number): boolean {
  return /\b(UR|FER|FOR)( (PARK|REF|SUMMIT|IS))*$/.test(
    words.slice(Math.max(0, index - 3), index).join(' '),
  );
}
