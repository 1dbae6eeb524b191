import { findExchangeIndexes } from './findReports';
import { STATE_CODES, STATE_CODES_BY_NAME } from './states';
import type { ExchangeContext, Mention, MentionFinder } from './types';
import {
  findLabelledIndexes,
  isKeyword,
  isValueEnd,
  readCopies,
  skipWords,
} from './vocabulary';

const STATE_LABEL_PATTERN = /^(STATE|SPC|PROV|PROVINCE|QTH)$/;
/** Codes that are also a word, a greeting or a prosign. */
const AMBIGUOUS_CODE_PATTERN = /^(AL|AR|DE|GA|HI|IN|LA|ME|MT|OK|ON|OR|SK)$/;
/** Includes a serial number, the power, a reference and an illegible copy. */
const FILLER_PATTERN =
  /^(IS|HR|HERE|ALSO|FROM|AT|P2P|QSB|QR[MNP]|[=EIT]|\d+W?|\[.*|\w*\*\S*)$/;

/** Returns the copies of the state that starts at `startIndex`, as codes. */
export function readStateCopies(
  words: string[],
  startIndex: number,
  { homeStates }: ExchangeContext,
): string[] {
  const [word, nextWord] = words.slice(startIndex, startIndex + 2);
  const twoWordCode = STATE_CODES_BY_NAME.get(`${word} ${nextWord}`);
  const namedCode = twoWordCode ?? STATE_CODES_BY_NAME.get(word);
  if (namedCode && namedCode !== word) {
    // NEW YORK CITY and PORT WASHINGTON NY are towns.
    const followingWord = words[startIndex + (twoWordCode ? 2 : 1)];
    const isTown =
      followingWord === 'CITY' ||
      (STATE_CODES.has(followingWord) &&
        !AMBIGUOUS_CODE_PATTERN.test(followingWord));
    return isTown ? [] : [namedCode];
  }
  const copies = readCopies(words, startIndex, (copy) =>
    STATE_CODES.has(copy) &&
    (copy === word || !AMBIGUOUS_CODE_PATTERN.test(copy))
      ? copy
      : null,
  );
  if (!AMBIGUOUS_CODE_PATTERN.test(word)) {
    return copies;
  }
  const repeats = readCopies(copies, 0, (copy) =>
    copy === word ? copy : null,
  );
  const isLaughter =
    word === 'HI' &&
    homeStates.size > 1 &&
    !/^(BK|TU)$/.test(words[startIndex + repeats.length]);
  const isProsign = word === 'AR' && /^(K|KN|<KN>)$/.test(nextWord);
  // A repeat also counts from across the border, as from a visitor to Ontario.
  const isPlausible =
    repeats.length > 1 && word !== 'SK'
      ? homeStates.size > 0
      : homeStates.has(word);
  const isState =
    isPlausible &&
    !isLaughter &&
    !isProsign &&
    (repeats.length > 1 || isValueEnd(nextWord) || /^\d/.test(nextWord));
  return isState ? repeats : [];
}

/** Finds a state after its label or after the report. findLocations has the rest. */
export const findStates: MentionFinder = (passage, context) => {
  const { words } = passage;
  const { serial, state } = context.counterpart;

  function readMention(startIndex: number, evidence: Mention['evidence']) {
    const index = skipWords(words, startIndex, FILLER_PATTERN);
    const copies = readStateCopies(words, index, context);
    // `IN MA`, or a name or town before the state: `BOB MA`.
    const canFollow =
      words[index] === 'IN' ||
      (/^[A-Z]{3,}$/.test(words[index]) &&
        !isKeyword(words[index]) &&
        words[index + 1] !== state &&
        !AMBIGUOUS_CODE_PATTERN.test(words[index + 1]));
    return {
      copies:
        copies.length === 0 && canFollow
          ? readStateCopies(words, index + 1, context)
          : copies,
      evidence,
    };
  }

  // Where serial numbers are exchanged, `5NN TN` is number 9.
  const isCutNumber = (index: number) =>
    serial !== null && state === null && /^(TN|NT|NE|ON)$/.test(words[index]);
  // NEW YORK and WASHINGTON are towns too.
  const isTown = (index: number) =>
    words[index - 1] === 'QTH' &&
    !STATE_CODES.has(words[skipWords(words, index, FILLER_PATTERN)]);
  return [
    ...findExchangeIndexes(passage, context)
      .filter((index) => !isCutNumber(index))
      .map((index) => readMention(index, 'position')),
    ...findLabelledIndexes(words, STATE_LABEL_PATTERN)
      .filter((index) => !isTown(index))
      .map((index) => readMention(index, 'label')),
  ];
};
