import type { SearchWord } from '@/core/decoder/search/readWords';
import { clamp, computeSum } from '@/core/dsp/statistics';

import type { KeyedInterval } from './KeyedInterval';
import type { ToneMeasures } from './measureTone';
import { type KeyingScores, scoreKeying } from './scoreKeying';

export interface MeasuredWord extends SearchWord {
  tone: ToneMeasures;
}

export interface ScoredWord {
  word: MeasuredWord;
  scores: KeyingScores;
  /** Share of MAX_COUPLINGS that holds between this word and the one before. */
  coupling: number;
  /** The evidence of this word and of those before it. */
  totals: KeyingScores;
  history: readonly KeyedInterval[];
}

const NO_EVIDENCE: KeyingScores = {
  random: 0,
  irregular: 0,
  clocked: 0,
  regular: 0,
};
export const MODELS = Object.keys(NO_EVIDENCE) as (keyof KeyingScores)[];

/** 3 to 100 WPM, with a margin. */
const MIN_WPM = 2.6;
const MAX_WPM = 112;

const EXPECTED_ERROR_PENALTY = 1;

/** A word that static has damaged still passes between two good ones. */
const MIN_WORD_SCORE = -11;
/** Most nats of evidence that carry over between adjacent words. The coupling... */
const MAX_COUPLINGS: KeyingScores = {
  random: 18,
  irregular: 22,
  clocked: 22,
  regular: 22,
};
/** ...is less across any pause, and halved again by one this long... */
const PAUSE_COUPLING = 0.8;
const COUPLING_HALF_FRAMES = 700;
/** ...and falls by this much per dB of a change of level beyond fading's. */
const COUPLING_LOSS_PER_DB = 0.1;
const MAX_FADING_DB = 7;

/** Traces of distant stations fill the pauses of a strong one; a reply is clearer. */
const MAX_BACKGROUND_POWER_RATIO = 0.1;
const BACKGROUND_PENALTY = 10;
const BACKGROUND_FRAMES = 2000;
/** Clicks and static read as E or T, which the last word's evidence would let pass. */
const STRAY_MARK_PENALTY = 10;
const MIN_LONE_MARK_ENVELOPE_SCORE = 1;

const mapScores = (
  getScore: (model: keyof KeyingScores) => number,
): KeyingScores => ({
  random: getScore('random'),
  irregular: getScore('irregular'),
  clocked: getScore('clocked'),
  regular: getScore('regular'),
});

/** `previous` is the word before, and `lastMorseWord` the last one that passed. */
export function scoreWord(
  searchWord: SearchWord,
  measuredTone: ToneMeasures | null,
  previous: ScoredWord | undefined,
  lastMorseWord: MeasuredWord | undefined,
): ScoredWord {
  const { markPower } = searchWord.lastMark.endEdge;
  const tone = measuredTone ??
    previous?.word.tone ?? {
      markPower,
      gapPower: markPower,
      envelopeScore: 0,
      spectrumScore: 0,
    };
  const word = { tone, ...searchWord };
  const keying = scoreKeying(
    word,
    word.startFrame - (previous?.word.endFrame ?? word.startFrame),
    previous?.history ?? [],
  );
  // Noise and data are pure tones too, so against them only an impure one counts.
  const impurity = Math.min(tone.spectrumScore, 0);
  const otherEvidence: KeyingScores = {
    random:
      tone.envelopeScore +
      impurity +
      scoreReadability(word) +
      scoreWordGap(previous?.word, word) -
      computePausePenalty(lastMorseWord, word),
    irregular:
      word.wpm > MIN_WPM && word.wpm < MAX_WPM
        ? tone.envelopeScore + tone.spectrumScore
        : -Infinity,
    clocked: impurity,
    regular: 0,
  };
  const scores = mapScores((model) =>
    Math.max(keying.scores[model] + otherEvidence[model], MIN_WORD_SCORE),
  );
  const coupling = previous ? computeCoupling(previous.word, word) : 0;
  const totals = addEvidence(scores, previous?.totals ?? NO_EVIDENCE, coupling);
  return { word, scores, coupling, totals, history: keying.history };
}

/** In anything that is not Morse, the search finds many texts that fit equally well. */
function scoreReadability({ characters }: SearchWord): number {
  const errorCount = computeSum(
    characters.map(({ confidence }) => 1 - confidence),
  );
  return -EXPECTED_ERROR_PENALTY * errorCount;
}

/** Returns the nats against a faint or very short word in a pause of `station`. */
function computePausePenalty(
  station: MeasuredWord | undefined,
  word: MeasuredWord,
): number {
  if (!station || isNextWord(station, word)) return 0;
  const isBackground =
    word.tone.markPower < MAX_BACKGROUND_POWER_RATIO * station.tone.markPower &&
    word.startFrame < station.endFrame + BACKGROUND_FRAMES;
  if (isBackground) return BACKGROUND_PENALTY;
  const isStrayMark =
    word.marks.length === 1 &&
    word.tone.envelopeScore < MIN_LONE_MARK_ENVELOPE_SCORE;
  return isStrayMark ? STRAY_MARK_PENALTY : 0;
}

/** Only a gap of the expected length is evidence of Morse: a pause is not. */
function scoreWordGap(
  earlier: SearchWord | undefined,
  later: SearchWord,
): number {
  if (!earlier) return 0;
  return isNextWord(earlier, later)
    ? later.segments[0].logEvidence - earlier.lastMark.logEvidence
    : 0;
}

/** True if the timing estimate took the gap between the words for a word gap. */
export function isNextWord(earlier: SearchWord, later: SearchWord): boolean {
  return (
    later.segments[0].timing.segmentCount ===
    earlier.lastMark.timing.segmentCount + 1
  );
}

function addEvidence(
  own: KeyingScores,
  adjacent: KeyingScores,
  coupling: number,
): KeyingScores {
  return mapScores((model) => {
    const limit = coupling * MAX_COUPLINGS[model];
    return own[model] + clamp(adjacent[model], -limit, limit);
  });
}

function computeCoupling(earlier: MeasuredWord, later: MeasuredWord): number {
  const pauseFrames = Math.max(
    0,
    later.startFrame - earlier.endFrame - later.wordGapFrames,
  );
  const changeDb = Math.abs(
    10 * Math.log10(later.tone.markPower / earlier.tone.markPower),
  );
  return Math.max(
    0,
    (isNextWord(earlier, later) ? 1 : PAUSE_COUPLING) /
      (1 + pauseFrames / COUPLING_HALF_FRAMES) -
      COUPLING_LOSS_PER_DB * Math.max(0, changeDb - MAX_FADING_DB),
  );
}

/** Returns the words whose evidence, with that of the later ones, reaches `thresholds`. */
export function selectWords(
  words: readonly ScoredWord[],
  thresholds: KeyingScores,
): ScoredWord[] {
  const selected: ScoredWord[] = [];
  let later = NO_EVIDENCE;
  for (let index = words.length - 1; index >= 0; index--) {
    const coupling = words[index + 1]?.coupling ?? 0;
    const evidence = addEvidence(words[index].totals, later, coupling);
    if (MODELS.every((model) => evidence[model] > thresholds[model])) {
      selected.unshift(words[index]);
    }
    later = addEvidence(words[index].scores, later, coupling);
  }
  return selected;
}
