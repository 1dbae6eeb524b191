import { mapPacked } from '@/core/collections/mapPacked';
import {
  type BandHistory,
  findNearestSpectrum,
  MAX_BACKLOG_FRAMES,
} from '@/core/decoder/band/BandHistory';
import type { BandSurvey } from '@/core/decoder/band/BandSurvey';
import { scoreSpectrum } from '@/core/decoder/band/scoreSpectrum';
import type { KeyedTone, KnownTone } from '@/core/decoder/band/ToneVerifier';
import {
  BasebandDecoder,
  type BasebandDecoderSettings,
  type ChannelWord,
  DEFAULT_DECODER_SETTINGS,
} from '@/core/decoder/BasebandDecoder';
import { type FrameRange, FRAMES_PER_BLOCK } from '@/core/decoder/frames';
import type { SessionVocabulary } from '@/core/decoder/language/SessionVocabulary';
import { isSameStation } from '@/core/stations/stationTones';

import { CarrierFinder } from './CarrierFinder';
import { Demodulator, FULL_CLEARANCE } from './Demodulator';
import { InterferenceMeter } from './InterferenceMeter';
import {
  compareClearances,
  findInterferers,
  measureClearance,
} from './neighbors';
import { ToneTracker } from './ToneTracker';

/** What all channels of a session share. */
export interface ChannelContext {
  band: BandHistory;
  survey: BandSurvey;
  vocabulary: SessionVocabulary;
  /** The user has chosen this tone, so other sounds are no reason to doubt it. */
  followedToneHz: number | null;
}

/** Longer than a word gap at 3 WPM. */
const IDLE_FRAMES = 400;
/** After this pause the tone is tested again, in time to keep the channel active. */
const PAUSE_FRAMES = 300;
/** Most tones without text never return. One that does is read from where it stopped. */
const TEXTLESS_IDLE_FRAMES = 150;
/** Morse at an ordinary speed gives provisional text within this time. */
const TRIAL_FRAMES = 300;
/** A restart reads this much again, to learn the station's timing anew. */
const RESTART_FRAMES = 400;
/** Beyond this distance the filter leaves too little of a neighbour to beat. */
const BEAT_RANGE_HZ = 200;

export function isFollowedTone(
  { followedToneHz }: ChannelContext,
  toneHz: number,
): boolean {
  return followedToneHz !== null && isSameStation(followedToneHz, toneHz);
}

/** Returns a 32-bit integer, since a -0 would make V8 count every later frame in doubles. */
function alignToBlock(frame: number): number {
  return (Math.ceil(frame / FRAMES_PER_BLOCK) * FRAMES_PER_BLOCK) | 0;
}

/** Decodes one keyed tone of the band. */
export class Channel {
  readonly tracker: ToneTracker;
  demodulator: Demodulator;
  decoder: BasebandDecoder;
  provisionalWords: ChannelWord[] = [];
  lastWord: ChannelWord | null = null;
  /** Key-down power. */
  power: number;
  private readonly interference: InterferenceMeter;
  private clearance = FULL_CLEARANCE;
  private neighbors: readonly Channel[] = [];
  private readonly carrierFinder: CarrierFinder;
  private readonly firstMarkFrame: number;
  private verifiedFrame: number;
  /** No word that lies before this frame is returned. */
  private committedFrame: number;
  /** Uncommitted words that a restart could not read again. */
  private readonly wordsBeforeRestart: ChannelWord[] = [];
  private settings = DEFAULT_DECODER_SETTINGS;

