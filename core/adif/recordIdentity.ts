import type { ContactDetails } from '@/core/logbook/Contact';

import type { AdifFields } from './AdifRecord';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
/** Two call signs that collide under FNV_PRIME do not under this multiplier. */
const CALLSIGN_PRIME = 0x9e3779b1;

/** Identical records have the same hash, in any order of fields. */
export function hashRecord(fields: AdifFields): number {
  let hashSum = 0;
  for (const name in fields) {
    const value = fields[name];
    if (value) {
      hashSum += hashText(name, hashText(value, FNV_OFFSET_BASIS));
    }
  }
  return hashSum >>> 0;
}

/**
 * Returns a version 8 UUID that is the same in every import of a record, so
 * that the record finds its contact after any edit. It starts with the time,
 * so that a file in time order appends to the index of IDs.
 */
export function deriveContactId(
  { qsoDateUtc, timeOnUtc, callsign }: ContactDetails,
  recordHash: number,
): string {
  const digits =
    formatHash(hashText(callsign, FNV_OFFSET_BASIS, CALLSIGN_PRIME)) +
    formatHash(recordHash);
  return `${qsoDateUtc}-${timeOnUtc}-8${digits.slice(0, 3)}-800${digits[3]}-${digits.slice(4)}`;
}

/** 32-bit FNV-1a. */
function hashText(
  text: string,
  initialHash: number,
  prime = FNV_PRIME,
): number {
  let hash = initialHash;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), prime);
  }
  return hash >>> 0;
}

function formatHash(hash: number): string {
  return (hash >>> 0).toString(16).padStart(8, '0');
}
