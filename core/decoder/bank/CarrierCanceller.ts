import { MIN_POWER } from '@/core/decoder/frames';

import { ABSENT_POWER_RATIO, MAX_ABSENT_FRAMES } from './CarrierFinder';

interface Phasor {
  real: number;
  imaginary: number;
}

interface Carrier extends Phasor {
  /** Radians per frame. */
  phaseStep: number;
}

/** Averages over 250 ms of gaps. */
const ADAPTATION_RATE = 0.04;
/** Makes the loop that follows a carrier's frequency critically damped. */
const FREQUENCY_RATE = ADAPTATION_RATE ** 2 / 4;

/** Steps that settle on the lowest fifth of the residual powers. */
const GAP_POWER_FALL = 0.85;
const GAP_POWER_RISE = 1.04;
const MARK_TO_GAP_POWER = 20;
/** The output is blanked until the first estimate has settled. */
const SETTLING_SAMPLES = 6;
const ZERO: Phasor = { real: 0, imaginary: 0 };

/**
 * Subtracts steady tones from a baseband. Each is followed through the gaps, so
 * that even one on the station's own tone leaves the marks whole.
 */
export class CarrierCanceller {
  private readonly carriers: Carrier[];
  /** Of the frames since the carriers were last absent. */
  private totalWeight = 0;
  private sampleCount = 0;
  private absentCount = 0;
  private gapPower = 0;

  constructor(carriersHz: readonly number[], sampleRateHz: number) {
    this.carriers = carriersHz.map((toneHz) => ({
      real: 0,
      imaginary: 0,
      phaseStep: (2 * Math.PI * toneHz) / sampleRateHz,
    }));
  }

  /** Takes the carriers out of the next frame's `sample`, in place. */
  subtractCarriers(sample: Phasor): void {
    const { carriers } = this;
    const prediction = { real: 0, imaginary: 0 };
    carriers.forEach((carrier) => {
      rotateCarrier(carrier);
      prediction.real += carrier.real;
      prediction.imaginary += carrier.imaginary;
    });
    const power = measurePower(sample);
    this.absentCount =
      power < ABSENT_POWER_RATIO * measurePower(prediction)
        ? this.absentCount + 1
        : 0;
    sample.real -= prediction.real;
    sample.imaginary -= prediction.imaginary;

    const weight = this.weighFrame(measurePower(sample));
    this.totalWeight += weight;
    // A running mean at first, so that the notch is deep within a few frames.
    const rate = Math.max(
      ADAPTATION_RATE,
      2 / (this.totalWeight + 2 * carriers.length),
    );
    const error = {
      real: weight * sample.real,
      imaginary: weight * sample.imaginary,
    };
    carriers.forEach((carrier) => adaptCarrier(carrier, error, rate));
    if (this.sampleCount++ < SETTLING_SAMPLES) Object.assign(sample, ZERO);
    if (this.absentCount > MAX_ABSENT_FRAMES) this.reset();
  }

  /** Forgets the carriers' amplitudes and phases. */
  reset(): void {
    this.sampleCount = 0;
    this.totalWeight = 0;
    this.carriers.forEach((carrier) => Object.assign(carrier, ZERO));
  }

  /** Returns about 1 for a frame in a gap, and little for one in a mark. */
  private weighFrame(residualPower: number): number {
    if (this.totalWeight === 0) this.gapPower = residualPower;
    this.gapPower =
      MIN_POWER +
      this.gapPower *
        (residualPower < this.gapPower ? GAP_POWER_FALL : GAP_POWER_RISE);
    return 1 / (1 + residualPower / (MARK_TO_GAP_POWER * this.gapPower));
  }
}

function measurePower({ real, imaginary }: Phasor): number {
  return real * real + imaginary * imaginary;
}

function rotateCarrier(carrier: Carrier): void {
  const { real, imaginary, phaseStep } = carrier;
  const cosine = Math.cos(phaseStep);
  const sine = Math.sin(phaseStep);
  carrier.real = real * cosine - imaginary * sine;
  carrier.imaginary = real * sine + imaginary * cosine;
}

function adaptCarrier(carrier: Carrier, error: Phasor, rate: number): void {
  const { real, imaginary } = carrier;
  const totalPower = measurePower(carrier) + measurePower(error);
  carrier.phaseStep +=
    (FREQUENCY_RATE * (error.imaginary * real - error.real * imaginary)) /
    (totalPower + MIN_POWER);
  carrier.real += rate * error.real;
  carrier.imaginary += rate * error.imaginary;
}
