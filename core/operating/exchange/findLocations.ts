import { findReports } from './findReports';
import { readStateCopies } from './findStates';
import { isCopyOf } from './isCopyOf';
import { STATE_CODES } from './states';
import type { ExchangeContext, Mention, Passage } from './types';
import { findLabelledIndexes, isKeyword, skipWords } from './vocabulary';

const MAX_TOWN_WORD_COUNT = 3;
/** The fillers, three copies of a long name and its state fit in this many. */
const MAX_STATEMENT_WORD_COUNT = 20;

const QTH_LABEL_PATTERN = /^((MY)?QTH(HR)?(IS)?|LOCATION|LOCATED|LIVE)$/;
const FILLER_PATTERN = /^((IS|HR|HERE|NR|NEAR|IN|AT|QTH|[=,EIT]) )*/;
/** `20 KM NORTH OF` */
const BEARING_PATTERN =
  /^(JUST |ABT )?(\d+ ?(KM|MI|MILES) )?([NSEW]{1,2}|NORTH|SOUTH|EAST|WEST) OF /;
/** These are operating words too: RIO DE JANEIRO, ISLE OF MAN. */
const CONNECTOR_PATTERN = /^(DE|OF|ON)$/;
/** With `*` or an inner `?` for an uncertain character. */
const TOWN_WORD_PATTERN = /^[A-Z*?]*[A-Z*]$/;

interface Location {
  town: Mention;
  state: Mention;
}

/** Finds a town, and the state after it, in `QTH BOSTON MA` or `579 IN BOSTON`. */
export function findLocations(
  passage: Passage,
  context: ExchangeContext,
): Location[] {
  const { words, punctuatedWords, prompt } = passage;
  const afterReports = findReports(passage, context)
    .map(({ endIndex }) => skipWords(words, endIndex, /^(HR|HERE)$/))
    .filter(
      (index) =>
        /^(IN|NEAR)$/.test(words[index]) &&
        readStateCopies(words, index + 1, context).length === 0 &&
        // `579 IN DEEP QSB`
        !/^Q(SB|RM|RN)$/.test(words[index + 2]),
    )
    .map((index) => readLocation(words.slice(index), 'position', context));
  const afterLabels = findLabelledIndexes(
    punctuatedWords,
    QTH_LABEL_PATTERN,
  ).map((index) =>
    readLocation(punctuatedWords.slice(index), 'label', context),
  );
  const ownTown = context.counterpart.qth;
  const isEcho = ({ town }: Location) =>
    town.copies.join() === ownTown && prompt.includes(ownTown);
  return [...afterReports, ...afterLabels].filter((item) => !isEcho(item));
}

function readLocation(
  statement: string[],
  evidence: Mention['evidence'],
  context: ExchangeContext,
): Location {
  const words = `${statement.slice(0, MAX_STATEMENT_WORD_COUNT).join(' ')} `
    .replace(BEARING_PATTERN, '')
    .replace(FILLER_PATTERN, '')
    .replace(BEARING_PATTERN, '')
    .trim()
    .split(' ');
  const towns: string[] = [];
  const states: string[] = [];
  const wordCount = countTownWords(words, context);
  const firstTown = words.slice(0, wordCount).join(' ');

  let index = 0;
  while (wordCount > 0 && index < words.length) {
    const town = words.slice(index, index + wordCount).join(' ');
    const stateCopies = readStateAfterTown(words, index, context);
    if (isCopyOf(town, firstTown)) {
      towns.push(town);
      index += wordCount;
    } else if (stateCopies.length > 0) {
      states.push(...stateCopies);
      index += stateCopies.length;
    } else if (/^(,|IN)$/.test(words[index])) {
      index++;
    } else {
      break;
    }
  }
  return {
    town: { copies: towns.filter((town) => !/[*?]/.test(town)), evidence },
    state: { copies: context.homeStates.size > 0 ? states : [], evidence },
  };
}

/** After a town, a code such as OK is a state unless the town's name goes on. */
function readStateAfterTown(
  words: string[],
  index: number,
  context: ExchangeContext,
): string[] {
  const nextWord = words[index + 1] ?? '';
  const isLastWord =
    nextWord === words[0] || nextWord === ',' || isKeyword(nextWord);
  return readStateCopies(
    isLastWord ? words.slice(0, index + 1) : words,
    index,
    context,
  );
}

/** Returns the length of the town that starts `words`, or 0 if it is unclear. */
function countTownWords(words: string[], context: ExchangeContext): number {
  const isNameWord = (word = '') =>
    TOWN_WORD_PATTERN.test(word) && word.length > 1 && !isKeyword(word);
  const isState = (index: number) =>
    readStateAfterTown(words, index, context).length > 0;

  const isOnlyState = STATE_CODES.has(words[0]) && isState(0);
  if (isOnlyState || !(isNameWord(words[0]) || /^[NSW]$/.test(words[0]))) {
    return 0;
  }
  let count = 1;
  while (
    (isNameWord(words[count]) ||
      (CONNECTOR_PATTERN.test(words[count]) && isNameWord(words[count + 1]))) &&
    !isCopyOf(words[count], words[0]) &&
    !isState(count)
  ) {
    count++;
  }
  return count <= MAX_TOWN_WORD_COUNT && isNameWord(words[count - 1])
    ? count
    : 0;
}
