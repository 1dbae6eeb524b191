import type { CallsignMention } from '@/core/callsign/CallsignDetector';
import {
  CallsignTracker,
  type CallsignChanges,
} from '@/core/callsign/CallsignTracker';
import { haveSameHomeCall } from '@/core/callsign/compareCallsigns';

import { findSender, findSenderChangeIndex } from './findSender';
import { OverDraft } from './OverDraft';
import { convertToTimeMs, countPausesBefore } from './sessionTime';
import { StationDraft } from './StationDraft';
import { getLastWordMs } from './stationOrder';
import type {
  DetectedCall,
  Over,
  Pause,
  Transcript,
  TranscriptWord,
} from './types';

/** A bulletin never ends its over, and each word costs time in its length. */
const MAX_OVER_WORD_COUNT = 200;
/** Five hours of one station at 20 WPM, or 25 minutes of twelve. */
export const MAX_KEPT_WORD_COUNT = 6000;
const MAX_KEPT_CALL_COUNT = 1000;
/** After this silence, a station's call may appear on another tone. */
const CALLSIGN_HOLD_MS = 60_000;

/** Derives a Transcript word by word: the one path to overs, live and saved. */
export class TranscriptBuilder {
  private readonly tracker = new CallsignTracker();
  private readonly drafts: OverDraft[] = [];
  private readonly stations = new Map<number | null, StationDraft>();
  private readonly calls = new Map<string, DetectedCall>();
  private cachedCalls: DetectedCall[] | null = null;
  private pauses: readonly Pause[] = [];
  private lastSentDraft: OverDraft | null = null;
  private nextOverId = 0;
  private wordCount = 0;
  private trimmedUntilMs = -Infinity;

  constructor(
    /** Wall-clock time of session time 0, or null if it is unknown. */
    private readonly startTimeMs: number | null,
    /** Is never taken for the sender of a received over. */
    public ownCall = '',
  ) {}

  /** Must precede the words that follow `pause`. */
  addPause(pause: Pause): void {
    this.pauses = [...this.pauses, pause];
  }

  /** Takes the words of each station in order. Stations may interleave. */
  addWord(word: TranscriptWord): void {
    this.wordCount++;
    if (word.direction === 'tx') {
      this.addSentWord(word);
    } else {
      this.addReceivedWord(word);
    }
  }

  /** Keeps memory flat, and returns the old overs that it has dropped. */
  trim(): Over[] {
    const droppedOvers: Over[] = [];
    while (this.wordCount > MAX_KEPT_WORD_COUNT) {
      const [draft] = this.drafts.splice(0, 1);
      const [{ stationId }] = draft.words;
      droppedOvers.push(draft.getOver());
      this.wordCount -= draft.words.length;
      this.trimmedUntilMs = draft.origin.atMs;
      if (this.stations.get(stationId)?.overs[0] === draft) {
        this.stations.delete(stationId);
      }
    }
    while (this.calls.size > MAX_KEPT_CALL_COUNT) {
      const [oldestCallsign] = this.calls.keys();
      this.calls.delete(oldestCallsign);
      this.cachedCalls = null;
    }
    return droppedOvers;
  }

  /** An over keeps its identity until it changes, as does the list of calls. */
  getTranscript(): Transcript {
    this.cachedCalls ??= [...this.calls.values()];
    return {
      overs: this.drafts.map((draft) => draft.getOver()),
      stations: [...this.stations.values()].flatMap(
        (station) => station.getStation(this.calls) ?? [],
      ),
      calls: this.cachedCalls,
      pauses: this.pauses,
      startTimeMs: this.startTimeMs,
      trimmedUntilMs: this.trimmedUntilMs,
    };
  }

  private addSentWord(word: TranscriptWord): void {
    if (word.isOverStart || this.lastSentDraft === null) {
      this.lastSentDraft = this.insertDraft(word.atMs);
    }
    this.lastSentDraft.addWord(word, []);
  }

  private addReceivedWord(word: TranscriptWord): void {
    const changes = this.tracker.addWord(word);
    const station = this.stations.get(word.stationId) ?? new StationDraft();
    const recentDrafts = station.overs;
    this.stations.set(word.stationId, station);
    this.applyCallsignChanges(changes, recentDrafts);

    const startIndex = this.findOverStart(recentDrafts, word, changes.mentions);
    if (startIndex !== null) {
      const previous: OverDraft | undefined = recentDrafts[0];
      const draft = this.insertDraft(
        (previous?.words[startIndex] ?? word).atMs,
      );
      previous?.moveWords(startIndex, draft);
      station.addOver(draft);
    }

    const [draft, ...earlierDrafts] = recentDrafts;
    draft.addWord(word, changes.mentions);
    draft.setSender(
      findSender(draft, earlierDrafts, (callsign) =>
        this.isKnownElsewhere(callsign, word),
      ),
    );
  }

  /**
   * Returns null if `word` continues its station's over. Otherwise returns the
   * number of words that stay in that over.
   */
  private findOverStart(
    [draft]: OverDraft[],
    word: TranscriptWord,
    mentions: CallsignMention[],
  ): number | null {
    if (draft === undefined) {
      return 0;
    }
    const hasEnded =
      word.isOverStart ||
      draft.words.length >= MAX_OVER_WORD_COUNT ||
      draft.origin.pauseCount < countPausesBefore(this.pauses, word.atMs);
    return hasEnded
      ? draft.words.length
      : findSenderChangeIndex(draft, mentions);
  }

  private insertDraft(atMs: number): OverDraft {
    const { pauses, startTimeMs } = this;
    const draft = new OverDraft({
      id: this.nextOverId++,
      atMs,
      timeMs: convertToTimeMs({ pauses, startTimeMs }, atMs),
      pauseCount: countPausesBefore(pauses, atMs),
    });
    // A slow station's word becomes final after a later word of a fast one.
    const index = this.drafts.findLastIndex(
      ({ origin }) => origin.atMs <= atMs,
    );
    this.drafts.splice(index + 1, 0, draft);
    return draft;
  }

  private applyCallsignChanges(
    { retractedWord, changedCalls, removals }: CallsignChanges,
    recentDrafts: OverDraft[],
  ): void {
    if (retractedWord) {
      recentDrafts[0]?.removeMentions(retractedWord);
    }
    for (const removal of removals) {
      recentDrafts.forEach((draft) => draft.replaceCallsign(removal));
      this.calls.delete(removal.callsign);
      this.cachedCalls = null;
    }
    for (const call of changedCalls) {
      this.calls.set(call.callsign, call);
      this.cachedCalls = null;
    }
  }

  private isKnownElsewhere(callsign: string, word: TranscriptWord): boolean {
    return (
      haveSameHomeCall(callsign, this.ownCall) ||
      [...this.stations].some(([stationId, { overs }]) => {
        const [latest] = overs;
        return (
          stationId !== word.stationId &&
          latest.sender === callsign &&
          word.atMs - getLastWordMs(latest) <= CALLSIGN_HOLD_MS
        );
      })
    );
  }
}
