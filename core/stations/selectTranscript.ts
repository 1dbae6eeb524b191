import type { SelectableWord } from './activity';
import { TranscriptSelector } from './TranscriptSelector';

/** A word is committed about this long after its end. */
const COMMIT_DELAY_MS = 500;
/** Covers the word in progress of every station on a crowded band. */
const LOOKAHEAD_WORD_COUNT = 48;

/**
 * Returns the words that the transcript shows with no tap, over by over, from
 * the words of every station in any order.
 */
export function selectTranscript<Word extends SelectableWord>(
  words: readonly Word[],
): Word[] {
  const selector = new TranscriptSelector();
  const overs: { words: Word[]; isSelected: boolean }[] = [];
  const latestOvers = new Map<number, (typeof overs)[number]>();
  const sortedWords = [...words].sort(
    (first, second) => first.endMs - second.endMs,
  );
  sortedWords.forEach((word, index) => {
    let over = latestOvers.get(word.stationId);
    if (!over || word.isOverStart) {
      over = { words: [], isSelected: false };
      overs.push(over);
      latestOvers.set(word.stationId, over);
    }
    const wordsInProgress = sortedWords
      .slice(index + 1, index + LOOKAHEAD_WORD_COUNT)
      .filter(({ startMs }) => startMs < word.endMs + COMMIT_DELAY_MS);
    over.words.push(word);
    [over.isSelected] = selector.selectWords([word], wordsInProgress);
  });
  return overs
    .filter((over) => over.isSelected)
    .sort((first, second) => first.words[0].startMs - second.words[0].startMs)
    .flatMap((over) => over.words);
}
