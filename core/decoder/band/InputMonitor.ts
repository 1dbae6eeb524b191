import { convertDbToAmplitude } from '@/core/dsp/decibels';
import { convertMsToSamples } from '@/core/dsp/sampleRate';

/** Below the self-noise of any microphone, and above dither. */
const MAX_SILENT_AMPLITUDE = convertDbToAmplitude(-80);
const MIN_CLIPPED_AMPLITUDE = 0.98;
/** A sine that just reaches full scale is this high in an eighth of its samples. */
const MIN_CLIPPED_FRACTION = 0.2;
/** A prime, so that the inspected samples cover all phases of most tones. */
const SAMPLE_STRIDE = 7;
const WINDOW_SAMPLES = convertMsToSamples(100);
const HOLD_SAMPLES = convertMsToSamples(2000);

/** Notices input that is silent or clipped. */
export class InputMonitor {
  private sampleCount = 0;
  private nextInspectedSample = 0;
  private lastAudibleSample = 0;
  private lastClippedSample = -Infinity;
  private clippedFraction = 0;

  addSamples(samples: Float32Array): void {
    const { length } = samples;
    const rate = SAMPLE_STRIDE / WINDOW_SAMPLES;
    let { clippedFraction } = this;
    let isAudible = false;
    let isClipped = false;
    let index = this.nextInspectedSample - this.sampleCount;
    for (; index < length; index += SAMPLE_STRIDE) {
      const sample = samples[index];
      const amplitude = sample < 0 ? -sample : sample;
      isAudible ||= amplitude > MAX_SILENT_AMPLITUDE;
      clippedFraction +=
        rate * ((amplitude > MIN_CLIPPED_AMPLITUDE ? 1 : 0) - clippedFraction);
      isClipped ||= clippedFraction > MIN_CLIPPED_FRACTION;
    }
    this.nextInspectedSample = this.sampleCount + index;
    this.sampleCount += length;
    this.clippedFraction = clippedFraction;
    if (isAudible) this.lastAudibleSample = this.sampleCount;
    if (isClipped) this.lastClippedSample = this.sampleCount;
  }

  isSilent(): boolean {
    return this.sampleCount - this.lastAudibleSample >= HOLD_SAMPLES;
  }

  isClipping(): boolean {
    return this.sampleCount - this.lastClippedSample < HOLD_SAMPLES;
  }
}
