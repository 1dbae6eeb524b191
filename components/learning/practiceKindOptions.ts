import type { SegmentOption } from '@/components/SegmentedControl';
import type { PracticeKind } from '@/core/learning/practiceText';

export const PRACTICE_KIND_OPTIONS: SegmentOption<PracticeKind>[] = [
  { value: 'words', label: 'Words' },
  { value: 'callsigns', label: 'Calls' },
  { value: 'groups', label: 'Groups' },
  { value: 'phrases', label: 'Phrases' },
];
