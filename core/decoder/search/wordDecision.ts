import { computeSum } from '@/core/dsp/statistics';

import type { WordNode } from './labels';
import type { SegmentBeam } from './SegmentBeam';
import {
  type Segment,
  type SegmentHypothesis,
  sumWeights,
} from './SegmentHypothesis';
import { CHARACTER_GAP } from './segmentKinds';
import { predictVariance } from './timing';

type Reading = [word: WordNode, weight: number];

/** A word is committed as soon as its alternatives have at most this probability. */
const MAX_ALTERNATIVE_SHARE = 0.003;
/** With at most this, it is committed once the next word has begun. */
const LIKELY_ALTERNATIVE_SHARE = 0.05;
/** The best reading is committed regardless after this many later characters... */
const TIMEOUT_CHARACTERS = 8;
/** ...or after a silence of this many frames, and of this many character gaps. */
const TIMEOUT_FRAMES = 110;
const TIMEOUT_CHARACTER_GAPS = 2.6;
/** Characters 0.7 s apart read as one-letter words until a word gap is heard. */
const MIN_WIDE_LOG_GAP = Math.log(70);

/** Returns the first complete word of `hypothesis` after the committed one. */
export function findUncommittedWord({
  label,
}: SegmentHypothesis): WordNode | null {
  let { word } = label.text;
  while (word.previous?.previous) word = word.previous;
  return word.previous && word;
}

/** Returns the readings of the first uncommitted word, by falling total weight. */
export function listReadings(
  hypotheses: readonly SegmentHypothesis[],
): Reading[] {
  const weights = new Map<WordNode, number>();
  hypotheses.forEach((hypothesis) => {
    const word = findUncommittedWord(hypothesis);
    if (word) weights.set(word, (weights.get(word) ?? 0) + hypothesis.weight);
  });
  return [...weights].sort((first, second) => second[1] - first[1]);
}

/** True if more audio is unlikely to change the best of `readings`, or would come too late. */
export function isWordDecided(
  beam: SegmentBeam,
  readings: readonly Reading[],
): boolean {
  const characterCount = countLaterCharacters(beam.best);
  const widelySpaced = beam.hypotheses.filter(
    (hypothesis) =>
      hypothesis.lastSegment.timing.means[CHARACTER_GAP] > MIN_WIDE_LOG_GAP &&
      !findUncommittedWord(hypothesis),
  );
  return (
    characterCount >= TIMEOUT_CHARACTERS ||
    (widelySpaced.length === 0 &&
      isAgreed(beam, readings, characterCount > 0)) ||
    hasSendingStopped(beam, widelySpaced)
  );
}

function isAgreed(
  beam: SegmentBeam,
  readings: readonly Reading[],
  hasNextWord: boolean,
): boolean {
  const totalWeight = sumWeights(beam.hypotheses);
  const unfinishedShare =
    1 - computeSum(readings.map((reading) => reading[1])) / totalWeight;
  return (
    unfinishedShare < MAX_ALTERNATIVE_SHARE &&
    1 - readings[0][1] / totalWeight <
      (hasNextWord ? LIKELY_ALTERNATIVE_SHARE : MAX_ALTERNATIVE_SHARE)
  );
}

function countLaterCharacters({ lastSegment }: SegmentHypothesis): number {
  let characterCount = 0;
  for (
    let segment: Segment | null = lastSegment;
    segment?.text.word.previous;
    segment = segment.previous
  ) {
    if (segment.kind >= CHARACTER_GAP) characterCount++;
  }
  return characterCount;
}

function hasSendingStopped(
  beam: SegmentBeam,
  widelySpaced: readonly SegmentHypothesis[],
): boolean {
  const silentFrames = beam.frame - beam.best.startFrame;
  return (
    silentFrames > TIMEOUT_FRAMES &&
    [...beam.listSignificantHypotheses(), ...widelySpaced].every(
      ({ lastSegment: { timing } }) => {
        const logLongGap =
          timing.means[CHARACTER_GAP] +
          Math.sqrt(predictVariance(timing, CHARACTER_GAP));
        return silentFrames > TIMEOUT_CHARACTER_GAPS * Math.exp(logLongGap);
      },
    )
  );
}
