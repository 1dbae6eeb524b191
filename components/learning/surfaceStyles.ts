import type { ViewStyle } from 'react-native';

import {
  applyOpacity,
  colors,
  opacities,
  radii,
  type ColorName,
} from '@/theme/tokens';

/** The sunken face of a key or a tile, with its content in the middle. */
export const KEY_SURFACE: ViewStyle = {
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: colors.recessed,
  borderWidth: 1,
  borderColor: colors.borderStrong,
  borderRadius: radii.md,
};

/** Lights a KEY_SURFACE up. */
export function getHighlightStyle(color: ColorName): ViewStyle {
  return {
    backgroundColor: applyOpacity(color, opacities.tint),
    borderColor: colors[color],
  };
}
