import {
  type BandHistory,
  findNearestSpectrum,
  MAX_BACKLOG_FRAMES,
} from '@/core/decoder/band/BandHistory';
import type { BandSurvey } from '@/core/decoder/band/BandSurvey';
import type { ToneVerdict } from '@/core/decoder/band/ToneVerifier';
import {
  BasebandDecoder,
  type BasebandDecoderSettings,
  type ChannelWord,
  LOOKAHEAD_FRAMES,
} from '@/core/decoder/BasebandDecoder';
import {
  type FrameRange,
  FRAMES_PER_BLOCK,
  FRAMES_PER_SECOND,
} from '@/core/decoder/frames';
import type { SessionVocabulary } from '@/core/decoder/language/SessionVocabulary';

import { type Clearance, FULL_CLEARANCE_HZ } from './channelFilter';
import { Demodulator } from './Demodulator';
import { CARRIER_WINDOW_FRAMES, findSteadyCarrier } from './findSteadyCarrier';
import { InterferenceMeter } from './InterferenceMeter';
import { findClickSources, measureClearance } from './neighbors';
import { scoreSpectrum } from './scoreSpectrum';
import { ToneTracker } from './ToneTracker';

export interface TunedWord extends ChannelWord {
  toneHz: number;
}

/** What all channels of a session share. */
export interface ChannelContext {
  band: BandHistory;
  survey: BandSurvey;
  vocabulary: SessionVocabulary;
}

/** Longer than a word gap at 3 WPM. */
const IDLE_FRAMES = 400;
/** A smaller change of the clearance is not worth a new filter. */
const CLEARANCE_TOLERANCE_HZ = 4;
/** A neighbour this far inside the clearance has been leaking through the filter. */
const LEAKAGE_MARGIN_HZ = 20;
/** A restart reads this much again, to learn the station's timing anew. */
const RESTART_FRAMES = 400;
/** Mains hum puts a line every 50 Hz into the filter's 200 Hz. */
const MAX_CARRIER_COUNT = 4;
/** A notch any nearer to the tone would distort its marks. */
const MIN_CARRIER_OFFSET_HZ = 3;

function alignToBlock(frame: number): number {
  return Math.ceil(frame / FRAMES_PER_BLOCK) * FRAMES_PER_BLOCK;
}

/** Decodes one keyed tone of the band. */
export class Channel {
  readonly tracker: ToneTracker;
  demodulator: Demodulator;
  decoder: BasebandDecoder;
  provisionalWords: TunedWord[] = [];
  lastWord: TunedWord | null = null;
  /** Key-down power. */
  power: number;
  /** The user has chosen this tone, so other sounds are no reason to doubt it. */
  isFollowed = false;
  private readonly interference: InterferenceMeter;
  private clearance: Clearance = {
    belowHz: FULL_CLEARANCE_HZ,
    aboveHz: FULL_CLEARANCE_HZ,
  };
  private neighbors: readonly Channel[] = [];
  private readonly carriersHz: number[] = [];
  private carrierSearchFrame: number;
  private verifiedFrame: number;
  /** No word that lies before this frame is returned. */
  private committedFrame: number;

  constructor(
    private readonly context: ChannelContext,
    toneHz: number,
    verdict: ToneVerdict,
    private startFrame: number,
  ) {
    this.tracker = new ToneTracker(context.band, toneHz);
    this.interference = new InterferenceMeter(context.band);
    this.power = verdict.peakPower;
    this.verifiedFrame = verdict.lastFrame;
    this.committedFrame = startFrame;
    this.carrierSearchFrame = Math.max(0, startFrame) + CARRIER_WINDOW_FRAMES;
    this.demodulator = new Demodulator(
      context.band,
      this.tracker,
      alignToBlock(startFrame),
    );
    this.decoder = this.createDecoder();
  }

  get toneHz(): number {
    return this.tracker.toneHz;
  }

  /** Returns the latest word, committed or not. */
  getLatestWord(): TunedWord | null {
    return (
      this.provisionalWords[this.provisionalWords.length - 1] ?? this.lastWord
    );
  }

  /** Returns the last frame in which the tone is known to have been keyed. */
  getKeyedFrame(): number {
    return Math.max(
      this.verifiedFrame,
      this.getLatestWord()?.endFrame ?? -Infinity,
    );
  }

  /** Returns the number of frames of the band that have not been demodulated. */
  getBacklogFrames(): number {
    return (
      this.context.band.frameCount -
      this.decoder.getDecodedFrame() -
      LOOKAHEAD_FRAMES
    );
  }

  /** An idle channel has decoded all of its keying, and need not be advanced. */
  isIdle(): boolean {
    return (
      this.provisionalWords.length === 0 &&
      this.decoder.getDecodedFrame() - this.getKeyedFrame() > IDLE_FRAMES
    );
  }

  addVerdict(verdict: ToneVerdict): void {
    this.verifiedFrame = Math.max(this.verifiedFrame, verdict.lastFrame);
    this.power = verdict.peakPower;
  }

