import { extractName } from './exchange/extractName';
import { extractReport } from './exchange/extractReport';

interface Exchange {
  rstRcvd: string | null;
  /** In upper case, as it was sent. */
  name: string | null;
}

/** A word and the error signal (eight dits, more or less) that cancels it. */
const CANCELLED_WORD_PATTERN = /[A-Z0-9?]{1,20} ?(<HH>|E{5,}|( E){5,}\b)/g;
/** A label joined to a name, whose repeat shows where it starts: NAMEBOB BOB. */
const JOINED_NAME_PATTERN = /\b(NAME(?:HR)?(?:IS)?|OP)(?=([A-Z]{2,15}) \2\b)/g;
/** NM is also New Mexico, so it is a label only before a repeated name. */
const SHORT_LABEL_PATTERN = /\bNM(?= (?:HR )?(?:IS )?([A-Z]{3,15}) \1\b)/g;
/** A report with a slash before its repeat or serial number: 579/001. */
const SLASHED_REPORT_PATTERN = /(^|[^\d.])([1-5][1-9N][9N])\//g;
/** A prosign, a word with any `?` or decimals, or a separator between topics. */
const WORD_PATTERN = /<[A-Z]+>|[A-Z0-9?]+([./]\d+)*|[=+\n]/g;

/**
 * Reads the signal report and the operator's name from what one station sent.
 * A value that was not sent, or whose repeats contradict each other, is null.
 * A word with a `?` is a question or a miscopy, and is never used.
 */
export function extractExchange(text: string): Exchange {
  const words =
    text
      .toUpperCase()
      .replace(CANCELLED_WORD_PATTERN, ' ')
      .replace(JOINED_NAME_PATTERN, '$1 ')
      .replace(SHORT_LABEL_PATTERN, 'OP')
      .replace(SLASHED_REPORT_PATTERN, '$1$2=')
      .match(WORD_PATTERN) ?? [];
  return { rstRcvd: extractReport(words), name: extractName(words) };
}
