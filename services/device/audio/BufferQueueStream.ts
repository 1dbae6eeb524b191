import type {
  AudioBufferQueueSourceNode,
  AudioContext,
  GainNode,
} from 'react-native-audio-api';

import type { OutputStream } from '@/services/audio/AudioOutput';

import { CLOSE_DURATION_S, scheduleCloseRamp } from './closeRamp';
import { QueueTimeline } from './QueueTimeline';

interface StreamListener {
  onChunkEnded(): void;
  /** The output is silent, and the context can be released. */
  onDrained(): Promise<void>;
}

/** Plays chunks through one buffer-queue source of a running context. */
export class BufferQueueStream implements OutputStream {
  readonly sampleRateHz: number;
  private readonly source: AudioBufferQueueSourceNode;
  private readonly output: GainNode;
  private readonly timeline = new QueueTimeline();
  private closing: Promise<void> | null = null;

  constructor(
    private readonly context: AudioContext,
    private readonly listener: StreamListener,
  ) {
    this.sampleRateHz = context.sampleRate;
    this.output = context.createGain();
    this.output.connect(context.destination);
    this.source = context.createBufferQueueSource();
    this.source.connect(this.output);
    this.source.onBufferEnded = () => this.handleChunkEnded();
    // The library rejects its own default offset of -1.
    this.source.start(0, 0);
  }

  enqueue(samples: Float32Array): void {
    this.enqueueBuffer(samples);
    this.timeline.appendChunk(samples.length, this.getCurrentFrame());
  }

  getPlayedSampleCount(): number {
    return this.timeline.getPlayedSampleCount(this.getCurrentFrame());
  }

  close(): Promise<void> {
    this.closing ??= this.drainOutput();
    return this.closing;
  }

  private handleChunkEnded(): void {
    if (!this.closing) {
      this.timeline.markChunkEnded();
      this.listener.onChunkEnded();
    }
  }

  private async drainOutput(): Promise<void> {
    scheduleCloseRamp(this.output.gain, this.context.currentTime);
    await this.stopSourceAfter(CLOSE_DURATION_S);
    this.source.onBufferEnded = null;
    this.source.onEnded = null;
    this.source.disconnect();
    this.output.disconnect();
    await this.listener.onDrained();
  }

  /**
   * Waits on two clocks: Android suspends timers in the background, and iOS
   * stops the audio clock during an interruption.
   */
  private stopSourceAfter(delayS: number): Promise<void> {
    return new Promise((resolve) => {
      const timerId = setTimeout(resolve, 2 * delayS * 1000);
      this.source.onEnded = () => {
        clearTimeout(timerId);
        resolve();
      };
      // A source with an empty queue never reaches its stop time.
      const paddingLength = Math.ceil(2 * delayS * this.sampleRateHz);
      this.enqueueBuffer(new Float32Array(paddingLength));
      this.source.stop(this.context.currentTime + delayS);
    });
  }

  private enqueueBuffer(samples: Float32Array): void {
    const buffer = this.context.createBuffer(
      1,
      samples.length,
      this.sampleRateHz,
    );
    // `copyToChannel` would copy the whole ArrayBuffer behind a subarray.
    buffer.getChannelData(0).set(samples);
    this.source.enqueueBuffer(buffer);
  }

  private getCurrentFrame(): number {
    return Math.round(this.context.currentTime * this.sampleRateHz);
  }
}
