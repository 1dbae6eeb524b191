import type { Contact } from '@/core/logbook/Contact';
import { getSeconds } from '@/core/logbook/contactTime';

import type { AdifFields } from './AdifRecord';
import { referencesMapping } from './mappings/referenceMappings';

/** The fields that an edit of a contact's details rewrites. */
const EDITED_FIELD_PATTERN =
  /^(CALL|QSO_DATE|TIME_ON|BAND|FREQ|MODE|RST_(SENT|RCVD)|(NAME|COMMENT|NOTES|QTH|COUNTRY)(_INTL)?|QSL_RCVD|STATION_CALLSIGN|DXCC|STATE|GRIDSQUARE|S[RT]X|(MY_)?(POTA|SOTA|WWFF)_REF|APP_ZEROBEAT_.*)$/;
const SIG_FIELD_PATTERN = /^(MY_|)SIG(_INFO)?$/;

/** Returns the fields of a record that the editor has no control for. */
export function selectExtraFields(fields: AdifFields): AdifFields {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name]) =>
        !EDITED_FIELD_PATTERN.test(name) && !holdsReference(name, fields),
    ),
  );
}

/** Returns the extra fields, and those whose value the details do not show whole. */
export function listUnshownFields(contact: Contact): [string, string][] {
  const fields = contact.importedRecord?.fields ?? {};
  const extraFields = selectExtraFields(fields);
  const references = [...contact.references, ...contact.ownReferences];
  const isPartlyShown: Partial<Record<string, boolean>> = {
    TIME_ON: getSeconds(contact) !== null,
    BAND: contact.band === null,
    FREQ: contact.freqMHz === null,
    DXCC: contact.dxccCode === null,
    COUNTRY: contact.dxccCode === null,
  };
  return Object.entries(fields).flatMap(([name, value = '']) => {
    const isUnshown = name.endsWith('_REF')
      ? value.split(',').some((item) => !references.includes(item))
      : name in extraFields || isPartlyShown[name];
    return isUnshown ? [[name, value]] : [];
  });
}

/** `SIG` and `SIG_INFO` also serve programmes that the app does not know. */
function holdsReference(name: string, fields: AdifFields): boolean {
  const prefix = SIG_FIELD_PATTERN.exec(name)?.[1];
  return (
    prefix !== undefined &&
    referencesMapping.read({
      SIG: fields[`${prefix}SIG`],
      SIG_INFO: fields[`${prefix}SIG_INFO`],
    }).length > 0
  );
}
