import { selectByMajority, type RepeatGroup } from './selectByMajority';

/** Filler words, the name and its repeats fit in this many words. */
const MAX_STATEMENT_WORD_COUNT = 8;

const NAME_LABEL_PATTERN = /^(MY)?NAME(HR)?(IS)?$/;
/** These have other uses too, as in `NAVY OP`, so NAME takes precedence. */
const OPERATOR_LABEL_PATTERN = /^(OPR?|HANDLE|HNDL)$/;
/** After these the label refers to us or to a category: `UR NAME`, `GUD OP`. */
const OTHER_PERSON_PATTERN =
  /^(UR|YOUR|HIS|HER|XYL|DOG|PARK|SUMMIT|DR|GUD|GOOD|NICE|NEW|CW|SINGLE|MULTI|FER|FOR|THE)$/;
/** A single letter between the label and the name is noise. */
const FILLER_PATTERN = /^(IS|HR|HERE|NAME|[A-Z=])$/;
const NAME_PATTERN = /^[A-Z]{2,15}$/;
const JOINED_REPEAT_PATTERN = /^([A-Z]{3,}?|ED|AL)\1+$/;

/** Words that follow the label when the name itself was missed. */
const NON_NAMES = new Set(
  `ABT AGE AGN AND ANT AR AT BK BT BTU CALL CFM CL CPY CQ CU CUAGN CUL DE DR DX
  EE ES FB FER FOR FROM GA GB GE GL GM GN HI HOW HPE HW IN KN LOC MY NR NW OF OK
  OM ON OP PSE PWR RIG RPRT RPT RR RST SINCE SK SKCC SO SRI TEMP THE TKS TNX TO
  TU UR USA VY WAS WITH WX AGAIN LOST MISSED NOT PLEASE PLS SAME THANKS YOUR`.split(
    /\s+/,
  ),
);
const Q_CODE_PATTERN = /^Q[RST][A-Z]$/;

/** Returns the name that `words` introduce with NAME or OP, or null. */
export function extractName(words: string[]): string | null {
  return (
    findLabelledName(words, NAME_LABEL_PATTERN) ??
    findLabelledName(words, OPERATOR_LABEL_PATTERN)
  );
}

function findLabelledName(
  words: string[],
  labelPattern: RegExp,
): string | null {
  const groups = words.map((word, index) =>
    labelPattern.test(word) &&
    !OTHER_PERSON_PATTERN.test(words[index - 1] ?? '')
      ? readNameCopies(
          words.slice(index + 1, index + 1 + MAX_STATEMENT_WORD_COUNT),
        )
      : [],
  );
  return selectByMajority(groups);
}

/** Returns the legible copies of the name at the start of `statement`. */
function readNameCopies(statement: string[]): RepeatGroup {
  const words = statement
    .filter((word) => !FILLER_PATTERN.test(word))
    .map((word) => word.replace(JOINED_REPEAT_PATTERN, '$1'));
  const endIndex = words.findIndex((word) => !isCopyOf(word, words[0]));
  return (endIndex < 0 ? words : words.slice(0, endIndex)).filter(isName);
}

function isName(word: string): boolean {
  return (
    NAME_PATTERN.test(word) &&
    !NON_NAMES.has(word) &&
    !Q_CODE_PATTERN.test(word)
  );
}

/** True if the common start and end make up over half of the longer word. */
function isCopyOf(word: string, original: string): boolean {
  // In `OP VAL VA VA` the two letters are the state.
  if (word.length === 2) {
    return word === original;
  }
  const commonLength =
    countLeadingMatches([...word], [...original]) +
    countLeadingMatches([...word].reverse(), [...original].reverse());
  return commonLength > Math.max(word.length, original.length) / 2;
}

function countLeadingMatches(left: string[], right: string[]): number {
  const mismatchIndex = left.findIndex((item, index) => item !== right[index]);
  return mismatchIndex < 0 ? left.length : mismatchIndex;
}
