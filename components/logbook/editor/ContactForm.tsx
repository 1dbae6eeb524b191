import { FormProvider, Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HeaderButton } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import type { EditorDraft } from '@/hooks/logbook/useContactDraft';
import { useContactForm } from '@/hooks/logbook/useContactForm';

import { CallsignCard } from './CallsignCard';
import { DuplicateWarning } from './DuplicateWarning';
import { FieldPair } from './FieldPair';
import { FormTextField } from './FormTextField';
import { ImportedFieldsCard } from './ImportedFieldsCard';
import { OptionalFields } from './OptionalFields';
import { ReportField } from './ReportField';
import { TuningCard } from './TuningCard';

/** Separators are optional in a date and a time, so digits are enough. */
const DIGIT_FIELD_PROPS = { isCode: true, keyboardType: 'number-pad' } as const;

interface ContactFormProps {
  title: string;
  draft: EditorDraft;
}

export function ContactForm({ title, draft }: ContactFormProps) {
  const { form, saveContact, deleteContact } = useContactForm(draft);

  return (
    <Screen
      title={title}
      isScrollable
      actions={
        draft.saved && (
          <HeaderButton
            icon="trash-outline"
            label="Delete"
            accessibilityLabel="Delete contact"
            color="error"
            onPress={deleteContact}
          />
        )
      }
      footer={
        <Button label="Save contact" icon="checkmark" onPress={saveContact} />
      }
    >
      <FormProvider {...form}>
        <CallsignCard />
        {!draft.saved && <DuplicateWarning />}
        <Card>
          <FieldPair>
            <FormTextField
              name="qsoDateUtc"
              label="Date (UTC)"
              {...DIGIT_FIELD_PROPS}
            />
            <FormTextField
              name="timeOnUtc"
              label="Time (UTC)"
              {...DIGIT_FIELD_PROPS}
            />
          </FieldPair>
          <FieldPair>
            <ReportField name="rstSent" prefill={draft.prefill} />
            <ReportField name="rstRcvd" prefill={draft.prefill} />
          </FieldPair>
        </Card>
        <TuningCard offeredTuning={draft.saved ? null : draft.details} />
        <Card>
          <FormTextField
            name="name"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            name="notes"
            label="Notes"
            multiline
            // Otherwise iOS does not move the field above the keyboard.
            scrollEnabled={false}
          />
          <Controller
            control={form.control}
            name="confirmed"
            render={({ field }) => (
              <SwitchRow
                title="Confirmed"
                description="By QSL card, LoTW or eQSL"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <OptionalFields initial={draft.details} />
        {draft.saved && <ImportedFieldsCard contact={draft.saved} />}
      </FormProvider>
    </Screen>
  );
}
