import type { Alphabet } from '@/core/settings/settings';

import { createLexicon } from './createLexicon';
import { CALLSIGN_CLASS, classifyWord } from './wordClasses';

const MAX_CALLSIGN_COUNT = 30;

/** What all channels of a session share: the alphabet, and the call signs copied. */
export class SessionVocabulary {
  callsignLexicon = createLexicon([]);
  private callsigns: string[] = [];

  constructor(public alphabet: Alphabet = 'latin') {}

  /** Keeps `word` if it is a call sign, which the station's partner will repeat. */
  addCertainWord(word: string): void {
    if (classifyWord(word) !== CALLSIGN_CLASS) return;
    this.callsigns = this.callsigns
      .filter((callsign) => callsign !== word)
      .concat(word)
      .slice(-MAX_CALLSIGN_COUNT);
    this.callsignLexicon = createLexicon(
      this.callsigns.map((callsign) => [callsign, 1]),
    );
  }
}
