import { Resampler } from '@/core/dsp/Resampler';
import {
  convertMsToSamples,
  convertSamplesToMs,
  SAMPLE_RATE_HZ,
} from '@/core/dsp/sampleRate';
import { ROW_DURATION_MS } from '@/core/waterfall/waterfall';

import { areWordsDrawnAlike, markAsCut } from './confidence';
import {
  DIAGNOSIS_INTERVAL_MS,
  NoTextDiagnoser,
} from './pipeline/NoTextDiagnoser';
import { SearchEffortController } from './pipeline/SearchEffortController';
import type {
  DecodingSettings,
  EventDetail,
  PipelineCommand,
  PipelineEvent,
} from './pipeline/types';
import { WordDecoder } from './pipeline/WordDecoder';
import { createSentWords } from './text';
import type { SentText, TranscriptWord } from './types';

/** Covers the latency of output and input, and the echo of a room. */
const MUTE_HOLD_MS = 300;

/**
 * The one path from samples to words, live and from a file. Commands and events
 * are plain data, and it reads no clock.
 */
export class TranscriptPipeline {
  private decoder = new WordDecoder();
  private inputRateHz = SAMPLE_RATE_HZ;
  private resampler = new Resampler(SAMPLE_RATE_HZ);
  private readonly diagnoser = new NoTextDiagnoser();
  private readonly effortController = new SearchEffortController((effort) =>
    this.decoder.setSearchEffort(effort),
  );
  private settings: DecodingSettings | null = null;
  private detail: EventDetail = 'finalWords';
  private provisionalWords: TranscriptWord[] = [];
  private readonly events: PipelineEvent[] = [];
  private elapsedMs = 0;
  private lastDecodedMs = 0;
  /** Counted in samples, because timers stop while an Android screen is locked. */
  private remainingMutedCount = 0;
  private transmissionStartMs = 0;

  /** Returns the events that `command` causes, in order. Never throws. */
  execute(command: PipelineCommand): PipelineEvent[] {
    try {
      this.runCommand(command);
    } catch (error) {
      this.replaceDecoder();
      this.events.push({ type: 'decoderError', error });
    }
    return this.events.splice(0);
  }

  private runCommand(command: PipelineCommand): void {
    switch (command.type) {
      case 'process':
        return this.processSamples(command.samples, command.sampleRateHz);
      case 'end':
        this.emitReceivedWords(this.decoder.flush());
        return this.emitDiagnosis();
      case 'cut':
        return this.emitReceivedWords(this.decoder.skip(0));
      case 'resume':
        return this.emitPause(command.startTimeMs, command.endTimeMs);
      case 'beginTransmission':
        this.remainingMutedCount = Infinity;
        this.transmissionStartMs = Math.round(this.elapsedMs);
        return this.emitReceivedWords(this.decoder.skip(0));
      case 'endTransmission':
        return this.endTransmission(command.sent, command.undeliveredMs);
      case 'followStation':
        return this.decoder.followStation(command.stationId);
      case 'followTone':
        return this.followTone(command.toneHz, command.toleranceHz);
      case 'applySettings':
        this.settings = command.settings;
        return this.decoder.applySettings(command.settings);
      case 'setDetail':
        this.detail = command.detail;
        return;
      case 'reportProcessingTime':
        return this.adaptEffort(command.durationMs);
    }
  }

  private processSamples(samples: Float32Array, sampleRateHz: number): void {
    const audio = this.resample(samples, sampleRateHz);
    const mutedCount = Math.min(audio.length, this.remainingMutedCount);
    const startMs = this.elapsedMs;
    this.remainingMutedCount -= mutedCount;
    this.elapsedMs += convertSamplesToMs(audio.length);
    this.lastDecodedMs = convertSamplesToMs(audio.length - mutedCount);
    this.events.push({ type: 'audio', samples: audio.fill(0, 0, mutedCount) });

    if (mutedCount > 0) {
      this.emitReceivedWords(this.decoder.skip(mutedCount));
    }
    this.emitReceivedWords(this.decoder.process(audio.subarray(mutedCount)));
    const isDue = (intervalMs: number) =>
      Math.floor(this.elapsedMs / intervalMs) >
      Math.floor(startMs / intervalMs);
    if (this.detail === 'readings' && isDue(ROW_DURATION_MS)) {
      this.events.push({
        type: 'readings',
        readings: this.decoder.takeReadings(),
      });
    }
    if (mutedCount === 0 && isDue(DIAGNOSIS_INTERVAL_MS)) {
      this.emitDiagnosis();
    }
  }

  private resample(samples: Float32Array, sampleRateHz: number): Float32Array {
    if (sampleRateHz !== this.inputRateHz) {
      this.resampler = new Resampler(sampleRateHz);
      this.inputRateHz = sampleRateHz;
    }
    return this.resampler.process(samples);
  }

  private endTransmission(sent: SentText, undeliveredMs: number): void {
    this.remainingMutedCount = convertMsToSamples(undeliveredMs + MUTE_HOLD_MS);
    const words = createSentWords(
      sent,
      this.transmissionStartMs,
      Math.round(this.elapsedMs),
    );
    if (words.length > 0) {
      this.events.push({ type: 'words', words, provisionalWords: [] });
    }
    this.decoder.addTransmission(sent.toneHz ?? null);
  }

  private followTone(toneHz: number, toleranceHz: number): void {
    const result = this.decoder.followTone(toneHz, toleranceHz);
    this.events.push({ type: 'follow', ...result });
  }

  private adaptEffort(processingMs: number): void {
    if (this.lastDecodedMs > 0) {
      this.effortController.addMeasurement(this.lastDecodedMs, processingMs);
    }
  }

  /** The words in progress are cut, on both sides of the replacement. */
  private replaceDecoder(): void {
    this.decoder = new WordDecoder(this.elapsedMs, this.decoder.nextStationId);
    if (this.settings) {
      this.decoder.applySettings(this.settings);
    }
    this.decoder.skip(0);
    this.emitReceivedWords(
      this.provisionalWords.map((word) => markAsCut(word, true)),
    );
  }

  private emitReceivedWords(words: TranscriptWord[]): void {
    const provisionalWords =
      this.detail === 'finalWords' ? [] : this.decoder.getProvisionalWords();
    if (words.length > 0) {
      this.diagnoser.reportText();
    }
    if (
      words.length > 0 ||
      !areWordsDrawnAlike(provisionalWords, this.provisionalWords)
    ) {
      this.provisionalWords = provisionalWords;
      this.events.push({ type: 'words', words, provisionalWords });
    }
  }

  private emitPause(startTimeMs: number, endTimeMs: number): void {
    const pause = { atMs: Math.round(this.elapsedMs), startTimeMs, endTimeMs };
    this.events.push({ type: 'pause', pause });
  }

  private emitDiagnosis(): void {
    const diagnosis = this.diagnoser.addStatus(this.decoder.getBandStatus());
    if (diagnosis) {
      this.events.push({ type: 'diagnosis', diagnosis });
    }
  }
}
