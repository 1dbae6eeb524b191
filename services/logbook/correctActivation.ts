import type { ActivationDetails } from '@/core/logbook/activation';
import { editContact } from '@/core/logbook/createContact';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import {
  getRunningActivation,
  setRunningActivation,
} from './activationRepository';
import { updateContacts } from './contactRepository';

/**
 * Gives every contact of the activation its corrected call and references.
 * The frequency goes to later contacts, and to those that have no band.
 */
export async function correctActivation(
  transaction: SqlExecutor,
  activationId: string,
  details: ActivationDetails,
  timeMs: number,
): Promise<void> {
  const running = await getRunningActivation(transaction);
  if (running?.id === activationId) {
    await setRunningActivation(transaction, { ...running, ...details });
  }

  const { ownCall, references: ownReferences, freqMHz, band } = details;
  const rows = await transaction.getRows<{ id: string }>(
    `SELECT id FROM Contact WHERE activationId = ? AND (
       ownCall <> ? OR ownReferenceList <> ?
       OR (COALESCE(band, freqMHz) IS NULL AND ? IS NOT NULL))`,
    [activationId, ownCall, ownReferences.join(), band],
  );
  const contactIds = rows.map((row) => row.id);
  await updateContacts(transaction, contactIds, (contact) => {
    const tuning = (contact.band ?? contact.freqMHz) ? {} : { freqMHz, band };
    return editContact(contact, { ownCall, ownReferences, ...tuning }, timeMs);
  });
}
