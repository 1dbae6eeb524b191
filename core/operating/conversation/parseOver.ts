import { classifyToken, isCallsign } from '@/core/callsign/classifyToken';
import { tokenizeWord } from '@/core/callsign/tokenizeWord';
import { parseSerial } from '@/core/operating/cutNumbers';
import { STATE_CODES } from '@/core/operating/exchange/states';
import { isKeyword } from '@/core/operating/exchange/vocabulary';
import type { Statement } from '@/core/operating/types';

import {
  ANSWER_PATTERN,
  CLOSING_PATTERN,
  isCqAt,
  OPENING_PATTERN,
} from './procedureWords';
import { splitStatements } from './splitStatements';

/** What the text of a statement says about who sent it to whom. */
export interface ParsedStatement extends Pick<Statement, 'text' | 'kind'> {
  /** Each call after DE, or in a CQ. */
  signatures: string[];
  /** The call before DE. */
  calledSign: string | null;
  /** The calls that open the text, which may be either station's. */
  leadingCalls: string[];
  /** The call after the closing words, which may be either station's. */
  trailingCall: string | null;
  /** A questioned or incomplete call that opens the text: `DEF?`, `N4`. */
  fragment: string | null;
  /** The first word of `DEF 559`, which is a part of a call or else a name. */
  possibleFragment: string | null;
}

/** What a plain call holds besides call signs. A single letter but R is noise. */
const PROCEDURE_PATTERN =
  /^(DE|KN|BK|AR|PSE|P2P|S2S|QRP|DX|<(KN|BK|KA)>|[A-QS-Z+=*/])$/;
/** 73 or SK, but not as an age, a temperature, a serial number or a province. */
const SIGN_OFF_PATTERN =
  /(^| )(?!(AGE|TEMP|IS|ABT|NR|[5E]NN|599) )(\S+ )(7[23]|<?SK>?|CL|CUL|GL)( |$)|^(7[23]|<?SK>?)( |$)/;
const THANKS_PATTERN = /^(TU|TNX|EE)$/;
/** Thanks end a contact only in an over this short: `R TU K1ABC EE`. */
const MAX_THANKS_TOKEN_COUNT = 4;
/** The start or the end of a call, with any uncertain character. */
const FRAGMENT_PATTERN =
  /^([A-Z*]{1,2}\d[A-Z*]*|\d[A-Z]{2,3}|[A-Z]{1,2}\*[A-Z]{2,3})$/;
const NON_FRAGMENT_PATTERN = /^(P2P|S2S|2FER|S\d|[\dTAEN*]+|\w*5NN|\w+[5\d]N)$/;

/** Beside DE, any word with a digit is meant as a call, however garbled. */
function resemblesCall(token = ''): boolean {
  return token.length > 3 ? /[A-Z]\d|\*/.test(token) : isCallsign(token);
}

/** Splits the text of an over into statements, and finds the calls in each. */
export function parseOver(text: string): ParsedStatement[] {
  const words = text.toUpperCase().match(/\S+/g) ?? [];
  return splitStatements(words).map(parseStatement);
}

function parseStatement(words: string[]): ParsedStatement {
  const text = words.join(' ');
  const tokens = words.flatMap(tokenizeWord);
  const kind = classifyStatement(tokens, text);
  const deIndexes = tokens.flatMap((token, index) =>
    token === 'DE' && resemblesCall(tokens[index + 1]) ? [index] : [],
  );
  const signatures =
    deIndexes.length === 0 && kind === 'cq'
      ? tokens.filter(isCallsign)
      : deIndexes.map((index) => readSignature(tokens, index + 1));
  const trailingCall = findTrailingCall(tokens);
  const { leadingCalls, fragment } = readOpening(tokens);
  return {
    text,
    kind,
    signatures: signatures.filter((call) => classifyToken(call) !== null),
    calledSign:
      deIndexes.map((index) => tokens[index - 1]).find(resemblesCall) ?? null,
    // The call of `TU K1ABC` closes the text.
    leadingCalls: leadingCalls.filter(
      (call) => kind !== 'signOff' || call !== trailingCall,
    ),
    trailingCall,
    fragment,
    possibleFragment:
      /^[A-Z]{2,3}$/.test(tokens[0]) &&
      !isKeyword(tokens[0]) &&
      ANSWER_PATTERN.test(tokens[1])
        ? tokens[0]
        : null,
  };
}

/** Takes the repeat of a call whose first copy is garbled. */
function readSignature(tokens: string[], index: number): string {
  return classifyToken(tokens[index]) === null && isCallsign(tokens[index + 1])
    ? tokens[index + 1]
    : tokens[index];
}

function classifyStatement(tokens: string[], text: string): Statement['kind'] {
  const content = tokens.filter(
    (token) => !PROCEDURE_PATTERN.test(token) && !resemblesCall(token),
  );
  const isContestCq =
    content.some((token) => /^(TEST|UP)$/.test(token)) &&
    content.every((token) => /^(TEST|UP|TU|R|\d)$/.test(token));
  if (isContestCq || tokens.some((_, index) => isCqAt(tokens, index))) {
    return 'cq';
  }
  // One stray word is the end of another caller's call.
  const isStray =
    content.length === 1 &&
    /^[A-Z*]{2,3}$/.test(content[0]) &&
    !isKeyword(content[0]) &&
    !STATE_CODES.has(content[0]) &&
    parseSerial(content[0]) === null;
  if ((content.length === 0 || isStray) && tokens.some(isCallsign)) {
    return 'call';
  }
  const isThanks =
    tokens.length <= MAX_THANKS_TOKEN_COUNT &&
    content.some((token) => THANKS_PATTERN.test(token)) &&
    content.every((token) => OPENING_PATTERN.test(token));
  return isThanks || SIGN_OFF_PATTERN.test(text) ? 'signOff' : 'message';
}

function findTrailingCall(tokens: string[]): string | null {
  const [lastToken, previousToken] = tokens
    .filter((token) => !/^(K|KN|BK|EE?|UP|\+|<\w+>)$/.test(token))
    .filter((token, index, rest) => token !== rest[index - 1])
    .reverse();
  // A call after the report signs it, unless it is a cut number such as T2N.
  const isSigned =
    CLOSING_PATTERN.test(previousToken) ||
    (parseSerial(lastToken ?? '') === null &&
      (/\d/.test(previousToken) || STATE_CODES.has(previousToken)));
  return isSigned && isCallsign(lastToken) ? lastToken : null;
}

function readOpening(
  tokens: string[],
): Pick<ParsedStatement, 'leadingCalls' | 'fragment'> {
  const startIndex = tokens.findIndex(
    (token) => !OPENING_PATTERN.test(token) && !/^(P2P|S2S|QRP)$/.test(token),
  );
  const opening = startIndex < 0 ? [] : tokens.slice(startIndex);
  const endIndex = opening.findIndex((token) => !resemblesCall(token));
  const leadingCalls = opening
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter(isCallsign);
  const [first = '', second] = opening;
  const isQuestioned =
    second === '?' && !isKeyword(first) && /^[A-Z]{1,3}$|\d[A-Z]/.test(first);
  const isIncomplete =
    leadingCalls.length === 0 && FRAGMENT_PATTERN.test(first);
  // N4 is also the cut number 94.
  const isOtherWord =
    NON_FRAGMENT_PATTERN.test(first) &&
    !(/^[NAE]\d/.test(first) && ANSWER_PATTERN.test(second));
  return (isQuestioned || isIncomplete) && !isOtherWord
    ? { leadingCalls: [], fragment: first }
    : { leadingCalls: [...new Set(leadingCalls)], fragment: null };
}
