import type { AdifFields } from '@/core/adif/AdifRecord';
import { APP_FIELDS } from '@/core/adif/applicationFields';

import type { FieldMapping } from './FieldMapping';

export const CONFIRMATION_FIELDS = [
  'QSL_RCVD',
  'LOTW_QSL_RCVD',
  'EQSL_QSL_RCVD',
  'DCL_QSL_RCVD',
];

/** The toggle writes `QSL_RCVD`, and leaves what a service has confirmed. */
export const confirmedMapping: FieldMapping<boolean> = {
  read: (fields) =>
    hasConfirmation(fields) && !fields[APP_FIELDS.isUnconfirmed],
  write: (isConfirmed, fields) => ({
    QSL_RCVD: isConfirmed ? 'Y' : 'N',
    [APP_FIELDS.isUnconfirmed]:
      !isConfirmed && hasConfirmation({ ...fields, QSL_RCVD: 'N' }) ? 'Y' : '',
  }),
};

/** True for a QSL status of yes, or verified for an award. */
export function isPositiveStatus(status: string | undefined): boolean {
  return status !== undefined && /^\s*[YV]/i.test(status);
}

function hasConfirmation(fields: AdifFields): boolean {
  return CONFIRMATION_FIELDS.some((name) => isPositiveStatus(fields[name]));
}
