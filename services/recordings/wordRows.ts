import { splitSymbols } from '@/core/morse/alphabet';
import { getWordText } from '@/core/transcript/text';
import type { TranscriptWord } from '@/core/transcript/types';

type Measurements = Pick<
  TranscriptWord,
  'direction' | 'atMs' | 'endMs' | 'stationId' | 'toneHz' | 'wpm' | 'snrDb'
>;

/** The columns of TranscriptEvent that hold one word. */
export interface WordRow extends Measurements {
  text: string;
  /** That of the weakest character. */
  confidence: number;
  /** A JSON array with one number for each symbol of `text`. */
  characterConfidences: string;
  /** A JSON array with each symbol's unknown pattern, or null without any. */
  patterns: string | null;
  isOverStart: number;
  isCut: number;
  isSelected: number;
}

export const WORD_COLUMNS = [
  'direction',
  'atMs',
  'endMs',
  'stationId',
  'toneHz',
  'wpm',
  'snrDb',
  'text',
  'confidence',
  'characterConfidences',
  'patterns',
  'isOverStart',
  'isCut',
  'isSelected',
] as const satisfies readonly (keyof WordRow)[];

export function convertWordToRow(word: TranscriptWord): WordRow {
  const { characters, isOverStart, isCut, isSelected, ...measurements } = word;
  // Rounding down keeps an uncertain character below the threshold.
  const confidences = characters.map(
    ({ confidence }) => Math.floor(confidence * 100) / 100,
  );
  const patterns = characters.map(({ pattern }) => pattern ?? null);
  return {
    ...measurements,
    text: getWordText(word),
    confidence: Math.min(...confidences),
    characterConfidences: JSON.stringify(confidences),
    patterns: patterns.some(Boolean) ? JSON.stringify(patterns) : null,
    isOverStart: Number(isOverStart),
    isCut: Number(isCut),
    isSelected: Number(isSelected),
  };
}

export function convertRowToWord(row: WordRow): TranscriptWord {
  const confidences: number[] = JSON.parse(row.characterConfidences);
  const patterns: (string | null)[] = JSON.parse(row.patterns ?? '[]');
  return {
    direction: row.direction,
    characters: splitSymbols(row.text).map((symbol, index) => {
      const confidence = confidences[index];
      const pattern = patterns[index];
      return pattern ? { symbol, confidence, pattern } : { symbol, confidence };
    }),
    atMs: row.atMs,
    endMs: row.endMs,
    isOverStart: row.isOverStart === 1,
    isCut: row.isCut === 1,
    isSelected: row.isSelected === 1,
    stationId: row.stationId,
    toneHz: row.toneHz,
    wpm: row.wpm,
    snrDb: row.snrDb,
  };
}
