import { valibotResolver } from '@hookform/resolvers/valibot';
import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import type { ActivationDetails } from '@/core/logbook/activation';
import {
  createActivationFormSchema,
  createActivationFormValues,
} from '@/core/logbook/activationForm';

import { useActivationControls } from './useActivationControls';
import type { ActivationDraft } from './useActivationDraft';
import { useDiscardPrompt } from './useDiscardPrompt';

/** The Activation Editor's form. A save leads to the activation's screen. */
export function useActivationForm({ isNew, id, details }: ActivationDraft) {
  const { startActivation, correctActivation } = useActivationControls();
  const form = useForm({
    defaultValues: createActivationFormValues(details),
    resolver: valibotResolver(createActivationFormSchema(details)),
    mode: 'onTouched',
  });
  const leaveWithoutPrompt = useDiscardPrompt(form.formState.isDirty);

  async function saveDetails(newDetails: ActivationDetails) {
    const save = isNew ? startActivation : correctActivation;
    if (await save(id, newDetails)) {
      leaveWithoutPrompt(
        isNew
          ? StackActions.replace('Activation', { activationId: id })
          : StackActions.pop(),
      );
    }
  }

  return { form, saveActivation: form.handleSubmit(saveDetails) };
}
