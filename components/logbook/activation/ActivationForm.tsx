import { FormProvider, useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/logbook/editor/FormTextField';
import { TuningCard } from '@/components/logbook/editor/TuningCard';
import { Screen } from '@/components/Screen';
import { getProgramme, parseReferences } from '@/core/logbook/references';
import type { ActivationDraft } from '@/hooks/logbook/useActivationDraft';
import { useActivationForm } from '@/hooks/logbook/useActivationForm';

interface ActivationFormProps {
  title: string;
  draft: ActivationDraft;
}

export function ActivationForm({ title, draft }: ActivationFormProps) {
  const { form, saveActivation } = useActivationForm(draft);
  const referenceText = useWatch({ control: form.control, name: 'references' });

  return (
    <Screen
      title={title}
      isScrollable
      footer={
        <Button
          label={draft.isNew ? 'Start activation' : 'Save activation'}
          icon={draft.isNew ? 'flag-outline' : 'checkmark'}
          onPress={saveActivation}
        />
      }
    >
      <AppText variant="caption" color="textSecondary">
        {draft.isNew
          ? 'Each contact takes these until you end the activation.'
          : 'Corrects every contact of this activation; logged frequencies stay. At another park, start a new one.'}
      </AppText>
      <FormProvider {...form}>
        <Card glow="accent">
          <FormTextField
            name="references"
            label="My parks or summit"
            isCode
            autoFocus={draft.isNew}
            hint={describeReferences(referenceText)}
          />
          <FormTextField name="ownCall" label="My call sign" isCode />
        </Card>
        <TuningCard offeredTuning={null} />
      </FormProvider>
    </Screen>
  );
}

/** Shows how `text` is understood, or examples until it is. */
function describeReferences(text: string): string {
  return (
    parseReferences(text)
      ?.map((reference) => `${getProgramme(reference)}\u00a0${reference}`)
      .join(' · ') || 'One or more, like US-1234, W7Y/TT-172 or KFF-1234.'
  );
}
