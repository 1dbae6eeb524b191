/** Tracks chunks that play back to back, in frames of an audio clock. */
export class QueueTimeline {
  private readonly pendingLengths: number[] = [];
  private enqueuedSampleCount = 0;
  private endedSampleCount = 0;
  /** The frame at which the queue runs out. */
  private endFrame = 0;

  /** Returns the frame at which the chunk starts. */
  appendChunk(sampleCount: number, earliestFrame: number): number {
    const startFrame = Math.max(this.endFrame, earliestFrame);
    this.endFrame = startFrame + sampleCount;
    this.enqueuedSampleCount += sampleCount;
    this.pendingLengths.push(sampleCount);
    return startFrame;
  }

  markChunkEnded(): void {
    this.endedSampleCount += this.pendingLengths.shift() ?? 0;
  }

  getPlayedSampleCount(currentFrame: number): number {
    const queuedSampleCount = Math.max(0, this.endFrame - currentFrame);
    // A chunk's end can be reported before the clock has advanced past it.
    return Math.max(
      this.endedSampleCount,
      this.enqueuedSampleCount - queuedSampleCount,
    );
  }
}
