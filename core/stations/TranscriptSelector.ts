import type { DecodedWord } from '@/core/decoder/types';

export type SelectableWord = Pick<
  DecodedWord,
  'stationId' | 'startMs' | 'endMs' | 'isOverStart' | 'toneHz' | 'wpm' | 'snrDb'
>;

/**
 * Chooses the overs of the transcript. An over belongs to it if its latest word
 * is selected, so a later word can add or withdraw the whole over.
 */
export class TranscriptSelector {
  private followedId: number | null = null;
  private stationId: number | null = null;

  /** Returns whether each of the newly committed `words` is selected. */
  selectWords(
    words: readonly SelectableWord[],
    _provisionalWords: readonly SelectableWord[],
  ): boolean[] {
    return words.map(({ stationId }) => {
      this.stationId = this.followedId ?? stationId;
      return stationId === this.stationId;
    });
  }

  /** Returns the provisional words that belong in the transcript. */
  previewWords<Word extends SelectableWord>(
    provisionalWords: readonly Word[],
  ): Word[] {
    return provisionalWords.filter(
      ({ stationId }) => stationId === (this.followedId ?? stationId),
    );
  }

  /** Selects only `stationId`; null returns to the automatic choice. */
  followStation(stationId: number | null): void {
    this.followedId = stationId;
  }

  /** Call when our own transmission on `toneHz` ends, at decoder time `endMs`. */
  addTransmission(_endMs: number, _toneHz: number | null): void {}

  /** Returns the station that the transcript is showing. */
  getStationId(): number | null {
    return this.followedId ?? this.stationId;
  }
}
