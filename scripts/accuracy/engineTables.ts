import { MIN_READABLE_CONFIDENCE } from '@/core/transcript/confidence';
import {
  computeMean,
  computeQuantile,
  computeSum,
} from '@/core/dsp/statistics';

import { formatNumber, formatTable } from './formatTable';
import type { ClipResult, ScoredPassage } from './measureClip';
import { normalizeText } from './scoreText';

const CONFIDENCE_BIN_STARTS = [
  0,
  MIN_READABLE_CONFIDENCE,
  0.7,
  0.85,
  0.95,
  0.99,
];

interface ScoredCharacter {
  confidence: number;
  isCorrect: boolean;
}

/** A prosign spans several letters of the scored text, which must all match. */
function scoreCharacters({
  words,
  isCorrect,
}: ScoredPassage): ScoredCharacter[] {
  const characters: ScoredCharacter[] = [];
  let offset = 0;
  for (const word of words) {
    for (const { symbol, confidence } of word.characters) {
      const endOffset = offset + normalizeText(symbol).length;
      characters.push({
        confidence,
        isCorrect: isCorrect.slice(offset, endOffset).every(Boolean),
      });
      offset = endOffset;
    }
    offset += ' '.length;
  }
  return characters;
}

/** Compares the confidence given to characters with how often they are right. */
export function formatCalibration(results: ClipResult[]): string {
  const characters = results
    .flatMap(({ passages }) => passages)
    .flatMap(scoreCharacters);
  const rows = CONFIDENCE_BIN_STARTS.map((start, index) => {
    const end = CONFIDENCE_BIN_STARTS[index + 1] ?? Infinity;
    const bin = characters.filter(
      ({ confidence }) => start <= confidence && confidence < end,
    );
    return [
      `${formatNumber(start)} to ${formatNumber(Math.min(end, 1))}`,
      String(bin.length),
      formatNumber(computeMean(bin.map(({ confidence }) => confidence)), 3),
      formatNumber(
        computeMean(bin.map(({ isCorrect }) => Number(isCorrect))),
        3,
      ),
    ];
  });
  return formatTable([
    ['Confidence', 'characters', 'stated', 'correct'],
    ...rows,
  ]);
}

function measureCallsigns(results: ClipResult[]): [string, number][] {
  const countCallsigns = (select: (passage: ScoredPassage) => string[]) =>
    results.flatMap(({ passages }) => passages).flatMap(select).length;
  const correctCount = countCallsigns(({ callsigns, referenceCallsigns }) =>
    callsigns.filter((callsign) => referenceCallsigns.includes(callsign)),
  );
  const decodedCount = countCallsigns((passage) => passage.callsigns);
  const referenceCount = countCallsigns(
    (passage) => passage.referenceCallsigns,
  );
  return [
    ['Call sign precision %', (100 * correctCount) / decodedCount],
    ['Call sign recall %', (100 * correctCount) / referenceCount],
  ];
}

/** Audio time from the end of a word's last mark until it is committed. */
function measureLatency(results: ClipResult[]): [string, number][] {
  const latenciesS = results
    .filter(({ hasSignal }) => hasSignal)
    .flatMap(({ latenciesMs = [] }) => latenciesMs)
    .map((latencyMs) => latencyMs / 1000);
  return latenciesS.length === 0
    ? []
    : [
        ['Word latency s, median', computeQuantile(latenciesS, 0.5)],
        ['Word latency s, 95th percentile', computeQuantile(latenciesS, 0.95)],
      ];
}

export function formatEngineMeasures(results: ClipResult[]): string {
  const cpuTimeMs = computeSum(results.map((result) => result.cpuTimeMs));
  const durationS =
    computeSum(results.map((result) => result.durationMs)) / 1000;
  const measures: [string, number][] = [
    ...measureCallsigns(results),
    ...measureLatency(results),
    ['CPU ms per audio second', cpuTimeMs / durationS],
  ];
  return formatTable(
    measures.map(([name, value]) => [name, formatNumber(value)]),
  );
}
