import { convertMsToSamples, SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { playPcm } from '@/services/sending/playPcm';
import { watchOutput } from '@/services/sending/watchOutput';
import type { Services } from '@/services/Services';

import type { DecodingListener } from './DecodingEvent';
import { LivePipeline } from './LivePipeline';
import { createSampleContact } from './sampleContact';

/**
 * Plays the sample contact and decodes the same waveform in step with it. It
 * needs no microphone and saves nothing.
 */
export class SamplePlayback {
  readonly pipeline: LivePipeline;
  /** Settles when the output is released; rejects if it failed. */
  readonly completion: Promise<void>;
  private readonly abortController = new AbortController();
  private readonly decoderSource = createSampleContact(SAMPLE_RATE_HZ);
  private decodedSampleCount = 0;

  constructor(services: Services, onEvent: DecodingListener) {
    this.pipeline = new LivePipeline(services.clock, onEvent);
    this.completion = this.play(services);
  }

  async close(): Promise<void> {
    this.abortController.abort();
    await Promise.allSettled([this.completion]);
  }

  private async play(services: Services): Promise<void> {
    const devices = await services.audioSession.getDevices();
    const stopWatching = watchOutput(services, devices, () =>
      this.abortController.abort(),
    );
    try {
      await playPcm(services, {
        signal: this.abortController.signal,
        createSource: createSampleContact,
        onProgress: (playedMs) => this.decodeUntil(playedMs),
      });
    } finally {
      stopWatching();
      this.pipeline.execute({ type: 'cut' });
    }
  }

  private decodeUntil(playedMs: number): void {
    const startIndex = this.decodedSampleCount;
    const sampleCount = convertMsToSamples(playedMs) - startIndex;
    if (sampleCount > 0) {
      this.decodedSampleCount += sampleCount;
      this.pipeline.processSamples(
        this.decoderSource.renderSamples(startIndex, sampleCount),
        SAMPLE_RATE_HZ,
      );
    }
  }
}
