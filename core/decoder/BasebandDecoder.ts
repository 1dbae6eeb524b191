import type { BasebandSource } from './BasebandSource';
import { EchoCanceller, RESIDUAL_POWER } from './echo/EchoCanceller';
import { RoomTracker } from './echo/RoomTracker';
import { KeyDetector } from './evidence/KeyDetector';
import { type FrameRange, FRAMES_PER_BLOCK, FRAMES_PER_SECOND } from './frames';
import type { SessionVocabulary } from './language/SessionVocabulary';
import { DEFAULT_BEAM_WIDTH } from './search/Beam';
import type { SearchWord } from './search/readWords';
import { WordSearch } from './search/WordSearch';
import { measureMarks } from './squelch/measureMarks';
import { Squelch } from './squelch/Squelch';
import type { DecodedCharacter } from './types';

export { LOOKAHEAD_FRAMES } from './evidence/KeyDetector';

/** A word of one channel that passed the Morse test. */
export interface ChannelWord {
  characters: DecodedCharacter[];
  marks: FrameRange[];
  startFrame: number;
  endFrame: number;
  wpm: number;
  /** Expected length of the gap after the word. */
  wordGapFrames: number;
  /** Key-down power, on the scale of the baseband. */
  markPower: number;
  /** Key-down power over the noise in 2500 Hz. */
  snrDb: number;
}

export interface BasebandDecoderSettings {
  alphabet: 'latin' | 'cyrillic' | 'wabun';
  /** Scales the widest beam that uncertain text may use: 1 for a lone station. */
  searchEffort: number;
  /** The room search is costly, so a caller may allow it on few channels. */
  searchesForRoom: boolean;
  /** Amplitude at which evidence turns from gap to mark; null for automatic. */
  manualThreshold: number | null;
}

export const DEFAULT_DECODER_SETTINGS: BasebandDecoderSettings = {
  alphabet: 'latin',
  searchEffort: 1,
  searchesForRoom: true,
  manualThreshold: null,
};

/** The first word waits this long for the room search, which may still change it. */
const ROOM_WAIT_FRAMES = 140;
/** How far back a newly resolved room is read. */
const MAX_REREAD_FRAMES = 450;
const SNR_BANDWIDTH_HZ = 2500;

/** Decodes one channel's baseband into words, from the baseband's first frame. */
export class BasebandDecoder {
  /** The uncommitted words that would pass the Morse test. */
  provisionalWords: ChannelWord[] = [];
  private readonly roomTracker: RoomTracker;
  private canceller: EchoCanceller | null = null;
  private detector: KeyDetector;
  private readonly search: WordSearch;
  private readonly squelch: Squelch;

  constructor(
    private readonly source: BasebandSource,
    private readonly vocabulary: SessionVocabulary,
  ) {
    const { startFrame } = source.baseband;
    this.roomTracker = new RoomTracker(source.baseband);
    this.detector = this.createDetector(startFrame);
    this.search = new WordSearch(startFrame, 0, vocabulary.language);
    this.squelch = new Squelch((word) =>
      measureMarks(word, this.detector.baseband, source),
    );
  }

  /** Returns the noise power and the peak power of the last seconds. */
  getLevels(): { noisePower: number; peakPower: number } {
    return this.detector.levels;
  }

  /** Returns the first frame that the search has not read. */
  getDecodedFrame(): number {
    return this.detector.nextFrame;
  }

  /** Returns the end of the last mark, whether or not it is Morse. */
  getLastMarkFrame(): number {
    return this.search.getLastMarkFrame();
  }

  /** Returns the running log odds, in nats, that the keying is Morse. */
  getMorseLogOdds(): number {
    return this.squelch.getScore();
  }

  /** Decodes up to `maxBlockCount` blocks, and returns the words committed. */
  advance(
    settings: BasebandDecoderSettings,
    maxBlockCount: number,
  ): ChannelWord[] {
    if (settings.searchesForRoom) this.roomTracker.update();
    this.cancelEcho(maxBlockCount);

    const { detector, search, squelch } = this;
    detector.manualThreshold = settings.manualThreshold;
    search.setBeamWidth(DEFAULT_BEAM_WIDTH * settings.searchEffort);
    search.extraDelayFrames =
      settings.searchesForRoom && this.roomTracker.isUndecided()
        ? ROOM_WAIT_FRAMES
        : 0;
    const words: SearchWord[] = [];
    for (let count = 0; count < maxBlockCount && detector.hasBlock(); count++) {
      words.push(
        ...squelch.filterWords(search.process(detector.detectBlock())),
      );
    }
    this.provisionalWords = squelch
      .previewWords(search.getProvisionalWords())
      .map((word) => this.describeWord(word));
    if (words.length > 0) this.vocabulary.language = search.committedLanguage;
    return words.map((word) => this.describeWord(word));
  }

  /** Commits everything but the baseband's last LOOKAHEAD_FRAMES. */
  flush(settings: BasebandDecoderSettings): ChannelWord[] {
    const words = [
      ...this.advance(settings, Infinity),
      ...this.squelch
        .filterWords(this.search.flush())
        .map((word) => this.describeWord(word)),
    ];
    this.squelch.dropHeldWords();
    this.provisionalWords = [];
    return words;
  }

  private describeWord(word: SearchWord): ChannelWord {
    const { peakPower, noisePower } = this.detector.levels;
    return {
      characters: word.characters,
      marks: word.marks.map((mark) => [mark.startFrame, mark.endFrame]),
      startFrame: word.startFrame,
      endFrame: word.endFrame,
      wpm: word.wpm,
      wordGapFrames: word.wordGapFrames,
      markPower: peakPower,
      snrDb:
        10 *
        Math.log10(
          ((1 + peakPower / noisePower) * FRAMES_PER_SECOND) / SNR_BANDWIDTH_HZ,
        ),
    };
  }

  private cancelEcho(maxBlockCount: number): void {
    const { baseband } = this.source;
    const { room } = this.roomTracker;
    if ((room === null) !== (this.canceller === null)) {
      // Read everything after the last committed word again.
      const frame = Math.max(
        this.search.committedFrame,
        baseband.endFrame - MAX_REREAD_FRAMES,
      );
      const startFrame = Math.ceil(frame / FRAMES_PER_BLOCK) * FRAMES_PER_BLOCK;
      this.canceller = room && new EchoCanceller(baseband, startFrame);
      this.detector = this.createDetector(startFrame);
      this.search.restart(startFrame);
    }
    if (!room) return;
    this.canceller?.update(room, maxBlockCount);
    this.detector.minNoisePower = RESIDUAL_POWER / room.gain ** 2;
  }

  private createDetector(startFrame: number): KeyDetector {
    const { canceller, source } = this;
    return new KeyDetector(
      canceller?.output ?? source.baseband,
      startFrame,
      (frame) => source.measureBurstPower(frame),
    );
  }
}
