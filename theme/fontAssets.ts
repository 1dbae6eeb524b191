import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fonts } from './tokens';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [fonts.mono]: SpaceMono_400Regular,
  [fonts.monoBold]: SpaceMono_700Bold,
};
