import type { IambicMode } from '@/core/learning/learningSettings';
import type { Mark } from '@/core/morse/keying';
import {
  convertWpmToDitMs,
  DAH_UNITS,
  ELEMENT_GAP_UNITS,
} from '@/core/morse/timing';

export type Element = 'dit' | 'dah';

/** True for each paddle that is pressed. */
export type Contacts = Record<Element, boolean>;

export const OPEN_CONTACTS: Contacts = { dit: false, dah: false };
const ELEMENT_UNITS: Record<Element, number> = {
  dit: 1,
  dah: DAH_UNITS,
};

const OPPOSITES: Record<Element, Element> = { dit: 'dah', dah: 'dit' };

/**
 * Turns timed paddle contacts into marks. A press during an element or its gap
 * is remembered. Mode B also remembers an opposite paddle that was merely held,
 * so that releasing a squeeze sends one more element.
 */
export class IambicKeyer {
  private readonly ditMs: number;
  private readonly memory = { ...OPEN_CONTACTS };
  private contacts = OPEN_CONTACTS;
  private lastElement: Element = 'dah';
  private decisionMs: number | null = null;

  constructor(
    wpm: number,
    private readonly mode: IambicMode,
  ) {
    this.ditMs = convertWpmToDitMs(wpm);
  }

  /** Returns when the current element's gap ends, or null while idle. */
  getDecisionMs(): number | null {
    return this.decisionMs;
  }

  /** Returns the marks that have started by `timeMs`. */
  setContacts(contacts: Contacts, timeMs: number): Mark[] {
    const marks = this.advanceTo(timeMs);
    this.memory.dit ||= contacts.dit && !this.contacts.dit;
    this.memory.dah ||= contacts.dah && !this.contacts.dah;
    this.contacts = contacts;
    this.decisionMs ??= timeMs;
    return [...marks, ...this.advanceTo(timeMs)];
  }

  /** Returns the marks that have started by `timeMs`. */
  advanceTo(timeMs: number): Mark[] {
    const marks: Mark[] = [];
    while (this.decisionMs !== null && this.decisionMs <= timeMs) {
      const element = [OPPOSITES[this.lastElement], this.lastElement].find(
        (candidate) => this.memory[candidate] || this.contacts[candidate],
      );
      if (element) {
        marks.push(this.startElement(element, this.decisionMs));
      } else {
        this.decisionMs = null;
        // A squeeze from rest starts with a dit.
        this.lastElement = 'dah';
      }
    }
    return marks;
  }

  private startElement(element: Element, startMs: number): Mark {
    const opposite = OPPOSITES[element];
    const endMs = startMs + ELEMENT_UNITS[element] * this.ditMs;
    this.memory[element] = false;
    this.memory[opposite] ||= this.mode === 'B' && this.contacts[opposite];
    this.lastElement = element;
    this.decisionMs = endMs + ELEMENT_GAP_UNITS * this.ditMs;
    return { startMs, endMs };
  }
}
