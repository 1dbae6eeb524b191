import { Channel, type ChannelMemory, type ChannelSettings } from './Channel';
import { DEFAULT_BEAM_WIDTH } from './search/Beam';
import type { SearchWord } from './search/readWords';
import type { BandHistory } from './tone/BandHistory';
import { type Peak, PeakFinder } from './tone/PeakFinder';
import {
  findPeakNear,
  isSameTone,
  OVER_END_FRAMES,
  RELEASE_FRAMES,
  StationSelector,
} from './tone/StationSelector';

export interface ReceivedWord extends SearchWord {
  toneHz: number;
}

/** Blocks decoded per block of input while a new channel catches up. */
const CATCH_UP_BLOCKS = 8;
/** A stronger station this near gets through the demodulator's filter. */
const LEAKAGE_RANGE_HZ = 95;
/** How far a finger on the waterfall may miss a signal. */
const LOCK_RANGE_HZ = 70;

/** Keeps one channel on the station most worth copying. */
export class Receiver {
  readonly settings: ChannelSettings = {
    isLocked: false,
    searchesForRoom: true,
    beamWidth: DEFAULT_BEAM_WIDTH,
    manualThreshold: null,
  };
  channel: Channel | null = null;
  /** The tone asked for, until a signal appears near it. */
  private unmatchedLockHz: number | null = null;
  private readonly peakFinder: PeakFinder;
  private readonly selector = new StationSelector();
  private peaks: Peak[] = [];
  private committedWords: ReceivedWord[] = [];
  private memory: ChannelMemory | undefined;
  /** The audio before this frame has been copied. */
  private copiedFrame = 0;
  /** `copiedFrame` when the channel was opened. */
  private copiedFrameBeforeChannel = 0;
  /**
   * The caller's clock may have jumped at this frame, so nothing before it is
   * read again.
   */
  private flushedFrame = 0;

  constructor(private readonly band: BandHistory) {
    this.peakFinder = new PeakFinder(band);
  }

  /** Takes in the band's latest block. */
  processBlock(): void {
    this.peaks = this.peakFinder.findPeaks();
    this.matchLock();
    this.steerChannel();
    const { channel, settings } = this;
    settings.searchesForRoom =
      settings.isLocked || !this.selector.isBandCluttered();
    if (channel) {
      this.commitWords(channel, channel.advance(settings, CATCH_UP_BLOCKS));
    }
  }

  /** Commits all pending text. No later channel reads the audio so far again. */
  flush(): void {
    if (this.channel) {
      this.commitWords(this.channel, this.channel.flush(this.settings));
    }
    this.copiedFrame = this.band.frameCount;
    this.copiedFrameBeforeChannel = this.band.frameCount;
    this.flushedFrame = this.band.frameCount;
  }

  /** Follows only the signal nearest `toneHz`, and reads its last seconds again. */
  lockTone(toneHz: number): void {
    this.settings.isLocked = true;
    this.unmatchedLockHz = toneHz;
    if (!this.matchLock()) this.moveLock({ toneHz, power: 0 });
  }

  unlockTone(): void {
    this.settings.isLocked = false;
    this.unmatchedLockHz = null;
  }

  /** Returns the words committed since the last call. */
  takeCommittedWords(): ReceivedWord[] {
    return this.committedWords.splice(0);
  }

  getProvisionalWords(): ReceivedWord[] {
    return this.channel
      ? addTone(this.channel, this.channel.provisionalWords)
      : [];
  }

  private steerChannel(): void {
    const { isLocked } = this.settings;
    const station = this.channel?.getStationState() ?? null;
    const selectedPeak = this.selector.selectPeak(
      isLocked ? [] : this.peaks,
      station,
    );
    const ownPeak = station && findPeakNear(this.peaks, station.toneHz);
    const isSilent = station && station.idleFrames > RELEASE_FRAMES;
    if (selectedPeak) this.changeStation(selectedPeak);
    else if (ownPeak) this.channel?.trackPeak(ownPeak);
    else if (isSilent && !isLocked) this.closeChannel();
  }

  /**
   * Moves a lock that has no signal yet to the nearest peak; false if there is
   * none.
   */
  private matchLock(): boolean {
    const { unmatchedLockHz } = this;
    if (unmatchedLockHz === null) return false;
    const measureDistance = (peak: Peak) =>
      Math.abs(peak.toneHz - unmatchedLockHz);
    const [peak] = this.peaks
      .filter((candidate) => measureDistance(candidate) <= LOCK_RANGE_HZ)
      .sort(
        (first, second) => measureDistance(first) - measureDistance(second),
      );
    if (!peak) return false;
    this.unmatchedLockHz = null;
    this.moveLock(peak);
    return true;
  }

  private moveLock(peak: Peak): void {
    if (this.channel && isSameTone(this.channel.getToneHz(), peak.toneHz)) {
      return;
    }
    this.closeChannel();
    this.openChannel(peak, this.flushedFrame);
  }

  private changeStation(peak: Peak): void {
    const station = this.channel?.getStationState();
    if (!station || station.idleFrames >= OVER_END_FRAMES) {
      this.closeChannel();
      this.openChannel(peak, this.copiedFrame);
    } else if (Math.abs(peak.toneHz - station.toneHz) < LEAKAGE_RANGE_HZ) {
      // The old channel was hearing the new station already: its tail is read again.
      this.openChannel(peak, this.copiedFrame);
    } else {
      // The new station has been sending beside the text that was copied.
      this.closeChannel();
      this.openChannel(peak, this.copiedFrameBeforeChannel);
    }
  }

  private openChannel(peak: Peak, earliestFrame: number): void {
    const startFrame = this.band.findRereadStart(earliestFrame);
    this.channel = new Channel(this.band, peak, startFrame, this.memory);
    this.copiedFrameBeforeChannel = this.copiedFrame;
  }

  private closeChannel(): void {
    const { channel } = this;
    if (channel?.getStationState().hasCopied) {
      this.commitWords(channel, channel.flush(this.settings));
      this.memory = channel.getMemory();
    }
    this.channel = null;
  }

  private commitWords(channel: Channel, words: SearchWord[]): void {
    for (const word of addTone(channel, words)) {
      this.committedWords.push(word);
      this.copiedFrame = Math.max(this.copiedFrame, word.endFrame);
    }
  }
}

function addTone(channel: Channel, words: SearchWord[]): ReceivedWord[] {
  return words.map((word) => ({ ...word, toneHz: channel.getToneHz() }));
}
