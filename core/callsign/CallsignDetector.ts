import { isUncertain } from '@/core/transcript/confidence';
import type { TranscriptWord } from '@/core/transcript/types';

import { classifyToken, type CallsignKind } from './classifyToken';
import { normalizeCallsign } from './parseCallsign';
import { splitCallsign } from './splitCallsign';
import { tokenizeWord, UNCERTAIN_SYMBOL } from './tokenizeWord';

export interface CallsignMention {
  callsign: string;
  /** True after DE or in a CQ, where a station identifies itself. */
  isSender: boolean;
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
const CLOSING_WORDS = ['K', 'KN', 'BK', 'AR', 'TU', 'UP', 'DE'];

/** Finds call signs in a stream of received words, in constant memory. */
export class CallsignDetector {
  /** The latest tokens, newest first. */
  private readonly history: string[] = [OVER_BOUNDARY];

  /**
   * Returns each call sign that `word` establishes, also one that was returned
   * before, but for `ownCall` in any portable form.
   */
  addWord(
    word: Pick<TranscriptWord, 'characters' | 'isOverStart'>,
    ownCall: string,
  ): CallsignMention[] {
    if (word.isOverStart) {
      this.addToHistory(OVER_BOUNDARY);
    }
    const text = word.characters
      .map((character) =>
        isUncertain(character) ? UNCERTAIN_SYMBOL : character.symbol,
      )
      .join('');

    const mentions: CallsignMention[] = [];
    for (const token of tokenizeWord(text)) {
      const mention =
        token === 'DE' ? this.findAddressee() : this.findMention(token);
      if (mention && !isSameStation(mention.callsign, ownCall)) {
        mentions.push(mention);
      }
      this.addToHistory(token);
    }
    return mentions;
  }

  private findMention(token: string): CallsignMention | null {
    const kind = classifyToken(token);
    if (kind === null || this.isRepeatWithClosingWord(token)) {
      return null;
    }
    const isSender =
      this.getPrecedingToken(token) === 'DE' ||
      CQ_PATTERN.test(this.getPrecedingToken(token, CQ_MODIFIER_PATTERN));
    return isSender || this.isEstablished(token, kind)
      ? { callsign: token, isSender }
      : null;
  }

  /** Decides on a token that neither DE nor CQ introduces. */
  private isEstablished(token: string, kind: CallsignKind): boolean {
    const label = this.getPrecedingToken(token, LABEL_MODIFIER_PATTERN);
    if (kind === 'ambiguous' || LABEL_PATTERN.test(label)) {
      return false;
    }
    return kind === 'standard' || this.history.includes(token);
  }

  /** The token before DE is the station being called. */
  private findAddressee(): CallsignMention | null {
    const [token] = this.history;
    const kind = classifyToken(token);
    const isAddressee =
      kind === 'ambiguous'
        ? this.getPrecedingToken(token) === OVER_BOUNDARY
        : kind !== null;
    return isAddressee ? { callsign: token, isSender: false } : null;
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

function isSameStation(callsign: string, ownCall: string): boolean {
  return (
    splitCallsign(callsign).homeCall ===
    splitCallsign(normalizeCallsign(ownCall)).homeCall
  );
}
