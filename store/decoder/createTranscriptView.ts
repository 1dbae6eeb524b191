import { shallow } from 'zustand/vanilla/shallow';

import { haveSameHomeCall } from '@/core/callsign/compareCallsigns';
import { splitIntoLines } from '@/core/transcript/overLines';
import { selectOvers } from '@/core/transcript/selectOvers';
import {
  findActiveStations,
  getLastWordMs,
} from '@/core/transcript/stationOrder';
import type {
  DetectedCall,
  Over,
  OverLine,
  Station,
  Transcript,
} from '@/core/transcript/types';

import { createMarkers, type StationMarker } from './createMarkers';

/** Keeps the time to lay out the list flat. */
const MAX_SHOWN_OVER_COUNT = 300;
const MAX_CHIP_COUNT = 20;
/** Chips reach back over several contacts. */
const CHIP_OVER_COUNT = 60;

/** What Decode shows of a Transcript. Unchanged lists keep their identity. */
export interface TranscriptView {
  lines: OverLine[];
  /** True if the session has text from before `lines` that was not cleared. */
  hasEarlierText: boolean;
  /** Those heard since Clear. */
  stations: Station[];
  markers: StationMarker[];
  /** True if there is more to see than one conversation. */
  hasOtherStations: boolean;
  /** The station, besides the followed one, whose next words belong in `lines`. */
  partnerStationId: number | null;
  /** The calls in `lines`, newest first, and then those of other stations. */
  chipCalls: DetectedCall[];
}

export interface ViewOptions {
  followedStationId: number | null;
  /** Words up to this session time are hidden. */
  clearedAtMs: number;
  ownCall: string;
}

export const EMPTY_VIEW: TranscriptView = {
  lines: [],
  hasEarlierText: false,
  stations: [],
  markers: [],
  hasOtherStations: false,
  partnerStationId: null,
  chipCalls: [],
};

export function createTranscriptView(
  transcript: Transcript,
  { followedStationId, clearedAtMs, ownCall }: ViewOptions,
  previous: TranscriptView,
): TranscriptView {
  const overs = selectOvers(
    transcript,
    getShownStationId(transcript, followedStationId),
  )
    .slice(-MAX_SHOWN_OVER_COUNT)
    .filter((over) => getLastWordMs(over) > clearedAtMs)
    .map((over) => removeClearedWords(over, clearedAtMs));
  const stations = transcript.stations.filter(
    ({ latestOver }) => getLastWordMs(latestOver) > clearedAtMs,
  );
  const activeStations = findActiveStations(stations, followedStationId);
  const callsigns = listCallsigns(overs, activeStations)
    .filter((callsign) => !haveSameHomeCall(callsign, ownCall))
    .slice(0, MAX_CHIP_COUNT);
  const chipCalls = keepPairOrder(callsigns, previous.chipCalls).flatMap(
    (callsign) =>
      transcript.calls.findLast((call) => call.callsign === callsign) ?? [],
  );
  const lastStationId =
    overs.findLast((over) => over.direction === 'rx')?.stationId ?? null;
  return {
    lines: reuseIfEqual(splitIntoLines(overs), previous.lines),
    hasEarlierText:
      overs.length === MAX_SHOWN_OVER_COUNT ||
      transcript.trimmedUntilMs > clearedAtMs,
    stations: reuseIfEqual(stations, previous.stations),
    markers: createMarkers(
      activeStations,
      { followedStationId, lastStationId, ownCall },
      previous.markers,
    ),
    // It stays true until Clear, so that the switch does not come and go.
    hasOtherStations:
      stations.length > 2 ||
      (stations.length === 2 &&
        (previous.hasOtherStations ||
          stations.some(({ latestOver }) => !latestOver.isSelected))),
    partnerStationId: findPartnerStationId(overs, stations, followedStationId),
    chipCalls: reuseIfEqual(chipCalls, previous.chipCalls),
  };
}

/** The transcript stays on the screen until the followed signal has a word. */
export function getShownStationId(
  { stations }: Transcript,
  followedStationId: number | null,
): number | null {
  return stations.find(({ id }) => id === followedStationId)?.id ?? null;
}

function removeClearedWords(over: Over, clearedAtMs: number): Over {
  return over.atMs > clearedAtMs
    ? over
    : { ...over, words: over.words.filter(({ atMs }) => atMs > clearedAtMs) };
}

function listCallsigns(overs: Over[], stations: Station[]): string[] {
  const stationCalls = [...stations]
    .sort((first, second) => first.id - second.id)
    .flatMap(({ callsign }) => callsign ?? []);
  const overCalls = overs
    .slice(-CHIP_OVER_COUNT)
    .flatMap((over) => over.callsigns)
    .reverse();
  const pair = [...new Set(overCalls)].slice(0, 2);
  return [...new Set([...pair, ...stationCalls, ...overCalls])];
}

/** The two chips of a contact must not swap with each over. */
function keepPairOrder(callsigns: string[], previous: DetectedCall[]) {
  const [first, second, ...rest] = callsigns;
  const hasSwapped =
    previous.length > 1 &&
    first === previous[1].callsign &&
    second === previous[0].callsign;
  return hasSwapped ? [second, first, ...rest] : callsigns;
}

function findPartnerStationId(
  overs: Over[],
  stations: Station[],
  followedStationId: number | null,
): number | null {
  const partnerOver = overs.findLast(
    ({ stationId }) => stationId !== null && stationId !== followedStationId,
  );
  return (
    stations.find(({ latestOver }) => latestOver.id === partnerOver?.id)?.id ??
    null
  );
}

function reuseIfEqual<Item>(items: Item[], previousItems: Item[]): Item[] {
  return shallow(items, previousItems) ? previousItems : items;
}
