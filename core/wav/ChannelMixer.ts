import { computeMean } from '@/core/dsp/statistics';

/**
 * A channel counts as inverted when its covariance with the first is this many
 * standard errors below zero, which independent noise does not reach.
 */
const INVERSION_STANDARD_ERRORS = 6;

/** Accumulates the covariance of two channels over successive chunks. */
class PolarityDetector {
  private productSum = 0;
  private squaredProductSum = 0;

  /** Returns -1 if the channels are in opposite phase so far, otherwise 1. */
  updatePolarity(first: Float32Array, second: Float32Array): number {
    const firstMean = computeMean(first);
    const secondMean = computeMean(second);
    let { productSum, squaredProductSum } = this;
    for (let index = 0; index < first.length; index++) {
      const product = (first[index] - firstMean) * (second[index] - secondMean);
      productSum += product;
      squaredProductSum += product * product;
    }
    this.productSum = productSum;
    this.squaredProductSum = squaredProductSum;
    const threshold = -INVERSION_STANDARD_ERRORS * Math.sqrt(squaredProductSum);
    return productSum < threshold ? -1 : 1;
  }
}

/**
 * Averages the channels of one recording, chunk by chunk. A balanced line in a
 * stereo input gives channels in opposite phase, which a plain mean would
 * cancel, so an inverted channel is subtracted.
 */
export class ChannelMixer {
  private readonly detectors: PolarityDetector[] = [];

  /** `channels` must have equal lengths. */
  mixToMono(channels: Float32Array[]): Float32Array {
    const [first, ...others] = channels;
    if (others.length === 0) {
      return first;
    }
    const mono = new Float32Array(first.length);
    addScaled(mono, first, 1 / channels.length);
    others.forEach((channel, index) => {
      this.detectors[index] ??= new PolarityDetector();
      const polarity = this.detectors[index].updatePolarity(first, channel);
      addScaled(mono, channel, polarity / channels.length);
    });
    return mono;
  }
}

function addScaled(
  sum: Float32Array,
  samples: Float32Array,
  scale: number,
): void {
  for (let index = 0; index < sum.length; index++) {
    sum[index] += samples[index] * scale;
  }
}
