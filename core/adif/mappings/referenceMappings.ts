import type { AdifFields } from '@/core/adif/AdifRecord';
import {
  filterByProgramme,
  haveSameReferences,
  parseReferences,
  PROGRAMMES,
} from '@/core/logbook/references';

import type { FieldMapping } from './FieldMapping';

/** Some loggers write a park in `SIG_INFO` and no `SIG`. */
const PROGRAMME_SIG_PATTERN = /^\s*$|POTA|SOTA|FF/i;
/** The state of a park that lies in several: `US-4556@US-VA`. */
const LOCATION_PATTERN = /@[\w-]*/g;

export const referencesMapping = createReferenceMapping('');
export const ownReferencesMapping = createReferenceMapping('MY_');

/** Maps `POTA_REF`, `SOTA_REF`, `WWFF_REF` and `SIG_INFO`, after `prefix`. */
function createReferenceMapping(prefix: '' | 'MY_'): FieldMapping<string[]> {
  const sigName = `${prefix}SIG`;
  const sigInfoName = `${prefix}SIG_INFO`;
  const referenceNames = PROGRAMMES.map((name) => `${prefix}${name}_REF`);

  function readSigInfo(fields: AdifFields): string[] {
    const sigInfo = fields[sigInfoName];
    return sigInfo && PROGRAMME_SIG_PATTERN.test(fields[sigName] ?? '')
      ? readList(sigInfo)
      : [];
  }

  function read(fields: AdifFields): string[] {
    const references: string[] = [];
    for (const name of referenceNames) {
      if (fields[name]) {
        references.push(...readList(fields[name]));
      }
    }
    references.push(...readSigInfo(fields));
    return references.length > 1 ? [...new Set(references)] : references;
  }

  function write(references: string[], fields: AdifFields): AdifFields {
    const changes: AdifFields = {};
    PROGRAMMES.forEach((programme, index) => {
      const newList = filterByProgramme(references, programme);
      const oldList = filterByProgramme(read(fields), programme);
      if (haveSameReferences(newList, oldList)) {
        return;
      }
      changes[referenceNames[index]] = newList.join();
      if (filterByProgramme(readSigInfo(fields), programme).length > 0) {
        changes[sigName] = newList.length > 0 ? programme : '';
        changes[sigInfoName] = newList.join();
      }
    });
    return changes;
  }

  return { read, write };
}

/** Ignores an item that is no reference. It stays in the imported record. */
function readList(value: string): string[] {
  return value
    .replace(LOCATION_PATTERN, '')
    .split(',')
    .flatMap((item) => parseReferences(item) ?? []);
}
