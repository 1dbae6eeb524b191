import type { Random } from '@/simulation/Random';
import type { Fading } from '@/simulation/types';

/** Enough scattered paths for a nearly Gaussian sum. */
const PATH_COUNT = 12;

interface ComplexGain {
  real: number;
  imaginary: number;
}

/** Returns the complex gain over time of a channel with unit mean power. */
export function createFadingProcess(
  fading: Fading | undefined,
  random: Random,
): (timeS: number) => ComplexGain {
  if (!fading) return () => ({ real: 1, imaginary: 0 });
  const { rateHz, steadyFraction = 0 } = fading;
  const pathAmplitude = Math.sqrt((1 - steadyFraction) / PATH_COUNT);
  const paths = Array.from({ length: PATH_COUNT }, () => ({
    // The spread is twice the deviation of the Doppler shift.
    radiansPerS: Math.PI * rateHz * random.gaussian(),
    phase: random.uniform(0, 2 * Math.PI),
  }));
  return (timeS) => {
    let real = Math.sqrt(steadyFraction);
    let imaginary = 0;
    for (const { radiansPerS, phase } of paths) {
      real += pathAmplitude * Math.cos(radiansPerS * timeS + phase);
      imaginary += pathAmplitude * Math.sin(radiansPerS * timeS + phase);
    }
    return { real, imaginary };
  };
}
