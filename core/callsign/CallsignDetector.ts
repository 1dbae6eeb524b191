import { ERROR_SIGN } from '@/core/morse/alphabet';
import { getParsableText } from '@/core/transcript/text';
import type { TranscriptWord } from '@/core/transcript/types';

import { classifyToken, type CallsignKind } from './classifyToken';
import { tokenizeWord } from './tokenizeWord';

export interface CallsignMention {
  callsign: string;
  /** True after DE or in a CQ, where a station identifies itself. */
  isSender: boolean;
  /** The token before the DE that introduces the call, if one does. */
  addressee?: string;
  /** The word that contains the call. */
  word: TranscriptWord;
}

interface Detection {
  mentions: CallsignMention[];
  /** The previous word of the over, if the new one starts with the error sign. */
  retractedWord: TranscriptWord | null;
}

/** A repeat counts within about two minutes of text at 30 WPM. */
const MAX_HISTORY_LENGTH = 64;
/** The history's entry between two overs. */
const OVER_BOUNDARY = '\n';

const CQ_PATTERN = /^(CQ|QRZ|TEST)$/;
const CQ_MODIFIER_PATTERN = /^(DX|[PSIW]OTA|WWFF|SKCC|CWT|SST|FD|QRP|\?)$/;
/** The word after one of these names equipment or a grid square. */
const LABEL_PATTERN =
  /^(RIG|RADIO|TRX|TCVR|XCVR|AMP|ANT|ANTENNA|GRID|LOC|LOCATOR|YAESU|ICOM|KENWOOD|ELECRAFT|XIEGU|DRAKE)$/;
const LABEL_MODIFIER_PATTERN = /^(IS|HR|HERE|A|AN|MY|OLD|NEW)$/;
/**
 * A report and a serial number below 1000, with letters for digits: 5NN T2N.
 * Longer tokens of those characters are mostly calls: N2NT, 9A1A, EA3NT.
 */
const CONTEST_EXCHANGE_PATTERN = /^[1-5E][1-9N][9N] T?[0-9ATNEO]{3}$/;
const CLOSING_WORDS = ['K', 'KN', 'BK', 'AR', 'TU', 'UP', 'DE'];

/** Finds call signs in the words of one station, in constant memory. */
export class CallsignDetector {
  /** The latest tokens, newest first. */
  private readonly history: string[] = [OVER_BOUNDARY];
  private previous: { word: TranscriptWord; tokenCount: number } | null = null;

  /** Returns each call sign that `word` establishes, repeats included. */
  addWord(word: TranscriptWord): Detection {
    const text = getParsableText(word);
    const retractedWord =
      text.startsWith(ERROR_SIGN) && !word.isOverStart
        ? this.retractPreviousWord()
        : null;
    if (word.isOverStart) {
      this.addToHistory(OVER_BOUNDARY);
    }

    const tokens = tokenizeWord(text.split(ERROR_SIGN).pop() ?? '');
    const mentions: CallsignMention[] = [];
    tokens.forEach((token, index) => {
      const mention =
        token === 'DE'
          ? this.findAddressee(index > 0 ? word : this.previous?.word)
          : this.findMention(token, word);
      if (mention && !mention.word.isCut) {
        mentions.push(mention);
      }
      this.addToHistory(token);
    });
    this.previous = { word, tokenCount: tokens.length };
    return { mentions, retractedWord };
  }

  /** Removes its tokens, so that the corrected call follows DE or CQ again. */
  private retractPreviousWord(): TranscriptWord | null {
    this.history.splice(0, this.previous?.tokenCount ?? 0);
    return this.previous?.word ?? null;
  }

  private findMention(
    token: string,
    word: TranscriptWord,
  ): CallsignMention | null {
    const kind = classifyToken(token);
    if (kind === null || this.isRepeatWithClosingWord(token)) {
      return null;
    }
    if (this.getPrecedingToken(token) === 'DE') {
      const addressee = this.history[this.history.indexOf('DE') + 1];
      return { callsign: token, isSender: true, addressee, word };
    }
    const isSender = CQ_PATTERN.test(
      this.getPrecedingToken(token, CQ_MODIFIER_PATTERN),
    );
    return isSender || this.isEstablished(token, kind)
      ? { callsign: token, isSender, word }
      : null;
  }

  /** Decides on a token that neither DE nor CQ introduces. */
  private isEstablished(token: string, kind: CallsignKind): boolean {
    const label = this.getPrecedingToken(token, LABEL_MODIFIER_PATTERN);
    if (
      kind === 'ambiguous' ||
      LABEL_PATTERN.test(label) ||
      CONTEST_EXCHANGE_PATTERN.test(`${label} ${token}`)
    ) {
      return false;
    }
    return kind === 'standard' || this.history.includes(token);
  }

  /** The token before DE is the station being called. */
  private findAddressee(
    word: TranscriptWord | undefined,
  ): CallsignMention | null {
    const [token] = this.history;
    const kind = classifyToken(token);
    const isAddressee =
      kind === 'ambiguous'
        ? this.getPrecedingToken(token) === OVER_BOUNDARY
        : kind !== null;
    return isAddressee && word
      ? { callsign: token, isSender: false, word }
      : null;
  }

  /** True for the last word of `W1AW W1AWK`. */
  private isRepeatWithClosingWord(token: string): boolean {
    const [previousToken] = this.history;
    return (
      CLOSING_WORDS.some((closing) => token === previousToken + closing) &&
      classifyToken(previousToken) !== null
    );
  }

  /** Returns the latest token that is neither `token` nor a modifier. */
  private getPrecedingToken(token: string, modifierPattern?: RegExp): string {
    return (
      this.history.find(
        (earlier) => earlier !== token && !modifierPattern?.test(earlier),
      ) ?? ''
    );
  }

  private addToHistory(token: string): void {
    this.history.unshift(token);
    this.history.splice(MAX_HISTORY_LENGTH);
  }
}
