import type { KeyEvidence } from '@/core/decoder/evidence/KeyEvidence';
import { LanguageState } from '@/core/decoder/language/LanguageState';
import { getSymbolIndex } from '@/core/decoder/language/symbols';

import { Beam, findBest } from './Beam';
import type { Hypothesis, Mark } from './Hypothesis';
import type { WordNode } from './labels';
import { groupMarks, readWords, type SearchWord } from './readWords';
import { CHARACTER_GAP } from './segmentKinds';

/** A word is committed as soon as at most this share of the beam disagrees. */
const MAX_DISSENT = 0.005;
/** From this long after its end, more and more dissent is accepted... */
const SOFT_DEADLINE_FRAMES = 50;
/** ...and from this long after, any. With the lookahead that is under 2 s. */
const DEADLINE_FRAMES = 120;
/** Wide spacing looks like one-letter words until a few have been heard. */
const UNSETTLED_DEADLINE_FRAMES = 250;
const UNSETTLED_SEGMENT_COUNT = 16;
/** A gap this many character gaps long is midway to a word gap. */
const DECISIVE_CHARACTER_GAPS = 1.5;
/** Probability that the input ends inside a character. */
const TRUNCATION_PROBABILITY = 0.01;
/** Lighter hypotheses, relative to the best, do not vote on provisional text. */
const MIN_PROVISIONAL_VOTE = 0.02;

/** Reads words from key evidence, and commits each one when the beam agrees on it. */
export class WordSearch {
  /** The audio before this frame has been committed. */
  committedFrame: number;
  private beam: Beam;

  /**
   * `extraDelayFrames` postpones every commit. `committedLanguage` is the
   * language model after the words committed so far.
   */
  constructor(
    startFrame: number,
    public extraDelayFrames = 0,
    public committedLanguage = new LanguageState(),
  ) {
    this.beam = new Beam(startFrame, committedLanguage);
    this.committedFrame = startFrame;
  }

  setBeamWidth(width: number): void {
    this.beam.width = width;
  }

  /**
   * Takes the evidence of the next frames, about 100 ms, and returns the words
   * committed.
   */
  process(frames: readonly KeyEvidence[]): SearchWord[] {
    frames.forEach((evidence) => this.beam.advance(evidence));
    const words: SearchWord[] = [];
    for (let word = this.commitWord(); word; word = this.commitWord()) {
      words.push(word);
    }
    return words;
  }

  getProvisionalWords(): SearchWord[] {
    const { best, hypotheses } = this.beam;
    return readWords(
      best,
      hypotheses.filter(
        ({ weight }) => weight > MIN_PROVISIONAL_VOTE * best.weight,
      ),
    );
  }

  /** Returns the end of the best reading's last mark. */
  getLastMarkFrame(): number {
    return this.beam.best.lastMark?.endFrame ?? this.committedFrame;
  }

  /** Commits the best reading of what is left, and goes on from a pause. */
  flush(): SearchWord[] {
    const { hypotheses, frame } = this.beam;
    for (const hypothesis of hypotheses) {
      if (hypothesis.label.kind < CHARACTER_GAP) {
        hypothesis.weight *= TRUNCATION_PROBABILITY;
      }
    }
    const words = readWords(findBest(hypotheses), hypotheses);
    words.forEach((word) => this.rememberWord(word));
    this.restart(frame);
    return words;
  }

  /** Drops what is not committed and goes on at `frame`, expecting the same speed. */
  restart(frame: number): void {
    const { best, width } = this.beam;
    this.beam = new Beam(frame, this.committedLanguage, best.timing);
    this.beam.width = width;
    this.committedFrame = frame;
  }

  private commitWord(): SearchWord | null {
    const { best, hypotheses } = this.beam;
    const candidate = findUncommittedWord(best);
    if (!candidate) return null;

    const supporters = hypotheses.filter(
      (hypothesis) => findUncommittedWord(hypothesis) === candidate,
    );
    const dissent = 1 - sumWeights(supporters) / sumWeights(hypotheses);
    if (dissent >= this.getMaxDissent(groupMarks(best)[0].marks)) return null;

    const word = readWords(best, hypotheses)[0];
    this.beam.hypotheses = supporters;
    this.rememberWord(word);
    this.committedFrame = word.endFrame;
    word.marks[0].precedingWord.hasCommittedSuccessor = true;
    // Cutting the links to the past keeps memory flat.
    candidate.previous = null;
    word.marks[0].previous = null;
    return word;
  }

  private getMaxDissent(marks: Mark[]): number {
    const { endFrame, timing } = marks[marks.length - 1];
    const age = this.beam.frame - endFrame - this.extraDelayFrames;
    if (age < 0) return -Infinity;
    const isSettled = timing.segmentCount >= UNSETTLED_SEGMENT_COUNT;
    const deadline = isSettled ? DEADLINE_FRAMES : UNSETTLED_DEADLINE_FRAMES;
    // With wide spacing it takes longer to know that the word has ended.
    const gapFrames =
      DECISIVE_CHARACTER_GAPS * Math.exp(timing.means[CHARACTER_GAP]);
    const lateFrames = age - Math.max(SOFT_DEADLINE_FRAMES, gapFrames);
    const remainingShare = 1 - lateFrames / (deadline - SOFT_DEADLINE_FRAMES);
    return MAX_DISSENT ** Math.min(1, remainingShare);
  }

  private rememberWord({ characters }: SearchWord): void {
    this.committedLanguage = characters
      .reduce(
        (state, { symbol }) => state.appendSymbol(getSymbolIndex(symbol)),
        this.committedLanguage,
      )
      .endWord();
  }
}

/**
 * Returns the first complete word of `hypothesis` after the committed one,
 * which has no `previous`.
 */
function findUncommittedWord({ label }: Hypothesis): WordNode | null {
  let { word } = label.text;
  while (word.previous?.previous) word = word.previous;
  return word.previous && word;
}

function sumWeights(hypotheses: readonly Hypothesis[]): number {
  return hypotheses.reduce((sum, { weight }) => sum + weight, 0);
}
