import { isCqAt } from '@/core/operating/conversation/procedureWords';

import type { OverDraft } from './OverDraft';
import type { DetectedCall, Station } from './types';

/** Reaches back over one contact. */
const RECENT_OVER_COUNT = 12;

/** A contest CQ is short, and TEST in a longer over is the English word. */
const MAX_CONTEST_CQ_WORD_COUNT = 6;

/** The mutable state of one station, from which an immutable Station is derived. */
export class StationDraft {
  /** Newest first. */
  readonly overs: OverDraft[] = [];
  private cachedStation: Station | null = null;

  addOver(draft: OverDraft): void {
    this.overs.unshift(draft);
    this.overs.splice(RECENT_OVER_COUNT);
  }

  /**
   * Returns the same object until the station sends again, or null for the
   * unmeasured words of schema 1.
   */
  getStation(calls: ReadonlyMap<string, DetectedCall>): Station | null {
    if (this.cachedStation?.latestOver !== this.overs[0].getOver()) {
      this.cachedStation = this.createStation(calls);
    }
    return this.cachedStation;
  }

  private createStation(
    calls: ReadonlyMap<string, DetectedCall>,
  ): Station | null {
    const latestOver = this.overs[0].getOver();
    const { stationId, toneHz, wpm } = latestOver;
    if (stationId === null || toneHz === null || wpm === null) {
      return null;
    }
    const callsign = this.overs.find(({ sender }) => sender)?.sender ?? null;
    const addressedOver = this.overs.find(
      (draft) => draft.mentions.length > 0 || hasCq(draft),
    );
    return {
      id: stationId,
      callsign,
      isCallsignCertain: calls.get(callsign ?? '')?.isCertain ?? false,
      isCallingCq: hasCq(this.overs[0]),
      calledCallsigns: (addressedOver?.getOver().callsigns ?? []).filter(
        (calledCallsign) => calledCallsign !== callsign,
      ),
      toneHz,
      wpm,
      latestOver,
    };
  }
}

function hasCq({ texts, mentions }: OverDraft): boolean {
  return (
    texts.some((_text, index) => isCqAt(texts, index)) ||
    (texts.length <= MAX_CONTEST_CQ_WORD_COUNT &&
      mentions.length > 0 &&
      texts.includes('TEST'))
  );
}
