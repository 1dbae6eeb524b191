import { convertMarksToEvidence } from '@/core/decoder/decodeMarks';
import { WordSearch } from '@/core/decoder/search/WordSearch';
import { keyText, listMarks } from '@/simulation/keyText';
import { Random } from '@/simulation/Random';

export function keyMarks(keying, startMs = 0) {
  return listMarks(keyText(keying, startMs, new Random(1)));
}

/** Returns the search's words for marks whose times are known. */
export function searchMarks(marks) {
  const search = new WordSearch(0);
  return convertMarksToEvidence(marks).flatMap((step) => {
    search.advance([step]);
    return search.commitWords();
  });
}
