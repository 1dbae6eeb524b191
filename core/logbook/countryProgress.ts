import { listEntities } from '@/core/callsign/entities';

import { BAND_NAMES } from './bands';

/** A country that has been worked on a band. */
export interface BandSlot {
  dxccPrefix: string;
  band: string | null;
  isConfirmed: boolean;
}

export interface CountryProgress {
  dxccPrefix: string;
  countryName: string;
  isConfirmed: boolean;
  /** In order of frequency, without contacts that have no band. */
  slots: BandSlot[];
}

/** Returns the bands of `slots` in order of frequency. */
export function listWorkedBands(slots: readonly BandSlot[]): string[] {
  const bands = new Set(slots.map((slot) => slot.band));
  return BAND_NAMES.filter((band) => bands.has(band));
}

/** Returns the countries worked on `band`, or on any if it is null, by name. */
export function listCountryProgress(
  allSlots: readonly BandSlot[],
  band: string | null,
): CountryProgress[] {
  const slotsByCountry = new Map<string, BandSlot[]>();
  for (const slot of allSlots) {
    if (band === null || slot.band === band) {
      const slots = slotsByCountry.get(slot.dxccPrefix) ?? [];
      slotsByCountry.set(slot.dxccPrefix, [...slots, slot]);
    }
  }
  const names = new Map(
    listEntities().map((entity) => [entity.dxccPrefix, entity.countryName]),
  );
  return [...slotsByCountry]
    .map(([dxccPrefix, slots]) => ({
      dxccPrefix,
      countryName: names.get(dxccPrefix) ?? dxccPrefix,
      isConfirmed: slots.some((slot) => slot.isConfirmed),
      slots: listWorkedBands(slots).flatMap((workedBand) =>
        slots.filter((slot) => slot.band === workedBand),
      ),
    }))
    .sort((first, second) => (first.countryName < second.countryName ? -1 : 1));
}
