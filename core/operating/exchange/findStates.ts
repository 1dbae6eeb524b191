import { findExchangeIndexes } from './findReports';
import { STATE_CODES, STATE_CODES_BY_NAME } from './states';
import type { ExchangeContext, Mention, MentionFinder } from './types';
import {
  findLabelledIndexes,
  isValueEnd,
  readCopies,
  skipWords,
} from './vocabulary';

const STATE_LABEL_PATTERN = /^(STATE|SPC|PROV|PROVINCE|QTH)$/;
/** Codes that are also a word, a greeting or a prosign. */
const AMBIGUOUS_CODE_PATTERN = /^(AL|AR|DE|GA|HI|IN|LA|ME|MT|OH|OK|ON|OR|SK)$/;
/** Includes a serial number and an illegible copy. */
const FILLER_PATTERN = /^(IS|HR|HERE|FROM|QSB|QR[MNP]|[=EIT]|\d+|\w*\*\S*)$/;

/** Returns the copies of the state that starts at `startIndex`, as codes. */
export function readStateCopies(
  words: string[],
  startIndex: number,
  { homeStates }: ExchangeContext,
): string[] {
  const [word, nextWord] = words.slice(startIndex, startIndex + 2);
  const namedCode =
    STATE_CODES_BY_NAME.get(`${word} ${nextWord}`) ??
    STATE_CODES_BY_NAME.get(word);
  if (namedCode) {
    return [namedCode];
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
  const isLaughter = word === 'HI' && homeStates.size > 1;
  const isProsign = word === 'AR' && /^(K|KN|<KN>)$/.test(nextWord);
  const isState =
    homeStates.has(word) &&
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
    const isPreposition = copies.length === 0 && words[index] === 'IN';
    return {
      copies: isPreposition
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
