/** Operating words, which are never a name or a part of a town's name. */
const KEYWORDS = new Set(
  `ABT AGAIN AGE AGN ALL ALSO AND ANT AR AT BACK BEEN BK BT BTU BUT CALL CFM CL CONDX
  COPY CPI CPY CQ CU CUAGN CUL DE DR DX EE ES FB FER FOR FROM GA GB GD GE GL GM
  GN GRID GUD HANDLE HEAVY HERE HI HNDL HOW HPE HR HVY HW IN IS KN LOC LOST MISSED
  MNI MY NAME NEAR NICE NOISE NOT NOW NR NW OF OK OM ON OP OPR PLEASE PLS POTA PSE
  PWR REF RIG RPRT RPT RR RRR RST RUNNING SAME SIG SIGS SINCE SK SKCC SO SOTA SRI STATE
  TEMP TEST THANKS THE THX TKS TNX TO TODAY TU UR USA VY WAS WID WITH WWFF WX
  YOUR`.split(/\s+/),
);
const Q_CODE_PATTERN = /^Q[RST][A-Z]$/;

/** A closing word, a separator, a prosign, or the start of another value. */
const VALUE_END_PATTERN =
  /^(BK|K|KN|TU|TNX|TKS|THX|7[23]|GL|DE|ES|EE?|QSL|OP|NAME|NR|P2P|S2S|SKCC|[A-Z]*\?|[=+*]|[<[].*)$/;

export function isKeyword(word: string): boolean {
  return KEYWORDS.has(word) || Q_CODE_PATTERN.test(word);
}

/** True if `nextWord` shows that the word before it does not start a sentence. */
export function isValueEnd(nextWord: string | undefined): boolean {
  return nextWord === undefined || VALUE_END_PATTERN.test(nextWord);
}

/** After these a label refers to us or to a category: `UR NAME`, `GUD OP`. */
const OTHER_PERSON_PATTERN =
  /^(UR|YOUR|HIS|HER|(XYL|WIFE|SON|DOG|CAT)S?|OLD|PARK|SUMMIT|DR|GUD|GOOD|NICE|NEW|CW|SINGLE|MULTI|SOLID|FER|FOR|THE)$/;

/** Returns the index after each label with which the sender describes itself. */
export function findLabelledIndexes(
  words: string[],
  labelPattern: RegExp,
): number[] {
  return words.flatMap((word, index) =>
    labelPattern.test(word) &&
    (!OTHER_PERSON_PATTERN.test(words[index - 1] ?? '') ||
      // THE NAME IS BOB
      (words[index - 1] === 'THE' && /^(IS|HR|HERE)$/.test(words[index + 1])))
      ? [index + 1]
      : [],
  );
}

/** Returns the first index from `startIndex` whose word does not match `pattern`. */
export function skipWords(
  words: string[],
  startIndex: number,
  pattern: RegExp,
): number {
  let index = startIndex;
  while (index < words.length && pattern.test(words[index])) {
    index++;
  }
  return index;
}

/** Returns the values of the consecutive words that `parseWord` accepts. */
export function readCopies(
  words: string[],
  startIndex: number,
  parseWord: (word: string) => string | null,
): string[] {
  const copies: string[] = [];
  for (let index = startIndex; index < words.length; index++) {
    const value = parseWord(words[index]);
    if (value === null) {
      break;
    }
    copies.push(value);
  }
  return copies;
}
