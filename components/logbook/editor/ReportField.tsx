import { useWatch } from 'react-hook-form';

import type { ContactFormValues } from '@/core/logbook/contactForm';
import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import { DEFAULT_RST } from '@/core/logbook/parseRst';

import { FormTextField } from './FormTextField';

const TEXTS = {
  rstSent: { label: 'RST sent', defaultHint: 'Default: none was sent' },
  rstRcvd: { label: 'RST received', defaultHint: 'Default: none was heard' },
};

interface ReportFieldProps {
  name: keyof typeof TEXTS;
  prefill: ContactPrefill;
}

/** A report is replaced whole, and may be typed with letters, as in 5NN. */
export function ReportField({ name, prefill }: ReportFieldProps) {
  const text = useWatch<ContactFormValues>({ name });
  const isMissingFromSession = Boolean(prefill.sessionId) && !prefill[name];
  const { label, defaultHint } = TEXTS[name];
  return (
    <FormTextField
      name={name}
      label={label}
      hint={
        isMissingFromSession && text === DEFAULT_RST ? defaultHint : undefined
      }
      isCode
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
    />
  );
}
