import { markReferences } from './findReferences';
import type { Passage, Turn } from './types';

/** A word, its repeats, and the error signal (about eight dits) that cancels it. */
const CANCELLED_WORD_PATTERN =
  /(^|[ =])([^ =]{1,20}?)( \2)* ?(<HH>|E{5,}|( E){5,}\b)/g;
/** A label joined to a name, whose repeat shows where it starts: NAMEBOB BOB. */
const JOINED_LABEL_PATTERN =
  /\b(NAME(?:HR)?(?:IS)?|OP|QTH)(?=([A-Z]{2,15}) \2\b)/g;
/** NM is also New Mexico, so it is a label only where a name clearly follows. */
const SHORT_LABEL_PATTERN =
  /\bNM(?= (?:HR |IS )+[A-Z]{2}| ([A-Z]{3,15}) (\1|QTH)\b)/g;
/** A report with a slash before its repeat or serial number: 579/001. */
const SLASHED_REPORT_PATTERN = /(^|[^\d.])([1-5][1-9N][9N])\//g;
/** A labelled report whose digits were sent as separate words. */
const SPACED_REPORT_PATTERN = /\b(RST|UR|IS|ARE) ([1-5]) ?([1-9N]) ?([9N])\b/g;
/** Other digits that were sent as separate words. */
const SPACED_DIGITS_PATTERN = /(^| )\d( \d){2,3}(?= |$)/g;
/** The full stop of ST. LOUIS ends no sentence. */
const ABBREVIATION_PATTERN = /\b([SFM]T|[NSEW])\./g;
/** A prosign, a reference, a word with any `?` or decimals, or a separator. */
const WORD_PATTERN = /<[A-Z]+>|\[\S+?\]|[A-Z0-9?*]+([./]\d+)*|[=+.,]/g;

/** A report joined to its label, its repeat or the word after it. */
const JOINED_REPORT_PATTERN =
  /^(R|TU|FB|G[AEM])?(UR)?(RST)?(IS)?([1-5][1-9N][9N])(\5)*(C|K|[A-Z]{2}|QSB|QR[MN])?$/;
/** A contest report joined to the serial number, zone or state. */
const JOINED_CONTEST_PATTERN = /^(5NN|599(?=\d{3}|0\d|[A-Z]{2}))(\w+)$/;

/** NO and `?` are corrections only at the start, or before a number. */
const CORRECTION_PATTERN =
  /\b(?:SRI|SORRY|CORR|CORRECTION|OOPS|I MEAN)\b|^ ?(?:NR )?(?:NO? )+|(?<=[\dN]) (?:NO|\?)(?= \d)/;
/** What precedes the value in an answer: `W9XYZ DE K1ABC R R`. */
const ANSWER_PREAMBLE_PATTERN =
  /^\s*((\S+ )?DE \S*\d\S* |(R+|BK|<BK>|QSL|SRI|=|[A-Z]{1,2}\d[A-Z]{2,3}) )*/;

/** The label that an answer to each question may leave out. */
const QUESTION_LABELS: Readonly<Record<string, string>> = {
  NAME: 'NAME',
  OP: 'NAME',
  QTH: 'QTH',
  STATE: 'STATE',
  ST: 'STATE',
  SPC: 'STATE',
  NR: 'NR',
  NUM: 'NR',
  SERIAL: 'NR',
  RST: 'RST',
  RPRT: 'RST',
  REF: 'REF',
  PARK: 'REF',
};
const TOPIC = `(${Object.keys(QUESTION_LABELS).join('|')})`;
const QUESTION_PATTERN = new RegExp(
  `\\b${TOPIC}(?: ?\\?| (?:AGN|PSE|PLS)\\b)|\\b(?:RPT|PSE|AGN)(?: UR| MY)? ${TOPIC}\\b`,
);
const DOUBLE_QUESTION_PATTERN = new RegExp(
  `\\b${TOPIC}\\??( ES| AND)? ${TOPIC} ?\\?`,
);
const REPEAT_REQUEST_PATTERN =
  /\b(AGN|RPT) ?\?|PSE (AGN|RPT)|AGN PSE|^(AGN|\?)/;

export function isRepeatRequest(text: string): boolean {
  return QUESTION_PATTERN.test(text) || REPEAT_REQUEST_PATTERN.test(text);
}

function splitWords(text: string): string[] {
  const words: string[] =
    markReferences(text)
      .replace(JOINED_LABEL_PATTERN, '$1 ')
      .replace(SHORT_LABEL_PATTERN, 'OP')
      .replace(SLASHED_REPORT_PATTERN, '$1$2 ')
      .replace(SPACED_REPORT_PATTERN, '$1 $2$3$4')
      .replace(
        SPACED_DIGITS_PATTERN,
        (digits) => ` ${digits.replace(/ /g, '')}`,
      )
      .replace(ABBREVIATION_PATTERN, '$1 ')
      .match(WORD_PATTERN) ?? [];
  // UR5NN beside DE is a call sign.
  const callsigns = new Set(
    words.filter((_, index) =>
      [words[index - 1], words[index + 1]].includes('DE'),
    ),
  );
  return words.flatMap((word) => {
    const match =
      JOINED_REPORT_PATTERN.exec(word) ?? JOINED_CONTEST_PATTERN.exec(word);
    return match && !callsigns.has(word)
      ? match.slice(1).filter(Boolean)
      : [word.replace(/^(\.|BT|<BT>)$/, '=')];
  });
}

/** Splits `turn` at its corrections, and labels an answer like its question. */
export function splitPassages(turn: Turn): Passage[] {
  const { prompt = '', isPresumed = false } = turn;
  const question = DOUBLE_QUESTION_PATTERN.test(prompt)
    ? null
    : QUESTION_PATTERN.exec(prompt);
  const label = question ? QUESTION_LABELS[question[1] ?? question[2]] : '';
  const isRequested = isRepeatRequest(prompt);
  const text = turn.text.toUpperCase().replace(CANCELLED_WORD_PATTERN, '$1');
  const labelledText = isRequested
    ? `${label} ${text.replace(ANSWER_PREAMBLE_PATTERN, '')}`
    : text;

  return labelledText.split(CORRECTION_PATTERN).map((part, index, parts) => {
    const punctuatedWords = splitWords(
      index > 0 ? labelCorrection(part, parts[index - 1]) : part,
    );
    return {
      words: punctuatedWords.filter((word) => word !== ','),
      punctuatedWords,
      prompt,
      isCorrection: isRequested || index > 0,
      isPresumed,
    };
  });
}

/** In `NAME BOD SRI BOB BOB`, the repeated word has the label of the wrong one. */
function labelCorrection(text: string, precedingText: string): string {
  const label = /\b(NAME|OP|QTH)( IS| HR)*( [A-Z]+){1,2} $/.exec(precedingText);
  return label && /^ ([A-Z]+) \1\b/.test(text) ? label[1] + text : text;
}
