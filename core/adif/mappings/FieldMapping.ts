import type { AdifFields } from '@/core/adif/AdifRecord';

/** How one detail of a contact is stored in the fields of a record. */
export interface FieldMapping<Value> {
  read(fields: AdifFields): Value;
  /** Returns the fields to overwrite in `fields` so that `read` gives `value`. */
  write(value: Value, fields: AdifFields): AdifFields;
}
