import leven from 'leven';

/** True if `word` is a repeat of the name or town `original`, however garbled. */
export function isCopyOf(word: string, original: string): boolean {
  // In `OP VAL VA VA` the two letters are the state.
  if (word.length <= 2) {
    return word === original;
  }
  return leven(word, original) < Math.max(word.length, original.length) / 2;
}
