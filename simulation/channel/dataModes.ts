import type { Random } from '@/simulation/Random';
import type { Waveform } from '@/simulation/types';

/** The state of the carrier for `durationS`. A gain of -1 reverses its phase. */
interface Segment {
  durationS: number;
  gain: number;
  offsetHz?: number;
  /** Duration of the change from the previous gain. */
  rampS?: number;
}

/** Draws a transmitter's settings, and returns the source of its next frame. */
type CreateModulator = (random: Random) => () => Segment[];

const DEFAULT_RAMP_S = 0.003;
const FSK_SHIFTS_HZ = [85, 170, 170, 170, 200, 425, 450, 850];

function drawBits(count: number, random: Random): number[] {
  return Array.from({ length: count }, () => random.integer(0, 1));
}

function createFskSegments(
  bits: number[],
  baudRate: number,
  shiftHz: number,
): Segment[] {
  return bits.map((bit) => ({
    durationS: 1 / baudRate,
    gain: 1,
    offsetHz: bit * shiftHz,
  }));
}

function createPulse(markS: number, gapS: number): Segment[] {
  return [
    { durationS: markS, gain: 1 },
    { durationS: gapS, gain: 0 },
  ];
}

const MODULATORS = {
  /** A start bit, five data bits and 1.5 stop bits; idle between keystrokes. */
  rtty(random) {
    const baudRate = random.pick([45.45, 45.45, 50, 75]);
    const shiftHz = random.pick(FSK_SHIFTS_HZ);
    const maxIdleS = random.pick([0, 0, 0.4]);
    return () => [
      ...createFskSegments([1, ...drawBits(5, random)], baudRate, shiftHz),
      { durationS: 1.5 / baudRate + random.uniform(0, maxIdleS), gain: 1 },
    ];
  },
  fsk(random) {
    const baudRate = random.logUniform(8, 200);
    const shiftHz = random.pick(FSK_SHIFTS_HZ);
    return () => createFskSegments(drawBits(8, random), baudRate, shiftHz);
  },
  /** FT8, FT4 and Olivia: one of several tones, spaced by the symbol rate. */
  mfsk(random) {
    const baudRate = random.pick([6.25, 6.25, 15.625, 20.83, 31.25]);
    const toneCount = random.pick([4, 8, 8, 16]);
    return () => [
      ...createFskSegments(
        Array.from({ length: 79 }, () => random.integer(0, toneCount - 1)),
        baudRate,
        baudRate,
      ),
      { durationS: 15 / baudRate, gain: 0 },
    ];
  },
  psk(random) {
    const durationS = 1 / random.pick([31.25, 31.25, 62.5, 125]);
    let gain = 1;
    return () =>
      [1, ...drawBits(random.integer(1, 7), random), 1, 0, 0].map((bit) => {
        if (bit === 0) gain = -gain;
        return { durationS, gain, rampS: durationS };
      });
  },
  /** SITOR and PACTOR: FSK bursts in a fixed cycle. */
  arq(random) {
    const baudRate = 100;
    const [bitCount, cycleS] = random.pick([
      [21, 0.45],
      [7, 0.45],
      [96, 1.25],
      [12, 1.25],
    ]);
    return () => [
      ...createFskSegments(drawBits(bitCount, random), baudRate, 170),
      { durationS: cycleS - bitCount / baudRate, gain: 0 },
    ];
  },
  'on-off-data'(random) {
    const durationS = random.logUniform(0.01, 0.15);
    const isManchester = random.chance(0.4);
    return () =>
      drawBits(8, random)
        .flatMap((bit) => (isManchester ? [bit, 1 - bit] : [bit]))
        .map((gain) => ({ durationS, gain }));
  },
  /** A key fob: one pulse-width coded packet, repeated. */
  'pulse-width-data'(random) {
    const unitS = random.logUniform(0.008, 0.06);
    const packet = drawBits(random.integer(16, 32), random).flatMap((bit) =>
      bit ? createPulse(3 * unitS, unitS) : createPulse(unitS, 3 * unitS),
    );
    return () => [...packet, ...createPulse(unitS, 31 * unitS)];
  },
  /** One pip a second, of which some are longer. */
  'time-pips'(random) {
    const pipS = random.logUniform(0.02, 0.2);
    const longPipRatio = random.pick([2, 3, 4]);
    const longPipProbability = random.pick([0.02, 0.1, 0.4]);
    return () => {
      const markS = random.chance(longPipProbability)
        ? longPipRatio * pipS
        : pipS;
      return createPulse(markS, 1 - markS);
    };
  },
  /** A channel marker or an alarm. */
  'periodic-beeps'(random) {
    const markS = random.logUniform(0.04, 1.2);
    const gapS = random.logUniform(0.05, 2.5);
    return () => createPulse(markS, gapS);
  },
} satisfies Record<string, CreateModulator>;

export type DataMode = keyof typeof MODULATORS;

export const DATA_MODES = Object.keys(MODULATORS) as DataMode[];

/** Adds a transmission in `mode` of amplitude 1, whose lowest tone is `toneHz`. */
export function addDataSignal(
  { samples, sampleRateHz }: Waveform,
  mode: DataMode,
  toneHz: number,
  random: Random,
): void {
  const drawFrame: () => Segment[] = MODULATORS[mode](random);
  let phase = 0;
  let previousGain = 0;
  let startS = 0;
  for (let index = 0; index < samples.length;) {
    for (const segment of drawFrame()) {
      const { durationS, gain, offsetHz = 0, rampS = DEFAULT_RAMP_S } = segment;
      const end = Math.min(samples.length, (startS + durationS) * sampleRateHz);
      for (; index < end; index++) {
        const progress = Math.min(1, (index / sampleRateHz - startS) / rampS);
        const previousWeight = 0.5 + 0.5 * Math.cos(Math.PI * progress);
        phase += (2 * Math.PI * (toneHz + offsetHz)) / sampleRateHz;
        samples[index] +=
          (gain + previousWeight * (previousGain - gain)) * Math.sin(phase);
      }
      previousGain = gain;
      startS += durationS;
    }
  }
}
