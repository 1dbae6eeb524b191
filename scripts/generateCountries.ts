// Writes data/generated/countries.json from AD1C's Big CTY country file, as
// @ham2k/lib-country-files ships it. Usage: npm run generate:countries
import { readFileSync, writeFileSync } from 'node:fs';

import { BIGCTY, type CFMatch } from '@ham2k/lib-country-files';

import type { Country } from '@/core/callsign/countryIndex';

const OUTPUT_PATH = 'data/generated/countries.json';
const LICENSE_PATH = 'node_modules/@ham2k/lib-country-files/LICENSE.md';
const CREDIT =
  'Big CTY country file, Copyright © 1994- Jim Reisert, AD1C (https://www.country-files.com/), as packaged in @ham2k/lib-country-files. Both are distributed under these terms.';

/** The country file lists its own version as if it were two stations. */
const VERSION_MARKER_PATTERN = /^VER(SION|\d{8})$/;

/** DXCC names of entities that the country file lists only by their parts. */
const ENTITY_NAMES: Record<string, string> = { TA: 'Turkey' };

interface Region extends Country {
  prefixes: string[];
  exactCalls: string[];
}

/** Maps an area that counts only for the WAE award to its DXCC entity. */
function resolveCountry(match: CFMatch): Country {
  const area = BIGCTY.entities[match.p];
  const entity = Object.values(BIGCTY.entities).find(
    ({ dxccCode, isWAE }) => dxccCode === area.dxccCode && !isWAE,
  );
  if (!entity) {
    throw new Error(`No DXCC entity has dxccCode ${area.dxccCode}`);
  }
  return {
    countryName: ENTITY_NAMES[entity.entityPrefix] ?? entity.name,
    dxccPrefix: entity.entityPrefix,
    dxccCode: entity.dxccCode,
    continent: match.o ?? area.continent,
    cqZone: match.c ?? area.cqZone,
  };
}

function groupByRegion(): Region[] {
  const regions = new Map<string, Region>();
  const getRegion = (match: CFMatch): Region => {
    const country = resolveCountry(match);
    const key = JSON.stringify(country);
    const region = regions.get(key) ?? {
      ...country,
      prefixes: [],
      exactCalls: [],
    };
    regions.set(key, region);
    return region;
  };

  const prefixes = { ...BIGCTY.prefix, ...BIGCTY.prefixWAE };
  for (const [prefix, match] of Object.entries(prefixes)) {
    getRegion(match).prefixes.push(prefix);
  }
  const exactCalls = { ...BIGCTY.exact, ...BIGCTY.exactWAE };
  for (const [callsign, match] of Object.entries(exactCalls)) {
    if (!VERSION_MARKER_PATTERN.test(callsign)) {
      getRegion(match).exactCalls.push(callsign);
    }
  }
  return [...regions.values()];
}

const countryData = {
  version: Object.keys(BIGCTY.exact).find((key) => /^VER\d{8}$/.test(key)),
  notice: `${CREDIT}\n\n${readFileSync(LICENSE_PATH, 'utf8').trim()}`,
  // One string per list keeps 28,000 literals out of the bytecode.
  regions: groupByRegion().map((region) => ({
    ...region,
    prefixes: region.prefixes.join(' '),
    exactCalls: region.exactCalls.join(' '),
  })),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(countryData, null, 1)}\n`);
console.log(
  `Wrote ${countryData.regions.length} regions of ${countryData.version} to ${OUTPUT_PATH}`,
);
