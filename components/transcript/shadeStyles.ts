import type { TextStyle } from 'react-native';

import type { ConfidenceShade } from '@/core/transcript/confidence';
import { applyOpacity, colors, type ColorName } from '@/theme/tokens';

/** The dimmest keeps a contrast of 4.5 on its box. */
export const SHADE_OPACITIES: Record<ConfidenceShade, number> = {
  certain: 1,
  likely: 0.78,
  doubtful: 0.66,
  uncertain: 0.54,
};

/** A box marks the lower shades, so that brightness is not the only cue. */
export function getShadeBackground(shade: ConfidenceShade): string | undefined {
  return shade === 'doubtful' || shade === 'uncertain'
    ? colors.border
    : undefined;
}

export function getShadeStyle(
  shade: ConfidenceShade,
  color: ColorName,
): TextStyle {
  return {
    color: applyOpacity(color, SHADE_OPACITIES[shade]),
    backgroundColor: getShadeBackground(shade),
  };
}
