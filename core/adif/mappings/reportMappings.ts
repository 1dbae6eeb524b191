import type { AdifFields } from '@/core/adif/AdifRecord';
import { APP_FIELDS } from '@/core/adif/applicationFields';
import { parseRst } from '@/core/logbook/parseRst';

import type { FieldMapping } from './FieldMapping';

/** A report in another form, such as `579K`, is read as it is. */
export function createReportMapping(
  name: 'RST_SENT' | 'RST_RCVD',
): FieldMapping<string> {
  return {
    read(fields) {
      const report = convertReportsToOwnSide(fields)[name] ?? '';
      return /\D/.test(report) ? (parseRst(report) ?? report.trim()) : report;
    },
    write: (report, fields) => ({
      ...convertReportsToOwnSide(fields),
      [name]: report,
    }),
  };
}

/** On a received card, `RST_SENT` is the report that the other station sent. */
export function convertReportsToOwnSide(fields: AdifFields): AdifFields {
  if (!fields[APP_FIELDS.isReceivedCard]) {
    return fields;
  }
  return {
    ...fields,
    RST_SENT: fields.RST_RCVD,
    RST_RCVD: fields.RST_SENT,
    [APP_FIELDS.isReceivedCard]: '',
  };
}
