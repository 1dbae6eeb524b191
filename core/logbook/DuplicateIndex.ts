import { MS_PER_MINUTE } from '@/constants/limits';

import type { Contact } from './Contact';
import { convertToTimeMs } from './utcDateTime';

export type IndexedContact = Pick<
  Contact,
  'id' | 'callsign' | 'band' | 'qsoDateUtc' | 'timeOnUtc' | 'confirmed'
>;
type ContactKey = Omit<IndexedContact, 'id' | 'confirmed'>;

/** The two stations' clocks and habits differ by up to this much. */
const DUPLICATE_WINDOW_MINUTES = 5;

/** Finds the contact that a record repeats, in constant time. */
export class DuplicateIndex {
  /** Contacts by call sign and band, then by minute. */
  private readonly contacts = new Map<string, Map<number, IndexedContact>>();

  add(contact: IndexedContact): void {
    const key = formatKey(contact);
    const byMinute = this.contacts.get(key) ?? new Map();
    this.contacts.set(key, byMinute.set(getEpochMinute(contact), contact));
  }

  /** Returns the nearest contact with the same call and band within 5 minutes. */
  findOriginal(record: ContactKey): IndexedContact | null {
    const byMinute = this.contacts.get(formatKey(record));
    if (!byMinute) {
      return null;
    }
    const minute = getEpochMinute(record);
    for (let offset = 0; offset <= DUPLICATE_WINDOW_MINUTES; offset++) {
      const contact =
        byMinute.get(minute - offset) ?? byMinute.get(minute + offset);
      if (contact) {
        return contact;
      }
    }
    return null;
  }
}

function formatKey({ callsign, band }: ContactKey): string {
  return `${callsign} ${band}`;
}

function getEpochMinute(contact: ContactKey): number {
  return convertToTimeMs(contact) / MS_PER_MINUTE;
}
