import type { DecodedWord } from '@/core/decoder/types';

export type SelectableWord = Pick<
  DecodedWord,
  'stationId' | 'startMs' | 'endMs' | 'isOverStart' | 'toneHz' | 'snrDb'
>;

/** A station's latest over. */
interface Activity {
  stationId: number;
  toneHz: number;
  startMs: number;
  endMs: number;
  /** Mean over its words, weighted by their duration. */
  snrDb: number;
  keyedMs: number;
}

interface SelectorState {
  activities: Map<number, Activity>;
  /** The station that the transcript stays with, and the start of its first over. */
  main: { stationId: number; sinceMs: number } | null;
  /** The station that last answered the main one. */
  partnerId: number | null;
  /** Whichever of the two sent the last selected word. */
  shownId: number | null;
}

/** A station in the usual range of CW tones outranks a stronger one outside it. */
const PRIORITY_MIN_HZ = 300;
const PRIORITY_MAX_HZ = 1200;
const PRIORITY_DB = 30;
/** Covers the error of a level measured on one word. */
const TAKEOVER_MARGIN_DB = 1.5;
/** Stations that start within this time of each other compete by rank. */
const ACQUISITION_MS = 3000;
/** A reply may start this long before the over that it answers has ended. */
const MAX_OVERLAP_MS = 500;
/** On a busy band, only a station this near can be a partner. */
const PARTNER_RANGE_HZ = 250;
/** After this silence of both stations, the transcript takes any other. */
const RELEASE_MS = 10_000;

function computeRank({ toneHz, snrDb }: Activity): number {
  return (
    snrDb +
    (toneHz >= PRIORITY_MIN_HZ && toneHz <= PRIORITY_MAX_HZ ? PRIORITY_DB : 0)
  );
}

function isHigherRanked(first: Activity, second: Activity): boolean {
  return computeRank(first) > computeRank(second) + TAKEOVER_MARGIN_DB;
}

function isOverlapping(first: Activity, second: Activity): boolean {
  return (
    (first.startMs < second.endMs - MAX_OVERLAP_MS &&
      second.startMs < first.endMs - MAX_OVERLAP_MS) ||
    first.startMs < second.startMs === first.endMs > second.endMs
  );
}

function extendActivity(
  activity: Activity | undefined,
  word: SelectableWord,
): Activity {
  const { stationId, toneHz, startMs, endMs, snrDb } = word;
  const earlier =
    activity && !word.isOverStart ? activity : { startMs, snrDb, keyedMs: 0 };
  const keyedMs = earlier.keyedMs + Math.max(1, endMs - startMs);
  return {
    stationId,
    toneHz,
    startMs: earlier.startMs,
    endMs,
    snrDb: snrDb + ((earlier.snrDb - snrDb) * earlier.keyedMs) / keyedMs,
    keyedMs,
  };
}

function addActivities(
  activities: Map<number, Activity>,
  words: readonly SelectableWord[],
): Map<number, Activity> {
  for (const word of words) {
    activities.set(
      word.stationId,
      extendActivity(activities.get(word.stationId), word),
    );
  }
  return activities;
}

/**
 * Chooses the overs of the transcript: those of one station and of whoever
 * answers it. An over belongs to the transcript if its latest word is selected,
 * so a later word can add or withdraw the whole over.
 */
export class TranscriptSelector {
  private readonly state: SelectorState = {
    activities: new Map(),
    main: null,
    partnerId: null,
    shownId: null,
  };
  private followedId: number | null = null;
  private transmission: { endMs: number; toneHz: number | null } | null = null;

  /** Returns whether each of the newly committed `words` is selected. */
  selectWords(
    words: readonly SelectableWord[],
    provisionalWords: readonly SelectableWord[],
  ): boolean[] {
    return this.applyWords(this.state, words, provisionalWords);
  }

  /** Returns the provisional words that belong in the transcript. */
  previewWords<Word extends SelectableWord>(
    provisionalWords: readonly Word[],
  ): Word[] {
    const state = { ...this.state, activities: new Map(this.state.activities) };
    const selections = this.applyWords(state, provisionalWords, []);
    return provisionalWords.filter(
      (word, index) => selections[index] && word.stationId === state.shownId,
    );
  }

  /** Selects only `stationId`; null returns to the automatic choice. */
  followStation(stationId: number | null): void {
    this.followedId = stationId;
  }

  /** Call when our own transmission on `toneHz` ends, at decoder time `endMs`. */
  addTransmission(endMs: number, toneHz: number | null): void {
    this.transmission = { endMs, toneHz };
    this.state.main = null;
    this.state.partnerId = null;
  }

  /** Returns the station that the transcript is showing. */
  getStationId(): number | null {
    return this.followedId ?? this.state.shownId;
  }

  private applyWords(
    state: SelectorState,
    words: readonly SelectableWord[],
    laterWords: readonly SelectableWord[],
  ): boolean[] {
    if (words.length === 0) return [];
    const latest = addActivities(new Map(state.activities), [
      ...words,
      ...laterWords,
    ]);
    return words.map((word) => {
      const over = addActivities(state.activities, [word]).get(word.stationId)!;
      const isSelected = this.selectOver(state, over, latest);
      if (isSelected) state.shownId = word.stationId;
      return isSelected;
    });
  }

  private selectOver(
    state: SelectorState,
    over: Activity,
    latest: Map<number, Activity>,
  ): boolean {
    const { stationId } = over;
    if (this.followedId !== null) {
      state.main = { stationId: this.followedId, sinceMs: -Infinity };
      return stationId === this.followedId;
    }
    if (stationId === state.main?.stationId) return true;
    const main = state.main && latest.get(state.main.stationId);
    const partner = latest.get(state.partnerId ?? NaN);
    const isReleased =
      !main ||
      over.endMs - Math.max(main.endMs, partner?.endMs ?? 0) > RELEASE_MS;
    const isOutranked = [...latest.values()].some(
      (other) => isOverlapping(other, over) && isHigherRanked(other, over),
    );
    if (
      isReleased
        ? !isOutranked
        : isOverlapping(main, over) &&
          isHigherRanked(over, main) &&
          (over.startMs < state.main!.sinceMs + ACQUISITION_MS ||
            computeRank(over) - over.snrDb > computeRank(main) - main.snrDb)
    ) {
      state.main = {
        stationId,
        sinceMs: isReleased ? over.startMs : state.main!.sinceMs,
      };
      state.partnerId = null;
      return true;
    }
    if (!main || isReleased) return false;
    const isNear =
      Math.abs(over.toneHz - main.toneHz) < PARTNER_RANGE_HZ ||
      latest.size <= 2;
    const isReply =
      stationId === state.partnerId
        ? !isOverlapping(main, over) || over.startMs < main.startMs
        : isNear &&
          !isOverlapping(main, over) &&
          (!partner ||
            !isOverlapping(partner, over) ||
            (isHigherRanked(over, partner) &&
              over.startMs < partner.startMs + ACQUISITION_MS));
    if (isReply) state.partnerId = stationId;
    else if (stationId === state.partnerId) state.partnerId = null;
    return isReply;
  }
}
