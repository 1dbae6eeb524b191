import { SlowGain } from '@/core/recordings/SlowGain';
import { encodeMuLaw } from '@/core/wav/g711';
import type { FileStore, WritableFile } from '@/services/files/FileStore';

import {
  countRecordedSamples,
  RECORDING_HEADER_BYTES,
  writeRecordingHeader,
} from './recordingFile';

/**
 * Appends audio to one recording, which it creates with the first block. The
 * file is a complete WAV file after every block.
 */
export class RecordingWriter {
  private readonly gain = new SlowGain();
  private file: WritableFile | null = null;
  private sampleCount = 0;

  constructor(
    private readonly fileStore: FileStore,
    private readonly uri: string,
  ) {}

  getSampleCount(): number {
    return this.sampleCount;
  }

  /**
   * Modifies `block`. Throws if the write fails; what it stored of the block is
   * kept, and the next block follows it.
   */
  writeBlock(block: Float32Array): void {
    this.gain.amplifyBlock(block);
    const file = (this.file ??= this.fileStore.createFile(this.uri));
    if (this.sampleCount === 0) {
      writeRecordingHeader(file);
    }
    try {
      file.writeBytes(
        RECORDING_HEADER_BYTES + this.sampleCount,
        encodeMuLaw(block),
      );
    } finally {
      this.sampleCount = countRecordedSamples(file);
      writeRecordingHeader(file);
    }
  }

  /** A file without samples is deleted. */
  close(): void {
    this.file?.close();
    this.file = null;
    if (this.sampleCount === 0) {
      this.fileStore.deleteFile(this.uri);
    }
  }
}
