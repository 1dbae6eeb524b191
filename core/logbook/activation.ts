import type { Contact, ContactDetails, Tuning } from './Contact';
import { getProgramme, type Programme } from './references';
import { getUtcDateTime } from './utcDateTime';

/** What the user states about an activation. New contacts take all of it. */
export interface ActivationDetails extends Tuning {
  ownCall: string;
  references: string[];
}

export type CountedContact = Pick<
  Contact,
  'activationId' | 'callsign' | 'band' | 'qsoDateUtc' | 'ownReferences'
>;

export interface Activation extends ActivationDetails {
  id: string;
  isRunning: boolean;
  /** YYYYMMDD. */
  firstDateUtc: string;
  /** Its contacts, and those of other visits to its references on its days. */
  contacts: CountedContact[];
  /** By WWFF reference, the count that visits on all other days have earned. */
  otherDayCounts: Partial<Record<string, number>>;
}

export interface ReferenceProgress {
  programme: Programme;
  /** YYYYMMDD: the day for which the contacts were counted. */
  dateUtc: string;
  count: number;
  minimumCount: number;
}

interface CountingRule {
  minimumCount: number;
  period: 'utcDay' | 'activation' | 'allVisits';
  /** Contacts with the same key count once. */
  getKey(contact: CountedContact): string;
}

const COUNTING_RULES: Record<Programme, CountingRule> = {
  POTA: {
    minimumCount: 10,
    period: 'utcDay',
    getKey: ({ callsign, band }) => `${callsign} ${band}`,
  },
  SOTA: {
    minimumCount: 4,
    period: 'activation',
    getKey: ({ callsign }) => callsign,
  },
  WWFF: {
    minimumCount: 44,
    period: 'allVisits',
    getKey: ({ callsign, band, qsoDateUtc }) =>
      `${callsign} ${band} ${qsoDateUtc}`,
  },
};

/** Counts the contacts toward the minimum of `reference`, as of `dateUtc`. */
function measureProgress(
  activation: Activation,
  reference: string,
  dateUtc: string,
): ReferenceProgress {
  const programme = getProgramme(reference);
  const { minimumCount, period, getKey } = COUNTING_RULES[programme];
  const contacts = activation.contacts.filter(
    (contact) =>
      contact.ownReferences.includes(reference) &&
      (period !== 'utcDay' || contact.qsoDateUtc === dateUtc) &&
      (period !== 'activation' ||
        contact.activationId === activation.id ||
        contact.qsoDateUtc === dateUtc),
  );
  const count =
    new Set(contacts.map(getKey)).size +
    (activation.otherDayCounts[reference] ?? 0);
  return { programme, dateUtc, count, minimumCount };
}

/** Returns the progress of `reference`: for POTA, one for each UTC day. */
export function listProgress(
  activation: Activation,
  reference: string,
  todayUtc: string,
): ReferenceProgress[] {
  const contactDates = listOwnContacts(activation).map(
    (contact) => contact.qsoDateUtc,
  );
  const dates = [
    ...new Set(
      activation.isRunning ? [...contactDates, todayUtc] : contactDates,
    ),
  ].sort();
  const isDaily = COUNTING_RULES[getProgramme(reference)].period === 'utcDay';
  return (isDaily ? dates : dates.slice(-1)).map((dateUtc) =>
    measureProgress(activation, reference, dateUtc),
  );
}

/** Returns the lowest minimum that is not yet reached, or else the highest. */
export function findNextGoal(
  activation: Activation,
  todayUtc: string,
): ReferenceProgress {
  const goals = activation.references
    .map((reference) => measureProgress(activation, reference, todayUtc))
    .sort((first, second) => first.minimumCount - second.minimumCount);
  return (
    goals.find((goal) => goal.count < goal.minimumCount) ??
    goals[goals.length - 1]
  );
}

/** Leaves out the contacts of other visits. */
export function listOwnContacts({
  id,
  contacts,
}: Activation): CountedContact[] {
  return contacts.filter((contact) => contact.activationId === id);
}

/**
 * True if `callsign` was worked from here on the current band and UTC day. An
 * unknown band may be the same one.
 */
export function isDuplicate(
  activation: Activation | null,
  callsign: string,
  timeMs: number,
): boolean {
  const { qsoDateUtc } = getUtcDateTime(timeMs);
  return (
    activation !== null &&
    activation.contacts.some(
      (contact) =>
        contact.callsign === callsign &&
        (!contact.band ||
          !activation.band ||
          contact.band === activation.band) &&
        contact.qsoDateUtc === qsoDateUtc &&
        activation.references.every((reference) =>
          contact.ownReferences.includes(reference),
        ),
    )
  );
}

/**
 * Groups contacts that were imported or edited, not logged during an
 * activation: one activation for each UTC day, own call and set of references.
 */
export function deriveActivationId({
  qsoDateUtc,
  ownCall,
  ownReferences,
}: ContactDetails): string | null {
  return ownReferences.length === 0
    ? null
    : [qsoDateUtc, ownCall, ...[...ownReferences].sort()].join(',');
}
