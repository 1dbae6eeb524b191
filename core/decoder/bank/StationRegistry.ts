import type { ChannelWord } from '@/core/decoder/BasebandDecoder';
import { FRAME_MS, MIN_POWER } from '@/core/decoder/frames';
import type { LiveWord } from '@/core/decoder/types';
import { convertPowerToDb } from '@/core/dsp/decibels';
import { isOverStart } from '@/core/stations/isOverStart';
import {
  findNearestTone,
  isSameStation,
  isWithinReplyRange,
} from '@/core/stations/stationTones';

export interface Station {
  id: number;
  toneHz: number;
  lastWord: LiveWord | null;
  overStartMs: number;
}

/** Anything that is tuned to a tone and returns words. */
interface WordSource {
  readonly toneHz: number;
}

/** How far a finger on the waterfall may miss a signal. */
export const TAP_RANGE_HZ = 70;
/** A word is whole after this many word gaps of silence: over a character gap. */
const MIN_LEADING_WORD_GAPS = 0.6;
/** After it, a character gap and an unfinished dah may both pass for silence. */
const MIN_TRAILING_WORD_GAPS = 0.9;

/** Longer than a word gap, in which an unrelated station may start by chance. */
const MIN_OVER_MS = 500;

/** Gives the channels' words their station, time, over boundaries and cuts. */
export class StationRegistry {
  /** Caller's time minus the band's. */
  offsetMs = 0;
  /** Caller's time at which the input stops for a gap; Infinity while it goes on. */
  gapStartMs = Infinity;
  /** Caller's time at which the input last resumed. */
  gapEndMs = -Infinity;
  private stations: Station[] = [];
  private readonly stationsBySource = new WeakMap<WordSource, Station>();
  /** The last station that a tap chose, and how far the tap may have missed. */
  private reservation: { station: Station; toleranceHz: number } | null = null;
  private nextId = 0;

  getStation(stationId: number | null): Station | undefined {
    return this.stations.find(({ id }) => id === stationId);
  }

  /** Returns the station whose words `source` last returned, or else the one on its tone. */
  findStationOf(source: WordSource): Station | undefined {
    return this.stationsBySource.get(source) ?? this.findStation(source.toneHz);
  }

  /**
   * Returns the station nearest to `toneHz`. If none is within `toleranceHz`, a
   * new one is kept for the first word in that range.
   */
  reserveStation(toneHz: number, toleranceHz: number): Station {
    const station = this.findOrAddStation(toneHz, toleranceHz);
    this.reservation = { station, toleranceHz };
    return station;
  }

  findOrAddStation(toneHz: number, toleranceHz?: number): Station {
    let station = this.findStation(toneHz, toleranceHz);
    if (!station) {
      station = {
        id: this.nextId++,
        toneHz,
        lastWord: null,
        overStartMs: -Infinity,
      };
      this.stations.push(station);
    }
    return station;
  }

  commitWords(source: WordSource, words: readonly ChannelWord[]): LiveWord[] {
    return words.flatMap((word) => {
      const liveWords = this.describeWords(source, [word]);
      liveWords.forEach((liveWord) => this.recordWord(source, liveWord));
      return liveWords;
    });
  }

  /** Returns what `commitWords` would, without recording the words. */
  describeWords(source: WordSource, words: readonly ChannelWord[]): LiveWord[] {
    const liveWords: LiveWord[] = [];
    let previousWord = this.stationsBySource.get(source)?.lastWord ?? null;
    for (const word of words) {
      const liveWord = this.convertWord(word);
      const continuesOver = (earlier: LiveWord | null) =>
        earlier !== null &&
        earlier.startMs >= this.gapEndMs &&
        !this.hasOverBetween(earlier.endMs, liveWord.startMs, word.toneHz) &&
        !isOverStart(liveWord, earlier, word.wordGapFrames * FRAME_MS);
      // Within an over the station stays the same, however far its tone moves.
      const station =
        (continuesOver(previousWord) &&
          this.getStation(previousWord!.stationId)) ||
        this.findOrAddStation(word.toneHz);
      if (station.id !== previousWord?.stationId)
        previousWord = station.lastWord;
      // Another channel has already returned this stretch of the station.
      if (
        previousWord &&
        liveWord.startMs + liveWord.endMs < 2 * previousWord.endMs
      )
        continue;
      liveWord.stationId = station.id;
      liveWord.isOverStart = !continuesOver(previousWord);
      liveWords.push(liveWord);
      previousWord = liveWord;
    }
    return liveWords;
  }

  private findStation(
    toneHz: number,
    toleranceHz?: number,
  ): Station | undefined {
    const reserved = this.reservation;
    return (
      findNearestTone(this.stations, toneHz, toleranceHz) ??
      (reserved && !reserved.station.lastWord
        ? findNearestTone([reserved.station], toneHz, reserved.toleranceHz)
        : undefined)
    );
  }

  /** Returns whether a station has sent a whole over, such as a call, in the pause. */
  private hasOverBetween(
    startMs: number,
    endMs: number,
    toneHz: number,
  ): boolean {
    return this.stations.some(
      ({ overStartMs, lastWord }) =>
        overStartMs > startMs &&
        isWithinReplyRange(lastWord!.toneHz, toneHz) &&
        lastWord!.endMs < endMs &&
        lastWord!.endMs - overStartMs > MIN_OVER_MS,
    );
  }

  private recordWord(source: WordSource, word: LiveWord): void {
    const station = this.getStation(word.stationId)!;
    station.toneHz = word.toneHz;
    station.lastWord = word;
    if (word.isOverStart) station.overStartMs = word.startMs;
    this.stationsBySource.set(source, station);
    // A station that drifts onto a silent one replaces it, which bounds the list.
    this.stations = this.stations.filter(
      (other) =>
        other === station || !isSameStation(other.toneHz, station.toneHz),
    );
  }

  private convertWord(word: ChannelWord): LiveWord {
    const convertToMs = (frame: number) =>
      Math.max(0, this.gapEndMs, frame * FRAME_MS + this.offsetMs);
    const startMs = convertToMs(word.startFrame);
    const endMs = convertToMs(word.endFrame);
    const wordGapMs = word.wordGapFrames * FRAME_MS;
    return {
      characters: word.characters,
      marks: word.marks.map((mark) => ({
        startMs: convertToMs(mark[0]),
        endMs: convertToMs(mark[1]),
      })),
      startMs,
      endMs,
      wpm: word.wpm,
      toneHz: word.toneHz,
      snrDb: word.snrDb,
      levelDb: convertPowerToDb(Math.max(word.markPower, MIN_POWER)),
      isCut:
        startMs - this.gapEndMs < MIN_LEADING_WORD_GAPS * wordGapMs ||
        this.gapStartMs - endMs < MIN_TRAILING_WORD_GAPS * wordGapMs,
      stationId: 0,
      isOverStart: true,
    };
  }
}
