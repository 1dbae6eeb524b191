import { useStore } from 'zustand';

import type { LearningSettings } from '@/core/learning/learningSettings';
import { useStores } from '@/hooks/useStores';

export function useLearningSettings(): [
  LearningSettings,
  (changes: Partial<LearningSettings>) => void,
] {
  const { values, updateSettings } = useStore(useStores().learningSettings);
  return [values, updateSettings];
}
