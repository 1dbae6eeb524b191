import { isCallsign } from '@/core/callsign/classifyToken';
import { parseRst } from '@/core/logbook/parseRst';

/** What real reports look like. Other three-digit numbers need a label. */
const USUAL_REPORT_PATTERN = /^[3-5][1-9N][9N]$/;
const REPORT_LABELS = new Set(['RST', 'RPRT', 'REPORT']);

const QUANTITY_LABELS = new Set([
  'TEMP',
  'AGE',
  'PWR',
  'NR',
  'WX',
  'ABT',
  'AM',
  'AT',
  'ON',
  'UP',
  'OF',
  'SKCC',
]);
const UNITS = new Set([
  'F',
  'C',
  'W',
  'WATTS',
  'YRS',
  'YEARS',
  'DEG',
  'DEGREES',
  'FT',
  'FEET',
  'M',
  'KM',
  'MILES',
]);
/** May stand between a label and its value. */
const LINKING_WORDS = new Set(['IS', 'HR', 'HERE', 'NW']);

/** Abbreviations that are also a US state or a name. */
const STATE_OR_NAME_TOKENS = new Set([
  'GA',
  'HI',
  'DE',
  'AR',
  'TX',
  'ANT',
  'ANI',
]);
const NAME_LABELS = new Set(['NAME', 'OP']);
/** A town of two words, sent twice, and its state. */
const MAX_QTH_WORD_COUNT = 6;
const SENTENCE_ENDS = new Set(['=', '.', '?', 'ES']);

/** Each begins a new subject, for which operators send no punctuation. */
const TOPIC_TOKENS = new Set([
  'GM',
  'GE',
  'TNX',
  'TKS',
  'UR',
  'NAME',
  'OP',
  'QTH',
  'RIG',
  'PWR',
  'WX',
  'HW',
]);
/** After one of these, the sentence goes on. */
const CONNECTING_TOKENS = new Set([
  'ES',
  'AND',
  'MY',
  'UR',
  'THE',
  'FER',
  'FOR',
  'MNI',
  'VY',
  'PSE',
  'RPT',
  'FB',
  'NICE',
  'ON',
  ',',
]);

export function isTopicStart(tokens: string[], index: number): boolean {
  return (
    TOPIC_TOKENS.has(tokens[index]) && !CONNECTING_TOKENS.has(tokens[index - 1])
  );
}

export function hasReportForm(token: string): boolean {
  return USUAL_REPORT_PATTERN.test(token);
}

/** Returns the three digits of `tokens[index]` if it is used as a report. */
export function readReport(tokens: string[], index: number): string | null {
  const isReport =
    REPORT_LABELS.has(findLabel(tokens, index)) ||
    (hasReportForm(tokens[index]) && !isQuantity(tokens, index));
  return isReport ? parseRst(tokens[index]) : null;
}

/** True if `tokens[index]` is a number, name or place, whatever else it can mean. */
export function isLiteralValue(tokens: string[], index: number): boolean {
  const token = tokens[index];
  if (/^\d+$/.test(token)) {
    return isQuantity(tokens, index);
  }
  const label = findLabel(tokens, index);
  return (
    STATE_OR_NAME_TOKENS.has(token) &&
    !(token === 'DE' && isCallsign(tokens[index + 1] ?? '')) &&
    (NAME_LABELS.has(label) || hasReportForm(label) || isInQth(tokens, index))
  );
}

function isQuantity(tokens: string[], index: number): boolean {
  return (
    QUANTITY_LABELS.has(findLabel(tokens, index)) ||
    UNITS.has(tokens[index + 1])
  );
}

function isInQth(tokens: string[], index: number): boolean {
  const earlierTokens = tokens.slice(
    Math.max(0, index - MAX_QTH_WORD_COUNT),
    index,
  );
  const qthIndex = earlierTokens.lastIndexOf('QTH');
  return (
    qthIndex >= 0 &&
    !earlierTokens.slice(qthIndex).some((token) => SENTENCE_ENDS.has(token))
  );
}

/** Returns the word before `tokens[index]` and its repeats. */
function findLabel(tokens: string[], index: number): string {
  let labelIndex = index - 1;
  while (
    LINKING_WORDS.has(tokens[labelIndex]) ||
    tokens[labelIndex] === tokens[index]
  ) {
    labelIndex--;
  }
  return tokens[labelIndex] ?? '';
}
