import { FRAMES_PER_SECOND, MIN_POWER } from '@/core/decoder/frames';

interface Phasor {
  real: number;
  imaginary: number;
}

interface Carrier extends Phasor {
  /** Radians per frame. */
  phaseStep: number;
}

/** Averages for 0.5 s, which makes each notch 0.6 Hz wide. */
const ADAPTATION_RATE = 0.02;
/** Makes the loop that follows a carrier's frequency critically damped. */
const FREQUENCY_RATE = ADAPTATION_RATE ** 2 / 4;

/** Subtracts steady tones from a baseband, with an adaptive notch for each. */
export class CarrierCanceller {
  private readonly carriers: Carrier[];
  /** Frames since the last digital silence. */
  private frameCount = 0;

  constructor(carriersHz: readonly number[]) {
    this.carriers = carriersHz.map((toneHz) => ({
      real: 0,
      imaginary: 0,
      phaseStep: (2 * Math.PI * toneHz) / FRAMES_PER_SECOND,
    }));
  }

  /** Takes the carriers out of the next frame's `sample`, in place. */
  subtractCarriers(sample: Phasor): void {
    const { carriers } = this;
    const isSilent = sample.real === 0 && sample.imaginary === 0;
    this.frameCount = isSilent ? 0 : this.frameCount + 1;
    carriers.forEach((carrier) => {
      rotateCarrier(carrier, isSilent ? 0 : 1);
      sample.real -= carrier.real;
      sample.imaginary -= carrier.imaginary;
    });
    // A running mean at first, so that the notch is deep within a few frames.
    const rate = Math.max(
      ADAPTATION_RATE,
      2 / (this.frameCount + 2 * carriers.length),
    );
    carriers.forEach((carrier) => adaptCarrier(carrier, sample, rate));
  }
}

function rotateCarrier(carrier: Carrier, gain: number): void {
  const { real, imaginary, phaseStep } = carrier;
  const cosine = gain * Math.cos(phaseStep);
  const sine = gain * Math.sin(phaseStep);
  carrier.real = real * cosine - imaginary * sine;
  carrier.imaginary = real * sine + imaginary * cosine;
}

function adaptCarrier(carrier: Carrier, error: Phasor, rate: number): void {
  const { real, imaginary } = carrier;
  const totalPower =
    real * real +
    imaginary * imaginary +
    error.real * error.real +
    error.imaginary * error.imaginary;
  carrier.phaseStep +=
    (FREQUENCY_RATE * (error.imaginary * real - error.real * imaginary)) /
    (totalPower + MIN_POWER);
  carrier.real += rate * error.real;
  carrier.imaginary += rate * error.imaginary;
}