  constructor(
    private readonly context: ChannelContext,
    tone: KeyedTone,
    private startFrame: number,
  ) {
    this.tracker = new ToneTracker(context.band, tone.toneHz);
    this.interference = new InterferenceMeter(context.band);
    this.power = tone.peakPower;
    this.firstMarkFrame = tone.firstFrame;
    this.verifiedFrame = tone.lastFrame;
    this.committedFrame = startFrame;
    this.carrierFinder = new CarrierFinder(startFrame);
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
  getLatestWord(): ChannelWord | null {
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

  /** Returns the number of frames of the band that the decoder has not been given. */
  getBacklogFrames(): number {
    return this.context.band.frameCount - this.demodulator.baseband.endFrame;
  }

  /** An idle channel has decoded all of its keying, and need not be advanced. */
  isIdle(): boolean {
    return (
      this.provisionalWords.length === 0 &&
      this.decoder.getDecodedFrame() - this.getKeyedFrame() >
        (this.lastWord ? IDLE_FRAMES : TEXTLESS_IDLE_FRAMES)
    );
  }

  /** Returns whether the channel has given text and has not paused since. */
  isCopying(): boolean {
    const word = this.lastWord && this.getLatestWord();
    return (
      word !== null &&
      this.decoder.getDecodedFrame() - word.endFrame < PAUSE_FRAMES
    );
  }

  /** False once enough has been decoded that Morse would have given text. */
  mayBeMorse(): boolean {
    return (
      this.getLatestWord() !== null ||
      this.decoder.getDecodedFrame() - this.firstMarkFrame < TRIAL_FRAMES
    );
  }

  describeTone(): KnownTone {
    const { toneHz, track } = this.tracker;
    return { toneHz, track, power: this.power, mayBeMorse: this.mayBeMorse() };
  }

  confirmKeying(tone: KeyedTone): void {
    this.verifiedFrame = Math.max(this.verifiedFrame, tone.lastFrame);
    this.power = tone.peakPower;
  }

  /** Fits the filter and the interference meter to the other channels. */
  setNeighbors(neighbors: readonly Channel[]): void {
    const { baseband } = this.demodulator;
    this.neighbors = neighbors;
    this.interference.selectBins(
      this.context.survey.powers,
      this.toneHz,
      mapPacked(neighbors, (neighbor) => neighbor.toneHz),
    );
    this.interference.setInterferers(findInterferers(this, neighbors), [
      baseband.endFrame - RESTART_FRAMES,
      baseband.endFrame,
    ]);
    const clearance = measureClearance(this, neighbors);
    const change = compareClearances(this.clearance, clearance);
    if (change === 'same') return;
    this.clearance = clearance;
    const isDecoding =
      baseband.endFrame > baseband.startFrame && !this.isIdle();
    if (change === 'leaking' && isDecoding) this.restart();
    else this.demodulator.setClearance(clearance);
  }

  /** Decodes up to `maxBlockCount` blocks, and returns the words committed. */
  advance(
    settings: BasebandDecoderSettings,
    maxBlockCount: number,
  ): ChannelWord[] {
    this.settings = settings;
    this.extendBaseband(maxBlockCount);
    // The extra block lets the decoder shorten its own delay.
    return this.commitWords(this.decoder.advance(settings, maxBlockCount + 1));
  }

  /** Commits all that has been demodulated, which is never read again. */
  flush(settings: BasebandDecoderSettings): ChannelWord[] {
    const words = this.commitWords(this.decoder.flush(settings));
    this.startFrame = this.decoder.getDecodedFrame();
    return words;
  }

  private extendBaseband(maxBlockCount: number): void {
    for (
      let count = 0;
      count < maxBlockCount && this.getBacklogFrames() > 0;
      count++
    ) {
      const { baseband } = this.demodulator;
      this.demodulator.extendBaseband(baseband.endFrame + FRAMES_PER_BLOCK);
      if (
        this.carrierFinder.searchBaseband(
          baseband,
          this.toneHz,
          this.tracker.getShiftHz(),
        )
      ) {
        this.restart();
      }
    }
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
    if (startFrame > this.committedFrame) {
      this.wordsBeforeRestart.push(
        ...this.decoder
          .flush(this.settings)
          .filter((word) => word.startFrame < startFrame),
      );
    }
    this.demodulator = new Demodulator(
      band,
      this.tracker,
      alignToBlock(startFrame),
      this.clearance,
      this.carrierFinder.carriersHz,
    );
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
      hasNeighbor: () =>
        this.neighbors.some(
          ({ toneHz }) => Math.abs(toneHz - this.toneHz) < BEAT_RANGE_HZ,
        ),
      measureBurstPower: interference.measurePower.bind(interference),
      scoreSpectrum: this.scoreSpectrum.bind(this),
    };
    return new BasebandDecoder(source, this.context.vocabulary);
  }

  private scoreSpectrum(
    marks: readonly FrameRange[],
    gaps: readonly FrameRange[],
  ): number {
    const { band, survey } = this.context;
    const toneHz = this.tracker.getToneHz(
      findNearestSpectrum(marks[marks.length - 1][1]),
    );
    const score = scoreSpectrum(
      { toneHz, neighbors: this.neighbors, meanPowers: survey.keyedPowers },
      band.listSpectra(marks),
      band.listSpectra(gaps),
    );
    return isFollowedTone(this.context, this.toneHz)
      ? Math.max(0, score)
      : score;
  }

  private commitWords(words: ChannelWord[]): ChannelWord[] {
    const committedWords = this.selectNewWords(
      this.wordsBeforeRestart.splice(0).concat(words),
    );
    this.lastWord = committedWords[committedWords.length - 1] ?? this.lastWord;
    this.committedFrame = this.lastWord?.endFrame ?? this.committedFrame;
    this.provisionalWords = this.selectNewWords(this.decoder.provisionalWords);
    this.power = committedWords[0]?.markPower ?? this.power;
    return committedWords;
  }

  /** Leaves out other stations' leakage, and the words returned before a restart. */
  private selectNewWords(words: ChannelWord[]): ChannelWord[] {
    return mapPacked(
      words.filter(
        (word) =>
          word.startFrame + word.endFrame > 2 * this.committedFrame &&
          !this.interference.isLeakage(this.demodulator.baseband, word.marks),
      ),
      (word) => ({
        ...word,
        toneHz: this.tracker.getToneHz(findNearestSpectrum(word.endFrame)),
      }),
    );
  }
}
