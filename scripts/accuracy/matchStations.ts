import { computeSum } from '@/core/dsp/statistics';
import { findNearestTone } from '@/core/stations/stationTones';

import type { Reference, StationText } from './readCorpus';
import { countErrors } from './scoreText';

const MAX_TONE_ERROR_HZ = 20;

/**
 * Lists the decoded stations near each sent one, in order. Every other decoded
 * station is a ghost, whose `sentText` is empty.
 */
export function matchStations<Decoded extends { toneHz: number }>(
  sentStations: readonly StationText[],
  decodedStations: readonly Decoded[],
): { sentText: string; matches: Decoded[] }[] {
  const listMatches = (sent?: StationText) =>
    decodedStations.filter(
      ({ toneHz }) =>
        findNearestTone(sentStations, toneHz, MAX_TONE_ERROR_HZ) === sent,
    );
  return [
    ...sentStations.map((sent) => ({
      sentText: sent.text,
      matches: listMatches(sent),
    })),
    ...listMatches().map((ghost) => ({ sentText: '', matches: [ghost] })),
  ];
}

/** `decoded` is a peer's transcript, or its text for each station. */
export function countPeerErrors(
  reference: Reference,
  decoded: string | StationText[],
): number {
  if (typeof decoded === 'string') return countErrors(reference.text, decoded);
  return computeSum(
    matchStations(reference.stations ?? [], decoded).map(
      ({ sentText, matches }) =>
        countErrors(sentText, matches.map(({ text }) => text).join(' ')),
    ),
  );
}
