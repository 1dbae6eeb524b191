import { useCallback } from 'react';

import type { ContactDetails, ContactIdentity } from '@/core/logbook/Contact';
import { createDefaultDetails } from '@/core/logbook/contactForm';
import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import { useQuery } from '@/hooks/useQuery';
import { useStores } from '@/hooks/useStores';
import {
  findRecentTuning,
  getContact,
} from '@/services/logbook/contactRepository';

/** The contact that the editor opens with. */
export interface ContactDraft {
  isNew: boolean;
  identity: ContactIdentity;
  details: ContactDetails;
}

/** The data is null if the contact no longer exists. */
export function useContactDraft(
  source: { contactId: string } | { prefill: ContactPrefill },
) {
  const { database, services } = useStores();
  return useQuery(
    useCallback(async (): Promise<ContactDraft | null> => {
      if ('contactId' in source) {
        const contact = await getContact(database, source.contactId);
        return contact && { isNew: false, identity: contact, details: contact };
      }
      const timeMs = source.prefill.timeMs ?? services.clock.getTimeMs();
      const recentTuning = await findRecentTuning(database, timeMs);
      return {
        isNew: true,
        // The id exists before the first save, so a second tap saves the same row.
        identity: {
          id: services.createUuid(),
          sessionId: source.prefill.sessionId ?? null,
        },
        details: createDefaultDetails(source.prefill, recentTuning, timeMs),
      };
    }, [database, services, source]),
  );
}
