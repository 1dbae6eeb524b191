/**
 * A channel counts as inverted when its covariance with the first is this many
 * standard errors below zero, which independent noise does not reach.
 */
const INVERSION_STANDARD_ERRORS = 6;
/** A long chunk is only sampled. No round tone repeats at this stride. */
const LONG_CHUNK_STRIDE = 13;
const LONG_CHUNK_LENGTH = 4000;

/** Accumulates the covariance of two channels over successive chunks. */
class PolarityDetector {
  private productSum = 0;
  private squaredProductSum = 0;

  /** Returns -1 if the channels are in opposite phase so far, otherwise 1. */
  updatePolarity(first: Float32Array, second: Float32Array): number {
    const stride = first.length < LONG_CHUNK_LENGTH ? 1 : LONG_CHUNK_STRIDE;
    const firstMean = computeStridedMean(first, stride);
    const secondMean = computeStridedMean(second, stride);
    let { productSum, squaredProductSum } = this;
    for (let index = 0; index < first.length; index += stride) {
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

function computeStridedMean(samples: Float32Array, stride: number): number {
  const { length } = samples;
  let sum = 0;
  for (let index = 0; index < length; index += stride) {
    sum += samples[index];
  }
  return sum / Math.ceil(length / stride);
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
    return others.reduce((sum, channel, index) => {
      this.detectors[index] ??= new PolarityDetector();
      const polarity = this.detectors[index].updatePolarity(first, channel);
      const isLast = index === others.length - 1;
      return addChannel(
        sum,
        channel,
        polarity,
        isLast ? 1 / channels.length : 1,
      );
    }, first);
  }
}

/** Returns `scale` × (`sum` + `polarity` × `channel`), in one pass. */
function addChannel(
  sum: Float32Array,
  channel: Float32Array,
  polarity: number,
  scale: number,
): Float32Array {
  const { length } = sum;
  const result = new Float32Array(length);
  for (let index = 0; index < length; index++) {
    result[index] = scale * (sum[index] + polarity * channel[index]);
  }
  return result;
}
