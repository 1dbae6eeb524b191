import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '@/services/system/facilities';

export const haptics: Haptics = {
  playLightImpact() {
    // Feedback is optional, so its failure must not affect the action.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
