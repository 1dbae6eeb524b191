import { convertPowerToDb } from '@/core/dsp/decibels';

import {
  type Activity,
  areSimultaneous,
  MAX_REPLY_OVERLAP_MS,
  RELEASE_MS,
} from './activity';
import { isSameStation, isWithinReplyRange } from './stationTones';

export interface OwnTransmission {
  endMs: number;
  toneHz: number | null;
}

/** What the rules know when a word arrives. */
export interface BandState {
  /** The latest over of each station, provisional words included. */
  overs: Activity[];
  main: Activity | undefined;
  /** Start of the first over that the transcript showed after it had no station. */
  acquiredMs: number;
  partner: Activity | undefined;
  transmission: OwnTransmission | null;
}

/** The usual range of CW tones. */
const PRIORITY_MIN_HZ = 300;
const PRIORITY_MAX_HZ = 1200;
/** One step of priority outweighs this difference of level. */
const PRIORITY_STEP_DB = 30;
/** A shorter over may be noise, so its priority does not displace a station. */
const MIN_PRIORITY_WORDS_MS = 1000;
/** A shorter over ranks lower, so that a loud fragment displaces no message. */
const FULL_RANK_WORDS_MS = 2500;
/** Covers the error of a level that is measured on one word. */
const RANK_MARGIN_DB = 1;
/** Stations that start within this time of the first compete by rank. */
const ACQUISITION_MS = 3000;
/** A much stronger station may start a little later still. */
const ACQUISITION_MS_PER_DB = 100;
/** After this the choice stands, however the stations fade. */
const MAX_COMPETITION_MS = 15_000;
/** An answer to our transmission starts within this time... */
const MAX_REPLY_DELAY_MS = 10_000;
/** ...and a distant station that is heard sooner than this was sending all along. */
const MIN_DISTANT_REPLY_DELAY_MS = 700;

/** Hardly readable, and far below the station that is being read. */
const MAX_BACKGROUND_SNR_DB = -10;
const MIN_BACKGROUND_DISTANCE_DB = 15;

const Priority = { NONE: 0, USUAL_TONE: 1, NEAR_OWN_TONE: 2, ON_OWN_TONE: 3 };

function getPriority(
  { toneHz, startMs }: Activity,
  transmission: OwnTransmission | null,
): number {
  const delayMs = startMs - (transmission?.endMs ?? -Infinity);
  const ownToneHz =
    (delayMs < MAX_REPLY_DELAY_MS && transmission?.toneHz) || Infinity;
  if (isSameStation(toneHz, ownToneHz)) return Priority.ON_OWN_TONE;
  if (isWithinReplyRange(toneHz, ownToneHz)) return Priority.NEAR_OWN_TONE;
  const isUsualTone =
    Math.round(toneHz) >= PRIORITY_MIN_HZ &&
    Math.round(toneHz) <= PRIORITY_MAX_HZ;
  return isUsualTone && delayMs > MIN_DISTANT_REPLY_DELAY_MS
    ? Priority.USUAL_TONE
    : Priority.NONE;
}

function comparePriorities(
  first: Activity,
  second: Activity,
  { transmission }: BandState,
): number {
  return getPriority(first, transmission) - getPriority(second, transmission);
}

function computeRankDb({ levelDb, wordsMs }: Activity): number {
  return (
    levelDb + convertPowerToDb(Math.min(1, wordsMs / FULL_RANK_WORDS_MS) ** 2)
  );
}

function isHigherRanked(
  first: Activity,
  second: Activity,
  band: BandState,
): boolean {
  const priorityDb = PRIORITY_STEP_DB * comparePriorities(first, second, band);
  return (
    computeRankDb(first) + priorityDb > computeRankDb(second) + RANK_MARGIN_DB
  );
}

/** Returns whether `over` is a distant station that is heard in the pauses of `other`. */
function isBackground(over: Activity, other: Activity): boolean {
  return (
    over.snrDb < MAX_BACKGROUND_SNR_DB &&
    other.levelDb - over.levelDb > MIN_BACKGROUND_DISTANCE_DB
  );
}

/** Returns whether the station of `over` takes the place of the main station. */
export function isNewMain(over: Activity, band: BandState): boolean {
  const { overs, main, acquiredMs } = band;
  if (main && isBackground(over, main) && !isReleased(band, over.startMs))
    return false;
  if (!main || isReleased(band, over.endMs)) {
    return !overs.some(
      (other) =>
        areSimultaneous(other, over) && isHigherRanked(other, over, band),
    );
  }
  const isCompeting =
    over.firstStartMs <
      acquiredMs +
        ACQUISITION_MS +
        ACQUISITION_MS_PER_DB * Math.max(0, over.levelDb - main.levelDb) &&
    over.endMs < acquiredMs + MAX_COMPETITION_MS &&
    areSimultaneous(main, over);
  const hasPriority =
    comparePriorities(over, main, band) > 0 &&
    over.wordsMs > MIN_PRIORITY_WORDS_MS;
  return (
    (isCompeting || hasPriority || isBackground(main, over)) &&
    isHigherRanked(over, main, band)
  );
}

/** Returns whether the main station and its partner had long been silent at `timeMs`. */
export function isReleased(
  { main, partner }: BandState,
  timeMs: number,
): boolean {
  return [main, partner].every(
    (over) => !over || timeMs - over.endMs > RELEASE_MS,
  );
}

/** Returns whether `over` answers the main station. */
export function isReply(over: Activity, band: BandState): boolean {
  const { overs, main, partner } = band;
  if (!main || isBackground(over, main)) return false;
  if (over.stationId === partner?.stationId) {
    // An over that the main station interrupts remains a reply.
    return !areSimultaneous(main, over) || over.startMs < main.startMs;
  }
  const hasListened =
    over.startMs > band.acquiredMs &&
    !areSimultaneous(main, over) &&
    over.previousEndMs < main.startMs + MAX_REPLY_OVERLAP_MS;
  const isBandBusy = overs.some(
    (first, index) =>
      over.startMs - first.endMs < RELEASE_MS &&
      overs.slice(0, index).some((second) => areSimultaneous(first, second)),
  );
  const isInRange = !isBandBusy || isWithinReplyRange(over.toneHz, main.toneHz);
  const isBestCaller =
    !partner ||
    !areSimultaneous(partner, over) ||
    (over.startMs < partner.startMs + ACQUISITION_MS &&
      isHigherRanked(over, partner, band));
  return hasListened && isInRange && isBestCaller;
}
