import { HISTORY_MASK } from '@/core/decoder/frames';

import { Baseband } from './Baseband';
import { CarrierLineFinder } from './CarrierLineFinder';
import { BLOCK_SAMPLES } from './KeyEvidence';
import { PhaseStepMeter } from './PhaseStepMeter';

/** The phase step is used if the line is further off: 3 Hz. */
const MAX_LINE_ERROR = 0.03;
/** The line is fitted to input up to this far beyond the output, where there is any. */
const LINE_LOOKAHEAD_SAMPLES = 250;

const FULL_TURN = 2 * Math.PI;

/**
 * Removes the carrier's rotation from a baseband. The frequency of a strong
 * carrier is the phase step between adjacent samples, which follows any change at
 * once. That of a weak one is a line through seconds of spectrogram.
 */
export class CarrierTracker {
  /** The input with its carrier at 0 Hz. */
  readonly output: Baseband;
  /** Cycles per sample at the end of the output; null if no carrier stands out. */
  frequency: number | null = null;
  private readonly lineFinder: CarrierLineFinder;
  private phase = 0;
  private readonly phaseStepMeter: PhaseStepMeter;

  constructor(
    private readonly input: Baseband,
    startSample: number,
    private readonly getCenterFrequency: () => number,
  ) {
    this.output = new Baseband(startSample);
    this.phaseStepMeter = new PhaseStepMeter(input, startSample);
    this.lineFinder = new CarrierLineFinder(
      input,
      startSample,
      getCenterFrequency(),
    );
  }

  /** Extends `output` to `endSample`, a block at a time. */
  update(endSample: number): void {
    const { input, output } = this;
    while (output.endFrame < endSample) {
      const blockEnd = Math.min(endSample, output.endFrame + BLOCK_SAMPLES);
      const phaseStep = FULL_TURN * this.estimateFrequency(blockEnd);
      while (output.endFrame < blockEnd) {
        const index = output.endFrame & HISTORY_MASK;
        this.phase = (this.phase + phaseStep) % FULL_TURN;
        const cosine = Math.cos(this.phase);
        const sine = Math.sin(this.phase);
        output.append(
          input.real[index] * cosine + input.imaginary[index] * sine,
          input.imaginary[index] * cosine - input.real[index] * sine,
        );
      }
    }
  }

  private estimateFrequency(blockEnd: number): number {
    const { input, lineFinder, phaseStepMeter } = this;
    const centerFrequency = this.getCenterFrequency();
    lineFinder.update(
      Math.min(input.endFrame, blockEnd + LINE_LOOKAHEAD_SAMPLES),
      centerFrequency,
    );
    const { line } = lineFinder;
    let frequency =
      line.frequency +
      line.drift * (blockEnd - BLOCK_SAMPLES / 2 - line.centerSample);

    phaseStepMeter.update(blockEnd);
    const isStrong = phaseStepMeter.isStrong();
    if (isStrong) {
      const offset = phaseStepMeter.getPhaseStep() - centerFrequency;
      const measured = centerFrequency + offset - Math.round(offset);
      if (Math.abs(measured - frequency) > MAX_LINE_ERROR) frequency = measured;
    }
    this.frequency = isStrong || line.isSignificant ? frequency : null;
    return frequency;
  }
}
