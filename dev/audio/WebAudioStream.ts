import type { OutputStream } from '@/services/audio/AudioOutput';
import {
  CLOSE_DURATION_S,
  scheduleCloseRamp,
} from '@/services/device/audio/closeRamp';
import { QueueTimeline } from '@/services/device/audio/QueueTimeline';

import { createSourceNode } from './createSourceNode';
import { HARDWARE_RATE_HZ } from './decodeAudioBytes';

/** The audio thread renders ahead; an earlier start would cut a chunk. */
const SCHEDULING_LEAD_S = 0.03;

/** Plays chunks back to back on the Web Audio clock. */
export class WebAudioStream implements OutputStream {
  readonly sampleRateHz = HARDWARE_RATE_HZ;
  private readonly context = new AudioContext({ sampleRate: HARDWARE_RATE_HZ });
  private readonly output = new GainNode(this.context);
  private readonly timeline = new QueueTimeline();
  private isClosed = false;

  constructor(
    private readonly onChunkEnded: () => void,
    private readonly onClose: () => void,
  ) {
    this.output.connect(this.context.destination);
  }

  enqueue(samples: Float32Array): void {
    const startFrame = this.timeline.appendChunk(
      samples.length,
      this.getFrameAfter(SCHEDULING_LEAD_S),
    );
    const source = createSourceNode(this.context, samples);
    source.onended = () => {
      if (!this.isClosed) {
        this.timeline.markChunkEnded();
        this.onChunkEnded();
      }
    };
    source.connect(this.output);
    source.start(startFrame / this.sampleRateHz);
  }

  getPlayedSampleCount(): number {
    return this.timeline.getPlayedSampleCount(this.getFrameAfter(0));
  }

  async close(): Promise<void> {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.onClose();
    scheduleCloseRamp(this.output.gain, this.context.currentTime);
    await new Promise((resolve) =>
      setTimeout(resolve, CLOSE_DURATION_S * 1000),
    );
    await this.context.close();
  }

  private getFrameAfter(delayS: number): number {
    return Math.round((this.context.currentTime + delayS) * this.sampleRateHz);
  }
}
