import { computeSum } from '@/core/dsp/statistics';

import {
  evaluateNormalDensity,
  isInsideWord,
  isMark,
  type KeyedInterval,
} from './KeyedInterval';

/** Before any is heard, durations are about 100 ms within a factor of 2.5... */
const PRIOR_LOG_FRAMES = Math.log(10);
const PRIOR_LOG_VARIANCE = 0.8;
/** ...which counts as this many observations. */
const PRIOR_COUNT = 1.5;
/** More regular durations are the other models' to explain. */
const MIN_LOG_VARIANCE = 0.1;

/** Gaps this long separate bursts, and have a distribution of their own. */
const MIN_PAUSE_UNITS = 7;

/**
 * Speech, music, birds and static: marks and gaps each have one broad log-normal
 * distribution. Returns the log density of the durations inside `word`.
 */
export function scoreIrregularKeying(
  history: readonly KeyedInterval[],
  word: readonly KeyedInterval[],
  unitFrames: number,
): number {
  const [marks, gaps, pauses] = Array.from({ length: 3 }, () => ({
    count: PRIOR_COUNT,
    mean: PRIOR_LOG_FRAMES,
    variance: PRIOR_LOG_VARIANCE,
  }));
  const observeInterval = (interval: KeyedInterval) => {
    const isPause =
      !isMark(interval) && interval.frameCount > MIN_PAUSE_UNITS * unitFrames;
    const moments = isPause ? pauses : isMark(interval) ? marks : gaps;
    const logFrames = Math.log(interval.frameCount);
    const error = logFrames - moments.mean;
    const variance = Math.max(moments.variance, MIN_LOG_VARIANCE);
    moments.count++;
    moments.mean += error / (moments.count - 1);
    moments.variance +=
      (error * (logFrames - moments.mean) - moments.variance) / moments.count;
    return (
      Math.log(evaluateNormalDensity(error, variance)) -
      logFrames -
      (isPause ? Math.LN2 : 0)
    );
  };
  history.filter(isInsideWord).forEach(observeInterval);
  return computeSum(word.filter(isInsideWord).map(observeInterval));
}
