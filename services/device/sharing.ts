import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/services/files/Sharing';

export const sharing: Sharing = {
  shareFile: (uri) => shareAsync(uri),

  // expo-sharing takes only files.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
