import type { KeyEvidence } from '@/core/decoder/evidence/KeyEvidence';
import { LanguageState } from '@/core/decoder/language/LanguageState';
import { getSymbolIndex } from '@/core/decoder/language/symbols';
import { clamp } from '@/core/dsp/statistics';

import { Beam } from './Beam';
import type { Hypothesis } from './Hypothesis';
import { readWords, type SearchWord } from './readWords';
import { CHARACTER_GAP } from './segmentKinds';
import type { WordNode } from './TextNode';

/** A word is committed as soon as this share of the beam agrees on it. */
const COMMIT_AGREEMENT = 0.995;
/** From this long after its end, less agreement will do... */
const SOFT_DEADLINE_FRAMES = 50;
/** ...and from this long after, a majority. */
const DEADLINE_FRAMES = 140;
/** Wide spacing looks like one-letter words until a few have been heard. */
const UNSETTLED_DEADLINE_FRAMES = 400;
const UNSETTLED_SEGMENT_COUNT = 16;
/** Probability that the input ends inside a character. */
const TRUNCATION_PROBABILITY = 0.01;

/** Reads words from key evidence, and commits each one when the beam agrees on it. */
export class WordSearch {
  private beam: Beam;
  private committedWord: WordNode;
  /** The audio before this frame has been committed. */
  committedFrame: number;

  /** `extraDelayFrames` postpones every commit, for use on a recording. */
  constructor(
    startFrame: number,
    public extraDelayFrames = 0,
    public committedLanguage = new LanguageState(),
  ) {
    this.beam = new Beam(startFrame, committedLanguage);
    this.committedWord = this.findBest().label.text.word;
    this.committedFrame = startFrame;
  }

  setBeamWidth(width: number): void {
    this.beam.width = width;
  }

  /** Takes the evidence of the next frames, about 100 ms, and returns the words committed. */
  process(frames: readonly KeyEvidence[]): SearchWord[] {
    for (const evidence of frames) this.beam.advance(evidence);
    const words: SearchWord[] = [];
    for (let word = this.commitWord(); word; word = this.commitWord())
      words.push(word);
    return words;
  }

  getProvisionalWords(): SearchWord[] {
    return readWords(
      this.findBest(),
      this.beam.hypotheses,
      this.committedFrame,
    );
  }

  /** Returns the end of the best reading's last mark. */
  getLastMarkFrame(): number {
    return this.findBest().lastMark?.endFrame ?? this.committedFrame;
  }

  /** Commits the best reading of what is left, and goes on from a pause. */
  flush(): SearchWord[] {
    for (const hypothesis of this.beam.hypotheses) {
      if (hypothesis.label.kind < CHARACTER_GAP)
        hypothesis.weight *= TRUNCATION_PROBABILITY;
    }
    const words = this.getProvisionalWords();
    words.forEach((word) => this.rememberWord(word));
    this.restart(this.beam.frame);
    return words;
  }

  /** Drops what is not committed and goes on at `frame`, with the same speed and recent words. */
  restart(frame: number): void {
    const { timing } = this.findBest();
    const { width } = this.beam;
    this.beam = new Beam(frame, this.committedLanguage, timing);
    this.beam.width = width;
    this.committedWord = this.findBest().label.text.word;
    this.committedFrame = frame;
  }

  private rememberWord({ characters }: SearchWord): void {
    this.committedLanguage = characters
      .reduce(
        (state, { symbol }) => state.appendSymbol(getSymbolIndex(symbol)),
        this.committedLanguage,
      )
      .endWord();
  }

  private findBest(): Hypothesis {
    return this.beam.hypotheses.reduce((best, other) =>
      other.weight > best.weight ? other : best,
    );
  }

  /** Returns the first uncommitted word that `hypothesis` has completed. */
  private findNextWord(hypothesis: Hypothesis): WordNode | null {
    let word: WordNode | null = hypothesis.label.text.word;
    while (word && word.previous !== this.committedWord) word = word.previous;
    return word;
  }

  private commitWord(): SearchWord | null {
    const best = this.findBest();
    const candidate = this.findNextWord(best);
    if (!candidate) return null;

    const { hypotheses, frame } = this.beam;
    const supporters = hypotheses.filter(
      (hypothesis) => this.findNextWord(hypothesis) === candidate,
    );
    const agreement = sumWeights(supporters) / sumWeights(hypotheses);
    const [draft] = readWords(best, [], this.committedFrame);
    if (draft) {
      const isSettled =
        draft.marks[draft.marks.length - 1].timing.segmentCount >=
        UNSETTLED_SEGMENT_COUNT;
      const age = frame - draft.endFrame - this.extraDelayFrames;
      const deadline = isSettled ? DEADLINE_FRAMES : UNSETTLED_DEADLINE_FRAMES;
      const urgency = clamp(
        (age - SOFT_DEADLINE_FRAMES) / (deadline - SOFT_DEADLINE_FRAMES),
        0,
        2,
      );
      const maxDissent = (1 - COMMIT_AGREEMENT) ** (1 - urgency);
      if (age < 0 || 1 - agreement > maxDissent) return null;
    }

    const [word] = readWords(best, hypotheses, this.committedFrame);
    this.beam.hypotheses = supporters;
    this.beam.prune();
    this.committedWord = candidate;
    candidate.previous = null;
    if (!word) return null;
    this.committedFrame = word.endFrame;
    this.rememberWord(word);
    word.marks[0].previous = null;
    return word;
  }
}

function sumWeights(hypotheses: readonly Hypothesis[]): number {
  return hypotheses.reduce((sum, { weight }) => sum + weight, 0);
}
