import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/system/facilities';

export const appLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    // iOS is 'inactive' under a permission prompt or Control Center, where the
    // app is still in the foreground.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
