import { parseSeconds, parseTime } from '@/core/logbook/utcDateTime';

import type { AdifFields } from './AdifRecord';
import { APP_FIELDS } from './applicationFields';
import {
  CONFIRMATION_FIELDS,
  isPositiveStatus,
} from './mappings/confirmedMapping';
import {
  ownReferencesMapping,
  referencesMapping,
} from './mappings/referenceMappings';

const QSL_STATUS_FIELD_PATTERN = /QSL_(RCVD|SENT)$/;
const NON_ASCII_PATTERN = /[^\0-~]/g;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns the `offered` values that `fields` lacks, and higher QSL statuses. */
export function findAdditions(
  fields: AdifFields,
  offered: AdifFields,
): AdifFields {
  const additions: AdifFields = {};
  for (const name in offered) {
    if (
      isImprovement(name, fields[name], offered[name]) &&
      !hidesOtherValue(name, fields, offered)
    ) {
      additions[name] = offered[name];
    }
  }
  if (
    fields[APP_FIELDS.isUnconfirmed] &&
    CONFIRMATION_FIELDS.some((name) => isPositiveStatus(additions[name]))
  ) {
    additions[APP_FIELDS.isUnconfirmed] = '';
  }
  for (const mapping of [referencesMapping, ownReferencesMapping]) {
    const offeredReferences = mapping.read(offered);
    // One SIG_INFO cannot hold the references of two programmes.
    if (offeredReferences.length > 0) {
      const references = new Set([
        ...mapping.read(fields),
        ...offeredReferences,
      ]);
      Object.assign(
        additions,
        mapping.write([...references], { ...fields, ...additions }),
      );
    }
  }
  return additions;
}

function isImprovement(name: string, oldValue = '', newValue = ''): boolean {
  if (oldValue === newValue || name === APP_FIELDS.isUnconfirmed) {
    return false;
  }
  if (QSL_STATUS_FIELD_PATTERN.test(name)) {
    return rankStatus(newValue) > rankStatus(oldValue);
  }
  if (name === 'TIME_ON') {
    return addsSeconds(oldValue, newValue);
  }
  return hasValue(name, oldValue)
    ? repairsEncoding(oldValue, newValue)
    : hasValue(name, newValue);
}

function addsSeconds(oldTime: string, newTime: string): boolean {
  return (
    parseTime(oldTime) === parseTime(newTime) &&
    parseSeconds(oldTime) === null &&
    parseSeconds(newTime) !== null
  );
}

/** True if `oldValue` is `newValue` from a file that was misread as UTF-8. */
function repairsEncoding(oldValue: string, newValue: string): boolean {
  return (
    oldValue.includes(REPLACEMENT_CHARACTER) &&
    oldValue.replaceAll(REPLACEMENT_CHARACTER, '') ===
      newValue.replace(NON_ASCII_PATTERN, '') &&
    newValue.length >= oldValue.length
  );
}

/** `NAME_INTL` is shown in place of `NAME`, so it must spell the same name. */
function hidesOtherValue(
  name: string,
  fields: AdifFields,
  offered: AdifFields,
): boolean {
  const plainName = /^(.*)_INTL$/.exec(name)?.[1];
  return Boolean(
    plainName && fields[plainName] && fields[plainName] !== offered[plainName],
  );
}

function hasValue(name: string, value: string): boolean {
  return name === 'FREQ' ? Number(value) !== 0 : value.trim() !== '';
}

/** Orders a QSL status: absent, no, pending or ignored, yes. */
function rankStatus(status: string): number {
  if (isPositiveStatus(status)) {
    return 3;
  }
  const index = ['', 'N'].indexOf(status.trim().toUpperCase());
  return index < 0 ? 2 : index;
}
