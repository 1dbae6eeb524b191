import { splitCallsign } from '@/core/callsign/splitCallsign';
import type { Activation } from '@/core/logbook/activation';
import type { Contact } from '@/core/logbook/Contact';
import { getSeconds } from '@/core/logbook/contactTime';
import { formatFrequency } from '@/core/logbook/parseFrequency';
import { filterByProgramme, getProgramme } from '@/core/logbook/references';

import type { AdifFields } from './AdifRecord';
import { formatRecord } from './formatAdif';

/** POTA and WWFF document this form. SOTA takes any name. */
export function formatUploadName(
  { ownCall, firstDateUtc }: Activation,
  reference: string,
): string {
  const dateSeparator = getProgramme(reference) === 'WWFF' ? ' ' : '-';
  const name = `${ownCall}@${reference}${dateSeparator}${firstDateUtc}`;
  return `${name.replace(/[^\w@ ]/g, '-')}.adi`;
}

/** Returns the records of `contact` in the upload for the own `reference`. */
export function formatUploadRecords(
  contact: Contact,
  reference: string,
): string {
  const programme = getProgramme(reference);
  const otherReferences = filterByProgramme(contact.references, programme);
  const fields = createCommonFields(contact);
  if (programme === 'SOTA') {
    return formatRecord({
      ...fields,
      MY_SOTA_REF: reference,
      SOTA_REF: otherReferences[0],
    });
  }

  const ownFields = { ...fields, MY_SIG: programme, MY_SIG_INFO: reference };
  // A station in several parks at once is credited by one record for each.
  const parkToParkRecords = otherReferences.map((otherReference) =>
    formatRecord({ ...ownFields, SIG: programme, SIG_INFO: otherReference }),
  );
  return parkToParkRecords.join('') || formatRecord(ownFields);
}

/** Uses the standard spelling of each value, and leaves out names and notes. */
function createCommonFields(contact: Contact): AdifFields {
  const { OPERATOR = '', MY_STATE } = contact.importedRecord?.fields ?? {};
  const seconds = getSeconds(contact)?.toString().padStart(2, '0') ?? '';
  return {
    CALL: contact.callsign,
    QSO_DATE: contact.qsoDateUtc,
    TIME_ON: contact.timeOnUtc + seconds,
    BAND: contact.band ?? '',
    FREQ: contact.freqMHz ? formatFrequency(contact.freqMHz) : '',
    MODE: contact.mode,
    RST_SENT: contact.rstSent,
    RST_RCVD: contact.rstRcvd,
    STATE: contact.state,
    STATION_CALLSIGN: contact.ownCall,
    OPERATOR: /\d/.test(OPERATOR)
      ? OPERATOR
      : splitCallsign(contact.ownCall).homeCall,
    MY_STATE,
  };
}
