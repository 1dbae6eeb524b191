import leven from 'leven';

/** True if `word` is `original`, or differs from it by one character. */
export function isNearCopy(word: string, original: string): boolean {
  return (
    Math.abs(word.length - original.length) <= 1 && leven(word, original) <= 1
  );
}
