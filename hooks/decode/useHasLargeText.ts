import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '@/theme/tokens';

/** True where Decode must shorten its labels to keep its controls in view. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MAX_CHROME_FONT_SCALE;
}
