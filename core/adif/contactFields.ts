import { findEntityByCode, NO_ENTITY_CODE } from '@/core/callsign/entities';
import { normalizeCallsign } from '@/core/callsign/parseCallsign';
import type { ContactDetails } from '@/core/logbook/Contact';
import { isSameValue } from '@/core/logbook/findChanges';
import { parseDate, parseTime } from '@/core/logbook/utcDateTime';

import type { AdifFields } from './AdifRecord';
import { confirmedMapping } from './mappings/confirmedMapping';
import type { FieldMapping } from './mappings/FieldMapping';
import {
  ownReferencesMapping,
  referencesMapping,
} from './mappings/referenceMappings';
import { createReportMapping } from './mappings/reportMappings';
import { createTextMapping, notesMapping } from './mappings/textMappings';
import { bandMapping, frequencyMapping } from './mappings/tuningMappings';

type DetailName = keyof ContactDetails;

const MAPPINGS: { [Name in DetailName]: FieldMapping<ContactDetails[Name]> } = {
  callsign: {
    read: ({ CALL = '' }) => normalizeCallsign(CALL),
    write: (callsign) => ({ CALL: callsign }),
  },
  qsoDateUtc: {
    read: ({ QSO_DATE = '' }) => parseDate(QSO_DATE) ?? '',
    write: (qsoDateUtc) => ({ QSO_DATE: qsoDateUtc }),
  },
  timeOnUtc: {
    read: ({ TIME_ON, TIME_OFF = '' }) => parseTime(TIME_ON || TIME_OFF) ?? '',
    write: (timeOnUtc) => ({ TIME_ON: timeOnUtc }),
  },
  // A new band clears the frequency, so it is written first.
  band: bandMapping,
  freqMHz: frequencyMapping,
  rstSent: createReportMapping('RST_SENT'),
  rstRcvd: createReportMapping('RST_RCVD'),
  name: createTextMapping('NAME'),
  notes: notesMapping,
  confirmed: confirmedMapping,
  ownCall: {
    read: readOwnCall,
    write: (ownCall) => ({ STATION_CALLSIGN: ownCall }),
  },
  ownReferences: ownReferencesMapping,
  dxccCode: {
    read: readDxccCode,
    write: (dxccCode) => ({
      DXCC: String(dxccCode ?? ''),
      COUNTRY: dxccCode ? findEntityByCode(dxccCode)?.countryName : '',
      COUNTRY_INTL: '',
    }),
  },
  qth: createTextMapping('QTH'),
  state: createTextMapping('STATE'),
  gridSquare: createTextMapping('GRIDSQUARE'),
  references: referencesMapping,
  serialSent: createTextMapping('STX'),
  serialRcvd: createTextMapping('SRX'),
};

const DETAIL_NAMES = Object.keys(MAPPINGS) as DetailName[];

/** Reads what a record states. An invalid date or time is returned empty. */
export function readDetails(fields: AdifFields): ContactDetails {
  return {
    callsign: MAPPINGS.callsign.read(fields),
    qsoDateUtc: MAPPINGS.qsoDateUtc.read(fields),
    timeOnUtc: MAPPINGS.timeOnUtc.read(fields),
    band: MAPPINGS.band.read(fields),
    freqMHz: MAPPINGS.freqMHz.read(fields),
    rstSent: MAPPINGS.rstSent.read(fields),
    rstRcvd: MAPPINGS.rstRcvd.read(fields),
    name: MAPPINGS.name.read(fields),
    notes: MAPPINGS.notes.read(fields),
    confirmed: MAPPINGS.confirmed.read(fields),
    dxccCode: MAPPINGS.dxccCode.read(fields),
    qth: MAPPINGS.qth.read(fields),
    state: MAPPINGS.state.read(fields),
    gridSquare: MAPPINGS.gridSquare.read(fields),
    references: MAPPINGS.references.read(fields),
    serialSent: MAPPINGS.serialSent.read(fields),
    serialRcvd: MAPPINGS.serialRcvd.read(fields),
    ownCall: MAPPINGS.ownCall.read(fields),
    ownReferences: MAPPINGS.ownReferences.read(fields),
  };
}

/**
 * Returns the fields that state `details`. Each of `importedFields` keeps its
 * spelling unless it states something else.
 */
export function writeDetails(
  details: ContactDetails,
  importedFields: AdifFields = {},
): AdifFields {
  const fields: AdifFields = {
    CALL: '',
    QSO_DATE: '',
    TIME_ON: details.timeOnUtc,
    BAND: details.band ?? '',
    FREQ: '',
    MODE: 'CW',
    RST_SENT: '',
    RST_RCVD: '',
    NAME: '',
    COMMENT: '',
    QSL_RCVD: 'N',
    ...importedFields,
  };
  for (const name of DETAIL_NAMES) {
    writeDetail(fields, name, details[name]);
  }
  return omitEmptyFields(fields);
}

function writeDetail<Name extends DetailName>(
  fields: AdifFields,
  name: Name,
  value: ContactDetails[Name],
): void {
  const mapping = MAPPINGS[name];
  if (!isSameValue(mapping.read(fields), value)) {
    Object.assign(fields, mapping.write(value, fields));
  }
}

function omitEmptyFields(fields: AdifFields): AdifFields {
  const filledFields: AdifFields = {};
  for (const name in fields) {
    if (fields[name]) {
      filledFields[name] = fields[name];
    }
  }
  return filledFields;
}

/** In ADIF, `OPERATOR` stands in for the station's call. Some loggers put a name there. */
function readOwnCall({ STATION_CALLSIGN, OPERATOR = '' }: AdifFields): string {
  const ownCall = STATION_CALLSIGN || (/\d/.test(OPERATOR) ? OPERATOR : '');
  return ownCall && normalizeCallsign(ownCall);
}

function readDxccCode({ DXCC }: AdifFields): number | null {
  if (!DXCC?.trim()) {
    return null;
  }
  const dxccCode = Number(DXCC);
  return dxccCode === NO_ENTITY_CODE || findEntityByCode(dxccCode)
    ? dxccCode
    : null;
}
