import { getWordText } from './text';
import type { TranscriptLine, TranscriptWord } from './types';

/** Bounds the cost of rendering the line that is still growing. */
export const MAX_LINE_WORD_COUNT = 40;
/** From this length a line ends at the sender's next break. */
const PARAGRAPH_WORD_COUNT = 20;
const PARAGRAPH_END_PATTERN = /[=.]$/;

/**
 * Returns `lines` followed by `words`. Only the last line is replaced, so the
 * others keep their identity and need no new render.
 */
export function appendWords(
  lines: readonly TranscriptLine[],
  words: readonly TranscriptWord[],
): TranscriptLine[] {
  const result = lines.slice();
  for (const word of words) {
    const lastIndex = result.length - 1;
    const lastLine: TranscriptLine | undefined = result[lastIndex];
    if (lastLine && canContinueLine(lastLine, word)) {
      result[lastIndex] = { id: lastLine.id, words: [...lastLine.words, word] };
    } else {
      result.push({ id: lastLine ? lastLine.id + 1 : 0, words: [word] });
    }
  }
  return result;
}

export function groupIntoLines(
  words: readonly TranscriptWord[],
): TranscriptLine[] {
  return appendWords([], words);
}

function canContinueLine(line: TranscriptLine, word: TranscriptWord): boolean {
  const wordCount = line.words.length;
  const lastWord = line.words[wordCount - 1];
  const endsParagraph =
    wordCount >= PARAGRAPH_WORD_COUNT &&
    PARAGRAPH_END_PATTERN.test(getWordText(lastWord));
  return (
    !word.isOverStart &&
    word.direction === lastWord.direction &&
    wordCount < MAX_LINE_WORD_COUNT &&
    !endsParagraph
  );
}
