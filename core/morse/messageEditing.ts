import { MAX_MESSAGE_LENGTH } from '@/constants/limits';

import { splitSymbols } from './alphabet';
import {
  normalizeMessage,
  SENDABLE_PROSIGNS,
  type NormalizedMessage,
} from './normalizeMessage';

/** The rest of a longer paste counts as overflow without being examined. */
const MAX_EXAMINED_LENGTH = 10 * MAX_MESSAGE_LENGTH;

/** The start of a prosign that is being typed key by key. */
const OPEN_PROSIGN_PATTERN = /<[A-Z]{0,3}$/i;
const UNCLOSED_BRACKET_PATTERN = /<(?![A-Z]+>)/g;

/** A message after an edit, with what that edit could not add. */
export interface MessageDraft extends NormalizedMessage {
  /** Characters that did not fit in MAX_MESSAGE_LENGTH. */
  overflowCount: number;
  /** The end of the edit in `text`. */
  cursorIndex: number;
}

/** An edit, widened to the boundaries of whole symbols. */
interface Replacement {
  prefix: string;
  removedSymbols: string[];
  insertedText: string;
  suffix: string;
}

export function createDraft(text: string): MessageDraft {
  return {
    text,
    rejectedSymbols: [],
    overflowCount: 0,
    cursorIndex: text.length,
  };
}

/** Returns the `text` of a draft with any unfinished prosign as plain letters. */
export function getSendableText(text: string): string {
  return text.replace(UNCLOSED_BRACKET_PATTERN, '');
}

/** Returns the `text` of a draft up to any prosign that is still being typed. */
export function getFinishedText(text: string): string {
  return text.split(UNCLOSED_BRACKET_PATTERN)[0];
}

/** Returns the length of the start of `text` that `sentText` was keyed from. */
export function measureSentLength(text: string, sentText: string): number {
  let remainingCount = countCharacters(sentText.replace(/ /g, ''));
  let length = 0;
  for (const symbol of splitSymbols(text)) {
    if (remainingCount === 0) {
      break;
    }
    length += symbol.length;
    remainingCount -= symbol === ' ' ? 0 : 1;
  }
  return length;
}

/** Splits `text` before an ending that more keys can turn into a prosign. */
function splitOpenProsign(text: string): [head: string, openProsign: string] {
  const ending = OPEN_PROSIGN_PATTERN.exec(text)?.[0].toUpperCase() ?? '';
  return SENDABLE_PROSIGNS.some((prosign) => prosign.startsWith(ending))
    ? [text.slice(0, text.length - ending.length), ending]
    : [text, ''];
}

/** A prosign counts as one character. */
export function countCharacters(text: string): number {
  return splitSymbols(text).length;
}

function findReplacement(
  previousText: string,
  editedText: string,
): Replacement {
  const symbols = splitSymbols(previousText);
  let startIndex = 0;
  let endIndex = symbols.length;
  let prefix = '';
  let suffix = '';
  while (
    startIndex < endIndex &&
    editedText.startsWith(symbols[startIndex], prefix.length)
  ) {
    prefix += symbols[startIndex++];
  }
  const remainder = editedText.slice(prefix.length);
  while (
    startIndex < endIndex &&
    remainder.endsWith(symbols[endIndex - 1], remainder.length - suffix.length)
  ) {
    suffix = symbols[--endIndex] + suffix;
  }
  return {
    prefix,
    removedSymbols: symbols.slice(startIndex, endIndex),
    insertedText: remainder.slice(0, remainder.length - suffix.length),
    suffix,
  };
}

/** Returns how much of the start of `symbol` is left at the start of `text`. */
function measureLeadingFragment(text: string, symbol = ''): number {
  if (
    SENDABLE_PROSIGNS.some((prosign) => text.toUpperCase().startsWith(prosign))
  ) {
    return 0;
  }
  let length = symbol.length;
  while (!text.startsWith(symbol.slice(0, length))) {
    length--;
  }
  return length;
}

/** Returns how much of the end of `symbol` is left at the end of `text`. */
function measureTrailingFragment(text: string, symbol = ''): number {
  if (
    SENDABLE_PROSIGNS.some((prosign) => text.toUpperCase().endsWith(prosign))
  ) {
    return 0;
  }
  let length = symbol.length;
  while (!text.endsWith(symbol.slice(symbol.length - length))) {
    length--;
  }
  return length;
}

/**
 * Treats a prosign as one character: deleting a part of it removes the rest,
 * and text typed inside it moves after it.
 */
function repairProsigns({ removedSymbols, insertedText }: Replacement): string {
  const firstSymbol = removedSymbols[0];
  const lastSymbol = removedSymbols[removedSymbols.length - 1];
  const remainder = insertedText.slice(
    measureLeadingFragment(insertedText, firstSymbol),
  );
  const typedText = remainder.slice(
    0,
    remainder.length - measureTrailingFragment(remainder, lastSymbol),
  );
  const isInsideProsign =
    removedSymbols.length === 1 &&
    insertedText.length - typedText.length >= firstSymbol.length;
  return isInsideProsign ? firstSymbol + typedText : typedText;
}

/**
 * Applies the rules of Send to a text field's change from `previousText`, which
 * must be that of a draft. Only inserted text is ever rejected or cut.
 */
export function applyEdit(
  previousText: string,
  editedText: string,
): MessageDraft {
  const replacement = findReplacement(previousText, editedText);
  const [closedPrefix, earlierKeys] = splitOpenProsign(replacement.prefix);
  const [insertedText, openProsign] = splitOpenProsign(
    earlierKeys + repairProsigns(replacement),
  );
  const prefix = getSendableText(closedPrefix);
  const suffix = getSendableText(replacement.suffix);
  const { text, rejectedSymbols } = normalizeMessage(
    insertedText.slice(0, MAX_EXAMINED_LENGTH),
  );
  const insertedSymbols = splitSymbols(text + openProsign);
  const capacity = MAX_MESSAGE_LENGTH - countCharacters(prefix + suffix);
  const head = prefix + insertedSymbols.slice(0, capacity).join('');
  return {
    text: head + suffix,
    cursorIndex: head.length,
    rejectedSymbols,
    overflowCount:
      Math.max(0, insertedSymbols.length - capacity) +
      Math.max(0, insertedText.length - MAX_EXAMINED_LENGTH),
  };
}

/**
 * Inserts `phrase` between words, at or after `cursorIndex`. A phrase that does
 * not fit is left out whole: a part of a call sign is another call sign.
 */
export function insertPhrase(
  text: string,
  cursorIndex: number,
  phrase: string,
): MessageDraft {
  const isBetweenWords = cursorIndex === 0 || text[cursorIndex - 1] === ' ';
  const index = isBetweenWords
    ? cursorIndex
    : `${text} `.indexOf(' ', Math.min(cursorIndex, text.length));
  const head = `${text.slice(0, index).trimEnd()} ${phrase} `.trimStart();
  const editedText = head + text.slice(index).trimStart();
  if (countCharacters(editedText.trimEnd()) > MAX_MESSAGE_LENGTH) {
    const overflowCount = countCharacters(phrase);
    return { ...createDraft(text), overflowCount, cursorIndex };
  }
  const symbols = splitSymbols(editedText).slice(0, MAX_MESSAGE_LENGTH);
  return { ...createDraft(symbols.join('')), cursorIndex: head.length };
}
