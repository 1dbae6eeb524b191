import { findPeakBins } from '@/core/decoder/band/BandSurvey';
import { FRAMES_PER_SECOND, MIN_POWER } from '@/core/decoder/frames';
import { BIN_WIDTH_HZ } from '@/core/decoder/passband';
import type { BandStatus, StationStatus } from '@/core/decoder/types';
import { convertPowerToDb } from '@/core/dsp/decibels';
import { interpolatePeak } from '@/core/dsp/interpolatePeak';

import type { Channel } from './Channel';
import type { ChannelBank, UndecodedTone } from './ChannelBank';

/** Covers the decoder's delay, and the interval between two tests of a tone. */
const KEYING_HOLD_FRAMES = 130;
/** A tone is reported for this long after its last mark. */
const TONE_HOLD_FRAMES = 300;
/** A weaker steady tone is hardly audible. */
const MIN_STEADY_PEAK_RATIO = 20;
const SNR_BANDWIDTH_HZ = 2500;

export function describeChannel(
  channel: Channel,
  stationId: number | null,
  frameCount: number,
): StationStatus {
  const word = channel.getLatestWord();
  return {
    stationId,
    toneHz: channel.toneHz,
    wpm: word?.wpm ?? null,
    snrDb: word?.snrDb ?? estimateSnrDb(channel),
    isKeying:
      frameCount - channel.getKeyedFrame() <
      KEYING_HOLD_FRAMES + (word?.wordGapFrames ?? 0),
    morseLogOdds: channel.decoder.getMorseLogOdds(),
  };
}

function estimateSnrDb({ decoder }: Channel): number {
  const { peakPower, noisePower } = decoder.getLevels();
  return convertPowerToDb(
    ((peakPower + MIN_POWER) / (noisePower + MIN_POWER)) *
      (FRAMES_PER_SECOND / SNR_BANDWIDTH_HZ),
  );
}

/** Returns the tones of the band that give no text. */
export function describeTones(
  bank: ChannelBank,
  frameCount: number,
): Pick<BandStatus, 'steadyToneHz' | 'nonMorseToneHz' | 'outOfRangeToneHz'> {
  const isRecent = (frame: number) => frameCount - frame < TONE_HOLD_FRAMES;
  const getRecentToneHz = (tone: UndecodedTone | null) =>
    tone && isRecent(tone.lastFrame) ? tone.toneHz : null;
  const nonMorseChannel = bank
    .listActiveChannels()
    .find(
      (channel) =>
        !channel.getLatestWord() &&
        isRecent(channel.getKeyedFrame()) &&
        channel.decoder.getMorseLogOdds() < 0,
    );
  const otherSoundHz = getRecentToneHz(bank.nonMorseTone);
  return {
    steadyToneHz: findSteadyTone(bank),
    nonMorseToneHz: nonMorseChannel?.toneHz ?? otherSoundHz,
    // Amid speech or music, it is the pitch of a voice or a bass note.
    outOfRangeToneHz:
      otherSoundHz === null ? getRecentToneHz(bank.outOfRangeTone) : null,
  };
}

function findSteadyTone({ survey }: ChannelBank): number | null {
  const { powers } = survey;
  const [bin] = findPeakBins(powers, MIN_STEADY_PEAK_RATIO)
    .filter((peakBin) => survey.hasCarrier(peakBin))
    .sort((first, second) => powers[second] - powers[first]);
  return bin === undefined ? null : interpolatePeak(powers, bin) * BIN_WIDTH_HZ;
}
