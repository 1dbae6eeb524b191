import {
  computeTile,
  measureLevelRange,
  type LevelRange,
  type SpectrogramTile,
} from '@/core/spectrogram/tiles';
import type { ToneRange } from '@/core/waterfall/toneRange';
import { SerialQueue } from '@/services/system/SerialQueue';
import { CancellationError } from '@/services/system/TimeSlicer';

import { readRecording } from './recordingFile';
import type { RecordingServices } from './RecordingServices';

/** Computes the tiles of one recording on demand, with a frame between two. */
export class SpectrogramReader {
  private readonly queue = new SerialQueue();
  private levelRange: LevelRange | undefined;

  constructor(
    private readonly services: RecordingServices,
    readonly fileName: string,
    readonly toneRange: ToneRange,
  ) {}

  /** A tile whose `signal` is aborted while it waits costs nothing. */
  readTile(tileIndex: number, signal: AbortSignal): Promise<SpectrogramTile> {
    const { clock, fileStore } = this.services;
    return this.queue.enqueue(async () => {
      if (signal.aborted) {
        throw new CancellationError();
      }
      await clock.yieldToEventLoop();
      return readRecording(fileStore, this.fileName, (audio) => {
        this.levelRange ??= measureLevelRange(audio, this.toneRange);
        return computeTile(audio, tileIndex, this.toneRange, this.levelRange);
      });
    });
  }
}
