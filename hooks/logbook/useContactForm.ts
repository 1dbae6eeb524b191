import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import type { ContactDetails } from '@/core/logbook/Contact';
import {
  createContactFormSchema,
  createFormValues,
} from '@/core/logbook/contactForm';
import { useStores } from '@/hooks/useStores';

import type { ContactDraft } from './useContactDraft';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useEditorNavigation } from './useEditorNavigation';

/** The Contact Editor's form state and actions. Both actions close it. */
export function useContactForm({ isNew, identity, details }: ContactDraft) {
  const { confirmations, logbook, notices, services } = useStores();
  const { showNotice } = notices.getState();
  const schema = useMemo(() => createContactFormSchema(details), [details]);
  const form = useForm({
    defaultValues: createFormValues(details),
    resolver: valibotResolver(schema),
    mode: 'onTouched',
  });
  const { isDirty } = form.formState;
  const leaveWithoutPrompt = useDiscardPrompt(isDirty);
  const { createCloseAction } = useEditorNavigation();

  async function saveDetails(newDetails: ContactDetails) {
    try {
      if (isNew) {
        await logbook.getState().addContact(newDetails, identity);
      } else if (isDirty) {
        // Writing an unchanged contact would count it as not yet exported.
        await logbook.getState().saveContact(newDetails, identity);
      }
      services.haptics.playLightImpact();
      showNotice({ kind: 'success', title: 'Contact saved' });
      leaveWithoutPrompt(createCloseAction());
    } catch {
      showNotice({
        kind: 'error',
        title: 'Contact not saved',
        message:
          'What you entered is still here. Free some storage and try again.',
      });
    }
  }

  async function deleteContact() {
    const isConfirmed = await confirmations.getState().requestConfirmation({
      title: 'Delete this contact?',
      message: `This contact with ${details.callsign} is removed from your logbook for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await logbook.getState().deleteContact(identity.id);
      leaveWithoutPrompt(createCloseAction());
    } catch {
      showNotice({
        kind: 'error',
        title: 'Contact not deleted',
        message: 'Free some storage and try again.',
      });
    }
  }

  return {
    form,
    saveContact: form.handleSubmit(saveDetails),
    deleteContact,
  };
}
