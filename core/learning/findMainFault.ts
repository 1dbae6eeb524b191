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
const SPACE_RATIO_NAMES: RatioName[] = ['characterGapRatio', 'wordGapRatio'];

export const MIN_EVENNESS = 0.78;

/** One slip outranks a slight habit, and many slips outrank a strong one. */
const SLIP_SEVERITY = 1.5;
const SLIP_SHARE_SEVERITY = 5;
/** Below any slip: beginners are taught to get each letter right first. */
const WIDE_SPACING_MAX_SEVERITY = 1.5;
const MISCOPIED_MAX_SEVERITY = 0.5;
/** With more wrong characters than both of these, no single one is worth naming. */
const MAX_SLIP_COUNT = 3;
const MAX_SLIP_SHARE = 0.5;

export type CharacterFaultKind =
  | 'wrongPattern'
  | 'omitted'
  | 'extraLetters'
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
  ['extraLetters', ({ extraPatterns }) => extraPatterns.length > 0],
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
  // A word gap is heard against the letter gaps, so those are mended first.
  const skipsWordSpacing = isOutOfRange(
    analysis,
    'characterGapRatio',
    SLIP_SEVERITY,
  );
  const worst = ratedFaults
    .filter(({ fault }) => !(skipsWordSpacing && isWordSpacingFault(fault)))
    .reduce((first, second) =>
      second.severity > first.severity ? second : first,
    );
  const maxSeverity = isCopied ? 1 : MISCOPIED_MAX_SEVERITY;
  return worst.severity > maxSeverity ? worst.fault : null;
}

export function hasFault(character: SentCharacter): boolean {
  return CHARACTER_TESTS.some(([, test]) => test(character));
}

export function isOutOfRange(
  analysis: KeyingAnalysis,
  ratioName: RatioName,
  maxSeverity = 1,
): boolean {
  const ratio = analysis[ratioName];
  return ratio !== null && rateRatio(ratioName, ratio) > maxSeverity;
}

function rateRatio(ratioName: RatioName, ratio: number): number {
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
    if (ratio === null) {
      return [];
    }
    const isWideSpacing =
      SPACE_RATIO_NAMES.includes(ratioName) &&
      ratio > RATIO_TARGETS[ratioName].ideal;
    return {
      fault: { kind: 'ratio', ratioName, ratio },
      severity: Math.min(
        rateRatio(ratioName, ratio),
        rateRatio(ratioName, ratio / getWeightingFactor(analysis, ratioName)),
        isWideSpacing ? WIDE_SPACING_MAX_SEVERITY : Infinity,
      ),
    };
  });
}

/**
 * Heavy or light weighting changes every ratio, but is one fault: that of the
 * element gap. Returns the factor by which it changes another ratio.
 */
function getWeightingFactor(
  analysis: KeyingAnalysis,
  ratioName: RatioName,
): number {
  if (
    ratioName === 'elementGapRatio' ||
    !isOutOfRange(analysis, 'elementGapRatio')
  ) {
    return 1;
  }
  const { ideal } = RATIO_TARGETS[ratioName];
  const gapDits = analysis.elementGapRatio ?? 1;
  const unitDits = (1 + gapDits) / 2;
  const firstUnitDits = ratioName === 'dahRatio' ? 1 : gapDits;
  return (firstUnitDits + (ideal - 1) * unitDits) / ideal;
}

function isWordSpacingFault(fault: KeyingFault): boolean {
  return fault.kind === 'ratio'
    ? fault.ratioName === 'wordGapRatio'
    : fault.kind === 'hesitation' || fault.kind === 'joinedWords';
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
