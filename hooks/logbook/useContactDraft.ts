import type { Contact } from '@/core/logbook/Contact';
import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import { useStores } from '@/hooks/useStores';
import { getContact } from '@/services/logbook/contactRepository';
import type { ContactDraft } from '@/store/logbook/logbookState';

import { useInitialValues } from './useInitialValues';

/** The contact that the editor opens with. */
export interface EditorDraft extends ContactDraft {
  /** Null for a new contact. */
  saved: Contact | null;
  /** Empty for a saved contact. */
  prefill: ContactPrefill;
}

/** The data is null if the contact no longer exists. */
export function useContactDraft(
  source: { contactId: string } | { prefill: ContactPrefill },
) {
  const { database, logbook } = useStores();
  return useInitialValues(source, async (): Promise<EditorDraft | null> => {
    if ('contactId' in source) {
      const saved = await getContact(database, source.contactId);
      return saved && { identity: saved, details: saved, saved, prefill: {} };
    }
    const draft = await logbook.getState().prepareContact(source.prefill);
    return { ...draft, saved: null, prefill: source.prefill };
  });
}
