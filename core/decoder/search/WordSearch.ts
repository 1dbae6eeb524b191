import { mapPacked } from '@/core/collections/mapPacked';
import { setMostRecent } from '@/core/collections/setMostRecent';
import type { KeyEvidence } from '@/core/decoder/evidence/KeyEvidence';
import { LanguageState } from '@/core/decoder/language/LanguageState';
import { RECENT_WORD_COUNT } from '@/core/decoder/language/WordHistory';

import { getWordGapAfter } from './labels';
import { readWord, type SearchWord, traceWords } from './readWords';
import { SegmentBeam } from './SegmentBeam';
import { findBest } from './SegmentHypothesis';
import { CHARACTER_GAP } from './segmentKinds';
import { estimateWpm } from './timingPriors';
import {
  findUncommittedWord,
  isWordDecided,
  listReadings,
} from './wordDecision';

/** Probability that the input ends inside a character. */
const TRUNCATION_PROBABILITY = 0.01;
/** One mark alone may be a dit or a dah. */
const MIN_SPEED_SEGMENTS = 3;
/** Flattens the probabilities of a word's readings, which pruning makes too sharp. */
const READING_EXPONENT = 0.5;
const MAX_READING_COUNT = 8;

/** Reads words from key evidence, and commits each one when the beam agrees on it. */
export class WordSearch {
  private lastWord: SearchWord | undefined;
  private provisionalWords: SearchWord[] = [];
  /** The lowest confidence in the last copy of each recent word. */
  private readonly confidences = new Map<string, number>();
  private beam: SegmentBeam;

  constructor(
    private startFrame: number,
    private readonly initialLanguage = new LanguageState(),
  ) {
    this.beam = new SegmentBeam(startFrame, initialLanguage);
  }

  setBeamWidth(width: number): void {
    this.beam.width = width;
  }

  getHypothesisCount(): number {
    return this.beam.hypotheses.length;
  }

  isTimingUnknown(): boolean {
    return this.beam.isTimingUnknown();
  }

  advance(steps: readonly KeyEvidence[]): void {
    steps.forEach((step) => this.beam.advance(step));
  }

  /** Returns the complete words that the beam agrees on, or with `isFinal` all of them. */
  commitWords(isFinal = false): SearchWord[] {
    const words: SearchWord[] = [];
    for (
      let word = this.commitWord(isFinal);
      word;
      word = this.commitWord(isFinal)
    ) {
      words.push(word);
    }
    return words;
  }

  getProvisionalWords(): SearchWord[] {
    const earlierWords = this.provisionalWords;
    this.provisionalWords = mapPacked(traceWords(this.beam.best), (path) => {
      const lastMark = path.segments[path.segments.length - 1];
      return (
        earlierWords.find((word) => word.lastMark === lastMark) ??
        readWord(path, this.beam.listSignificantHypotheses(), this.confidences)
      );
    });
    return this.provisionalWords;
  }

  /** Returns the end of the best reading's last mark. */
  getLastMarkFrame(): number {
    const { best, frame } = this.beam;
    return best.label.isMark
      ? frame
      : Math.max(best.startFrame, this.startFrame);
  }

  /** Returns the best reading's speed, or null if it rests on too few segments. */
  getWpm(): number | null {
    const { timing, endEdge } = this.beam.best.lastSegment;
    const isMeasured =
      endEdge.frame > this.startFrame &&
      timing.segmentCount >= MIN_SPEED_SEGMENTS;
    return isMeasured ? estimateWpm(timing) : null;
  }

  /** Commits the best reading of what is left, and goes on from a pause. */
  flush(): SearchWord[] {
    const { beam } = this;
    for (const hypothesis of beam.hypotheses) {
      if (hypothesis.label.kind < CHARACTER_GAP) {
        hypothesis.weight *= TRUNCATION_PROBABILITY;
      }
    }
    beam.best = findBest(beam.hypotheses);
    const words = this.commitWords(true);
    for (const path of traceWords(beam.best)) {
      const word = readWord(path, beam.hypotheses, this.confidences);
      this.rememberWord(word);
      words.push(word);
    }
    this.restart(beam.frame, this.lastWord);
    return words;
  }

  /** Goes on at `frame` from a pause after `lastWord`, and drops all later text. */
  restart(frame: number, lastWord: SearchWord | undefined): void {
    const { width } = this.beam;
    const lastMark = lastWord?.lastMark;
    const language = lastMark
      ? getWordGapAfter(lastMark).text.language
      : this.initialLanguage;
    this.beam = new SegmentBeam(frame, language, lastMark?.timing);
    this.beam.width = width;
    this.startFrame = frame;
    this.lastWord = lastWord;
  }

  private commitWord(isFinal: boolean): SearchWord | null {
    const { beam } = this;
    const { hypotheses } = beam;
    if (!findUncommittedWord(beam.best)) return null;

    const readings = listReadings(hypotheses);
    const [candidate] = readings[0];
    if (!isFinal && !isWordDecided(beam, readings)) return null;

    beam.hypotheses = hypotheses.filter(
      (hypothesis) => findUncommittedWord(hypothesis) === candidate,
    );
    beam.best = findBest(beam.hypotheses);
    const word = readWord(
      traceWords(beam.best)[0],
      hypotheses,
      this.confidences,
    );
    candidate.language
      .endWord()
      .setLastWordReadings(
        mapPacked(readings.slice(0, MAX_READING_COUNT), (reading) => [
          reading[0].language.prefix,
          reading[1] ** READING_EXPONENT,
        ]),
      );
    this.rememberWord(word);
    word.segments[0].text.word.hasCommittedSuccessor = true;
    // Cutting the links to the past keeps memory flat.
    candidate.previous = null;
    word.segments[0].previous = null;
    return word;
  }

  private rememberWord(word: SearchWord): void {
    this.lastWord = word;
    setMostRecent(
      this.confidences,
      word.spelling,
      word.minConfidence,
      RECENT_WORD_COUNT,
    );
  }
}
