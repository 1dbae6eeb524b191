import { AdifReader, isAdifText } from './AdifReader';
import type { AdifFields } from './AdifRecord';

interface AdifFile {
  isAdif: boolean;
  header: AdifFields;
  records: AdifFields[];
  /** Records without their `<EOR>`, which `records` leaves out. */
  incompleteRecordCount: number;
}

/** Parses a whole UTF-8 .adi file at once. Never throws. */
export function parseAdif(bytes: Uint8Array): AdifFile {
  const text = new TextDecoder().decode(bytes);
  const reader = new AdifReader();
  const allRecords = reader.read(text, true);
  const records = allRecords
    .filter((record) => record.isComplete)
    .map((record) => record.fields);
  return {
    isAdif: isAdifText(text),
    header: reader.header,
    records,
    incompleteRecordCount: allRecords.length - records.length,
  };
}
