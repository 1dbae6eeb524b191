import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { normalizeCallsign } from '@/core/callsign/parseCallsign';
import { isDuplicate } from '@/core/logbook/activation';
import type { ContactFormValues } from '@/core/logbook/contactForm';
import { createTuning } from '@/core/logbook/formFields';
import { parseFrequency } from '@/core/logbook/parseFrequency';
import { convertToTimeMs, parseDate } from '@/core/logbook/utcDateTime';
import { useStores } from '@/hooks/useStores';

/** Warns if a new contact repeats one of the running activation. */
export function DuplicateWarning() {
  // The activation as of opening, so that Save does not flash the warning.
  const [activation] = useState(useStores().logbook.getState().activation);
  const [callText, dateText, frequencyText, pickedBand] = useWatch<
    ContactFormValues,
    ['callsign', 'qsoDateUtc', 'frequency', 'band']
  >({ name: ['callsign', 'qsoDateUtc', 'frequency', 'band'] });
  const qsoDateUtc = parseDate(dateText);
  if (activation === null || qsoDateUtc === null) {
    return null;
  }

  const callsign = normalizeCallsign(callText);
  const { band } = createTuning(parseFrequency(frequencyText) ?? 0, pickedBand);
  const timeMs = convertToTimeMs({ qsoDateUtc, timeOnUtc: '0000' });
  return isDuplicate({ ...activation, band }, callsign, timeMs) ? (
    <Banner
      kind="warning"
      title="Duplicate"
      message={`You have worked ${callsign} from here on this band and UTC day.`}
    />
  ) : null;
}
