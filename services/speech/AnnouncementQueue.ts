import type { Clock } from '@/services/system/Clock';

/** Leaves the user time to hear the signal and to use the screen reader. */
const PAUSE_MS = 3000;
/** A screen reader at its default rate, with some words spelled. */
const SPEECH_MS_PER_CHARACTER = 80;
export const MAX_WORD_COUNT = 20;
const MAX_CALLSIGN_COUNT = 2;

/**
 * Gathers text into announcements that never overlap. What speech cannot keep
 * up with is left out, oldest first.
 */
export class AnnouncementQueue {
  private words: string[] = [];
  private callsigns: string[] = [];
  private isSpeaking = false;

  constructor(
    private readonly clock: Clock,
    private readonly announce: (text: string) => void,
  ) {}

  /** `words` and `callsigns` are in their spoken form. */
  enqueue(words: string[], callsigns: string[]): void {
    this.words = [...this.words, ...words].slice(-MAX_WORD_COUNT);
    this.callsigns = [...this.callsigns, ...callsigns].slice(
      -MAX_CALLSIGN_COUNT,
    );
    if (!this.isSpeaking) {
      this.announcePending();
    }
  }

  clear(): void {
    this.words = [];
    this.callsigns = [];
  }

  private announcePending(): void {
    const wordText = this.words.splice(0).join(' ');
    const callsignTexts = this.callsigns
      .splice(0)
      .filter((callsign) => !wordText.includes(callsign))
      .map((callsign) => `New call sign ${callsign}`);
    const text = [wordText, ...callsignTexts].filter(Boolean).join('. ');
    this.isSpeaking = text !== '';
    if (this.isSpeaking) {
      this.announce(text);
      this.clock.setTimer(
        () => this.announcePending(),
        text.length * SPEECH_MS_PER_CHARACTER + PAUSE_MS,
      );
    }
  }
}
