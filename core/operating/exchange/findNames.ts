import { findReports } from './findReports';
import { isCopyOf } from './isCopyOf';
import { STATE_CODES } from './states';
import type { MentionFinder } from './types';
import { findLabelledIndexes, isKeyword, readCopies } from './vocabulary';

/** Filler words, the name and its repeats fit in this many words. */
const MAX_STATEMENT_WORD_COUNT = 8;

const NAME_LABEL_PATTERN = /^(MY)?NAME(HR)?(IS)?$/;
/** These have other uses too, as in `NAVY OP`, so NAME takes precedence. */
const OPERATOR_LABEL_PATTERN = /^(OPR?|HANDLE|HNDL)$/;
/** A single letter between the label and the name is noise. */
const FILLER_PATTERN = /^(IS|HR|HERE|NAME|[A-JL-Z=*])$/;
const NAME_PATTERN = /^[A-Z]{2,15}$/;
const JOINED_REPEAT_PATTERN = /^([A-Z]{3,}?|ED|AL)\1+$/;
/** What follows the report in a club's exchange: `MA BOB NR 1234`. */
const CLUB_EXCHANGE_PATTERN =
  /^([A-Z]{2})(?: \1)* ([A-Z]+)(?: \2)* (?:SKCC|NR|\d{3})/;

export function isName(word: string): boolean {
  return NAME_PATTERN.test(word) && !isKeyword(word);
}

export const findNames: MentionFinder = (passage, context) => {
  const { words } = passage;
  const readStatement = (index: number) =>
    words.slice(index, index + MAX_STATEMENT_WORD_COUNT);
  const isEcho = (index: number) =>
    words[index] === context.counterpart.name &&
    /^(OK|QSL|CFM|ON)$/.test(words[index - 2]);
  return [
    ...findReports(passage, context).map(({ endIndex }) => ({
      copies: readClubName(readStatement(endIndex)),
      evidence: 'position' as const,
    })),
    ...findLabelledIndexes(words, OPERATOR_LABEL_PATTERN).map((index) => ({
      copies: readNameCopies(readStatement(index)),
      evidence: 'position' as const,
    })),
    ...findLabelledIndexes(words, NAME_LABEL_PATTERN)
      .filter((index) => !isEcho(index))
      .map((index) => ({
        copies: readNameCopies(readStatement(index)),
        evidence: 'label' as const,
      })),
  ];
};

function readClubName(statement: string[]): string[] {
  const match = CLUB_EXCHANGE_PATTERN.exec(statement.join(' '));
  return match && STATE_CODES.has(match[1]) && match[2] !== match[1]
    ? [match[2]].filter(isName)
    : [];
}

/** Returns the legible copies of the name at the start of `statement`. */
function readNameCopies(statement: string[]): string[] {
  const words = statement
    .filter((word) => !FILLER_PATTERN.test(word))
    .map((word) => word.replace(JOINED_REPEAT_PATTERN, '$1'));
  const [first, second, third, fourth] = words;
  // Only its repeat shows that MARY ANN is one name.
  if (first !== second && first === third && second === fourth) {
    const isOneName = isName(second) && !STATE_CODES.has(second);
    return isName(first) ? [isOneName ? `${first} ${second}` : first] : [];
  }
  return readCopies(words, 0, (word) =>
    isCopyOf(word, first) ? word : null,
  ).filter(isName);
}
