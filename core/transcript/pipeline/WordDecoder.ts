import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import type { BandStatus, DecodedWord } from '@/core/decoder/types';
import { convertSamplesToMs } from '@/core/dsp/sampleRate';
import { convertWpmToDitMs } from '@/core/morse/timing';
import { TranscriptSelector } from '@/core/stations/TranscriptSelector';
import { markAsCut } from '@/core/transcript/confidence';
import type { TranscriptWord } from '@/core/transcript/types';

import type { DecodingSettings, Readings } from './types';

/** A silence this long after a mark shows that its character is complete. */
const MIN_CHARACTER_END_DITS = 1.5;

/** Decodes every station of 8 kHz audio, and selects the transcript's words. */
export class WordDecoder {
  /** Above every station ID that this decoder has returned. */
  nextStationId: number;
  private readonly decoder = new LiveDecoder();
  private readonly selector = new TranscriptSelector();
  private sampleCount = 0;
  private lastGapMs = 0;
  private isFollowing = false;

  /** A decoder that replaces a failed one continues its time and its IDs. */
  constructor(
    private readonly startMs = 0,
    private readonly firstStationId = 0,
  ) {
    this.nextStationId = firstStationId;
  }

  process(audio: Float32Array): TranscriptWord[] {
    this.sampleCount += audio.length;
    return this.selectWords(this.decoder.process(audio));
  }

  /** Cuts the words in progress, and advances the time by `sampleCount`. */
  skip(sampleCount: number): TranscriptWord[] {
    const words = this.selectWords(this.decoder.skip(sampleCount));
    this.sampleCount += sampleCount;
    this.lastGapMs = this.getElapsedMs();
    return words;
  }

  flush(): TranscriptWord[] {
    return this.selectWords(this.decoder.flush());
  }

  addTransmission(toneHz: number | null): void {
    this.selector.addTransmission(this.getElapsedMs(), toneHz);
  }

  followStation(stationId: number | null): void {
    this.isFollowing = stationId !== null;
    this.selector.followStation(
      stationId === null ? null : stationId - this.firstStationId,
    );
    this.updatePrimaryStation();
  }

  /** Returns the station that is now followed. */
  followTone(toneHz: number, toleranceHz: number) {
    const stationId = this.exportStationId(
      this.decoder.findStationNear(toneHz, toleranceHz),
    );
    this.followStation(stationId);
    return { stationId, signal: this.decoder.getSignalStatus() };
  }

  applySettings(settings: DecodingSettings): void {
    const { alphabet, autoGain, manualGainDb, manualThreshold } = settings;
    this.decoder.setAlphabet(alphabet);
    this.decoder.setManualLevels(
      autoGain ? null : { gainDb: manualGainDb, threshold: manualThreshold },
    );
  }

  setSearchEffort(effort: number): void {
    this.decoder.setSearchEffort(effort);
  }

  getBandStatus(): BandStatus {
    return this.decoder.getBandStatus();
  }

  getProvisionalWords(): TranscriptWord[] {
    const words = this.decoder.getProvisionalWords();
    const selectedWords = this.selector.previewWords(words);
    return words.map((word) =>
      this.convertWord(word, selectedWords.includes(word)),
    );
  }

  takeReadings(): Readings {
    return {
      signal: this.decoder.getSignalStatus(),
      signals: this.decoder
        .getStationStatuses()
        .map(({ stationId, ...status }) => ({
          ...status,
          stationId:
            stationId === null ? null : this.exportStationId(stationId),
        })),
      spectrum: this.decoder.readSpectrum(),
    };
  }

  private selectWords(words: DecodedWord[]): TranscriptWord[] {
    if (words.length === 0) {
      return [];
    }
    const selections = this.selector.selectWords(
      words,
      this.decoder.getProvisionalWords(),
    );
    this.updatePrimaryStation();
    return words.map((word, index) =>
      this.convertWord(word, selections[index]),
    );
  }

  private convertWord(word: DecodedWord, isSelected: boolean): TranscriptWord {
    const { characters, startMs, endMs, isOverStart, toneHz, wpm } = word;
    const converted: TranscriptWord = {
      direction: 'rx',
      characters,
      // Filter delay can date a word before the gap that it follows.
      atMs: Math.round(this.startMs + Math.max(startMs, this.lastGapMs)),
      endMs: Math.round(this.startMs + endMs),
      isOverStart,
      isCut: false,
      isSelected,
      stationId: this.exportStationId(word.stationId),
      toneHz,
      wpm,
      snrDb: word.snrDb,
    };
    const silentDits = (this.getElapsedMs() - endMs) / convertWpmToDitMs(wpm);
    return word.isCut
      ? markAsCut(converted, silentDits < MIN_CHARACTER_END_DITS)
      : converted;
  }

  private updatePrimaryStation(): void {
    this.decoder.setPrimaryStation(
      this.selector.getStationId(),
      this.isFollowing,
    );
  }

  private exportStationId(decoderStationId: number): number {
    const stationId = this.firstStationId + decoderStationId;
    this.nextStationId = Math.max(this.nextStationId, stationId + 1);
    return stationId;
  }

  private getElapsedMs(): number {
    return convertSamplesToMs(this.sampleCount);
  }
}
