import { Readouts, type Readout } from '@/components/learning/Readouts';
import type { KeyingAnalysis } from '@/core/learning/analyzeKeying';
import {
  isOutOfRange,
  MIN_EVENNESS,
  RATIO_NAMES,
  RATIO_TARGETS,
  type RatioName,
} from '@/core/learning/findMainFault';

const RATIO_LABELS: Record<RatioName, string> = {
  dahRatio: 'Dah',
  elementGapRatio: 'Inner gap',
  characterGapRatio: 'Letter gap',
  wordGapRatio: 'Word gap',
};

export function FistReadouts({ analysis }: { analysis: KeyingAnalysis }) {
  const { wpm, ditMs, evenness } = analysis;
  const ratios = RATIO_NAMES.map((ratioName): Readout => ({
    label: RATIO_LABELS[ratioName],
    value: analysis[ratioName]?.toFixed(1) ?? '–',
    note: `dits, ideal ${RATIO_TARGETS[ratioName].ideal}`,
    needsWork: isOutOfRange(analysis, ratioName),
  }));
  return (
    <Readouts
      readouts={[
        {
          label: 'Speed',
          value: `${Math.round(wpm)} WPM`,
          note: `dit ${Math.round(ditMs)} ms`,
        },
        {
          label: 'Evenness',
          value: `${Math.round(100 * evenness)} %`,
          note: 'ideal 100',
          needsWork: evenness < MIN_EVENNESS,
        },
        ...ratios,
      ]}
    />
  );
}
