import countryData from '@/data/generated/countries.json';

/** A DXCC entity, with the continent and zone of one part of it. */
export interface Country {
  countryName: string;
  /** The entity's primary prefix, which identifies it: `K`, `EA8`, `3D2/c`. */
  dxccPrefix: string;
  dxccCode: number;
  continent: string;
  cqZone: number;
}

interface CountryIndex {
  byPrefix: Map<string, Country>;
  byExactCall: Map<string, Country>;
  /** The continent and zone are those of an arbitrary part of the entity. */
  byDxccCode: Map<number, Country>;
}

/** Builds the in-memory maps from the bundled country file. */
function buildCountryIndex(): CountryIndex {
  const byPrefix = new Map<string, Country>();
  const byExactCall = new Map<string, Country>();
  const byDxccCode = new Map<number, Country>();
  for (const { prefixes, exactCalls, ...country } of countryData.regions) {
    addEntries(byPrefix, prefixes, country);
    addEntries(byExactCall, exactCalls, country);
    byDxccCode.set(country.dxccCode, country);
  }
  return { byPrefix, byExactCall, byDxccCode };
}

function addEntries(
  map: Map<string, Country>,
  spaceSeparatedKeys: string,
  country: Country,
): void {
  if (spaceSeparatedKeys !== '') {
    spaceSeparatedKeys.split(' ').forEach((key) => map.set(key, country));
  }
}

let cachedIndex: CountryIndex | undefined;

/** Builds the index on first use, so that start-up does not wait for it. */
export function getCountryIndex(): CountryIndex {
  cachedIndex ??= buildCountryIndex();
  return cachedIndex;
}
