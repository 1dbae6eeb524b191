import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import {
  CHARACTER_GAP_UNITS,
  DAH_UNITS,
  ELEMENT_GAP_UNITS,
  WORD_GAP_UNITS,
} from '@/core/morse/timing';

import type { KeyingAnalysis } from './analyzeKeying';
import type { SentCharacter } from './keying/groupCharacters';
import { CHARACTER_GAP, ELEMENT_GAP, WORD_GAP } from './keying/intervalKinds';

/**
 * Each ratio's ideal, and the range in which a listener is not troubled. Wide
 * spacing is far easier to copy than narrow spacing.
 */
export const RATIO_TARGETS = {
  dahRatio: { ideal: DAH_UNITS, min: 2.6, max: 3.6 },
  elementGapRatio: { ideal: ELEMENT_GAP_UNITS, min: 0.65, max: 1.4 },
  characterGapRatio: { ideal: CHARACTER_GAP_UNITS, min: 2.5, max: 4.2 },
  wordGapRatio: { ideal: WORD_GAP_UNITS, min: 5, max: 14 },
};

export type RatioName = keyof typeof RATIO_TARGETS;
export const RATIO_NAMES = Object.keys(RATIO_TARGETS) as RatioName[];

export const MIN_EVENNESS = 0.78;

/** One slip outranks a slight habit, and many slips outrank a strong one. */
const SLIP_SEVERITY = 1.5;
const SLIP_SHARE_SEVERITY = 5;
const MISCOPIED_MAX_SEVERITY = 0.5;
/** With more wrong characters than both of these, no single one is worth naming. */
const MAX_SLIP_COUNT = 3;
const MAX_SLIP_SHARE = 0.5;

export type CharacterFaultKind =
  | 'wrongPattern'
  | 'omitted'
  | 'split'
  | 'joined'
  | 'hesitation'
  | 'joinedWords';

export type KeyingFault =
  | { kind: 'ratio'; ratioName: RatioName; ratio: number }
  | { kind: CharacterFaultKind; characterIndex: number }
  | { kind: 'otherText' }
  | { kind: 'uneven' };

/** A severity of 1 is the limit of what is acceptable. */
interface RatedFault {
  fault: KeyingFault;
  severity: number;
}

const CHARACTER_TESTS: [
  CharacterFaultKind,
  (character: SentCharacter) => boolean,
][] = [
  [
    'wrongPattern',
    ({ symbol, sentPattern }) =>
      sentPattern !== '' && sentPattern !== MORSE_PATTERNS[symbol],
  ],
  ['omitted', ({ sentPattern }) => sentPattern === ''],
  ['split', ({ isSplit }) => isSplit],
  ['joined', ({ gapKind }) => gapKind === ELEMENT_GAP],
  [
    'hesitation',
    ({ gapKind, isWordEnd }) => gapKind === WORD_GAP && !isWordEnd,
  ],
  [
    'joinedWords',
    ({ gapKind, isWordEnd }) => gapKind === CHARACTER_GAP && isWordEnd,
  ],
];

/**
 * Returns the fault that is most worth mending, or null. The limits are tighter
 * unless `isCopied`, which says that a listener read the intended text.
 */
export function findMainFault(
  analysis: KeyingAnalysis,
  isCopied: boolean,
): KeyingFault | null {
  if (isOtherText(analysis.characters)) {
    return { kind: 'otherText' };
  }
  const ratedFaults: RatedFault[] = [
    ...rateCharacters(analysis.characters),
    ...rateRatios(analysis),
    {
      fault: { kind: 'uneven' },
      severity: (1 - analysis.evenness) / (1 - MIN_EVENNESS),
    },
  ];
  const worst = ratedFaults.reduce((first, second) =>
    second.severity > first.severity ? second : first,
  );
  const maxSeverity = isCopied ? 1 : MISCOPIED_MAX_SEVERITY;
  return worst.severity > maxSeverity ? worst.fault : null;
}

export function hasFault(character: SentCharacter): boolean {
  return CHARACTER_TESTS.some(([, test]) => test(character));
}

export function rateRatio(ratioName: RatioName, ratio: number): number {
  const { ideal, min, max } = RATIO_TARGETS[ratioName];
  const limit = ratio < ideal ? min : max;
  return Math.log(ratio / ideal) / Math.log(limit / ideal);
}

/** Characters after an early stop do not count. */
function isOtherText(characters: SentCharacter[]): boolean {
  const reachedCount =
    characters.map(({ sentPattern }) => sentPattern !== '').lastIndexOf(true) +
    1;
  const wrongCount = characters
    .slice(0, reachedCount)
    .filter(
      ({ symbol, sentPattern }) => sentPattern !== MORSE_PATTERNS[symbol],
    ).length;
  return wrongCount > Math.max(MAX_SLIP_COUNT, MAX_SLIP_SHARE * reachedCount);
}

function rateRatios(analysis: KeyingAnalysis): RatedFault[] {
  return RATIO_NAMES.flatMap((ratioName) => {
    const ratio = analysis[ratioName];
    if (
      ratio === null ||
      (ratioName === 'wordGapRatio' && hasSharedSpacingFault(analysis))
    ) {
      return [];
    }
    return {
      fault: { kind: 'ratio', ratioName, ratio },
      severity: rateRatio(ratioName, ratio),
    };
  });
}

/** If all spaces are too short or too long, those of letters are mended first. */
function hasSharedSpacingFault({
  characterGapRatio,
  wordGapRatio,
}: KeyingAnalysis): boolean {
  return (
    characterGapRatio !== null &&
    wordGapRatio !== null &&
    rateRatio('characterGapRatio', characterGapRatio) > SLIP_SEVERITY &&
    characterGapRatio < CHARACTER_GAP_UNITS === wordGapRatio < WORD_GAP_UNITS
  );
}

function rateCharacters(characters: SentCharacter[]): RatedFault[] {
  return CHARACTER_TESTS.flatMap(([kind, test]) => {
    const share = characters.filter(test).length / characters.length;
    if (share === 0) {
      return [];
    }
    return {
      fault: { kind, characterIndex: characters.findIndex(test) },
      severity: SLIP_SEVERITY + SLIP_SHARE_SEVERITY * share,
    };
  });
}
