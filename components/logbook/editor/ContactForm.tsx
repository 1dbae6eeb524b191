import { FormProvider, Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HeaderButton } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import type { EditorDraft } from '@/hooks/logbook/useContactDraft';
import { useContactForm } from '@/hooks/logbook/useContactForm';

import { CallsignCard } from './CallsignCard';
import { FieldPair } from './FieldPair';
import { FormTextField } from './FormTextField';
import { ImportedFieldsCard } from './ImportedFieldsCard';
import { OptionalFields } from './OptionalFields';
import { TuningCard } from './TuningCard';

/** Separators are optional in a date and a time, so digits are enough. */
const DIGIT_FIELD_PROPS = { isCode: true, keyboardType: 'number-pad' } as const;
/** A report is replaced whole, and may be typed with letters, as in 5NN. */
const RST_FIELD_PROPS = {
  isCode: true,
  keyboardType: 'numbers-and-punctuation',
  selectTextOnFocus: true,
} as const;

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
            <FormTextField
              name="rstSent"
              label="RST sent"
              {...RST_FIELD_PROPS}
            />
            <FormTextField
              name="rstRcvd"
              label="RST received"
              {...RST_FIELD_PROPS}
            />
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
