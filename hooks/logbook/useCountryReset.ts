import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { lookupCountry } from '@/core/callsign/lookupCountry';
import type { ContactDetails } from '@/core/logbook/Contact';
import type { ContactFormValues } from '@/core/logbook/contactForm';

/** Drops a stated country when the call sign is changed to one of another country. */
export function useCountryReset(
  form: UseFormReturn<ContactFormValues, unknown, ContactDetails>,
  initial: ContactDetails,
): void {
  const { control, setValue } = form;
  const callsign = useWatch({ control, name: 'callsign' });
  const lookupCode = lookupCountry(callsign)?.dxccCode;

  useEffect(() => {
    const isUnchanged =
      lookupCode === lookupCountry(initial.callsign)?.dxccCode;
    setValue('dxccCode', isUnchanged ? initial.dxccCode : null, {
      shouldDirty: true,
    });
  }, [lookupCode, initial, setValue]);
}
