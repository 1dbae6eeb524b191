import type {
  PipelineCommand,
  PipelineEvent,
} from '@/core/transcript/pipeline/types';
import { TranscriptPipeline } from '@/core/transcript/TranscriptPipeline';
import type { SentText } from '@/core/transcript/types';
import type { Clock } from '@/services/system/Clock';

/** Supplies a TranscriptPipeline with the clock readings that it cannot take. */
export class LivePipeline {
  private readonly pipeline = new TranscriptPipeline();
  private lastBuffer = { arrivalMs: 0, durationMs: 0 };

  constructor(
    private readonly clock: Clock,
    private readonly onEvent: (event: PipelineEvent) => void,
  ) {}

  execute(command: PipelineCommand): void {
    this.pipeline.execute(command).forEach((event) => this.onEvent(event));
  }

  processSamples(samples: Float32Array, sampleRateHz: number): void {
    const arrivalMs = this.clock.getMonotonicMs();
    const durationMs = (samples.length * 1000) / sampleRateHz;
    this.lastBuffer = { arrivalMs, durationMs };
    this.execute({ type: 'process', samples, sampleRateHz });
    this.execute({
      type: 'reportProcessingTime',
      durationMs: this.clock.getMonotonicMs() - arrivalMs,
    });
  }

  endTransmission(sent: SentText): void {
    // The next buffer begins with audio that was captured before this call.
    const undeliveredMs = Math.min(
      this.clock.getMonotonicMs() - this.lastBuffer.arrivalMs,
      this.lastBuffer.durationMs,
    );
    this.execute({ type: 'endTransmission', sent, undeliveredMs });
  }
}
