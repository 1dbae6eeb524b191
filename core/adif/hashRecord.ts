import type { AdifFields } from './AdifRecord';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Identical records have the same hash, in any order of fields. */
export function hashRecord(fields: AdifFields): number {
  let hashSum = 0;
  for (const name in fields) {
    const value = fields[name];
    if (value) {
      hashSum += hashText(name, hashText(value, FNV_OFFSET_BASIS));
    }
  }
  return hashSum;
}

/** 32-bit FNV-1a. */
function hashText(text: string, initialHash: number): number {
  let hash = initialHash;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}
