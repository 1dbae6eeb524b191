import { MS_PER_MINUTE } from '@/constants/limits';
import { deriveActivationId } from '@/core/logbook/activation';
import type { ContactDetails, ContactIdentity } from '@/core/logbook/Contact';
import { createContact, editContact } from '@/core/logbook/createContact';
import type { OwnStation } from '@/core/logbook/createDefaultDetails';
import { haveSameReferences } from '@/core/logbook/references';
import { convertToTimeMs } from '@/core/logbook/utcDateTime';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import {
  getRunningActivation,
  setRunningActivation,
  type RunningActivation,
} from './activationRepository';
import {
  findRecentTuning,
  getContact,
  insertContacts,
  updateContacts,
} from './contactRepository';

/** The first contacts are often heard before the user starts the activation. */
const LATE_START_MS = 60 * MS_PER_MINUTE;

/** Returns the call, references and frequency of a contact made at `timeMs`. */
export async function getOwnStation(
  executor: SqlExecutor,
  defaultCall: string,
  timeMs: number,
): Promise<OwnStation> {
  const running = await getRunningActivation(executor);
  const activation = running && wasRunningAt(running, timeMs) ? running : null;
  const tuning =
    (activation?.band ?? activation?.freqMHz)
      ? activation
      : await findRecentTuning(executor, timeMs);
  return {
    ownCall: activation?.ownCall ?? defaultCall,
    ownReferences: activation?.references ?? [],
    freqMHz: tuning?.freqMHz ?? null,
    band: tuning?.band ?? null,
  };
}

/** Adds the contact, or overwrites the details of the one with its ID. */
export async function saveContact(
  transaction: SqlExecutor,
  details: ContactDetails,
  { id, sessionId }: ContactIdentity,
  timeMs: number,
): Promise<void> {
  if (await getContact(transaction, id)) {
    return changeContact(transaction, id, details, timeMs);
  }
  // The session may have been deleted, which must not fail the save.
  const [session] = await transaction.getRows<{ id: string }>(
    'SELECT id FROM Session WHERE id = ?',
    [sessionId],
  );
  const running = await getRunningActivation(transaction);
  const isInActivation = running !== null && isMadeFrom(running, details);
  const timestamp = new Date(timeMs).toISOString();
  await insertContacts(transaction, [
    createContact(details, {
      id,
      sessionId: session?.id ?? null,
      activationId: isInActivation
        ? running.id
        : await findActivationId(transaction, details),
      importedRecord: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  ]);
  const { freqMHz, band } = details;
  if (isInActivation && band !== null) {
    await setRunningActivation(transaction, { ...running, freqMHz, band });
  }
}

/** Leaves every other detail as it is stored. Throws if the contact is gone. */
export async function changeContact(
  transaction: SqlExecutor,
  contactId: string,
  changes: Partial<ContactDetails>,
  timeMs: number,
): Promise<void> {
  const contact = await getContact(transaction, contactId);
  if (contact === null) {
    throw new Error(`No contact has the id ${contactId}`);
  }
  const details = { ...contact, ...changes };
  const { ownCall, ownReferences: references } = contact;
  const membership = isMadeFrom({ ownCall, references }, details)
    ? {}
    : { activationId: await findActivationId(transaction, details) };
  await updateContacts(transaction, [contactId], (version) =>
    editContact({ ...version, ...membership }, changes, timeMs),
  );
}

/** Returns the activation with the own call and references of `details` that day. */
async function findActivationId(
  executor: SqlExecutor,
  details: ContactDetails,
): Promise<string | null> {
  if (details.ownReferences.length === 0) {
    return null;
  }
  const running = await getRunningActivation(executor);
  if (
    running &&
    isMadeFrom(running, details) &&
    wasRunningAt(running, convertToTimeMs(details))
  ) {
    return running.id;
  }
  const [sameDay] = await executor.getRows<{ activationId: string }>(
    `SELECT activationId FROM Contact
     WHERE activationId IS NOT NULL
       AND ownReferenceList = ? AND qsoDateUtc = ? AND ownCall = ? LIMIT 1`,
    [details.ownReferences.join(), details.qsoDateUtc, details.ownCall],
  );
  return sameDay?.activationId ?? deriveActivationId(details);
}

function wasRunningAt(activation: RunningActivation, timeMs: number): boolean {
  return timeMs >= activation.startTimeMs - LATE_START_MS;
}

function isMadeFrom(
  { ownCall, references }: Pick<RunningActivation, 'ownCall' | 'references'>,
  details: ContactDetails,
): boolean {
  return (
    details.ownCall === ownCall &&
    haveSameReferences(details.ownReferences, references)
  );
}
