import { areWordsDrawnAlike } from '@/core/transcript/confidence';
import type { NoTextReason } from '@/core/transcript/noTextReason';
import { convertToAtMs } from '@/core/transcript/sessionTime';
import { getLastWordMs } from '@/core/transcript/stationOrder';
import { createSentWords } from '@/core/transcript/text';
import { TranscriptBuilder } from '@/core/transcript/TranscriptBuilder';
import type { Pause, SentText, TranscriptWord } from '@/core/transcript/types';

import {
  createTranscriptView,
  EMPTY_VIEW,
  type ViewOptions,
} from './createTranscriptView';
import type { TranscriptState } from './decoderState';

const INITIAL_OPTIONS = { followedStationId: null, clearedAtMs: -Infinity };

/** Keeps the live transcript, and publishes it while it can be seen. */
export class TranscriptPresenter {
  private builder: TranscriptBuilder;
  private options: ViewOptions;
  private provisionalWords: TranscriptWord[] = [];
  private shownProvisionalWords: TranscriptWord[] = [];
  private noTextReason: NoTextReason | null = null;
  private view = EMPTY_VIEW;
  private isDisplayed = true;

  constructor(
    startTimeMs: number,
    ownCall: string,
    private readonly setState: (changes: Partial<TranscriptState>) => void,
  ) {
    this.builder = new TranscriptBuilder(startTimeMs, ownCall);
    this.options = { ...INITIAL_OPTIONS, ownCall };
  }

  restart(startTimeMs: number): void {
    this.builder = new TranscriptBuilder(startTimeMs, this.options.ownCall);
    this.noTextReason = null;
    this.updateOptions(INITIAL_OPTIONS);
  }

  addWords(words: TranscriptWord[], provisionalWords: TranscriptWord[]): void {
    this.provisionalWords = provisionalWords;
    if (words.length > 0) {
      words.forEach((word) => this.builder.addWord(word));
      this.builder.trim();
      this.publishState();
    } else if (this.isDisplayed) {
      this.publishProvisionalWords();
    }
  }

  /** Text sent without a session is not shown, but counts for the log. */
  addHiddenText(sent: SentText, timeMs: number): void {
    const atMs = convertToAtMs(this.builder.getTranscript(), timeMs);
    const words = createSentWords(sent, atMs, atMs);
    this.addWords(
      words.map((word) => ({ ...word, isSelected: false })),
      this.provisionalWords,
    );
  }

  addPause(pause: Pause): void {
    this.builder.addPause(pause);
    this.publishState();
  }

  /** Keeps the word in progress, even if a side station has sent a later one. */
  clear(): void {
    const { overs } = this.builder.getTranscript();
    const clearedAtMs = Math.min(
      Math.max(...overs.map(getLastWordMs)),
      ...this.shownProvisionalWords.map(({ atMs }) => atMs - 1),
    );
    this.updateOptions({ clearedAtMs });
  }

  followStation(followedStationId: number | null): void {
    this.updateOptions({ followedStationId });
  }

  setOwnCall(ownCall: string): void {
    if (ownCall !== this.options.ownCall) {
      this.builder.ownCall = ownCall;
      this.updateOptions({ ownCall });
    }
  }

  setNoTextReason(noTextReason: NoTextReason | null): void {
    this.noTextReason = noTextReason;
    this.publishState();
  }

  setDisplayed(isDisplayed: boolean): void {
    this.isDisplayed = isDisplayed;
    this.publishState();
  }

  private updateOptions(changes: Partial<ViewOptions>): void {
    this.options = { ...this.options, ...changes };
    this.publishState();
  }

  private publishProvisionalWords(): void {
    const previousWords = this.shownProvisionalWords;
    this.updateShownProvisionalWords();
    if (this.shownProvisionalWords !== previousWords) {
      this.setState({ shownProvisionalWords: this.shownProvisionalWords });
    }
  }

  /** The shown words keep their identity while only side stations send. */
  private updateShownProvisionalWords(): void {
    const { provisionalWords, view, options } = this;
    const words = provisionalWords.filter(({ isSelected, stationId }) =>
      options.followedStationId === null
        ? isSelected
        : [options.followedStationId, view.partnerStationId].includes(
            stationId,
          ),
    );
    if (!areWordsDrawnAlike(words, this.shownProvisionalWords)) {
      this.shownProvisionalWords = words;
    }
  }

  private publishState(): void {
    // In the background, Android queues every view update without bound.
    if (!this.isDisplayed) {
      return;
    }
    const transcript = this.builder.getTranscript();
    this.view = createTranscriptView(transcript, this.options, this.view);
    this.updateShownProvisionalWords();
    this.setState({
      ...this.view,
      transcript,
      shownProvisionalWords: this.shownProvisionalWords,
      noTextReason: this.noTextReason,
      ownCall: this.options.ownCall,
      followedStationId: this.options.followedStationId,
    });
  }
}
