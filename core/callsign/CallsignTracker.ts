import { setMostRecent } from '@/core/collections/setMostRecent';
import type { DetectedCall, TranscriptWord } from '@/core/transcript/types';

import { CallsignDetector, type CallsignMention } from './CallsignDetector';
import { areSimilarCallsigns } from './compareCallsigns';
import { CERTAIN_WEIGHT, CONTEXT_WORD_COUNT, weighCopy } from './weighCopy';

/** A call that is no longer listed. */
export interface CallsignRemoval {
  callsign: string;
  /** The clearer copy, or null after the error sign. */
  replacement: string | null;
}

export interface CallsignChanges {
  /** In the word just added. A miscopy has the call that it was merged into. */
  mentions: CallsignMention[];
  retractedWord: TranscriptWord | null;
  /** Calls that are new, or whose `isCertain` has changed. */
  changedCalls: DetectedCall[];
  removals: CallsignRemoval[];
}

interface CallRecord {
  call: DetectedCall;
  /** A merged call is not listed, but returns if more copies make it the clearer. */
  isMerged: boolean;
  /** The latest call sent before `DE <call>`, which is another operator's. */
  addressee?: string;
  /** The latest words that contain the call, oldest first. */
  copies: { word: TranscriptWord; weight: number }[];
}

interface StationRecord {
  detector: CallsignDetector;
  /** The latest words, oldest first. */
  words: TranscriptWord[];
  /** The latest distinct calls that the station has sent, oldest first. */
  callsigns: string[];
}

/** Bounds memory. The call that was heard least recently is dropped. */
const MAX_CALL_COUNT = 300;
const MAX_STATION_COUNT = 64;
const MAX_STATION_CALL_COUNT = 12;
const MAX_COPY_COUNT = 4;
/** Longer than an over and its answer. */
const MERGE_WINDOW_MS = 5 * 60_000;

/** Collects the call signs of every station, in constant memory. */
export class CallsignTracker {
  /** Both maps are ordered from least to most recently used. */
  private readonly stations = new Map<number | null, StationRecord>();
  private readonly records = new Map<string, CallRecord>();

  /** Takes the received words, those of each station in order. */
  addWord(word: TranscriptWord): CallsignChanges {
    const station = this.stations.get(word.stationId) ?? {
      detector: new CallsignDetector(),
      words: [],
      callsigns: [],
    };
    setMostRecent(this.stations, word.stationId, station, MAX_STATION_COUNT);
    station.words = [...station.words.slice(-CONTEXT_WORD_COUNT), word];
    const { mentions, retractedWord } = station.detector.addWord(word);
    const changes: CallsignChanges = {
      mentions: [],
      retractedWord,
      changedCalls: [],
      removals: [],
    };
    if (retractedWord) {
      this.removeCopy(retractedWord, changes);
    }
    for (const mention of mentions) {
      const otherCallsigns = station.callsigns
        .filter((callsign) => callsign !== mention.callsign)
        .slice(-MAX_STATION_CALL_COUNT);
      const earlierWords = station.words.slice(
        0,
        station.words.indexOf(mention.word),
      );
      const weight = weighCopy(mention.word, earlierWords);
      this.addMention(mention, weight, otherCallsigns, changes);
      station.callsigns = [...otherCallsigns, mention.callsign];
    }
    return changes;
  }

  private removeCopy(word: TranscriptWord, changes: CallsignChanges): void {
    for (const [callsign, record] of this.records) {
      record.copies = record.copies.filter((copy) => copy.word !== word);
      if (record.copies.length === 0) {
        this.records.delete(callsign);
        changes.removals.push({ callsign, replacement: null });
      }
    }
  }

  private addMention(
    mention: CallsignMention,
    weight: number,
    otherCallsigns: string[],
    changes: CallsignChanges,
  ): void {
    const previousCall = this.records.get(mention.callsign)?.call;
    const record = this.addCopy(mention, weight);
    const variants = [
      record,
      ...otherCallsigns
        .flatMap((callsign) => this.records.get(callsign) ?? [])
        .filter((other) => canBeSameCall(record, other, mention.word.atMs)),
    ];
    const clearest = variants.reduce(selectClearerRecord);
    const wasMerged = record.isMerged;
    for (const variant of variants) {
      const { callsign, isCertain } = variant.call;
      variant.isMerged =
        !isCertain && scoreRecord(variant) < scoreRecord(clearest);
      if (variant.isMerged) {
        changes.removals.push({
          callsign,
          replacement: clearest.call.callsign,
        });
      }
    }

    const { call } = record.isMerged ? clearest : record;
    changes.mentions.push({ ...mention, callsign: call.callsign });
    if (!record.isMerged && (wasMerged || call !== previousCall)) {
      changes.changedCalls.push(call);
    }
  }

  private addCopy(
    { callsign, addressee, word }: CallsignMention,
    weight: number,
  ): CallRecord {
    const record = this.records.get(callsign) ?? {
      call: { callsign, atMs: word.atMs, isCertain: false },
      isMerged: false,
      copies: [],
    };
    record.addressee = addressee ?? record.addressee;
    // The call before DE is mentioned a second time when DE arrives.
    if (record.copies.every((copy) => copy.word !== word)) {
      record.copies = [...record.copies, { word, weight }].slice(
        -MAX_COPY_COUNT,
      );
    }
    if (!record.call.isCertain && scoreRecord(record) >= CERTAIN_WEIGHT) {
      record.call = { ...record.call, isCertain: true };
    }
    setMostRecent(this.records, callsign, record, MAX_CALL_COUNT);
    return record;
  }
}

/** True if `other` and `record`, which was copied at `atMs`, may be one call. */
function canBeSameCall(
  record: CallRecord,
  other: CallRecord,
  atMs: number,
): boolean {
  return (
    !other.isMerged &&
    !(record.call.isCertain && other.call.isCertain) &&
    record.addressee !== other.call.callsign &&
    other.addressee !== record.call.callsign &&
    other.copies.some(({ word }) => atMs - word.atMs <= MERGE_WINDOW_MS) &&
    areSimilarCallsigns(record.call.callsign, other.call.callsign)
  );
}

function selectClearerRecord(first: CallRecord, second: CallRecord) {
  return scoreRecord(second) > scoreRecord(first) ? second : first;
}

/** Ranks every certain call above every uncertain one. */
function scoreRecord({ call, copies }: CallRecord): number {
  return copies.reduce(
    (score, { weight }) => score + weight,
    call.isCertain ? MAX_COPY_COUNT * CERTAIN_WEIGHT : 0,
  );
}
