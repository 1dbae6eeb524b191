import {
  CallsignDetector,
  type CallsignMention,
} from '@/core/callsign/CallsignDetector';
import { splitCallsign } from '@/core/callsign/splitCallsign';

import { getDisplayedText } from './text';
import type { MeasuredWord } from './types';

interface WordGroup {
  words: MeasuredWord[];
  /** The home call of every mention in `words`. */
  calls: string[];
  /** The station that named itself: after DE or CQ, or by its call alone. */
  namedSender: string | null;
}

interface Token {
  word: MeasuredWord;
  text: string;
  mentions: CallsignMention[];
}

const INVITATION_PATTERN = /^(K|KN|BK)$|<(KN|BK|SK)>$/;

/**
 * Splits `words` where the decoder heard a new over, and where only the text
 * shows one, because the reply had the same tone and followed at once.
 */
export function groupByTransmission(
  words: readonly MeasuredWord[],
): WordGroup[] {
  const detector = new CallsignDetector();
  const groups: Token[][] = [];
  for (const word of words) {
    const isOverStart =
      groups.length === 0 || isOverEnded(groups[groups.length - 1], word);
    if (isOverStart) {
      groups.push([]);
    }
    groups[groups.length - 1].push({
      word,
      text: getDisplayedText([word]),
      mentions: detector.addWord({ ...word, isOverStart }).mentions,
    });
  }
  return groups.flatMap(splitAtNewSenders).map(createGroup);
}

function isOverEnded(tokens: Token[], nextWord: MeasuredWord): boolean {
  const { word, text } = tokens[tokens.length - 1];
  return (
    nextWord.isOverStart ||
    nextWord.direction !== word.direction ||
    // As the first word, BK opens an over.
    (tokens.length > 1 && INVITATION_PATTERN.test(text))
  );
}

function splitAtNewSenders(tokens: Token[]): Token[][] {
  const startIndexes = [0];
  let previous: { sender: string; index: number } | null = null;
  for (const [index, { mentions }] of tokens.entries()) {
    const [sender] = mentions
      .filter(({ isSender }) => isSender)
      .map(getHomeCall);
    if (sender) {
      if (previous && previous.sender !== sender) {
        startIndexes.push(findPreambleStart(tokens, index, previous.index + 1));
      }
      previous = { sender, index };
    }
  }
  return startIndexes.map((startIndex, groupIndex) =>
    tokens.slice(startIndex, startIndexes[groupIndex + 1]),
  );
}

/** Steps back from a sender's call over DE and the calls that it addresses. */
function findPreambleStart(
  tokens: Token[],
  senderIndex: number,
  minIndex: number,
): number {
  const isPreamble = ({ text, mentions }: Token) =>
    text === 'DE' || mentions.length > 0;
  let index = senderIndex;
  while (index > minIndex && isPreamble(tokens[index - 1])) {
    index--;
  }
  return index;
}

function createGroup(tokens: Token[]): WordGroup {
  const mentions = tokens.flatMap((token) => token.mentions);
  const senderMention = mentions.find(
    ({ callsign, isSender }) =>
      isSender || tokens.every(({ text }) => text === callsign),
  );
  return {
    words: tokens.map((token) => token.word),
    calls: mentions.map(getHomeCall),
    namedSender: senderMention ? getHomeCall(senderMention) : null,
  };
}

function getHomeCall({ callsign }: CallsignMention): string {
  return splitCallsign(callsign).homeCall;
}
