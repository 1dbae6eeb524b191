export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
