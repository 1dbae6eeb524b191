import type { SignalStatus } from '@/core/decoder/types';
import type { Settings } from '@/core/settings/settings';
import { parseTranscript } from '@/core/transcript/text';
import {
  TranscriptPipeline,
  type TranscriptUpdate,
} from '@/core/transcript/TranscriptPipeline';
import type { SignalReading, TranscriptWord } from '@/core/transcript/types';
import { ROW_DURATION_MS } from '@/core/waterfall/waterfall';
import type { Clock } from '@/services/system/Clock';

import { SearchEffortController } from './SearchEffortController';
import { TransmissionMute } from './TransmissionMute';

/** What changes with every buffer and is shown, but never stored. */
interface LiveReadings {
  provisionalWords: TranscriptWord[];
  signal: SignalStatus;
  spectrum: Float32Array;
}

export interface TranscriberListener {
  onUpdate(update: TranscriptUpdate): void;
  onSentWords(words: TranscriptWord[]): void;
  onReadings(readings: LiveReadings): void;
}

/** Runs the transcript pipeline on audio that arrives in real time. */
export class LiveTranscriber {
  private readonly pipeline = new TranscriptPipeline();
  private readonly effortController = new SearchEffortController((effort) =>
    this.pipeline.decoder.setSearchEffort(effort),
  );
  private readonly mute: TransmissionMute;
  private elapsedMs = 0;
  private lastReadingIndex = 0;
  private transmissionStartMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly listener: TranscriberListener,
  ) {
    this.mute = new TransmissionMute(clock);
  }

  process(samples: Float32Array, sampleRateHz: number): void {
    const durationMs = (samples.length * 1000) / sampleRateHz;
    const mutedDurationMs = this.mute.consumeBuffer(durationMs);
    const startMs = this.clock.getMonotonicMs();
    this.elapsedMs += durationMs;
    this.publishUpdate(
      this.pipeline.process(samples, sampleRateHz, mutedDurationMs),
    );
    if (mutedDurationMs === 0) {
      this.effortController.addMeasurement(
        durationMs,
        this.clock.getMonotonicMs() - startMs,
      );
    }
  }

  commitPending(): void {
    this.publishUpdate(this.pipeline.commitPending());
  }

  flush(): void {
    this.publishUpdate(this.pipeline.flush());
  }

  beginTransmission(): void {
    this.commitPending();
    this.mute.beginTransmission();
    this.transmissionStartMs = Math.round(this.elapsedMs);
  }

  endTransmission(sentText: string): void {
    this.mute.endTransmission();
    this.listener.onSentWords(
      parseTranscript(sentText, 'tx', this.transmissionStartMs),
    );
  }

  applySettings(settings: Settings): void {
    this.pipeline.ownCall = settings.ownCall;
    this.pipeline.decoder.setManualLevels(
      settings.autoGain
        ? null
        : {
            gainDb: settings.manualGainDb,
            threshold: settings.manualThreshold,
          },
    );
  }

  setLockedTone(toneHz: number | null): void {
    this.pipeline.decoder.setLockedTone(toneHz);
  }

  getSummary(): SignalReading {
    return this.pipeline.getSummary();
  }

  private publishUpdate(update: TranscriptUpdate): void {
    this.listener.onUpdate(update);
    const readingIndex = Math.floor(this.elapsedMs / ROW_DURATION_MS);
    // A final word must leave the provisional words at once, or it shows twice.
    if (readingIndex > this.lastReadingIndex || update.words.length > 0) {
      this.lastReadingIndex = readingIndex;
      this.listener.onReadings({
        provisionalWords: this.pipeline.getProvisionalWords(),
        signal: this.pipeline.decoder.getSignalStatus(),
        spectrum: this.pipeline.decoder.readSpectrum(),
      });
    }
  }
}
