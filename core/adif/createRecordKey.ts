import type { AdifFields } from './AdifRecord';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Returns a short text that identical records share, in any order of fields.
 * It starts with the time, so a file in time order appends to an index of keys.
 */
export function createRecordKey(fields: AdifFields): string {
  let hashSum = 0;
  for (const name in fields) {
    if (fields[name]) {
      hashSum += hashText(`${fields[name]}<${name}`);
    }
  }
  return `${fields.QSO_DATE}${fields.TIME_ON}${fields.CALL} ${hashSum}`;
}

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}
