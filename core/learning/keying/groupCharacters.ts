import { EXTRA_INTERVAL } from './alignIntervals';
import type { KeyingFit } from './fitKeying';
import {
  DAH,
  isMarkIndex,
  isSpace,
  WORD_GAP,
  type IntervalKind,
} from './intervalKinds';
import type { Prompt } from './parsePrompt';

/** What was sent for one symbol of the prompt. */
export interface SentCharacter {
  symbol: string;
  isWordEnd: boolean;
  /** Empty if the symbol was left out. */
  sentPattern: string;
  /** Its marks, each followed by its gap unless it is the attempt's last. */
  durationsMs: number[];
  /** A gap inside it is as long as this sender's gaps between characters. */
  isSplit: boolean;
  /** What the gap after it is in this sender's fist, if there is one. */
  gapKind: IntervalKind | null;
}

/** Returns one entry for each symbol of the prompt. */
export function groupCharacters(
  durationsMs: readonly number[],
  prompt: Prompt,
  { promptIndices, sentKinds }: KeyingFit,
): SentCharacter[] {
  const intervalIndices = prompt.symbols.map((): number[] => []);
  assignMarks(durationsMs, prompt, promptIndices).forEach(
    (symbolIndex, markIndex) =>
      intervalIndices[symbolIndex].push(2 * markIndex, 2 * markIndex + 1),
  );
  const wordEndIndices = new Set(
    prompt.symbolIndices.filter((_, index) => prompt.kinds[index] === WORD_GAP),
  );
  return intervalIndices.map((indices, symbolIndex) => {
    const kinds = indices.map((index) => sentKinds[index]);
    const gapKind = kinds.pop() ?? null;
    return {
      symbol: prompt.symbols[symbolIndex],
      isWordEnd: wordEndIndices.has(symbolIndex),
      sentPattern: kinds
        .filter((_, index) => isMarkIndex(index))
        .map((kind) => (kind === DAH ? '-' : '.'))
        .join(''),
      durationsMs: indices.flatMap((index) => durationsMs[index] ?? []),
      isSplit: kinds.some(isSpace),
      gapKind,
    };
  });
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
