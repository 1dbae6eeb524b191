import { Readouts, type Readout } from '@/components/learning/Readouts';
import type { KeyingAnalysis } from '@/core/learning/analyzeKeying';
import {
  MIN_EVENNESS,
  rateRatio,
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
  const ratios = RATIO_NAMES.map((ratioName): Readout => {
    const ratio = analysis[ratioName];
    return {
      label: RATIO_LABELS[ratioName],
      value: ratio?.toFixed(1) ?? '–',
      note: `dits, ideal ${RATIO_TARGETS[ratioName].ideal}`,
      needsWork: ratio !== null && rateRatio(ratioName, ratio) > 1,
    };
  });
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
