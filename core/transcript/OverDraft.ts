import type { CallsignMention } from '@/core/callsign/CallsignDetector';
import type { CallsignRemoval } from '@/core/callsign/CallsignTracker';

import { getParsableText, UNCERTAIN_SYMBOL } from './text';
import type { Over, TranscriptWord } from './types';

type OverOrigin = Pick<Over, 'id' | 'atMs' | 'timeMs' | 'pauseCount'>;

/** The mutable state of one over, from which an immutable Over is derived. */
export class OverDraft {
  readonly words: TranscriptWord[] = [];
  /** The parsable text of each word. */
  readonly texts: string[] = [];
  mentions: CallsignMention[] = [];
  sender: string | null = null;
  private cachedOver: Over | null = null;

  constructor(readonly origin: OverOrigin) {}

  addWord(word: TranscriptWord, mentions: CallsignMention[]): void {
    this.words.push(word);
    this.texts.push(word.isCut ? UNCERTAIN_SYMBOL : getParsableText(word));
    this.mentions.push(...mentions);
    this.cachedOver = null;
  }

  setSender(sender: string | null): void {
    this.sender = sender;
    this.cachedOver = null;
  }

  /** Moves the words from `startIndex` on, with their mentions, to `target`. */
  moveWords(startIndex: number, target: OverDraft): void {
    this.texts.splice(startIndex);
    for (const word of this.words.splice(startIndex)) {
      target.addWord(word, this.removeMentions(word));
    }
  }

  /** Removes and returns the mentions in `word`. */
  removeMentions(word: TranscriptWord): CallsignMention[] {
    const removed = this.mentions.filter((mention) => mention.word === word);
    this.mentions = this.mentions.filter((mention) => mention.word !== word);
    this.cachedOver = null;
    return removed;
  }

  replaceCallsign({ callsign, replacement }: CallsignRemoval): void {
    if (this.sender === callsign) {
      this.setSender(replacement);
    }
    if (this.mentions.some((mention) => mention.callsign === callsign)) {
      this.mentions = this.mentions.flatMap((mention) => {
        if (mention.callsign !== callsign) {
          return mention;
        }
        return replacement ? { ...mention, callsign: replacement } : [];
      });
      this.cachedOver = null;
    }
  }

  /** Returns the same object until the draft changes. */
  getOver(): Over {
    this.cachedOver ??= this.createOver();
    return this.cachedOver;
  }

  private createOver(): Over {
    const { words, mentions } = this;
    const { direction, isSelected, stationId, toneHz, wpm } =
      words[words.length - 1];
    return {
      ...this.origin,
      direction,
      words: [...words],
      text: this.texts.join(' '),
      isSelected,
      stationId,
      toneHz,
      wpm,
      sender: this.sender,
      callsigns: [...new Set(mentions.map(({ callsign }) => callsign))],
    };
  }
}
