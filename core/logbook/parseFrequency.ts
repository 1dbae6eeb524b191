import { normalizeTypedText } from '@/core/text/normalizeTypedText';

export const MIN_FREQ_MHZ = 1.8;
export const MAX_FREQ_MHZ = 450;

const HZ_PER_UNIT: Record<string, number> = {
  MHZ: 1e6,
  KHZ: 1e3,
  K: 1e3,
  HZ: 1,
};

const QUANTITY_PATTERN = /^([\d.,'’ ]+?) *(MHZ|KHZ|K|HZ)?$/;
const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;
/**
 * Megahertz, kilohertz and optionally hertz in groups, as on a radio's display
 * (`14.025.00`) or with thousands separators (`14,025.5 kHz`, `14 025 000`).
 */
const GROUPED_PATTERN = /^(\d{1,3})[.,'’ ](\d{3})(?:[.,'’ ](\d{1,3}))?$/;

/**
 * Returns the frequency in `text` in MHz, or null unless it is within 1.8 to
 * 450 MHz. That range spans less than a factor of 1000, so a number with no
 * unit has at most one reading as MHz, kHz or Hz.
 */
export function parseFrequency(text: string): number | null {
  const match = QUANTITY_PATTERN.exec(normalizeTypedText(text));
  if (!match) {
    return null;
  }
  const [, numberText, unit] = match;
  return (
    [...readDecimalHz(numberText, unit), ...readGroupedHz(numberText)]
      .map((freqHz) => Math.round(freqHz) / HZ_PER_UNIT.MHZ)
      .find((freqMHz) => MIN_FREQ_MHZ <= freqMHz && freqMHz <= MAX_FREQ_MHZ) ??
    null
  );
}

function readDecimalHz(numberText: string, unit: string | undefined): number[] {
  if (!DECIMAL_PATTERN.test(numberText)) {
    return [];
  }
  const value = Number(numberText.replace(',', '.'));
  const factors = unit ? [HZ_PER_UNIT[unit]] : Object.values(HZ_PER_UNIT);
  return factors.map((factor) => value * factor);
}

function readGroupedHz(numberText: string): number[] {
  const match = GROUPED_PATTERN.exec(numberText);
  if (!match) {
    return [];
  }
  const [, megahertz, kilohertz, hertz = ''] = match;
  return [Number(megahertz + kilohertz + hertz.padEnd(3, '0'))];
}

/** Writes `freqMHz` to the kilohertz, or finer if it has more digits. */
export function formatFrequency(freqMHz: number): string {
  return freqMHz.toFixed(6).replace(/0{1,3}$/, '');
}
