import { createSourceNode } from './createSourceNode';
import type { InputSignal } from './scenarios';

/** Band noise at the simulation's level is unpleasantly loud. */
const MONITOR_GAIN = 0.3;

/** Repeats a signal, both for capture and through the computer's speaker. */
export class SignalLoop {
  private readonly context: AudioContext;
  private monitor: AudioBufferSourceNode | null = null;
  private sampleIndex = 0;

  constructor(private readonly signal: InputSignal) {
    this.context = new AudioContext({ sampleRate: signal.sampleRateHz });
  }

  readNext(durationMs: number): InputSignal {
    const { samples, sampleRateHz } = this.signal;
    const chunk = new Float32Array(
      Math.round((durationMs * sampleRateHz) / 1000),
    );
    for (let index = 0; index < chunk.length; index++) {
      chunk[index] = samples[this.sampleIndex];
      this.sampleIndex = (this.sampleIndex + 1) % samples.length;
    }
    return { samples: chunk, sampleRateHz };
  }

  /** The speaker resumes at the read position. */
  setAudible(isAudible: boolean): void {
    this.monitor?.stop();
    this.monitor = isAudible ? this.startMonitor() : null;
  }

  close(): void {
    void this.context.close();
  }

  private startMonitor(): AudioBufferSourceNode {
    const source = createSourceNode(this.context, this.signal.samples);
    source.loop = true;
    source
      .connect(new GainNode(this.context, { gain: MONITOR_GAIN }))
      .connect(this.context.destination);
    source.start(0, this.sampleIndex / this.signal.sampleRateHz);
    return source;
  }
}
