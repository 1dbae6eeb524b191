import { DEFAULT_RST, parseRst } from '@/core/logbook/parseRst';

import { selectByMajority, type RepeatGroup } from './selectByMajority';

/** The patterns that end in `$` match this many words before a number. */
const CONTEXT_WORD_COUNT = 6;

const REPORT_LABEL_PATTERN =
  /\b(RST|UR|YOUR|U|RPRT|RPT|REPORT|SIGS?)( (IS|ARE|R|HR|HERE|NW|NOW|FB|GUD|VY|ABT|ALSO|[=EIT]|\S*\?\S*))*$/;
/** The station thanks us for, or repeats, the report that we sent. */
const ACKNOWLEDGEMENT_PATTERN =
  /\b(FER|FOR|MY)( (THE|UR|NICE|FB|GUD))*( (RST|RPRT|RPT|REPORT))?( (OF|IS))?$/;
const OTHER_LABEL_PATTERN =
  /\b(NR|NO|NUM|SN|PWR|POWER|RIG|IC|FT|TS|AGE|TEMP|QSY|QRG|FREQ|ON|UP|DWN|ALT|BOX|SKCC|FISTS|CWOPS|NAQCC|REF|[PSI]OTA|EU|NA|AS|AF|OC|SA)( (IS|HR|ABT|TO))*$/;
const UNIT_PATTERN = /^(W|WATTS?|WTS|MW|[KM]HZ|M|MTRS?|FT|FEET|KM|MILES|ASL)$/;

/** A report joined to its label, its repeat or the word after it. */
const JOINED_REPORT_PATTERN =
  /^(R|TU|FB|G[AEM])?(UR)?(RST)?(IS)?([1-5][1-9N][9N])(\5)*(K|BK|TU|QSB|QR[MN])?$/;
/** A contest report joined to the serial number, zone or state. */
const JOINED_CONTEST_PATTERN = /^(5NN|599(?=\d{3}|0\d|[A-Z]{2}))(\w+)$/;
/** A labelled report whose digits were sent as separate words. */
const SPACED_REPORT_PATTERN = /\b(RST|UR|IS) ([1-5]) ?([1-9N]) ?([9N])\b/g;

/** Returns the signal report among `words`, as three digits, or null. */
export function extractReport(words: string[]): string | null {
  const tokens = separateReports(words);
  const labelledGroups: RepeatGroup[] = [];
  const unlabelledGroups: RepeatGroup[] = [];

  for (let index = 0; index < tokens.length; index++) {
    const copies = readReportRun(tokens, index);
    if (copies.length === 0) {
      continue;
    }
    const context = tokens
      .slice(Math.max(0, index - CONTEXT_WORD_COUNT), index)
      .join(' ');
    index += copies.length;
    if (isOtherNumber(context, tokens[index] ?? '')) {
      continue;
    }
    const reports = dropSerialNumber(copies, context);
    if (REPORT_LABEL_PATTERN.test(context)) {
      labelledGroups.push(reports);
    } else {
      // With no label, only the usual tone of 9 tells a report from a number.
      unlabelledGroups.push(reports.filter((copy) => /^[2-5].9$/.test(copy)));
    }
  }
  return selectByMajority(
    labelledGroups.length > 0 ? labelledGroups : unlabelledGroups,
  );
}

/** Makes each report one token, except in a call sign such as UR5NN. */
function separateReports(words: string[]): string[] {
  const callsigns = new Set(
    words.filter((_, index) =>
      [words[index - 1], words[index + 1]].includes('DE'),
    ),
  );
  return words
    .join(' ')
    .replace(SPACED_REPORT_PATTERN, '$1 $2$3$4')
    .split(' ')
    .flatMap((word) => {
      const match =
        JOINED_REPORT_PATTERN.exec(word) ?? JOINED_CONTEST_PATTERN.exec(word);
      return match && !callsigns.has(word)
        ? match.slice(1).filter(Boolean)
        : [word];
    });
}

function readReportRun(tokens: string[], startIndex: number): string[] {
  const copies: string[] = [];
  for (let index = startIndex; index < tokens.length; index++) {
    const report = parseRst(tokens[index]);
    if (report === null) {
      break;
    }
    copies.push(report);
  }
  return copies;
}

function isOtherNumber(context: string, nextToken: string): boolean {
  return (
    ACKNOWLEDGEMENT_PATTERN.test(context) ||
    OTHER_LABEL_PATTERN.test(context) ||
    // In `RST 579 W QSB` the W means with.
    (UNIT_PATTERN.test(nextToken) && !REPORT_LABEL_PATTERN.test(context))
  );
}

/** In the contest exchange `5NN 239` the second number is not a repeat. */
function dropSerialNumber(copies: string[], context: string): string[] {
  return copies[0] === DEFAULT_RST && !/\bRST\b/.test(context)
    ? [DEFAULT_RST]
    : copies;
}
