import { mapPacked } from '@/core/collections/mapPacked';
import type { LiveWord } from '@/core/decoder/types';
import { isOverStart } from '@/core/stations/isOverStart';
import {
  findNearestTone,
  isSameStation,
  isWithinReplyRange,
} from '@/core/stations/stationTones';

import type { UnassignedWord } from './InputTimeline';

interface StationRecord {
  id: number;
  toneHz: number;
  lastWord: LiveWord | null;
  /** The channel that returned `lastWord`. */
  lastSource: WordSource | null;
  /** Start of the over that `lastWord` belongs to. */
  overStartMs: number;
}

/** A channel. Several stations may take turns on it. */
interface WordSource {
  readonly toneHz: number;
}

/** Longer than a word gap, in which an unrelated station may start by chance. */
const MIN_OVER_MS = 500;
/** A station that has been silent for this long gives way to one that drifts onto it. */
const REPLACEMENT_MS = 600_000;

/** Gives the channels' words their station and their over boundaries. */
export class StationRegistry {
  private stations: StationRecord[] = [];
  private readonly stationsBySource = new WeakMap<WordSource, StationRecord>();
  /** The last station that a tap chose, and how far the tap may have missed. */
  private reservation: { station: StationRecord; toleranceHz: number } | null =
    null;
  private nextId = 0;

  getStation(stationId: number | null): StationRecord | undefined {
    return this.stations.find(({ id }) => id === stationId);
  }

  /** Returns the station whose words `source` last returned, or else the one on its tone. */
  findStationOf(source: WordSource): StationRecord | undefined {
    return this.stationsBySource.get(source) ?? this.findStation(source.toneHz);
  }

  /**
   * Returns the station nearest to `toneHz`. If none is within `toleranceHz`, a
   * new one is kept for the first word in that range.
   */
  reserveStation(toneHz: number, toleranceHz: number): StationRecord {
    const station =
      this.findStation(toneHz, toleranceHz) ?? this.addStation(toneHz);
    this.reservation = { station, toleranceHz };
    return station;
  }

  commitWords(
    source: WordSource,
    words: readonly UnassignedWord[],
  ): LiveWord[] {
    return mapPacked(this.assignWords(source, words), ({ station, word }) => {
      this.recordWord(station, word);
      station.lastSource = source;
      this.stationsBySource.set(source, station);
      return word;
    });
  }

  /** Returns what `commitWords` would, without recording the words. */
  previewWords(
    source: WordSource,
    words: readonly UnassignedWord[],
  ): LiveWord[] {
    return mapPacked(this.assignWords(source, words), ({ word }) => word);
  }

  private assignWords(source: WordSource, words: readonly UnassignedWord[]) {
    const assignments: { station: StationRecord; word: LiveWord }[] = [];
    const ownStation = this.stationsBySource.get(source);
    // Two channels that went on with one station would discard each other's words.
    let station = ownStation?.lastSource === source ? ownStation : undefined;
    let previousWord = station?.lastWord ?? null;
    for (const word of words) {
      // Within an over the station stays the same, however far its tone moves.
      if (!station || !this.continuesOver(word, previousWord)) {
        const nearest =
          this.findStation(word.toneHz) ?? this.addStation(word.toneHz);
        if (nearest !== station) previousWord = nearest.lastWord;
        station = nearest;
      }
      if (isRepeat(word, previousWord)) continue;
      previousWord = createLiveWord(
        word,
        station.id,
        !this.continuesOver(word, previousWord),
      );
      assignments.push({ station, word: previousWord });
    }
    return assignments;
  }

  private continuesOver(
    word: UnassignedWord,
    previousWord: LiveWord | null,
  ): boolean {
    return (
      previousWord !== null &&
      previousWord.startMs >= word.resumedMs &&
      !isOverStart(word, previousWord, word.wordGapMs) &&
      !this.stations.some((other) => hasOverBetween(other, previousWord, word))
    );
  }

  private findStation(
    toneHz: number,
    toleranceHz?: number,
  ): StationRecord | undefined {
    const { reservation } = this;
    const station = findNearestTone(this.stations, toneHz, toleranceHz);
    if (station || !reservation || reservation.station.lastWord) return station;
    return findNearestTone(
      [reservation.station],
      toneHz,
      reservation.toleranceHz,
    );
  }

  private addStation(toneHz: number): StationRecord {
    const station = {
      id: this.nextId++,
      toneHz,
      lastWord: null,
      lastSource: null,
      overStartMs: -Infinity,
    };
    this.stations.push(station);
    return station;
  }

  private recordWord(station: StationRecord, word: LiveWord): void {
    station.toneHz = word.toneHz;
    station.lastWord = word;
    if (!word.isOverStart) return;
    station.overStartMs = word.startMs;
    this.stations = this.stations.filter(
      ({ toneHz, lastWord }) =>
        !isSameStation(toneHz, word.toneHz) ||
        word.endMs - (lastWord?.endMs ?? 0) < REPLACEMENT_MS,
    );
  }
}

/** Returns whether another channel has already returned this stretch of the station. */
function isRepeat(
  { startMs, endMs }: UnassignedWord,
  previousWord: LiveWord | null,
): boolean {
  return previousWord !== null && (startMs + endMs) / 2 < previousWord.endMs;
}

/** Returns whether `station` sent a whole over, such as a call, between two words near it. */
function hasOverBetween(
  { toneHz, overStartMs, lastWord }: StationRecord,
  earlier: LiveWord,
  later: UnassignedWord,
): boolean {
  return (
    lastWord !== null &&
    overStartMs > earlier.endMs &&
    lastWord.endMs < later.startMs &&
    lastWord.endMs - overStartMs > MIN_OVER_MS &&
    isWithinReplyRange(toneHz, later.toneHz)
  );
}

/** Lists the fields, since a rest pattern copies them one by one in the runtime. */
function createLiveWord(
  word: UnassignedWord,
  stationId: number,
  isFirstOfOver: boolean,
): LiveWord {
  return {
    characters: word.characters,
    marks: word.marks,
    startMs: word.startMs,
    endMs: word.endMs,
    wpm: word.wpm,
    toneHz: word.toneHz,
    snrDb: word.snrDb,
    levelDb: word.levelDb,
    isCut: word.isCut,
    stationId,
    isOverStart: isFirstOfOver,
  };
}
