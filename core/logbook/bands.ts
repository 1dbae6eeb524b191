import { MAX_FREQ_MHZ, MIN_FREQ_MHZ } from './parseFrequency';

interface Band {
  name: string;
  lowerMHz: number;
  upperMHz: number;
}

/** ADIF's Band enumeration. */
const BANDS: readonly Band[] = [
  { name: '2190m', lowerMHz: 0.1357, upperMHz: 0.1378 },
  { name: '630m', lowerMHz: 0.472, upperMHz: 0.479 },
  { name: '560m', lowerMHz: 0.501, upperMHz: 0.504 },
  { name: '160m', lowerMHz: 1.8, upperMHz: 2 },
  { name: '80m', lowerMHz: 3.5, upperMHz: 4 },
  { name: '60m', lowerMHz: 5.06, upperMHz: 5.45 },
  { name: '40m', lowerMHz: 7, upperMHz: 7.3 },
  { name: '30m', lowerMHz: 10.1, upperMHz: 10.15 },
  { name: '20m', lowerMHz: 14, upperMHz: 14.35 },
  { name: '17m', lowerMHz: 18.068, upperMHz: 18.168 },
  { name: '15m', lowerMHz: 21, upperMHz: 21.45 },
  { name: '12m', lowerMHz: 24.89, upperMHz: 24.99 },
  { name: '10m', lowerMHz: 28, upperMHz: 29.7 },
  { name: '8m', lowerMHz: 40, upperMHz: 45 },
  { name: '6m', lowerMHz: 50, upperMHz: 54 },
  { name: '5m', lowerMHz: 54.000001, upperMHz: 69.9 },
  { name: '4m', lowerMHz: 70, upperMHz: 71 },
  { name: '2m', lowerMHz: 144, upperMHz: 148 },
  { name: '1.25m', lowerMHz: 222, upperMHz: 225 },
  { name: '70cm', lowerMHz: 420, upperMHz: 450 },
  { name: '33cm', lowerMHz: 902, upperMHz: 928 },
  { name: '23cm', lowerMHz: 1240, upperMHz: 1300 },
  { name: '13cm', lowerMHz: 2300, upperMHz: 2450 },
  { name: '9cm', lowerMHz: 3300, upperMHz: 3500 },
  { name: '6cm', lowerMHz: 5650, upperMHz: 5925 },
  { name: '3cm', lowerMHz: 10_000, upperMHz: 10_500 },
  { name: '1.25cm', lowerMHz: 24_000, upperMHz: 24_250 },
  { name: '6mm', lowerMHz: 47_000, upperMHz: 47_200 },
  { name: '4mm', lowerMHz: 75_500, upperMHz: 81_000 },
  { name: '2.5mm', lowerMHz: 119_980, upperMHz: 123_000 },
  { name: '2mm', lowerMHz: 134_000, upperMHz: 149_000 },
  { name: '1mm', lowerMHz: 241_000, upperMHz: 250_000 },
  { name: 'submm', lowerMHz: 300_000, upperMHz: 7_500_000 },
];

/** In order of frequency. */
export const BAND_NAMES = BANDS.map((band) => band.name);

/** 160m to 70cm: the bands in which the user can enter a frequency. */
export const COMMON_BAND_NAMES = BANDS.filter(
  (band) => band.lowerMHz >= MIN_FREQ_MHZ && band.upperMHz <= MAX_FREQ_MHZ,
).map((band) => band.name);

/** Returns the band that contains `freqMHz`, edges included, or null. */
export function findBandName(freqMHz: number): string | null {
  return (
    BANDS.find((band) => band.lowerMHz <= freqMHz && freqMHz <= band.upperMHz)
      ?.name ?? null
  );
}
