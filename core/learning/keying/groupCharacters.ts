import { MORSE_PATTERNS } from '@/core/morse/alphabet';

import { EXTRA_INTERVAL } from './alignIntervals';
import type { KeyingFit } from './fitKeying';
import {
  CHARACTER_GAP,
  DAH,
  IDEAL_UNITS,
  isSpace,
  WORD_GAP,
  type IntervalKind,
} from './intervalKinds';
import type { Prompt } from './parsePrompt';

const WORD_GAP_FACTOR = IDEAL_UNITS[WORD_GAP] / IDEAL_UNITS[CHARACTER_GAP];

/** What was sent for one symbol of the prompt. */
export interface SentCharacter {
  symbol: string;
  isWordEnd: boolean;
  /** Empty if the symbol was left out. */
  sentPattern: string;
  /** Of the letters beside it that the prompt does not have. */
  extraPatterns: string[];
  /** Its marks and the extra letters', each with its gap unless it is the last. */
  durationsMs: number[];
  /** A gap inside it is as long as this sender's gaps between characters. */
  isSplit: boolean;
  /** What the gap after it is in this sender's fist, if there is one. */
  gapKind: IntervalKind | null;
}

/** Consecutive marks with no space between them, which sound like one letter. */
interface MarkRun {
  pattern: string;
  /** At least one of the marks is aligned with the prompt. */
  isMatched: boolean;
}

/** Returns one entry for each symbol of the prompt. */
export function groupCharacters(
  durationsMs: readonly number[],
  prompt: Prompt,
  fit: KeyingFit,
): SentCharacter[] {
  const markIndices = prompt.symbols.map((): number[] => []);
  assignMarks(durationsMs, prompt, fit.promptIndices).forEach(
    (symbolIndex, markCount) => markIndices[symbolIndex].push(2 * markCount),
  );
  const wordEndIndices = new Set(
    prompt.symbolIndices.filter((_, index) => prompt.kinds[index] === WORD_GAP),
  );
  return prompt.symbols.map((symbol, symbolIndex) => {
    const indices = markIndices[symbolIndex];
    const runs = splitAtSpaces(indices, fit);
    const symbolRuns = selectSymbolRuns(runs, symbol);
    return {
      symbol,
      isWordEnd: wordEndIndices.has(symbolIndex),
      sentPattern: symbolRuns.map(({ pattern }) => pattern).join(''),
      extraPatterns: runs
        .filter((run) => !symbolRuns.includes(run))
        .map(({ pattern }) => pattern),
      durationsMs: indices.flatMap((index) =>
        durationsMs.slice(index, index + 2),
      ),
      isSplit: symbolRuns.length > 1,
      gapKind: classifyGap(durationsMs, fit, indices[indices.length - 1] + 1),
    };
  });
}

/** Returns null if `index` is not that of a sent gap. */
function classifyGap(
  durationsMs: readonly number[],
  { fist, sentKinds }: KeyingFit,
  index: number,
): IntervalKind | null {
  // The fit cannot classify a hesitation that is far longer than every kind.
  const characterGapMs = Math.exp(fist.centers[CHARACTER_GAP]);
  return durationsMs[index] > WORD_GAP_FACTOR * characterGapMs
    ? WORD_GAP
    : (sentKinds[index] ?? null);
}

function splitAtSpaces(
  markIndices: readonly number[],
  { promptIndices, sentKinds }: KeyingFit,
): MarkRun[] {
  const runs: MarkRun[] = [];
  for (const index of markIndices) {
    if (runs.length === 0 || isSpace(sentKinds[index - 1])) {
      runs.push({ pattern: '', isMatched: false });
    }
    const run = runs[runs.length - 1];
    run.pattern += sentKinds[index] === DAH ? '-' : '.';
    run.isMatched ||= promptIndices[index] !== EXTRA_INTERVAL;
  }
  return runs;
}

/**
 * Returns the runs that were meant as `symbol`. An exact run is preferred,
 * because the alignment may match parts of both copies of a repeated letter.
 */
function selectSymbolRuns(runs: MarkRun[], symbol: string): MarkRun[] {
  const exactRun = runs.find(
    ({ pattern }) => pattern === MORSE_PATTERNS[symbol],
  );
  return exactRun ? [exactRun] : runs.filter(({ isMatched }) => isMatched);
}

/**
 * Returns the symbol index of each sent mark. Extra marks between two symbols
 * are divided between them at their longest gap.
 */
function assignMarks(
  durationsMs: readonly number[],
  { symbolIndices }: Prompt,
  promptIndices: Int32Array,
): number[] {
  const owners: number[] = [];
  let owner = 0;
  let longestGapMs = Infinity;
  let boundaryIndex = 0;
  for (let index = 0; index < durationsMs.length; index += 2) {
    if (durationsMs[index - 1] >= longestGapMs) {
      longestGapMs = durationsMs[index - 1];
      boundaryIndex = owners.length;
    }
    if (promptIndices[index] !== EXTRA_INTERVAL) {
      owner = symbolIndices[promptIndices[index]];
      owners.fill(owner, boundaryIndex);
      longestGapMs = 0;
    }
    owners.push(owner);
  }
  return owners;
}
