import { MS_PER_MINUTE } from '@/constants/limits';
import { computeMean, computeSum } from '@/core/dsp/statistics';

import { formatNumber, formatTable } from './formatTable';
import type { ClipResult } from './measureClip';

/** One column of a table: our engine or a peer. */
export interface Decoder {
  name: string;
  countClipErrors(result: ClipResult): number;
}

interface ConditionRow {
  condition: string;
  /** Reference characters or minutes. */
  size: number;
  /** Errors per unit of `size`, for each decoder. */
  rates: number[];
}

function computeRows(
  results: ClipResult[],
  decoders: Decoder[],
  getSize: (result: ClipResult) => number,
): ConditionRow[] {
  const conditions = new Set(results.map(({ condition }) => condition));
  return [...conditions].map((condition) => {
    const clips = results.filter((result) => result.condition === condition);
    const size = computeSum(clips.map(getSize));
    const rates = decoders.map(
      ({ countClipErrors }) => computeSum(clips.map(countClipErrors)) / size,
    );
    return { condition, size, rates };
  });
}

/** Character error rate of each condition, and their unweighted mean. */
export function formatErrorRates(
  results: ClipResult[],
  decoders: Decoder[],
): string | null {
  const rows = computeRows(
    results.filter(({ hasSignal }) => hasSignal),
    decoders,
    ({ passages }) =>
      computeSum(passages.map(({ referenceText }) => referenceText.length)),
  );
  if (rows.length === 0) {
    return null;
  }
  const meanRow = {
    condition: 'Mean',
    size: computeSum(rows.map(({ size }) => size)),
    rates: decoders.map((_, index) =>
      computeMean(rows.map(({ rates }) => rates[index])),
    ),
  };
  return formatTable([
    ['CER %', 'characters', ...decoders.map(({ name }) => name)],
    ...[...rows, meanRow].map(({ condition, size, rates }) => [
      condition,
      String(size),
      ...rates.map((rate) => formatNumber(100 * rate)),
    ]),
  ]);
}

export function formatFalseCharacters(
  results: ClipResult[],
  decoders: Decoder[],
): string | null {
  const rows = computeRows(
    results.filter(({ hasSignal }) => !hasSignal),
    decoders,
    ({ durationMs }) => durationMs / MS_PER_MINUTE,
  );
  if (rows.length === 0) {
    return null;
  }
  return formatTable([
    [
      'False characters a minute',
      'minutes',
      ...decoders.map(({ name }) => name),
    ],
    ...rows.map(({ condition, size, rates }) => [
      condition,
      formatNumber(size, 1),
      ...rates.map((rate) => formatNumber(rate)),
    ]),
  ]);
}

/** The reference and decoded text of the clips with the most errors. */
export function formatWorstClips(
  results: ClipResult[],
  clipCount: number,
): string[] {
  return results
    .filter(({ errorCount }) => errorCount > 0)
    .sort((first, second) => second.errorCount - first.errorCount)
    .slice(0, clipCount)
    .map(({ name, passages }) =>
      passages
        .filter(({ errorCount }) => errorCount > 0)
        .flatMap(({ errorCount, wpm, toneHz, referenceText, decodedText }) => [
          `${name}: edit distance ${errorCount}, decoded at ${wpm} WPM and ${toneHz} Hz`,
          `  reference  ${referenceText}`,
          `  decoded    ${decodedText}`,
        ])
        .join('\n'),
    );
}
