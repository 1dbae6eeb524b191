import type { AdifFields } from '@/core/adif/AdifRecord';
import { BAND_NAMES, findBandName } from '@/core/logbook/bands';
import { formatFrequency, parseFrequency } from '@/core/logbook/parseFrequency';

import type { FieldMapping } from './FieldMapping';

export const bandMapping: FieldMapping<string | null> = {
  read: (fields) =>
    readBandField(fields) ?? findBandName(readFrequency(fields) ?? NaN),
  write: (band) => ({ BAND: band ?? '', FREQ: '' }),
};

export const frequencyMapping: FieldMapping<number | null> = {
  read: readFrequency,
  write: (freqMHz) => ({ FREQ: freqMHz ? formatFrequency(freqMHz) : '' }),
};

/** Loggers write an unknown frequency as an empty field or as zero. */
export function hasFrequency({ FREQ = '' }: AdifFields): boolean {
  return /[1-9]/.test(FREQ);
}

function readBandField({ BAND = '' }: AdifFields): string | null {
  const text = BAND.replace(/\s/g, '').toLowerCase();
  const name = text.endsWith('m') ? text : `${text}m`;
  return BAND_NAMES.includes(name) ? name : null;
}

/**
 * `FREQ` is in MHz, but some loggers write kHz: 14025 is in 20m, whereas 10368
 * is in 3cm. Returns null if no reading lies in the record's `BAND`.
 */
function readFrequency(fields: AdifFields): number | null {
  const { FREQ = '' } = fields;
  const statedBand = readBandField(fields);
  const literalMHz = Math.round(Number(FREQ.replace(',', '.')) * 1e6) / 1e6;
  if (statedBand !== null && findBandName(literalMHz) === statedBand) {
    return literalMHz;
  }
  const typedMHz = hasFrequency(fields) ? parseFrequency(FREQ) : null;
  const typedBand = findBandName(typedMHz ?? NaN);
  if (statedBand !== null) {
    return typedBand === statedBand ? typedMHz : null;
  }
  const isLiteral =
    typedBand === null && literalMHz > 0 && Number.isFinite(literalMHz);
  return isLiteral ? literalMHz : typedMHz;
}
