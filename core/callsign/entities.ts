import { foldText } from '@/core/text/foldText';

import { getCountryIndex, type Country } from './countryIndex';
import { DELETED_ENTITY_NAMES } from './deletedEntities';
import { lookupCountry } from './lookupCountry';

export type Entity = Pick<Country, 'countryName' | 'dxccPrefix' | 'dxccCode'>;

/** ADIF's code for a station that is in no entity, such as one at sea. */
export const NO_ENTITY_CODE = 0;

/** Returns the current or deleted entity with `dxccCode`, or null. */
export function findEntityByCode(dxccCode: number): Entity | null {
  const deletedName = DELETED_ENTITY_NAMES[dxccCode];
  if (deletedName === undefined) {
    return getCountryIndex().byDxccCode.get(dxccCode) ?? null;
  }
  // Its prefix has been reissued, so the code identifies it.
  return {
    countryName: `${deletedName} (deleted)`,
    dxccPrefix: String(dxccCode),
    dxccCode,
  };
}

/** A stated `dxccCode` wins over the lookup of `callsign`. */
export function findEntity(station: {
  callsign: string;
  dxccCode: number | null;
}): Entity | null {
  return station.dxccCode === null
    ? lookupCountry(station.callsign)
    : findEntityByCode(station.dxccCode);
}

/** Returns the current entities, then the deleted ones. */
export function listEntities(): Entity[] {
  return [
    ...getCountryIndex().byDxccCode.keys(),
    ...Object.keys(DELETED_ENTITY_NAMES).map(Number),
  ].flatMap((dxccCode) => findEntityByCode(dxccCode) ?? []);
}

/** Returns the entity with the prefix `query`, then those that it names. */
export function searchEntities(query: string): Entity[] {
  const name = foldText(query.trim());
  const byPrefix = lookupCountry(query);
  const byName = listEntities().filter(
    ({ countryName, dxccCode }) =>
      dxccCode !== byPrefix?.dxccCode &&
      ` ${foldText(countryName)}`.includes(` ${name}`),
  );
  return byPrefix ? [byPrefix, ...byName] : byName;
}
