export interface TimedText {
  text: string;
  atMs: number;
}

/** How far ahead in both texts together the next agreement is sought. */
const MAX_SKIPPED_WORD_COUNT = 60;

/**
 * Returns a time for each of the corrected `texts` of schema 1, which has none:
 * that of the original word in its position, or one between its neighbours.
 */
export function estimateWordTimes(
  originals: TimedText[],
  texts: string[],
  durationMs: number,
): number[] {
  const timesMs: number[] = [];
  let originalIndex = 0;
  while (timesMs.length < texts.length) {
    const [removedCount, addedCount] = findNextAgreement(
      originals,
      originalIndex,
      texts,
      timesMs.length,
    );
    const removed = originals.slice(
      originalIndex,
      originalIndex + removedCount,
    );
    originalIndex += removedCount;
    const next: TimedText | undefined = originals[originalIndex];
    const startMs = timesMs.at(-1) ?? 0;
    const stepMs = ((next?.atMs ?? durationMs) - startMs) / (addedCount + 1);
    for (let index = 0; index < addedCount; index++) {
      const replaced = removed[Math.floor((index * removedCount) / addedCount)];
      timesMs.push(
        replaced?.atMs ?? Math.round(startMs + (index + 1) * stepMs),
      );
    }
    if (next && next.text === texts[timesMs.length]) {
      timesMs.push(next.atMs);
      originalIndex++;
    }
  }
  return timesMs;
}

/**
 * Returns how many words of each text precede the nearest common word. Without
 * one in reach, skips the same fraction of both.
 */
function findNextAgreement(
  originals: TimedText[],
  originalStart: number,
  texts: string[],
  textStart: number,
): [removedCount: number, addedCount: number] {
  for (let total = 0; total <= MAX_SKIPPED_WORD_COUNT; total++) {
    for (let removedCount = 0; removedCount <= total; removedCount++) {
      const text = texts[textStart + total - removedCount];
      if (text && text === originals[originalStart + removedCount]?.text) {
        return [removedCount, total - removedCount];
      }
    }
  }
  const originalCount = originals.length - originalStart;
  const textCount = texts.length - textStart;
  const fraction = Math.min(
    1,
    MAX_SKIPPED_WORD_COUNT / 2 / Math.min(originalCount, textCount),
  );
  return [Math.ceil(originalCount * fraction), Math.ceil(textCount * fraction)];
}
