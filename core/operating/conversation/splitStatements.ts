import { isCallsign } from '@/core/callsign/classifyToken';
import { areSimilarCallsigns } from '@/core/callsign/compareCallsigns';
import { tokenizeWord } from '@/core/callsign/tokenizeWord';
import { isKeyword } from '@/core/operating/exchange/vocabulary';

import {
  ANSWER_PATTERN,
  CLOSING_PATTERN,
  CQ_PATTERN,
  isCqAt,
} from './procedureWords';

const INVITATION_PATTERN = /^(K|KN|BK)$|<(KN|BK)>$/;
const QUESTIONED_FRAGMENT_PATTERN = /^(?=.*[A-Z])\w{2,4}\?$/;
/** A call, its repeat and the word after them. */
const LOOKAHEAD_WORD_COUNT = 3;

/** Decides whether `next`, the following words, start a statement after `current`. */
type BoundaryRule = (current: string[], next: string[]) => boolean;

/** As the first word, BK opens an over. As the last, it may be sent twice. */
const followsInvitation: BoundaryRule = (current, next) =>
  current.length > 1 &&
  INVITATION_PATTERN.test(current[current.length - 1]) &&
  (next.length > 1 || !INVITATION_PATTERN.test(next[0]));

/** `TU 73 | CQ DE K1ABC` */
const startsCq: BoundaryRule = (current, next) =>
  CQ_PATTERN.test(next[0]) &&
  isCqAt([...current, ...next], current.length) &&
  !current.some((word) => CQ_PATTERN.test(word)) &&
  !current.every((word) => word === 'DE' || isCallsign(word));

/** `N4DEF 5NN 29 | TEST K1ABC`, `N4DEF 5NN 29 | TU K1ABC TEST` */
const startsContestCq: BoundaryRule = (current, [first, second, third]) =>
  (first === 'TEST' || (first === 'TU' && third === 'TEST')) &&
  isCallsign(second) &&
  !current.some((word) => CQ_PATTERN.test(word));

/** `TU 73 | DEF? UR 559` */
const asksForFragment: BoundaryRule = (current, [word]) => {
  const previousWord = current[current.length - 1];
  return (
    QUESTIONED_FRAGMENT_PATTERN.test(word) &&
    !isKeyword(word.slice(0, -1)) &&
    (CLOSING_PATTERN.test(previousWord) || isCallsign(previousWord))
  );
};

const namesNextStation: BoundaryRule = (current, next) => {
  const previousWord = current[current.length - 1];
  if (!/\d/.test(next[0]) || previousWord === 'DE') {
    return false;
  }
  const [call, ...rest] = next.flatMap(tokenizeWord);
  const nextToken = rest.find((token) => token !== call) ?? '';
  if (!isCallsign(call) || areSimilarCallsigns(call, previousWord)) {
    return false;
  }
  // `W9XYZ DE K1ABC 73 | N4DEF DE K1ABC`
  if (nextToken === 'DE') {
    const addressee = current[current.indexOf('DE') - 1];
    return isCallsign(addressee) && !areSimilarCallsigns(call, addressee);
  }
  // `73 DE K1ABC | N4DEF`
  if (isCallsign(previousWord)) {
    return current.some((word) => CLOSING_PATTERN.test(word));
  }
  // `TU | N4DEF 5NN`, `PSE AS | N4DEF UR 559`
  return CLOSING_PATTERN.test(previousWord)
    ? ANSWER_PATTERN.test(nextToken)
    : nextToken === 'UR' && current.length > 1;
};

const BOUNDARY_RULES = [
  followsInvitation,
  startsCq,
  startsContestCq,
  asksForFragment,
  namesNextStation,
];

/** Splits the words of an over where the sender or the addressee may change. */
export function splitStatements(words: string[]): string[][] {
  const statements: string[][] = [];
  words.forEach((word, index) => {
    const current = statements.at(-1);
    const next = words.slice(index, index + LOOKAHEAD_WORD_COUNT);
    if (current && !BOUNDARY_RULES.some((rule) => rule(current, next))) {
      current.push(word);
    } else {
      statements.push([word]);
    }
  });
  return statements;
}
