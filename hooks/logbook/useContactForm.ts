import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import type { ContactDetails } from '@/core/logbook/Contact';
import {
  createContactFormSchema,
  createFormValues,
} from '@/core/logbook/contactForm';
import { findChanges } from '@/core/logbook/findChanges';
import { findLikelyTypos } from '@/core/logbook/findLikelyTypos';
import { useStores } from '@/hooks/useStores';

import type { EditorDraft } from './useContactDraft';
import { useCountryReset } from './useCountryReset';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useEditorNavigation } from './useEditorNavigation';

/** The Contact Editor's form state and actions. Both actions close it. */
export function useContactForm({ identity, details, saved }: EditorDraft) {
  const { confirmations, logbook, notices, services } = useStores();
  const { showNotice } = notices.getState();
  const schema = useMemo(() => createContactFormSchema(details), [details]);
  const form = useForm({
    defaultValues: createFormValues(details),
    resolver: valibotResolver(schema),
    mode: 'onTouched',
  });
  const leaveWithoutPrompt = useDiscardPrompt(form.formState.isDirty);
  useCountryReset(form, details);
  const { createCloseAction } = useEditorNavigation();

  async function confirmLikelyTypos(newDetails: ContactDetails) {
    const typos = findLikelyTypos(
      newDetails,
      saved,
      services.clock.getTimeMs(),
    );
    return (
      typos.length === 0 ||
      confirmations.getState().requestConfirmation({
        title: 'Is this right?',
        message: typos.join('\n\n'),
        confirmLabel: 'Save anyway',
        cancelLabel: 'Keep editing',
      })
    );
  }

  async function saveDetails(newDetails: ContactDetails) {
    if (!(await confirmLikelyTypos(newDetails))) {
      return;
    }
    try {
      // Writing only the changes keeps what an import has filled in meanwhile.
      const changes = findChanges(details, newDetails);
      if (saved === null) {
        await logbook.getState().saveContact(newDetails, identity);
      } else if (Object.keys(changes).length > 0) {
        await logbook.getState().updateContact(saved.id, changes);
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
