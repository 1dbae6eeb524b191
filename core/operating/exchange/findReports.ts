import { DEFAULT_RST, parseRst } from '@/core/logbook/parseRst';

import type { ExchangeContext, Mention, Passage } from './types';
import { isValueEnd, readCopies } from './vocabulary';

/** The patterns that end in `$` match this many words before a number. */
const CONTEXT_WORD_COUNT = 6;

const REPORT_LABEL_PATTERN =
  /\b(RST|UR|YOUR|U|YOU|RPRT|RPT|REPORT|SIGS?|SIGNALS?)( (IS|ARE|R|A|HR|HERE|NW|NOW|FB|GUD|VY|ABT|ALSO|SOLID|STILL|[=EIT]|\S*[?*]\S*))*$/;
/** The station thanks us for, or asks about, the report that we sent. */
const ACKNOWLEDGEMENT_PATTERN =
  /\b(FER|FOR|FR|MY|ON)( (THE|UR|NICE|FB|GUD))*( (RST|RPRT|RPT|REPORT))?( (OF|IS))?$/;
const CONFIRMATION_PATTERN = /\b(QSL|CFM|CPY|CPI|GOT|RCVD)( THE)?( UR)?$/;
const THANKS_PATTERN = /\b(R+|TU|TNX|TKS|OK|FB)$/;
const OTHER_LABEL_PATTERN =
  /\b(NOT|NR|NO|NUM|SN|PWR|POWER|RIG|IC|FT|TS|AGE|TEMP|QSY|QRG|FREQ|ON|UP|DWN|ALT|BOX|SKCC|FISTS|CWOPS|NAQCC|REF|[PSI]OTA|EU|NA|AS|AF|OC|SA)( (IS|HR|ABT|TO))*$/;
const UNIT_PATTERN = /^(W|WATTS?|WTS|MW|[KM]HZ|M|MTRS?|FT|FEET|KM|MILES|ASL)$/;
/** With no label, only the usual tone of 9 tells a report from a number. */
const USUAL_REPORT_PATTERN = /^[2-5].9$/;

interface ReportMention extends Mention {
  /** The index after the last copy, where the rest of an exchange starts. */
  endIndex: number;
}

/** Returns the signal reports that the sender of `passage` gives. */
export function findReports(
  { words, isCorrection }: Passage,
  context: ExchangeContext,
): ReportMention[] {
  const mentions: ReportMention[] = [];
  // Asked to repeat, a contest station sends only its serial number.
  const isSerialFirst =
    isCorrection &&
    context.isSerialDue &&
    parseReport(words[0] ?? '') !== DEFAULT_RST &&
    words.every((word) => word === words[0] || !/\d/.test(word));

  for (let index = 0; index < words.length; index++) {
    const numbers = readCopies(words, index, parseReport);
    if (numbers.length > 0 && !(index === 0 && isSerialFirst)) {
      const mention = readMention(words, index, numbers, context);
      // A bare number after the report is another part of the exchange.
      const isSurplus =
        mention?.evidence === 'position' &&
        mentions.some(({ evidence }) => evidence !== 'echo');
      if (mention && mention.copies.length > 0 && !isSurplus) {
        mentions.push(mention);
      }
    }
    index += numbers.length;
  }
  return mentions;
}

function parseReport(word: string): string | null {
  return word.length === DEFAULT_RST.length ? parseRst(word) : null;
}

/** `numbers` are the words from `index` on that have the form of a report. */
function readMention(
  words: string[],
  index: number,
  numbers: string[],
  { counterpart, isSerialDue }: ExchangeContext,
): ReportMention | null {
  const lead = words
    .slice(Math.max(0, index - CONTEXT_WORD_COUNT), index)
    .join(' ');
  const isLabelled = REPORT_LABEL_PATTERN.test(lead);
  if (
    ACKNOWLEDGEMENT_PATTERN.test(lead) ||
    OTHER_LABEL_PATTERN.test(lead) ||
    // In `RST 579 W QSB` the W means with.
    (!isLabelled && UNIT_PATTERN.test(words[index + numbers.length] ?? ''))
  ) {
    return null;
  }

  const [report] = numbers;
  // In the contest exchange `5NN 239` the second number is not a repeat.
  const isContestForm =
    isSerialDue || (report === DEFAULT_RST && !/\bRST\b/.test(lead));
  const copies = readCopies(numbers, 0, (number) =>
    (isContestForm ? number === report : number[2] === report[2])
      ? number
      : null,
  );
  const endIndex = index + copies.length;

  const isConfirmation = CONFIRMATION_PATTERN.test(lead);
  const isEcho =
    report === counterpart.report &&
    (isValueEnd(words[endIndex]) || words[endIndex] === 'UR') &&
    (isConfirmation || THANKS_PATTERN.test(lead));
  // `CFM 599` often is the report, whereas `QSL 579` only repeats ours.
  const isOnlyEcho =
    isEcho &&
    isConfirmation &&
    !isLabelled &&
    copies.length === 1 &&
    report !== DEFAULT_RST;
  if (isOnlyEcho) {
    return null;
  }
  const isAfterSignOff = /\b(TU|GL) 73\b|\b73 (TU|GL|EE)\b/.test(lead);
  const evidence = isLabelled ? 'label' : 'position';
  return {
    copies: copies.filter(
      (copy) => isLabelled || USUAL_REPORT_PATTERN.test(copy),
    ),
    evidence: isEcho || isAfterSignOff ? 'echo' : evidence,
    endIndex,
  };
}

/** Returns the indexes at which a value needs no label. */
export function findExchangeIndexes(
  passage: Passage,
  context: ExchangeContext,
): number[] {
  const indexes = findReports(passage, context).map(({ endIndex }) => endIndex);
  return passage.isCorrection && indexes.length === 0 ? [0] : indexes;
}