  /** Fits the filter and the interference meter to the other channels. */
  setNeighbors(neighbors: readonly Channel[]): void {
    this.neighbors = neighbors;
    this.interference.selectBins(this.context.survey.powers, this.toneHz);
    this.interference.clickSources = findClickSources(this, neighbors);
    const clearance = measureClearance(this, neighbors);
    const narrowingsHz = [
      this.clearance.belowHz - clearance.belowHz,
      this.clearance.aboveHz - clearance.aboveHz,
    ];
    if (narrowingsHz.every((hz) => Math.abs(hz) < CLEARANCE_TOLERANCE_HZ))
      return;
    this.clearance = clearance;
    const { baseband } = this.demodulator;
    if (
      Math.max(...narrowingsHz) > LEAKAGE_MARGIN_HZ &&
      baseband.endFrame > baseband.startFrame &&
      !this.isIdle()
    ) {
      this.restart();
    } else {
      this.demodulator.setClearance(clearance);
    }
  }

  /** Decodes up to `maxBlockCount` blocks, and returns the words committed. */
  advance(
    settings: BasebandDecoderSettings,
    maxBlockCount: number,
  ): TunedWord[] {
    this.extendBaseband(2 * maxBlockCount);
    return this.commitWords(this.decoder.advance(settings, maxBlockCount));
  }

  /** Commits all that has been demodulated, which is never read again. */
  flush(settings: BasebandDecoderSettings): TunedWord[] {
    const words = this.commitWords(this.decoder.flush(settings));
    this.startFrame = this.decoder.getDecodedFrame();
    return words;
  }

  private extendBaseband(maxBlockCount: number): void {
    const { band } = this.context;
    for (
      let count = 0;
      count < maxBlockCount &&
      this.demodulator.baseband.endFrame < band.frameCount;
      count++
    ) {
      const { baseband } = this.demodulator;
      this.demodulator.extendBaseband(baseband.endFrame + FRAMES_PER_BLOCK);
      if (baseband.endFrame >= this.carrierSearchFrame) this.searchForCarrier();
    }
  }

  private searchForCarrier(): void {
    const { baseband } = this.demodulator;
    this.carrierSearchFrame = baseband.endFrame + CARRIER_WINDOW_FRAMES;
    if (this.carriersHz.length >= MAX_CARRIER_COUNT) return;
    const aliasHz = findSteadyCarrier(baseband);
    if (aliasHz === null) return;
    const offsetCycles =
      (aliasHz + this.tracker.getShiftHz() - this.toneHz) / FRAMES_PER_SECOND;
    const offsetHz =
      (offsetCycles - Math.round(offsetCycles)) * FRAMES_PER_SECOND;
    if (Math.abs(offsetHz) < MIN_CARRIER_OFFSET_HZ) return;
    this.carriersHz.push(this.toneHz + offsetHz);
    this.carrierSearchFrame = baseband.endFrame;
    this.restart();
  }

  /** Reads the last seconds again, through the present filter and notches. */
  private restart(): void {
    const { band } = this.context;
    const startFrame = Math.max(
      Math.min(
        this.committedFrame,
        this.decoder.getDecodedFrame() - RESTART_FRAMES,
      ),
      band.frameCount - MAX_BACKLOG_FRAMES,
      this.startFrame,
    );
    this.demodulator = new Demodulator(
      band,
      this.tracker,
      alignToBlock(startFrame),
      this.carriersHz,
    );
    this.demodulator.setClearance(this.clearance);
    this.decoder = this.createDecoder();
  }

  private createDecoder(): BasebandDecoder {
    const { demodulator, interference, tracker } = this;
    const source = {
      baseband: demodulator.baseband,
      getToneHz: () => {
        const index = findNearestSpectrum(demodulator.baseband.endFrame);
        return tracker.getToneHz(index) - tracker.getShiftHz(index);
      },
      extendWideBaseband: demodulator.extendWideBaseband.bind(demodulator),
      measureBurstPower: interference.measurePower.bind(interference),
      scoreSpectrum: this.scoreSpectrum.bind(this),
    };
    return new BasebandDecoder(source, this.context.vocabulary);
  }

  private scoreSpectrum(
    marks: readonly FrameRange[],
    gaps: readonly FrameRange[],
  ): number {
    const score = scoreSpectrum(
      {
        ...this.context,
        toneHz: this.tracker.getToneHz(
          findNearestSpectrum(marks[marks.length - 1][1]),
        ),
        neighbors: this.neighbors,
      },
      marks,
      gaps,
    );
    return this.isFollowed ? Math.max(0, score) : score;
  }

  private commitWords(words: ChannelWord[]): TunedWord[] {
    const committedWords = this.selectNewWords(words);
    this.lastWord = committedWords[committedWords.length - 1] ?? this.lastWord;
    this.committedFrame = this.lastWord?.endFrame ?? this.committedFrame;
    this.provisionalWords = this.selectNewWords(this.decoder.provisionalWords);
    return committedWords;
  }

  /** Leaves out the words that were returned before a restart. */
  private selectNewWords(words: ChannelWord[]): TunedWord[] {
    return words
      .filter(
        (word) => word.startFrame + word.endFrame > 2 * this.committedFrame,
      )
      .map((word) => ({
        ...word,
        toneHz: this.tracker.getToneHz(findNearestSpectrum(word.endFrame)),
      }));
  }
}
