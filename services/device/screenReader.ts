import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/system/facilities';

export const screenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

  addEnabledListener(listener) {
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => subscription.remove();
  },

  // Without `queue`, iOS interrupts the speech in progress.
  announce: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    }),
};
