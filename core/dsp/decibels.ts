export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power);
}
