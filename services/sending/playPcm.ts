import type { PcmSource } from '@/core/morse/synthesis';
import type { OutputStream } from '@/services/audio/AudioOutput';
import type { Services } from '@/services/Services';
import type { Clock } from '@/services/system/Clock';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import { waitUnlessAborted } from './waitUnlessAborted';

const CHUNK_DURATION_S = 0.25;
/** 2.25 s remain when a chunk ends: the JS thread may stall for that long. */
const QUEUED_CHUNK_COUNT = 10;
/** Under half of the shortest character with its gap, an E at 40 WPM. */
const PROGRESS_INTERVAL_MS = 50;

interface PlayOptions {
  signal: AbortSignal;
  createSource(sampleRateHz: number): PcmSource;
  /** The first chunks are queued, so slower work no longer delays them. */
  onStart?(): void;
  onProgress(playedMs: number): void;
}

function getPlayedMs(stream: OutputStream): number {
  return (1000 * stream.getPlayedSampleCount()) / stream.sampleRateHz;
}

/** Renders a source into a stream, a fixed number of chunks ahead. */
class ChunkQueue {
  private queuedChunkCount = 0;
  private nextSampleIndex = 0;

  constructor(
    private readonly stream: OutputStream,
    private readonly source: PcmSource,
    private readonly onDrained: () => void,
    readonly onError: (error: unknown) => void,
  ) {}

  replaceEndedChunk(): void {
    this.queuedChunkCount--;
    this.fill();
  }

  fill(): void {
    try {
      this.source.extend?.(getPlayedMs(this.stream));
      while (
        this.queuedChunkCount < QUEUED_CHUNK_COUNT &&
        this.nextSampleIndex < this.source.sampleCount
      ) {
        this.enqueueChunk();
      }
      if (this.queuedChunkCount === 0) {
        this.onDrained();
      }
    } catch (error) {
      this.onError(error);
    }
  }

  private enqueueChunk(): void {
    const { source, stream } = this;
    const sampleCount = Math.min(
      Math.round(CHUNK_DURATION_S * stream.sampleRateHz),
      source.sampleCount - this.nextSampleIndex,
    );
    stream.enqueue(source.renderSamples(this.nextSampleIndex, sampleCount));
    this.nextSampleIndex += sampleCount;
    this.queuedChunkCount++;
  }
}

function startProgressTimer(clock: Clock, onTick: () => void): Unsubscribe {
  let cancelTimer = clock.setTimer(function handleTick() {
    cancelTimer = clock.setTimer(handleTick, PROGRESS_INTERVAL_MS);
    onTick();
  }, PROGRESS_INTERVAL_MS);
  return () => cancelTimer();
}

/**
 * Plays a source until it ends or `signal` aborts, then closes the stream.
 * Resolves to the milliseconds that were played.
 */
export async function playPcm(
  { audioOutput, clock }: Pick<Services, 'audioOutput' | 'clock'>,
  { signal, createSource, onStart, onProgress }: PlayOptions,
): Promise<number> {
  let queue: ChunkQueue | undefined;
  const stream = await audioOutput.openStream(
    () => queue?.replaceEndedChunk(),
    (error) => queue?.onError(error),
  );
  const stopTimer = startProgressTimer(clock, () => {
    queue?.fill();
    onProgress(getPlayedMs(stream));
  });
  try {
    await waitUnlessAborted(signal, (resolve, reject) => {
      const source = createSource(stream.sampleRateHz);
      queue = new ChunkQueue(stream, source, resolve, reject);
      queue.fill();
      onStart?.();
    });
    return getPlayedMs(stream);
  } finally {
    stopTimer();
    await stream.close();
  }
}
