interface Band {
  name: string;
  lowerMHz: number;
  upperMHz: number;
}

/** ADIF's Band enumeration, from 160m to 70cm. */
const BANDS: readonly Band[] = [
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
];

/** In order of frequency. */
export const BAND_NAMES = BANDS.map((band) => band.name);

/** Returns the band that contains `freqMHz`, edges included, or null. */
export function findBandName(freqMHz: number): string | null {
  return (
    BANDS.find((band) => band.lowerMHz <= freqMHz && freqMHz <= band.upperMHz)
      ?.name ?? null
  );
}
