import { getWordText } from './text';
import type { Over, OverLine, Pause, TranscriptWord } from './types';

/** Bounds the cost of rendering the line that is still growing. */
export const MAX_LINE_WORD_COUNT = 40;
/** From this length a line ends at the sender's next break. */
const PARAGRAPH_WORD_COUNT = 20;
const PARAGRAPH_END_PATTERN = /[=.]$/;

const linesByOver = new WeakMap<Over, OverLine[]>();

/** The lines of an unchanged over keep their identity and need no new render. */
export function splitIntoLines(overs: readonly Over[]): OverLine[] {
  return overs.flatMap((over) => {
    const lines = linesByOver.get(over) ?? splitOver(over);
    linesByOver.set(over, lines);
    return lines;
  });
}

/** Returns `lines` with each pause that follows the first of them in its place. */
export function insertPauses<Line extends Pick<OverLine, 'over'>>(
  lines: readonly Line[],
  pauses: readonly Pause[],
): (Line | Pause)[] {
  return lines.flatMap((line, index) => [
    line,
    ...pauses.slice(line.over.pauseCount, lines[index + 1]?.over.pauseCount),
  ]);
}

function splitOver(over: Over): OverLine[] {
  const paragraphs: TranscriptWord[][] = [[]];
  for (const word of over.words) {
    if (isParagraphComplete(paragraphs[paragraphs.length - 1])) {
      paragraphs.push([]);
    }
    paragraphs[paragraphs.length - 1].push(word);
  }
  return paragraphs.map((words, index) => ({
    key: `${over.id}.${index}`,
    over,
    words,
    isFirst: index === 0,
  }));
}

function isParagraphComplete(words: TranscriptWord[]): boolean {
  return (
    words.length >= MAX_LINE_WORD_COUNT ||
    (words.length >= PARAGRAPH_WORD_COUNT &&
      PARAGRAPH_END_PATTERN.test(getWordText(words[words.length - 1])))
  );
}
