import { parseSerial } from '@/core/operating/cutNumbers';
import { isNearCopy } from '@/core/operating/isNearCopy';

import { findExchangeIndexes } from './findReports';
import { STATE_CODES } from './states';
import type { MentionFinder } from './types';
import {
  findLabelledIndexes,
  isValueEnd,
  readCopies,
  skipWords,
} from './vocabulary';

const SERIAL_LABEL_PATTERN = /^(NR|NUM|SERIAL|SER|SN)$/;
const MEMBERSHIP_PATTERN = /^(SKCC|FISTS|CWOPS|NAQCC|FOC|AGCW|MEMBER|CLUB)$/;
const SIGN_OFF_PATTERN = /^(7[23]|88|44)$/;
/** Letters alone are a number only if a zero gives them away: TTN, ATT. */
const CUT_NUMBER_PATTERN = /^(TT?[AUVEBDN][TN]|TT+[AUVEBDN]|TA[AE]|[AUVEN]TT)$/;
/** Where a serial number is due, any cut number but a closing word is one. */
const EXPECTED_CUT_NUMBER_PATTERN =
  /^(?!(TU|EE?)$)([TOAEN]+|[TA][TAUVEBDN]+|[UVBD][TAN]+)$/;

export const findSerials: MentionFinder = (passage, context) => {
  const { words } = passage;
  const { serial, state } = context.counterpart;
  const { isSerialDue } = context;

  function parseWord(word: string, isCertain: boolean): string | null {
    const isState =
      STATE_CODES.has(word) && (state !== null || serial === null);
    const pattern = isCertain
      ? EXPECTED_CUT_NUMBER_PATTERN
      : CUT_NUMBER_PATTERN;
    const isNumber = /\d/.test(word) || (pattern.test(word) && !isState);
    return (isNumber && parseSerial(word)?.toString()) || null;
  }

  function readSerialCopies(startIndex: number, isCertain: boolean): string[] {
    const index = skipWords(words, startIndex, /^(IS|\w*\*\S*)$/);
    const first = words[index];
    return readCopies(words, index, (word) =>
      word === first ||
      (isNearCopy(word, first) &&
        !SIGN_OFF_PATTERN.test(word) &&
        word.length > 1)
        ? parseWord(word, isCertain)
        : null,
    );
  }

  /** Outside a contest, a number after the report is usually something else. */
  function readUnlabelledCopies(index: number): string[] {
    const copies = readSerialCopies(index, isSerialDue);
    const nextWord = words[index + copies.length];
    const report = words[index - 1] ?? '';
    const isSerial =
      isSerialDue ||
      (copies.length > 0 &&
        !SIGN_OFF_PATTERN.test(words[index]) &&
        !isNearCopy(words[index], report) &&
        (isValueEnd(nextWord) ||
          nextWord === report ||
          STATE_CODES.has(nextWord) ||
          /^[0T]/.test(words[index]) ||
          /^[5E]NN$/.test(report)));
    return isSerial && !/^(W|WATTS?|DB)$/.test(nextWord) ? copies : [];
  }

  const hasMembership = words.some((word) => MEMBERSHIP_PATTERN.test(word));
  return [
    ...findExchangeIndexes(passage, context).map((index) => ({
      copies: readUnlabelledCopies(index),
      evidence: 'position' as const,
    })),
    ...findLabelledIndexes(words, SERIAL_LABEL_PATTERN).map((index) => ({
      copies: hasMembership
        ? []
        : readSerialCopies(index, isSerialDue && words[index - 2] !== 'QTH'),
      evidence: 'label' as const,
    })),
  ];
};
