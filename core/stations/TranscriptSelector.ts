import {
  type Activities,
  type Activity,
  recordWord,
  type SelectableWord,
} from './activity';
import {
  type BandState,
  isNewMain,
  isReleased,
  isReply,
  type OwnTransmission,
} from './selectionRules';

interface Selection {
  /** Of the committed words. */
  activities: Activities;
  /** The station that the transcript stays with. */
  mainId: number | null;
  acquiredMs: number;
  /** The station that last answered the main one. */
  partnerId: number | null;
  /** Whichever of the two sent the last selected word. */
  shownId: number | null;
}

/** No rule looks this far back. */
const ACTIVITY_RETENTION_MS = 600_000;

/**
 * Chooses the overs of the transcript: those of one station and of whoever
 * answers it. An over belongs to the transcript if its latest word is selected,
 * so a later word can add or withdraw the whole over.
 */
export class TranscriptSelector {
  private readonly selection: Selection = {
    activities: new Map(),
    mainId: null,
    acquiredMs: -Infinity,
    partnerId: null,
    shownId: null,
  };
  private followedId: number | null = null;
  private transmission: OwnTransmission | null = null;

  /** Returns whether each of the newly committed `words` is selected. */
  selectWords(
    words: readonly SelectableWord[],
    provisionalWords: readonly SelectableWord[],
  ): boolean[] {
    const { activities } = this.selection;
    activities.forEach(({ stationId, endMs }) => {
      if (endMs < words[0]?.startMs - ACTIVITY_RETENTION_MS)
        activities.delete(stationId);
    });
    return this.applyWords(this.selection, words, provisionalWords);
  }

  /** Returns the provisional words that belong in the transcript. */
  previewWords<Word extends SelectableWord>(
    provisionalWords: readonly Word[],
  ): Word[] {
    const selection = {
      ...this.selection,
      activities: new Map(this.selection.activities),
    };
    const isSelected = this.applyWords(selection, provisionalWords, []);
    return provisionalWords.filter(
      (word, index) =>
        isSelected[index] && word.stationId === selection.shownId,
    );
  }

  /** Selects only `stationId`; null returns to the automatic choice. */
  followStation(stationId: number | null): void {
    this.followedId = stationId;
    if (stationId === null) return;
    Object.assign(this.selection, {
      mainId: stationId,
      acquiredMs: -Infinity,
      partnerId: null,
      shownId: stationId,
    });
  }

  /** Call when our own transmission on `toneHz` ends, at decoder time `endMs`. */
  addTransmission(endMs: number, toneHz: number | null): void {
    this.transmission = { endMs, toneHz };
    this.selection.mainId = this.followedId;
    this.selection.partnerId = null;
  }

  /** Returns the station that the transcript is showing. */
  getStationId(): number | null {
    return this.selection.shownId;
  }

  private applyWords(
    selection: Selection,
    words: readonly SelectableWord[],
    laterWords: readonly SelectableWord[],
  ): boolean[] {
    const latestActivities = new Map(selection.activities);
    [...words, ...laterWords].forEach((word) =>
      recordWord(latestActivities, word),
    );
    const overs = [...latestActivities.values()];
    return words.map((word) => {
      const committed = recordWord(selection.activities, word);
      const latest = latestActivities.get(word.stationId);
      const over = latest?.startMs === committed.startMs ? latest : committed;
      const isSelected =
        this.followedId === null
          ? this.selectOver(selection, over, overs)
          : word.stationId === this.followedId;
      if (isSelected) selection.shownId = word.stationId;
      return isSelected;
    });
  }

  private selectOver(
    selection: Selection,
    over: Activity,
    overs: Activity[],
  ): boolean {
    const { stationId } = over;
    if (stationId === selection.mainId) return true;
    const band: BandState = {
      overs,
      main: overs.find((other) => other.stationId === selection.mainId),
      partner: overs.find((other) => other.stationId === selection.partnerId),
      acquiredMs: selection.acquiredMs,
      transmission: this.transmission,
    };
    if (isNewMain(over, band)) {
      selection.mainId = stationId;
      selection.partnerId = null;
      if (isReleased(band, over.endMs)) selection.acquiredMs = over.startMs;
      return true;
    }
    const isPartner = isReply(over, band);
    if (isPartner) selection.partnerId = stationId;
    else if (stationId === selection.partnerId) selection.partnerId = null;
    return isPartner;
  }
}
