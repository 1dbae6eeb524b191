import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/system/facilities';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
